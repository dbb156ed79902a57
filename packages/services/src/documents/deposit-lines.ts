import { createDepositPricing } from "@panetally/contracts/billing/deposits";
import type { DepositRequest } from "@panetally/contracts/billing/inputs";
import type { Pricing } from "@panetally/contracts/billing/quote-pricing";

import { documentLocalizer, type InRegion, type QuoteSources } from "./sources";
import { formatQuoteNumber } from "./view";

/** The lines of a deposit on `sources.quote`, in the client's document language. */
export function composeDeposit(
  sources: InRegion<Omit<QuoteSources, "job">>,
  { amount, percent }: DepositRequest,
): Pricing {
  const localizer = documentLocalizer(sources);
  const { t, format } = localizer;
  const quote = formatQuoteNumber(sources.quote, localizer);
  const description =
    percent === null
      ? t("billing.deposit.amountLine", { quote })
      : t("billing.deposit.line", { quote, percent: format.percent(percent) });
  return createDepositPricing(sources.quote, amount, description);
}
