import { DISCOUNT_TYPES } from "@panetally/contracts/billing/records";
import type { ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { useValue } from "@/components/form/use-field";
import { Card } from "@/components/ui/card";
import { Column, Divider, Shares } from "@/components/ui/layout";
import { SumLine } from "@/components/ui/sum-line";
import { discountKind, type DocumentValues } from "@/features/billing/editor/document-values";
import { liveTotals, shownAmount } from "@/features/billing/editor/live-totals";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type TotalsProps = { readonly form: Field<DocumentValues> };

function LiveParts({ form }: TotalsProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { taxName } = useSettings().business;
  const totals = liveTotals(useValue(form), localizer.numbers);
  return (
    <Column gap={4}>
      <SumLine
        label={t("document.subtotal")}
        name="subtotal"
        value={shownAmount(totals?.subtotal, localizer)}
      />
      <SumLine
        label={t("document.discount")}
        name="discount"
        value={shownAmount(totals && -totals.discount, localizer)}
      />
      <SumLine
        label={taxName ?? t("billing.editor.tax")}
        name="tax"
        value={shownAmount(totals?.tax, localizer)}
      />
    </Column>
  );
}

export function LiveTotal({ form }: TotalsProps): ReactNode {
  const localizer = useLocalizer();
  const totals = liveTotals(useValue(form), localizer.numbers);
  return (
    <SumLine
      label={localizer.t("document.total")}
      name="total"
      value={shownAmount(totals?.total, localizer)}
      variant="result"
    />
  );
}

export function TotalsCard({ form }: TotalsProps): ReactNode {
  const { t } = useLocalizer();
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
            kind={discountKind(discountType)}
            label={t(
              discountType === "fixed"
                ? "billing.editor.discountAmount"
                : "billing.editor.discountPercent",
            )}
          />
        )}
        <NumberField
          field={form.at("taxPercent")}
          kind="percent"
          label={t("billing.editor.taxPercent")}
        />
      </Shares>
      <Divider />
      <LiveParts form={form} />
    </Card>
  );
}
