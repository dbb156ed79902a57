import type { Job } from "@panetally/contracts/jobs/records";
import type { Visit } from "@panetally/contracts/visits/records";
import { expect, test } from "vitest";

import { agenda } from "../../src/queries/agenda";
import { jobList } from "../../src/queries/jobs";
import { aClient, aJob, createVisit } from "../lib/builders";
import { queryable } from "../lib/queryable";

const today = "2026-03-10";

async function openDiary() {
  const database = await queryable();
  const { id: clientId } = await database.put("client", aClient());
  /** Each visit is its first and last day in March, and its other fields. */
  async function addJob(fields: Partial<Job>, ...visits: Array<[string, string, Partial<Visit>?]>) {
    const fitting = visits.find(([, , visit]) => (visit?.kind ?? "fitting") === "fitting");
    const job = await database.put(
      "job",
      aJob({ clientId, scheduledDate: fitting ? `2026-03-${fitting[0]}` : null, ...fields }),
    );
    for (const [first, last, visit] of visits)
      await database.put(
        "visit",
        createVisit({
          jobId: job.id,
          kind: "fitting",
          firstDay: `2026-03-${first}`,
          lastDay: `2026-03-${last}`,
          ...visit,
        }),
      );
  }
  async function readTitles() {
    const days = await database.read(agenda, { today });
    return {
      today: days.today.map(({ title }) => title),
      tomorrow: days.tomorrow.map(({ title }) => title),
    };
  }
  return { ...database, addJob, readTitles };
}

const COMPLETED_YESTERDAY = {
  status: "completed",
  completedAt: "2026-03-09T12:00:00.000Z",
} as const;

test("today's work is ordered by time, then untimed visits, then jobs in progress", async () => {
  const { addJob, readTitles } = await openDiary();
  await addJob({ title: "in progress", status: "inProgress" });
  await addJob({ title: "untimed" }, ["10", "10"]);
  await addJob({ title: "14:00", status: "inProgress" }, ["10", "10", { startTime: "14:00" }]);
  await addJob({ title: "09:00" }, ["10", "10", { startTime: "09:00" }]);
  expect((await readTitles()).today).toEqual(["09:00", "14:00", "untimed", "in progress"]);
});

test.each<[string, Partial<Job>, [string, string, Partial<Visit>?], number, number]>([
  ["a fitting's second day", {}, ["09", "10"], 1, 0],
  ["a fitting over both days", {}, ["10", "11"], 1, 1],
  ["a call-back on a finished job", COMPLETED_YESTERDAY, ["10", "10", { kind: "callBack" }], 1, 0],
  ["the rest of a fitting that finished early", COMPLETED_YESTERDAY, ["09", "11"], 0, 0],
  ["a cancelled job's visit", { status: "cancelled" }, ["10", "11"], 0, 0],
])("%s", async (_name, job, visit, todayCount, tomorrowCount) => {
  const { addJob, readTitles } = await openDiary();
  await addJob(job, visit);
  expect(await readTitles()).toMatchObject({
    today: { length: todayCount },
    tomorrow: { length: tomorrowCount },
  });
});

test("a job with two visits today is listed once", async () => {
  const { addJob, read } = await openDiary();
  await addJob({}, ["10", "10", { kind: "survey" }], ["10", "10"]);
  expect((await read(agenda, { today })).today).toMatchObject([{ visits: { length: 2 } }]);
});

test("a job is late only while it is pending and its whole fitting has passed", async () => {
  const { addJob, column } = await openDiary();
  await addJob({ title: "late" }, ["08", "09"]);
  await addJob({ title: "second day" }, ["09", "10"]);
  await addJob({ title: "begun", status: "inProgress" }, ["08", "08"]);
  await addJob({ title: "surveyed" }, ["08", "08", { kind: "survey" }]);
  expect(await column("title", jobList, { followUp: "late" })).toEqual(["late"]);
});

test.each([1, 2, 9])("pages of %i list open jobs by next visit, then the others", async (limit) => {
  const { addJob, column } = await openDiary();
  await addJob({ title: "20th" }, ["01", "01", { kind: "survey" }], ["20", "20"]);
  await addJob({ title: "no visit" });
  await addJob({ title: "done", ...COMPLETED_YESTERDAY });
  await addJob({ title: "under way" }, ["09", "12"]);
  await addJob({ title: "11th" }, ["11", "11", { kind: "survey" }], ["25", "25"]);
  await addJob({ title: "cancelled", status: "cancelled" });
  const titles = [];
  for (let offset = 0; offset < 7; offset += limit)
    titles.push(...(await column("title", jobList, { limit, offset })));
  expect(titles).toEqual(["under way", "11th", "20th", "no visit", "cancelled", "done"]);
});
