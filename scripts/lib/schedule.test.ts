import { setImmediate } from "node:timers/promises";

import { expect, test } from "vitest";

import { runTasks, type Task } from "./schedule.js";

async function recordRun(tasks: Task[], maxConcurrency: number, failingName?: string) {
  const events: string[] = [];
  const skipped = await runTasks(tasks, maxConcurrency, async ({ name }) => {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
    return name !== failingName;
  });
  return { events, skippedNames: skipped.map(({ name }) => name) };
}

test("tasks overlap up to maxConcurrency", async () => {
  const { events } = await recordRun([{ name: "a" }, { name: "b" }, { name: "c" }], 2);

  expect(events).toEqual(["start a", "start b", "end a", "start c", "end b", "end c"]);
});

test("a task waits for its need without holding back later tasks", async () => {
  const { events } = await recordRun([{ name: "a", needs: ["b"] }, { name: "b" }], 2);

  expect(events).toEqual(["start b", "end b", "start a", "end a"]);
});

test("a need that is not among the tasks counts as met", async () => {
  const { events } = await recordRun([{ name: "a", needs: ["b"] }], 1);

  expect(events).toEqual(["start a", "end a"]);
});

test("a failure skips only the tasks that need the failed one", async () => {
  const tasks = [{ name: "a" }, { name: "b", needs: ["a"] }, { name: "c" }];

  const { events, skippedNames } = await recordRun(tasks, 1, "a");

  expect(events).toEqual(["start a", "end a", "start c", "end c"]);
  expect(skippedNames).toEqual(["b"]);
});
