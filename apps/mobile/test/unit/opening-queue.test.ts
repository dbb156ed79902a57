import { StorageFailed } from "@panetally/contracts/errors";
import type { Opening } from "@panetally/contracts/openings/records";
import { expect, test } from "vitest";

import { anId, anOpening } from "../../../../packages/persistence/test/lib/builders";
import { createOpeningQueue } from "../../src/features/survey/opening-queue";

const DISK_FULL = new StorageFailed({ diskFull: true, damaged: false, cause: null });
const opening = anOpening({ jobId: anId() });

function createQueue() {
  const storage = { isFull: false, saved: [] as Array<Opening | null> };
  const queue = createOpeningQueue(async (_id, row) => {
    if (storage.isFull) return DISK_FULL;
    storage.saved.push(row);
    return null;
  });
  return { queue, storage };
}

test("only the last version of a row is saved", async () => {
  const { queue, storage } = createQueue();
  queue.enqueue(opening.id, opening);
  queue.enqueue(opening.id, { ...opening, pieces: 2 });
  await queue.flush();
  expect(storage.saved).toMatchObject([{ pieces: 2 }]);
});

test("a row that fails is reported with its failure", async () => {
  const { queue, storage } = createQueue();
  storage.isFull = true;
  queue.enqueue(opening.id, opening);
  await queue.flush();
  expect(queue.state.get()).toEqual({
    failure: DISK_FULL,
    failedWrites: new Map([[opening.id, opening]]),
  });
});

test("a row that failed is saved by the next flush", async () => {
  const { queue, storage } = createQueue();
  storage.isFull = true;
  queue.enqueue(opening.id, opening);
  await queue.flush();
  storage.isFull = false;
  await queue.flush();
  expect(storage.saved).toEqual([opening]);
});
