import type { OffcutsExceedStockError } from "@panetally/contracts/errors";
import type { OffcutId } from "@panetally/contracts/ids";

import { createStore, type Store } from "./store";

export type OffcutQuestion = {
  readonly failure: OffcutsExceedStockError;
  /** Null cancels the write. */
  readonly answer: (goneIds: ReadonlyArray<OffcutId> | null) => void;
};

export const offcutQuestionStore: Store<OffcutQuestion | null> = createStore<OffcutQuestion | null>(
  null,
);

export const askWhichOffcutsAreGone = (
  failure: OffcutsExceedStockError,
): Promise<ReadonlyArray<OffcutId> | null> =>
  new Promise((resolve) => {
    offcutQuestionStore.get()?.answer(null);
    offcutQuestionStore.set({
      failure,
      answer: (goneIds) => {
        offcutQuestionStore.set(null);
        resolve(goneIds);
      },
    });
  });
