import { CurrencyInput } from "@panetally/contracts/settings/inputs";
import { CURRENCY_DECIMALS } from "@panetally/contracts/settings/records";
import { getCurrency, inferCurrencyCode, isKnownCurrencyCode } from "@panetally/i18n/currencies";
import { createLocalizer, type Localizer } from "@panetally/i18n/localizer";
import { updateCurrency } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { Shares } from "@/components/ui/layout";
import { SumLine } from "@/components/ui/sum-line";
import { SettingRow, type SettingSheetProps } from "@/features/settings/setting-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

import { useCurrencyQuestions } from "./use-currency-questions";

const exampleIn = ({ format, currency }: Localizer): string =>
  format.money(12_500 * 10 ** currency.decimals);

const toCurrencyCode = (text: string): string | null =>
  text.normalize("NFKC").trim().toUpperCase() || null;

function CurrencySheet(sheet: SettingSheetProps): ReactNode {
  const { t, format, language, region, currency } = useLocalizer();
  const { currencyCode } = useSettings();
  const form = useForm({
    initial: {
      currencySymbol: currency.symbol,
      currencyCode: currencyCode ?? "",
      currencyDecimals: currency.decimals,
    },
    schema: CurrencyInput,
    toInput: (values) => ({ ...values, currencyCode: toCurrencyCode(values.currencyCode) }),
    listQuestions: useCurrencyQuestions(),
    save: updateCurrency,
    onSaved: sheet.onClose,
  });
  const { currencySymbol, currencyDecimals } = useValue(form);
  const typed = createLocalizer({
    language,
    region,
    currency: { symbol: currencySymbol.trim(), decimals: currencyDecimals },
  });
  const followSymbol = (symbol: string): void => {
    const code = inferCurrencyCode(symbol.trim(), region);
    // A symbol that is not known leaves the stored code, whatever its first letters stood for.
    form.at("currencyCode").set((code === undefined ? currencyCode : code) ?? "");
  };

  const followCode = (text: string): void => {
    const code = toCurrencyCode(text);
    if (
      code === null ||
      !isKnownCurrencyCode(code) ||
      inferCurrencyCode(currencySymbol.trim(), region) === undefined
    )
      return;
    form.at("currencySymbol").set(getCurrency(code).symbol);
  };

  return (
    <FormSheet form={form} {...sheet}>
      <Shares least={160}>
        <TextField
          autoCapitalize="none"
          content="code"
          field={form.at("currencySymbol")}
          label={t("settings.currency.symbol")}
          onChangeText={followSymbol}
        />
        <TextField
          content="code"
          field={form.at("currencyCode")}
          label={t("settings.currency.code")}
          onChangeText={followCode}
        />
      </Shares>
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
