import { createDepositPricing } from "@panetally/contracts/billing/deposits";
import type { DepositRequest } from "@panetally/contracts/billing/inputs";
import type { Pricing } from "@panetally/contracts/billing/quote-pricing";
import type { Quote } from "@panetally/contracts/billing/records";
import type { Percent } from "@panetally/contracts/numbers";
import type { Localizer } from "@panetally/i18n/localizer";

import { createClientLocalizer, type MessageSources } from "./sources";
import { formatQuoteNumber } from "./view";

/** `percent` is null for a deposit that was asked for as an amount. */
export function describeDeposit(
  quote: Quote,
  percent: Percent | null,
  localizer: Localizer,
): string {
  const { t, format } = localizer;
  const number = formatQuoteNumber(quote, localizer);
  return percent === null
    ? t("billing.deposit.amountLine", { quote: number })
    : t("billing.deposit.line", { quote: number, percent: format.percent(percent) });
}

/** The lines of a deposit on `sources.quote`, in the client's document language. */
export const composeDeposit = (
  { quote, ...sources }: MessageSources & { readonly quote: Quote },
  { amount, percent }: DepositRequest,
): Pricing =>
  createDepositPricing(
    quote,
    amount,
    describeDeposit(quote, percent, createClientLocalizer(sources)),
  );
