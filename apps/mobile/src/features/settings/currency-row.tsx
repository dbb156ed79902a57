import { CurrencyInput } from "@panetally/contracts/settings/inputs";
import { CURRENCY_DECIMALS } from "@panetally/contracts/settings/records";
import { createLocalizer, type Localizer } from "@panetally/i18n/localizer";
import { updateCurrency } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { SumLine } from "@/components/ui/sum-line";
import { SettingRow, type SettingSheetProps } from "@/features/settings/setting-row";
import { useLocalizer } from "@/hooks/use-localizer";

const exampleIn = ({ format, currency }: Localizer): string =>
  format.money(12_500 * 10 ** currency.decimals);

function CurrencySheet(sheet: SettingSheetProps): ReactNode {
  const { t, format, language, region, currency } = useLocalizer();
  const form = useForm({
    initial: { currencySymbol: currency.symbol, currencyDecimals: currency.decimals },
    schema: CurrencyInput,
    toInput: (values) => values,
    save: updateCurrency,
    onSaved: sheet.onClose,
  });
  const { currencySymbol, currencyDecimals } = useValue(form);
  const typed = createLocalizer({
    language,
    region,
    currency: { symbol: currencySymbol.trim(), decimals: currencyDecimals },
  });
  return (
    <FormSheet form={form} {...sheet}>
      <TextField
        autoCapitalize="none"
        content="code"
        field={form.at("currencySymbol")}
        label={t("settings.currency.symbol")}
      />
      <SegmentsField
        choices={CURRENCY_DECIMALS.map((value) => ({ value, label: format.count(value) }))}
        field={form.at("currencyDecimals")}
        hint={t("settings.currency.decimalsHint")}
        label={t("settings.currency.decimals")}
      />
      <SumLine
        label={t("settings.currency.example")}
        name="example"
        value={exampleIn(typed)}
        variant="result"
      />
    </FormSheet>
  );
}

export function CurrencyRow(): ReactNode {
  const localizer = useLocalizer();
  return (
    <SettingRow
      icon="money"
      testID="open-currency"
      title={localizer.t("settings.currency.title")}
      value={localizer.t("settings.currency.summary", {
        symbol: localizer.currency.symbol,
        example: exampleIn(localizer),
      })}
    >
      {(sheet) => <CurrencySheet {...sheet} />}
    </SettingRow>
  );
}
