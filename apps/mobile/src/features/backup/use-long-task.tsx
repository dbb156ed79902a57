import { storageFailed, type Failure } from "@panetally/contracts/errors";
import { describeFailure } from "@panetally/i18n/failure-text";
import type { Watch } from "@panetally/services/backup/pace";
import type { Outcome } from "@panetally/services/run-action";
import { useRef, useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { ProgressDialog, type Progress } from "@/features/backup/progress-dialog";
import { useLocalizer } from "@/hooks/use-localizer";
import { signalOutcome } from "@/lib/haptics";

export type Answers = { readonly onConfirm: () => void; readonly onClose: () => void };

/** What a running task can put on the screen. */
export type TaskScreen = {
  readonly watch: (work: Progress["work"]) => Watch;
  readonly ask: (dialog: (answers: Answers) => ReactNode) => Promise<boolean>;
};

/** Gives null where the user backed out. */
type Task = (screen: TaskScreen) => Promise<Outcome<unknown> | null>;

export type LongTask = {
  /** Ignored while the task is running. */
  readonly start: () => void;
  /** Its dialogs, and a banner that stays in place after a failure. */
  readonly status: ReactNode;
};

export function useLongTask(task: Task): LongTask {
  const localizer = useLocalizer();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [question, setQuestion] = useState<ReactNode>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef(false);

  const watch: TaskScreen["watch"] = (work) => {
    const controller = new AbortController();
    const onProgress = (percent: number): void =>
      setProgress({ work, percent, onCancel: () => controller.abort() });
    onProgress(0);
    return { onProgress, signal: controller.signal };
  };

  const ask: TaskScreen["ask"] = (dialog) =>
    new Promise<boolean>((answer) =>
      setQuestion(dialog({ onConfirm: () => answer(true), onClose: () => answer(false) })),
    ).finally(() => setQuestion(null));

  const finish = (outcome: Outcome<unknown> | null): void => {
    running.current = false;
    setProgress(null);
    if (outcome === null || (!outcome.ok && outcome.failure._tag === "BackupCancelled")) return;
    signalOutcome(outcome.ok);
    if (!outcome.ok) setFailure(outcome.failure);
  };

  const start = (): void => {
    if (running.current) return;
    running.current = true;
    setFailure(null);
    task({ watch, ask }).then(finish, (cause) =>
      finish({ ok: false, failure: storageFailed(cause) }),
    );
  };

  if (failure !== null) {
    const message = describeFailure(failure, localizer);
    return { start, status: <Banner message={message} testID="error" tone="danger" /> };
  }
  return { start, status: question ?? (progress && <ProgressDialog {...progress} />) };
}
