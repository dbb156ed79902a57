import {
  createDeduction,
  findDeduction,
  getDeductedAmount,
  isDeductible,
} from "@panetally/contracts/billing/deductions";
import { isAdvance } from "@panetally/contracts/billing/invoice-status";
import type { Deduction, Invoice } from "@panetally/contracts/billing/records";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { Rows } from "@/components/ui/card";
import { dotted } from "@/components/ui/row";
import { SwitchRow } from "@/components/ui/switch-row";
import type { InvoiceValues } from "@/features/billing/invoices/invoice-values";
import { useLocalizer } from "@/hooks/use-localizer";

type DeductionSwitchesProps = {
  /** The job's other invoices. */
  readonly candidates: ReadonlyArray<Invoice>;
  readonly deductions: ReadonlyArray<Deduction>;
  readonly choices: Field<InvoiceValues["deductionChoices"]>;
};

/** Which of the job's earlier invoices the final invoice takes off. */
export function DeductionSwitches({
  candidates,
  deductions,
  choices,
}: DeductionSwitchesProps): ReactNode {
  const { t, format } = useLocalizer();
  const rows = candidates.filter(isDeductible).flatMap((invoice) => {
    const { number } = invoice;
    const deduction = findDeduction({ deductions }, number);
    const amount = getDeductedAmount(deduction ?? createDeduction(invoice));
    if (amount === 0) return [];
    return (
      <SwitchRow
        details={[
          dotted(
            t(isAdvance(invoice) ? "billing.deposit.name" : "billing.invoices.kinds.separate"),
            format.money(amount),
          ),
        ]}
        key={number}
        onChange={(isDeducted) =>
          choices.set([
            ...choices.get().filter((choice) => choice.number !== number),
            { number, isDeducted },
          ])
        }
        testID="field-deduction"
        title={t("billing.invoices.deduct", { number })}
        value={deduction !== undefined}
      />
    );
  });
  return rows.length === 0 ? null : <Rows>{rows}</Rows>;
}
