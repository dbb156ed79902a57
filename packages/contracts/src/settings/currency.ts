import type { CodedCurrency, Settings } from "./records";

export type CurrencyFields = Pick<Settings, "currencySymbol" | "currencyDecimals" | "currencyCode">;

export const getSettingsCurrency = (fields: CurrencyFields): CodedCurrency => ({
  symbol: fields.currencySymbol,
  decimals: fields.currencyDecimals,
  code: fields.currencyCode,
});

export const toCurrencyFields = ({ symbol, decimals, code }: CodedCurrency): CurrencyFields => ({
  currencySymbol: symbol,
  currencyDecimals: decimals,
  currencyCode: code,
});

/** Giving a code to a currency that had none, or changing its decimals, leaves it the same currency. */
export const isOtherCurrency = (previous: CurrencyFields, next: CurrencyFields): boolean =>
  previous.currencySymbol !== next.currencySymbol ||
  (previous.currencyCode !== null &&
    next.currencyCode !== null &&
    previous.currencyCode !== next.currencyCode);
