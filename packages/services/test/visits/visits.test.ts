import type { JobInput } from "@panetally/contracts/jobs/inputs";
import type { Visit } from "@panetally/contracts/visits/records";
import { expect, test } from "vitest";

import { aClient, aJob, createVisit } from "../../../persistence/test/lib/builders";
import { deleteJob } from "../../src/jobs/delete-job";
import { saveJob } from "../../src/jobs/save-job";
import { setJobNoCharge } from "../../src/jobs/set-job-status";
import { deleteVisit, saveVisit } from "../../src/visits/visits";
import { withJob } from "../lib/billing";
import { sqliteBooks } from "../lib/books";
import { expectAllOrNothing, onEachRepository } from "../lib/suites";

onEachRepository("visits", (open) => {
  async function openJob(fields?: Partial<JobInput>) {
    const database = await open();
    const client = await database.put("client", aClient());
    const job = await database.run(
      saveJob({ ...aJob({ clientId: client.id }), id: null, ...fields }),
    );
    return {
      ...database,
      job,
      bookVisit: (visit?: Partial<Visit>) =>
        saveVisit({ ...createVisit({ jobId: job.id, ...visit }), id: null }),
      readScheduledDate: async () => (await database.list("job", {}))[0]!.scheduledDate,
    };
  }
  const FITTING = {
    kind: "fitting",
    firstDay: "2026-03-12",
    lastDay: "2026-03-13",
    startTime: "12:00",
  } as const;

  test("a scheduled date makes a fitting", async () => {
    const { list } = await openJob({ scheduledDate: "2026-03-12" });
    expect(await list("visit", {})).toMatchObject([
      { kind: "fitting", firstDay: "2026-03-12", lastDay: "2026-03-12" },
    ]);
  });

  test("a fitting sets the scheduled date", async () => {
    const { run, bookVisit, readScheduledDate } = await openJob();
    await run(bookVisit(FITTING));
    expect(await readScheduledDate()).toBe("2026-03-12");
  });

  test("a new scheduled date moves the fitting, with its length and time", async () => {
    const { run, list, job, bookVisit } = await openJob();
    await run(bookVisit(FITTING));
    await run(saveJob({ ...job, scheduledDate: "2026-03-31" }));
    expect(await list("visit", {})).toMatchObject([
      { firstDay: "2026-03-31", lastDay: "2026-04-01", startTime: "12:00" },
    ]);
  });

  test("clearing the scheduled date deletes only the fitting", async () => {
    const { run, list, job, bookVisit } = await openJob({ scheduledDate: "2026-03-12" });
    const survey = await run(bookVisit());
    await run(saveJob({ ...job, scheduledDate: null }));
    expect(await list("visit", {})).toEqual([survey]);
  });

  test("a second fitting replaces the first", async () => {
    const { run, list, bookVisit } = await openJob({ scheduledDate: "2026-03-01" });
    const fitting = await run(bookVisit(FITTING));
    expect(await list("visit", {})).toEqual([fitting]);
  });

  test.each([
    ["deleting the fitting", (visit: Visit) => deleteVisit(visit)],
    ["changing its kind", (visit: Visit) => saveVisit({ ...visit, kind: "survey" })],
  ])("%s clears the scheduled date", async (_name, createAction) => {
    const { run, bookVisit, readScheduledDate } = await openJob();
    await run(createAction(await run(bookVisit(FITTING))));
    expect(await readScheduledDate()).toBeNull();
  });

  test("a call-back leaves its closed job as it was", async () => {
    const { run, list, job, bookVisit } = await openJob({ status: "completed" });
    await run(setJobNoCharge({ id: job.id, isNoCharge: true }));
    const expected = await list("job", {});
    await run(bookVisit({ kind: "callBack" }));
    expect(await list("job", {})).toEqual(expected);
  });

  test.each([
    ["pending", { lastDay: "2026-03-09" }, "beforeFirstDay"],
    ["pending", { startTime: "24:00" }, "invalid"],
    ["cancelled", {}, "jobCancelled"],
    ["completed", FITTING, "jobCompleted"],
  ] as const)("a %s job refuses %j as %s", async (status, fields, code) => {
    const { refusal, bookVisit } = await openJob({ status });
    expect(await refusal(bookVisit(fields))).toMatchObject({ validationIssues: [{ code }] });
  });

  test("deleting a job deletes its visits", async () => {
    const { run, list, job } = await openJob({ scheduledDate: "2026-03-12" });
    await run(deleteJob({ id: job.id, returnMaterials: false }));
    expect(await list("visit", {})).toEqual([]);
  });
});

test("a fitting and its job's date are saved together or not at all", async () => {
  const database = await withJob(sqliteBooks());
  await expectAllOrNothing(
    database,
    saveVisit({ ...createVisit({ jobId: database.job.id, kind: "fitting" }), id: null }),
  );
});
