import type { ClientId } from "@panetally/contracts/ids";
import { sumOf, type Money } from "@panetally/contracts/numbers";
import { spreadPayment } from "@panetally/contracts/payments/spread";
import { openInvoicesOfClient, type OpenInvoiceRow } from "@panetally/persistence/queries/payments";
import { recordClientPayment } from "@panetally/services/billing/payments";
import type { ReactNode } from "react";

import { Column } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { SumLine } from "@/components/ui/sum-line";
import { PaymentSheet } from "@/features/billing/payments/payment-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

const MAX_PREVIEW_ROWS = 6;

type ClientPaymentSheetProps = { readonly clientId: ClientId; readonly onClose: () => void };

/** One payment, spread over the client's oldest unpaid invoices. */
export function ClientPaymentSheet({ clientId, onClose }: ClientPaymentSheetProps): ReactNode {
  const { t, format } = useLocalizer();
  const queryResult = useQuery(openInvoicesOfClient, { clientId });

  const renderPreview = (amount: Money, invoices: ReadonlyArray<OpenInvoiceRow>): ReactNode => {
    const shares = spreadPayment(amount, invoices);
    const hiddenShares = shares.slice(MAX_PREVIEW_ROWS);
    return (
      <Column gap={4} testID="spread">
        {shares.slice(0, MAX_PREVIEW_ROWS).map((share) => (
          <SumLine
            key={share.invoice.id}
            label={share.invoice.number}
            note={
              share.amount < share.invoice.balance
                ? t("payments.stillOwed", {
                    amount: format.money(share.invoice.balance - share.amount),
                  })
                : undefined
            }
            value={format.money(share.amount)}
          />
        ))}
        {hiddenShares.length > 0 ? (
          <SumLine
            label={t("payments.moreInvoices", { total: format.count(hiddenShares.length) })}
            value={format.money(sumOf(hiddenShares.map((share) => share.amount)))}
          />
        ) : null}
      </Column>
    );
  };

  return (
    <Loaded queryResult={queryResult}>
      {(invoices) => {
        const owed = sumOf(invoices.map(({ balance }) => balance));
        return (
          <PaymentSheet
            amountHint={t("payments.spreadHint")}
            describeResult={() => t("payments.recorded")}
            getIssueDate={(amount) => spreadPayment(amount, invoices).at(-1)?.invoice.issueDate}
            initial={{ amount: owed }}
            maxExpectedAmount={owed}
            onClose={onClose}
            renderPreview={(amount) => renderPreview(amount, invoices)}
            save={(details) => recordClientPayment({ ...details, clientId })}
            title={t("payments.record")}
          />
        );
      }}
    </Loaded>
  );
}
