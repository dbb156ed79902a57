import type { Quote } from "@panetally/contracts/billing/records";
import type { LineId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import { setQuoteStatus } from "@panetally/services/billing/quotes";
import { setJobStatus } from "@panetally/services/jobs/set-job-status";
import { useState, type ReactNode } from "react";

import { Button, type ButtonLook, type ButtonProps } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import { toast } from "@/lib/toast-queue";

import { listChosenLineIds, OptionSwitches } from "./option-switches";
import { QuoteSigning } from "./quote-signing";

type Quoted = { readonly quote: Quote; readonly job: Job };

type AnswerOptions = Quoted & {
  readonly chosenLineIds?: ReadonlyArray<LineId>;
  readonly onAnswered?: () => void;
};

/** The buttons for a client's yes and no. A no offers to cancel the job, and a yes to reopen it. */
export function useQuoteAnswers({
  quote: { id },
  job,
  chosenLineIds,
  onAnswered,
}: AnswerOptions): Record<"accept" | "decline", ButtonProps> & { readonly onSigned: () => void } {
  const { t } = useLocalizer();
  const write = useWrite();
  const handleDeclined = (): void => {
    onAnswered?.();
    if (job.status === "cancelled") return;
    confirm(
      {
        title: t("billing.quotes.cancelJobTitle"),
        message: t("billing.quotes.cancelJobHint"),
        action: t("billing.quotes.cancelJob"),
        dismiss: t("billing.quotes.keepJob"),
        variant: "danger",
      },
      () => write.run(setJobStatus({ id: job.id, status: "cancelled" })),
    );
  };
  const handleAccepted = (): void => {
    onAnswered?.();
    if (job.status !== "cancelled") return;
    confirm(
      {
        title: t("billing.quotes.reopenJobTitle"),
        message: t("billing.quotes.reopenJobHint"),
        action: t("billing.quotes.reopenJob"),
        dismiss: t("common.notNow"),
      },
      () => write.run(setJobStatus({ id: job.id, status: "pending" })),
    );
  };
  return {
    onSigned: () => {
      toast(t("billing.quotes.accepted"));
      handleAccepted();
    },
    accept: {
      label: t("billing.quotes.accept"),
      onPress: () =>
        write.run(
          setQuoteStatus({ id, status: "accepted", ...(chosenLineIds && { chosenLineIds }) }),
          { done: t("billing.quotes.accepted"), onDone: handleAccepted },
        ),
      testID: "action-acceptQuote",
    },
    decline: {
      label: t("billing.quotes.decline"),
      onPress: () =>
        write.run(setQuoteStatus({ id, status: "declined" }), { onDone: handleDeclined }),
      testID: "action-declineQuote",
    },
  };
}

/** Takes the client's answer, with the optional lines that they chose. */
export function AnswerSheet({
  quote,
  job,
  onClose,
}: Quoted & { readonly onClose: () => void }): ReactNode {
  const { t } = useLocalizer();
  const [chosenLineIds, setChosenLineIds] = useState(() => listChosenLineIds(quote));
  const [isSigning, setIsSigning] = useState(false);
  const { accept, decline, onSigned } = useQuoteAnswers({
    quote,
    job,
    chosenLineIds,
    onAnswered: onClose,
  });
  if (isSigning)
    return (
      <QuoteSigning
        initialLineIds={chosenLineIds}
        onClose={() => setIsSigning(false)}
        onSigned={onSigned}
        quote={quote}
      />
    );
  return (
    <Sheet onClose={onClose} title={t("billing.quotes.answerTitle")}>
      <OptionSwitches
        chosenLineIds={chosenLineIds}
        onChange={setChosenLineIds}
        quote={quote}
        title={t("billing.quotes.options")}
      />
      <Column>
        <Button variant="filled" {...accept} />
        <Button
          icon="signature"
          label={t("signing.quoteAction")}
          onPress={() => setIsSigning(true)}
          testID="action-signQuote"
        />
        <Button {...decline} />
      </Column>
    </Sheet>
  );
}

export function RecordAnswerButton({ quote, job, ...look }: Quoted & ButtonLook): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button onPress={() => setIsOpen(true)} {...look} />
      {isOpen ? <AnswerSheet job={job} onClose={() => setIsOpen(false)} quote={quote} /> : null}
    </>
  );
}
