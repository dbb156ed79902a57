import type { Failure } from "@panetally/contracts/errors";
import { describeFailure } from "@panetally/i18n/failure-text";
import type { Action } from "@panetally/services/action";
import type { Outcome, RunAction } from "@panetally/services/run-action";
import { runWithoutOffcuts } from "@panetally/services/stock/offcut-guard";
import { useRef, useState } from "react";

import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { signalOutcome } from "@/lib/haptics";
import { askWhichOffcutsAreGone } from "@/lib/offcut-question";
import { toast } from "@/lib/toast-queue";

type WriteHandlers<Value> = {
  /** Shown as a toast when the write succeeds. */
  readonly done?: string;
  readonly onDone?: (value: Value) => void;
  /** Without one, the failure is shown as a toast. */
  readonly onFailure?: (failure: Failure) => void;
};

export type Writer = {
  readonly pending: boolean;
  /** Ignored while an earlier write is pending. */
  readonly run: <Value>(action: Action<Value>, handlers?: WriteHandlers<Value>) => void;
};

/** A write that would take a material below its offcuts asks which are gone, and then runs again without them. */
const runAskingForOffcuts = <Value>(
  runAction: RunAction,
  action: Action<Value>,
  setPending: (isPending: boolean) => void,
): Promise<Outcome<Value>> =>
  runAction(action).then(async (outcome) => {
    if (outcome.ok || outcome.failure._tag !== "OffcutsExceedStockError") return outcome;
    setPending(false);
    const goneIds = await askWhichOffcutsAreGone(outcome.failure);
    if (goneIds === null) return outcome;
    setPending(true);
    return runAskingForOffcuts(runAction, runWithoutOffcuts(goneIds, action), setPending);
  });

export function useWrite(): Writer {
  const { runAction } = useDatabase();
  const localizer = useLocalizer();
  const [pending, setPending] = useState(false);
  // State alone would let two taps in one frame through.
  const busy = useRef(false);

  const run: Writer["run"] = (action, { done, onDone, onFailure } = {}) => {
    if (busy.current) return;
    busy.current = true;
    setPending(true);
    void runAskingForOffcuts(runAction, action, setPending).then((outcome) => {
      busy.current = false;
      setPending(false);
      signalOutcome(outcome.ok);
      if (outcome.ok) {
        if (done !== undefined) toast(done);
        onDone?.(outcome.value);
      } else if (onFailure) {
        onFailure(outcome.failure);
      } else {
        toast(describeFailure(outcome.failure, localizer), "danger");
      }
    });
  };
  return { pending, run };
}
