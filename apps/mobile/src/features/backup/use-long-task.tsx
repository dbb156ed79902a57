import type { Failure } from "@panetally/contracts/errors";
import { describeFailureDetail } from "@panetally/i18n/backup-failure-text";
import { describeFailure } from "@panetally/i18n/failure-text";
import type { ProgressOptions } from "@panetally/services/progress";
import type { Outcome } from "@panetally/services/run-action";
import { useRef, useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { ProgressDialog, type Progress } from "@/features/backup/progress-dialog";
import { useQuestion, type Ask } from "@/features/backup/use-question";
import { useLocalizer } from "@/hooks/use-localizer";
import { reportDeviceError } from "@/lib/device";
import { signalOutcome } from "@/lib/haptics";

/** What a running task can put on the screen. */
type TaskScreen = {
  readonly showProgress: (work: Progress["work"]) => ProgressOptions;
  /** For a short step that cannot be cancelled. */
  readonly showBusy: (work: Progress["work"]) => void;
  /** `result` stays on the screen after the task ends. */
  readonly showResult: (result: ReactNode) => void;
  readonly ask: Ask;
};

/** Resolves to null if the user backed out. */
type Task<Input> = (screen: TaskScreen, input: Input) => Promise<Outcome<unknown> | null>;

export type LongTask<Input = void> = {
  /** Ignored while the task is running. */
  readonly start: (input: Input) => void;
  /** Its dialogs, and afterwards its result or its failure. */
  readonly status: ReactNode;
};

function FailureBanner({ failure }: { readonly failure: Failure }): ReactNode {
  const localizer = useLocalizer();
  return (
    <Banner
      detail={describeFailureDetail(failure, localizer)}
      message={describeFailure(failure, localizer)}
      testID="error"
      tone="danger"
    />
  );
}

export function useLongTask<Input = void>(task: Task<Input>): LongTask<Input> {
  const [progress, setProgress] = useState<Progress | null>(null);
  const { question, ask } = useQuestion();
  const [result, setResult] = useState<ReactNode>(null);
  const isRunning = useRef(false);

  const showProgress: TaskScreen["showProgress"] = (work) => {
    const controller = new AbortController();
    const onProgress = (percent: number): void =>
      setProgress({ work, percent, onCancel: () => controller.abort() });
    onProgress(0);
    return { onProgress, signal: controller.signal };
  };

  const finishTask = (outcome: Outcome<unknown> | null): void => {
    isRunning.current = false;
    setProgress(null);
    if (outcome === null || (!outcome.ok && outcome.failure._tag === "BackupCancelled")) return;
    signalOutcome(outcome.ok);
    if (!outcome.ok) setResult(<FailureBanner failure={outcome.failure} />);
  };

  const start = (input: Input): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    setResult(null);
    void task(
      { showProgress, showBusy: (work) => setProgress({ work }), showResult: setResult, ask },
      input,
    )
      .catch(reportDeviceError)
      .then(finishTask);
  };

  return { start, status: question ?? (progress ? <ProgressDialog {...progress} /> : result) };
}
