import { BackupCancelled } from "@panetally/contracts/backup/errors";
import * as Effect from "effect/Effect";

/** How a screen follows long work, and stops it. */
export type Watch = {
  readonly onProgress?: (percent: number) => void;
  readonly signal?: AbortSignal;
};

export type Pace = {
  /** Reports the share that is done, lets a frame through if one is due, and stops if cancelled. */
  readonly reach: (share: number) => Effect.Effect<void, BackupCancelled>;
  readonly isFrameDue: () => boolean;
  /** The pace of one stage, which takes the work from one share to another. */
  readonly stage: (from: number, to: number) => Pace;
};

/** How many records are handled between two looks at the pace. */
export const RECORDS_PER_STEP = 250;

const WORK_BETWEEN_FRAMES_MS = 40;

export const paceFor = ({ onProgress, signal }: Watch): Pace => {
  let lastFrame = performance.now();
  let reported = 0;
  const isFrameDue = () => performance.now() - lastFrame >= WORK_BETWEEN_FRAMES_MS;

  const reach = Effect.fnUntraced(function* (share: number) {
    const percent = Math.floor(share * 100);
    if (percent > reported) {
      reported = percent;
      onProgress?.(percent);
    }
    if (isFrameDue()) {
      // On a phone only a timer lets a frame and a tap through.
      yield* Effect.sleep(1);
      lastFrame = performance.now();
    }
    if (signal?.aborted) yield* new BackupCancelled();
  });

  const spanning = (start: number, length: number): Pace => ({
    reach: (share) => reach(start + share * length),
    isFrameDue,
    stage: (from, to) => spanning(start + from * length, (to - from) * length),
  });
  return spanning(0, 1);
};
