import {
  getSettingsCurrency,
  isOtherCurrency,
  type CurrencyFields,
} from "@panetally/contracts/settings/currency";
import { frozenDocumentCount } from "@panetally/persistence/queries/letterheads";

import type { InputQuestion } from "@/components/form/questions";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

/** "$", or "$ (MXN)" where the symbols alone would not show the change. */
function describeCurrency(fields: CurrencyFields, other: CurrencyFields): string {
  const { symbol, code } = getSettingsCurrency(fields);
  return symbol === other.currencySymbol ? `${symbol} (${code})` : symbol;
}

/** Before another currency is saved, says how many issued documents keep theirs. */
export function useCurrencyQuestions(): (
  next: CurrencyFields,
) => Promise<ReadonlyArray<InputQuestion>> {
  const { t } = useLocalizer();
  const { read } = useDatabase();
  const settings = useSettings();
  return async (next) => {
    // If the count cannot be read, the save reports the failure.
    const count = isOtherCurrency(settings, next)
      ? await read(frozenDocumentCount, null).catch(() => 0)
      : 0;
    if (count === 0) return [];
    const currency = describeCurrency(next, settings);
    return [
      {
        title: t("settings.currency.changeTitle", { currency }),
        message: [
          t("settings.currency.issued", { count }),
          t("settings.currency.notConverted", { currency, startAgain: t("recovery.reset") }),
        ].join("\n\n"),
        action: t("settings.currency.change"),
        dismiss: t("common.keepEditing"),
      },
    ];
  };
}
