import { chooseOptions } from "@panetally/contracts/billing/quote-pricing";
import type { Quote } from "@panetally/contracts/billing/records";
import { calculateTotals, isCountedLine } from "@panetally/contracts/billing/totals";
import type { LineId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import { priceOf } from "@panetally/contracts/numbers";
import { setQuoteStatus } from "@panetally/services/billing/quotes";
import { setJobStatus } from "@panetally/services/jobs/set-job-status";
import { useState, type ReactNode } from "react";

import { Button, type ButtonLook, type ButtonProps } from "@/components/ui/button";
import { Rows, Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { SumLine } from "@/components/ui/sum-line";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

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
}: AnswerOptions): Record<"accept" | "decline", ButtonProps> {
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
  const { t, format } = useLocalizer();
  const options = quote.lines.filter(({ option }) => option !== null);
  const [chosenLineIds, setChosenLineIds] = useState(
    options.filter(isCountedLine).map(({ id }) => id),
  );
  const { accept, decline } = useQuoteAnswers({ quote, job, chosenLineIds, onAnswered: onClose });
  const { total } = calculateTotals({ ...quote, lines: chooseOptions(quote.lines, chosenLineIds) });
  return (
    <Sheet onClose={onClose} title={t("billing.quotes.answerTitle")}>
      {options.length > 0 ? (
        <Section title={t("billing.quotes.options")}>
          <Rows>
            {options.map(({ id, description, quantity, unitPrice }) => (
              <SwitchRow
                details={[format.money(priceOf(quantity, unitPrice))]}
                key={id}
                onChange={(isChosen) =>
                  setChosenLineIds((ids) =>
                    isChosen ? [...ids, id] : ids.filter((other) => other !== id),
                  )
                }
                testID="field-option"
                title={description}
                value={chosenLineIds.includes(id)}
              />
            ))}
          </Rows>
          <SumLine
            label={t("document.total")}
            name="acceptedTotal"
            value={format.money(total)}
            variant="result"
          />
        </Section>
      ) : null}
      <Column>
        <Button variant="filled" {...accept} />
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
