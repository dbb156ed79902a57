import type { Failure } from "@panetally/contracts/errors";
import type { OpeningId } from "@panetally/contracts/ids";
import type { Opening } from "@panetally/contracts/openings/records";

import { createStore, type Store } from "@/lib/store";

/** By id: the opening to save, or null to delete it. */
type Writes = ReadonlyMap<OpeningId, Opening | null>;

type QueueState = {
  /** What was still queued when the last flush failed. */
  readonly failedWrites: Writes;
  readonly failure: Failure | null;
};

export type OpeningQueue = {
  readonly state: Store<QueueState>;
  /** Replaces any queued write for `id`. It notifies nobody, so that a keystroke draws no list. */
  readonly enqueue: (id: OpeningId, opening: Opening | null) => void;
  /** Runs the queued writes in order. Resolves to whether all succeeded. */
  readonly flush: () => Promise<boolean>;
};

const NO_FAILURE: QueueState = { failedWrites: new Map(), failure: null };

/** Lets the user type the next row while the last one is written. A write that fails stays queued. */
export function createOpeningQueue(
  write: (id: OpeningId, opening: Opening | null) => Promise<Failure | null>,
): OpeningQueue {
  const queued = new Map<OpeningId, Opening | null>();
  const state = createStore(NO_FAILURE);
  let lastFlush = Promise.resolve(true);

  async function writeQueued(): Promise<boolean> {
    let failure: Failure | null = null;
    for (const [id, opening] of Array.from(queued)) {
      const writeFailure = await write(id, opening);
      if (writeFailure === null && queued.get(id) === opening) queued.delete(id);
      failure ??= writeFailure;
    }
    state.set(failure === null ? NO_FAILURE : { failure, failedWrites: new Map(queued) });
    return failure === null;
  }

  return {
    state,
    enqueue: (id, opening) => void queued.set(id, opening),
    flush: () => (lastFlush = lastFlush.then(writeQueued)),
  };
}

/** `stored` as it will be once `writes` succeed. */
export function applyWrites(
  stored: ReadonlyArray<Opening>,
  writes: Writes,
): ReadonlyArray<Opening> {
  if (writes.size === 0) return stored;
  const openingsById = new Map([
    ...stored.map((opening) => [opening.id, opening] as const),
    ...writes,
  ]);
  return [...openingsById.values()].filter((opening) => opening !== null);
}
