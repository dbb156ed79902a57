import { TermsInput } from "@panetally/contracts/settings/inputs";
import { productList } from "@panetally/persistence/queries/products";
import { updateTerms } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { SwitchField } from "@/components/form/switch-field";
import { TaxField } from "@/components/form/tax-field";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { SettingRow, type SettingSheetProps } from "@/features/settings/setting-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useSettings } from "@/hooks/use-settings";

function TermsSheet(sheet: SettingSheetProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const { defaultTaxPercent, defaultTaxParts, pricesIncludeTax, paymentTermsDays } = useSettings();
  const form = useForm({
    initial: {
      defaultTaxPercent: numbers.toField(defaultTaxPercent, "percent"),
      defaultTaxParts,
      pricesIncludeTax,
      paymentTermsDays: numbers.toField(paymentTermsDays, "whole"),
    },
    schema: TermsInput,
    toInput: (values, number) => ({
      ...values,
      defaultTaxPercent: number("defaultTaxPercent", "percent") ?? 0,
      paymentTermsDays: number("paymentTermsDays", "whole"),
    }),
    save: updateTerms,
    onSaved: sheet.onClose,
  });
  const hasProducts = Boolean(useQuery(productList, { limit: 1, offset: 0 }).data?.length);
  const isPricingChanged = useValue(form.at("pricesIncludeTax")) !== pricesIncludeTax;
  return (
    <FormSheet form={form} {...sheet}>
      <TaxField
        label={t("settings.terms.tax")}
        parts={form.at("defaultTaxParts")}
        percent={form.at("defaultTaxPercent")}
      />
      <SwitchField
        field={form.at("pricesIncludeTax")}
        hint={
          hasProducts && isPricingChanged
            ? t("settings.terms.priceListHint", { list: t("common.more.products") })
            : undefined
        }
        label={t("billing.editor.pricesIncludeTax")}
      />
      <NumberField
        field={form.at("paymentTermsDays")}
        hint={t("settings.terms.daysHint")}
        kind="whole"
        label={t("settings.terms.days")}
      />
    </FormSheet>
  );
}

export function TermsRow(): ReactNode {
  const { t, format } = useLocalizer();
  const { defaultTaxPercent, paymentTermsDays } = useSettings();
  return (
    <SettingRow
      icon="percent"
      testID="open-terms"
      title={t("settings.terms.title")}
      value={t("settings.terms.summary", {
        tax: format.percent(defaultTaxPercent),
        count: paymentTermsDays,
      })}
    >
      {(sheet) => <TermsSheet {...sheet} />}
    </SettingRow>
  );
}
