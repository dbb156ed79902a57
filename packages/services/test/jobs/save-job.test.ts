import { aClient, anId } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { saveJob } from "../../src/jobs/save-job";
import { setJobStatus } from "../../src/jobs/set-job-status";
import { withJob } from "../lib/billing";
import { onEachRepository } from "../lib/suites";

onEachRepository("a job", (open) => {
  test("needs a client who exists, and takes an empty estimate as 0", async () => {
    const { run, refusal, get, job } = await withJob(open());
    const input = { ...job, id: null, estimatedCost: null };
    expect(await refusal(saveJob({ ...input, clientId: anId() }))).toMatchObject({
      _tag: "RecordMissing",
      entity: "client",
    });
    const { id } = await run(saveJob(input));
    expect(await get("job", id)).toMatchObject({ estimatedCost: 0, actualCost: null });
  });

  test("keeps the moment of its completion until it leaves that status", async () => {
    const { run, get, setClock, job } = await withJob(open());
    const completedAt = "2026-03-11T09:00:00.000Z";
    setClock(completedAt);
    const completed = await run(setJobStatus({ id: job.id, status: "completed" }));
    setClock("2026-03-12T09:00Z");
    await run(saveJob({ ...completed, title: "Renamed" }));
    expect(await get("job", job.id)).toMatchObject({
      title: "Renamed",
      completedAt,
      createdAt: job.createdAt,
    });
    await run(setJobStatus({ id: job.id, status: "inProgress" }));
    expect(await get("job", job.id)).toMatchObject({ status: "inProgress", completedAt: null });
  });

  test("can change its client only until it has an invoice", async () => {
    const { run, refusal, put, job, newInvoice } = await withJob(open());
    const { id: clientId } = await put("client", aClient());
    await run(saveJob({ ...job, clientId }));
    await run(newInvoice({ clientId }));
    expect(await refusal(saveJob(job))).toMatchObject({ _tag: "JobClientLocked" });
  });
});
