import type { Quote } from "@panetally/contracts/billing/records";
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

type Quoted = { readonly quote: Quote; readonly job: Job };

/** The buttons for a client's yes and no. A no offers to cancel the job. */
export function useQuoteAnswers({
  quote: { id },
  job,
}: Quoted): Record<"accept" | "decline", ButtonProps> {
  const { t } = useLocalizer();
  const write = useWrite();
  const offerToCancel = (): void => {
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
  return {
    accept: {
      label: t("billing.quotes.accept"),
      onPress: () =>
        write.run(setQuoteStatus({ id, status: "accepted" }), {
          done: t("billing.quotes.accepted"),
        }),
      testID: "action-acceptQuote",
    },
    decline: {
      label: t("billing.quotes.decline"),
      onPress: () =>
        write.run(setQuoteStatus({ id, status: "declined" }), { onDone: offerToCancel }),
      testID: "action-declineQuote",
    },
  };
}

/** An answer changes the job's next step, which takes this button and its sheet away. */
export function RecordAnswerButton({ quote, job, ...look }: Quoted & ButtonLook): ReactNode {
  const { t } = useLocalizer();
  const [open, setOpen] = useState(false);
  const { accept, decline } = useQuoteAnswers({ quote, job });
  return (
    <>
      <Button onPress={() => setOpen(true)} {...look} />
      {open ? (
        <Sheet onClose={() => setOpen(false)} title={t("billing.quotes.answerTitle")}>
          <Column>
            <Button variant="filled" {...accept} />
            <Button {...decline} />
          </Column>
        </Sheet>
      ) : null}
    </>
  );
}
