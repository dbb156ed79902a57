import type { Failure } from "@panetally/contracts/errors";
import type { OpeningId } from "@panetally/contracts/ids";
import type { Opening } from "@panetally/contracts/openings/records";

import { createStore, type Store } from "@/lib/store";

type QueueState = {
  /** The rows that were handed to `save` and are not in the stored list yet. */
  readonly unsaved: ReadonlyArray<Opening>;
  /** Why the last attempt failed. */
  readonly failure: Failure | null;
};

export type OpeningQueue = {
  readonly state: Store<QueueState>;
  /** Replaces any queued row with the same id. It notifies nobody, so that a keystroke draws no list. */
  readonly enqueue: (opening: Opening) => void;
  readonly remove: (id: OpeningId) => void;
  /** Saves the queued rows in order. Resolves to whether none is left. */
  readonly flush: () => Promise<boolean>;
};

/** Lets the user type the next row while the last one is written. A row that fails stays queued. */
export function createOpeningQueue(
  save: (opening: Opening) => Promise<Failure | null>,
): OpeningQueue {
  const queued = new Map<OpeningId, Opening>();
  const state = createStore<QueueState>({ unsaved: [], failure: null });
  let lastFlush = Promise.resolve(true);

  function publish(failure: Failure | null): void {
    if (failure !== null || state.get().failure !== null)
      state.set({ failure, unsaved: failure === null ? [] : [...queued.values()] });
  }

  async function saveQueued(): Promise<boolean> {
    let failure: Failure | null = null;
    for (const [id, opening] of Array.from(queued)) {
      if (!queued.has(id)) continue;
      const saveFailure = await save(opening);
      if (saveFailure === null && queued.get(id) === opening) queued.delete(id);
      failure ??= saveFailure;
    }
    publish(failure);
    return failure === null;
  }

  return {
    state,
    enqueue: (opening) => void queued.set(opening.id, opening),
    remove: (id) => void queued.delete(id),
    flush: () => (lastFlush = lastFlush.then(saveQueued)),
  };
}

/** `stored` with the rows that could not be saved in their positions. */
export function mergeOpenings(
  stored: ReadonlyArray<Opening>,
  unsaved: ReadonlyArray<Opening>,
): ReadonlyArray<Opening> {
  if (unsaved.length === 0) return stored;
  return [...new Map([...stored, ...unsaved].map((opening) => [opening.id, opening])).values()];
}
