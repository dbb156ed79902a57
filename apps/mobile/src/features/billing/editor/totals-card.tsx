import { DISCOUNT_TYPES, type Deduction } from "@panetally/contracts/billing/records";
import { subtractDeductions } from "@panetally/contracts/billing/totals";
import { MAX_MONEY, type Money } from "@panetally/contracts/numbers";
import { listDeductionRows, listTaxRows } from "@panetally/services/documents/breakdown";
import type { ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { SwitchField } from "@/components/form/switch-field";
import { TaxField } from "@/components/form/tax-field";
import { usePicked, useValue } from "@/components/form/use-field";
import { Card } from "@/components/ui/card";
import { Column, Divider, Shares } from "@/components/ui/layout";
import { SumLine } from "@/components/ui/sum-line";
import { getDiscountKind, type DocumentValues } from "@/features/billing/editor/document-values";
import { hasTypedTax, liveTotals, shownAmount } from "@/features/billing/editor/live-totals";
import { SumRows } from "@/features/billing/sum-rows";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type TotalsProps = {
  readonly form: Field<DocumentValues>;
  readonly deductions: ReadonlyArray<Deduction>;
};

function LiveParts({ form, deductions }: TotalsProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { taxName } = useSettings().business;
  const values = useValue(form);
  const totals = liveTotals(values, localizer.numbers);
  const isShown = totals !== undefined && totals.total <= MAX_MONEY;
  const taxRows = isShown ? listTaxRows(totals, { localizer, taxName }) : [];
  const isTaxIncluded = values.pricesIncludeTax && taxRows.length > 0;
  const createRow = (key: string, label: string, amount: Money | undefined) => ({
    key,
    label,
    value: shownAmount(amount, localizer),
  });
  return (
    <Column gap={4}>
      <SumRows
        rows={[
          createRow(
            "subtotal",
            t(isTaxIncluded ? "document.subtotalWithTax" : "document.subtotal"),
            totals?.subtotal,
          ),
          createRow("discount", t("document.discount"), totals && -totals.discount),
          ...(isTaxIncluded
            ? [createRow("taxable", t("document.beforeTax"), totals?.taxable)]
            : []),
          ...(taxRows.length > 0
            ? taxRows
            : [createRow("tax", t("billing.editor.tax"), totals?.tax)]),
          ...(isShown ? listDeductionRows(totals.total, deductions, localizer) : []),
        ]}
      />
    </Column>
  );
}

export function LiveTotal({ form, deductions }: TotalsProps): ReactNode {
  const localizer = useLocalizer();
  const totals = liveTotals(useValue(form), localizer.numbers);
  const total = totals && Math.max(0, subtractDeductions(totals, deductions).total);
  return (
    <SumLine
      label={localizer.t("document.total")}
      name="total"
      value={shownAmount(total, localizer)}
      variant="result"
    />
  );
}

export function TotalsCard({ form, deductions }: TotalsProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const hasTax = usePicked(form, (values) => hasTypedTax(values, numbers));
  const discountType = useValue(form.at("discountType"));
  return (
    <Card>
      <SegmentsField
        choices={DISCOUNT_TYPES.map((value) => ({
          value,
          label: t(`billing.editor.discountTypes.${value}`),
        }))}
        field={form.at("discountType")}
        label={t("document.discount")}
      />
      <Shares>
        {discountType === "none" ? null : (
          <NumberField
            field={form.at("discountValue")}
            kind={getDiscountKind(discountType)}
            label={t(
              discountType === "fixed"
                ? "billing.editor.discountAmount"
                : "billing.editor.discountPercent",
            )}
          />
        )}
        <TaxField
          label={t("billing.editor.taxPercent")}
          parts={form.at("taxParts")}
          percent={form.at("taxPercent")}
        />
      </Shares>
      {hasTax ? (
        <SwitchField
          field={form.at("pricesIncludeTax")}
          label={t("billing.editor.pricesIncludeTax")}
        />
      ) : null}
      <Divider />
      <LiveParts deductions={deductions} form={form} />
    </Card>
  );
}
