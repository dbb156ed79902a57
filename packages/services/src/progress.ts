import { BackupCancelled } from "@panetally/contracts/backup/errors";
import * as Effect from "effect/Effect";

/** How a screen follows long work, and cancels it. */
export type ProgressOptions = {
  readonly onProgress?: (percent: number) => void;
  readonly signal?: AbortSignal;
};

export type ProgressReporter = {
  /** Reports the completed `fraction`, yields if a frame is due, and fails if the work is cancelled. */
  readonly report: (fraction: number) => Effect.Effect<void, BackupCancelled>;
  readonly isFrameDue: () => boolean;
  /** Returns a reporter whose whole range maps to the fractions from `start` to `end`. */
  readonly createStage: (start: number, end: number) => ProgressReporter;
};

const WORK_BETWEEN_FRAMES_MS = 40;

export function createProgressReporter({
  onProgress,
  signal,
}: ProgressOptions = {}): ProgressReporter {
  let lastFrameMs = performance.now();
  let reportedPercent = 0;
  const isFrameDue = () => performance.now() - lastFrameMs >= WORK_BETWEEN_FRAMES_MS;

  const report = Effect.fnUntraced(function* (fraction: number) {
    const percent = Math.round(fraction * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent);
    }
    if (isFrameDue()) {
      // On a phone only a timer lets a frame and a tap through.
      yield* Effect.sleep(1);
      lastFrameMs = performance.now();
    }
    if (signal?.aborted) yield* new BackupCancelled();
  });

  const createRange = (offset: number, length: number): ProgressReporter => ({
    report: (fraction) => report(offset + fraction * length),
    isFrameDue,
    createStage: (start, end) => createRange(offset + start * length, (end - start) * length),
  });
  return createRange(0, 1);
}
