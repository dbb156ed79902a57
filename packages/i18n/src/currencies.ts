import type { CodedCurrency, CurrencyDecimals } from "@panetally/contracts/settings/records";
import countryToCurrency from "country-to-currency";

// Where a currency's symbol or decimals in retail prices may differ from what `Intl` gives. Right-to-left
// symbols are in their Latin form, since all ten languages run left to right. A code's first row is its default.
const CURRENCY_OVERRIDES: ReadonlyArray<
  readonly [symbol: string, CurrencyDecimals, codes: string]
> = [
  ["$", 2, "ARS AUD BBD BMD BND BSD BZD CAD CUP FJD GYD JMD KYD LRD MXN NAD NZD"],
  ["$", 2, "SBD SGD SRD TTD USD UYU XCD"],
  ["€", 2, "EUR"],
  ["£", 2, "GBP FKP GIP SHP"],
  ["kr", 2, "DKK NOK SEK"],
  ["kr", 0, "ISK"],
  ["zł", 2, "PLN"],
  ["Kč", 2, "CZK"],
  ["Ft", 0, "HUF"],
  ["lei", 2, "MDL RON"],
  ["₴", 2, "UAH"],
  ["₽", 2, "RUB"],
  ["₺", 2, "TRY"],
  ["¥", 2, "CNY"],
  ["¥", 0, "JPY"],
  ["₩", 0, "KPW KRW"],
  ["HK$", 2, "HKD"],
  ["MOP$", 2, "MOP"],
  ["NT$", 0, "TWD"],
  ["Rp", 0, "IDR"],
  ["RM", 2, "MYR"],
  ["₫", 0, "VND"],
  ["฿", 2, "THB"],
  ["₱", 2, "PHP"],
  ["₭", 0, "LAK"],
  ["KHR", 0, "KHR"],
  ["Ks", 0, "MMK"],
  ["₹", 2, "INR"],
  ["Rs", 2, "INR LKR MUR NPR PKR SCR"],
  ["Tk", 2, "BDT"],
  ["₸", 2, "KZT"],
  ["BHD", 3, "BHD"],
  ["JOD", 3, "JOD"],
  ["KWD", 3, "KWD"],
  ["OMR", 3, "OMR"],
  ["IQD", 0, "IQD"],
  ["IRR", 0, "IRR"],
  ["LBP", 0, "LBP"],
  ["₪", 2, "ILS"],
  ["DH", 2, "MAD"],
  ["DA", 2, "DZD"],
  ["DT", 3, "TND"],
  ["LYD", 3, "LYD"],
  ["E£", 2, "EGP"],
  ["F CFA", 0, "XOF"],
  ["FCFA", 0, "XAF"],
  ["FC", 2, "CDF"],
  ["FG", 0, "GNF"],
  ["FBu", 0, "BIF"],
  ["FRw", 0, "RWF"],
  ["Fdj", 0, "DJF"],
  ["KMF", 0, "KMF"],
  ["Ar", 0, "MGA"],
  ["UM", 2, "MRU"],
  ["₦", 2, "NGN"],
  ["GH₵", 2, "GHS"],
  ["D", 2, "GMD"],
  ["Le", 2, "SLE"],
  ["KSh", 2, "KES"],
  ["TSh", 0, "TZS"],
  ["USh", 0, "UGX"],
  ["Br", 2, "ETB"],
  ["R", 2, "ZAR"],
  ["P", 2, "BWP"],
  ["M", 2, "LSL"],
  ["E", 2, "SZL"],
  ["MK", 2, "MWK"],
  ["K", 2, "PGK ZMW"],
  ["$", 0, "CLP COP"],
  ["R$", 2, "BRL"],
  ["S/", 2, "PEN"],
  ["Bs", 2, "BOB VES"],
  ["₲", 0, "PYG"],
  ["₡", 2, "CRC"],
  ["Q", 2, "GTQ"],
  ["L", 2, "HNL"],
  ["C$", 2, "NIO"],
  ["B/.", 2, "PAB"],
  ["RD$", 2, "DOP"],
  ["G", 2, "HTG"],
  ["F CFP", 0, "XPF"],
  ["VT", 0, "VUV"],
  ["T$", 2, "TOP"],
  ["WS$", 2, "WST"],
  ["Lek", 0, "ALL"],
  ["₾", 2, "GEL"],
  ["soʻm", 0, "UZS"],
  ["som", 2, "KGS"],
  ["AFN", 0, "AFN"],
  ["SYP", 0, "SYP"],
  ["CHF", 2, "CHF"],
];

// The Canary Islands, Ceuta and Melilla have region codes of their own on a phone.
const CURRENCY_CODES: Readonly<Record<string, string>> = {
  ...countryToCurrency,
  EA: "EUR",
  IC: "EUR",
};

export const isKnownCurrencyCode = (code: string): boolean =>
  Object.values(CURRENCY_CODES).includes(code);

/** `code` must be three letters. */
export function getCurrency(code: string): CodedCurrency {
  const form = CURRENCY_OVERRIDES.find(([, , codes]) => codes.includes(code));
  if (form !== undefined) return { symbol: form[0], decimals: form[1], code };
  const formatter = new Intl.NumberFormat("en", {
    style: "currency",
    currency: code,
    currencyDisplay: "narrowSymbol",
  });
  return {
    symbol: formatter.format(0).replace(/\s?0(\.0+)?\s?/, ""),
    decimals: formatter.resolvedOptions().maximumFractionDigits === 0 ? 0 : 2,
    code,
  };
}

export function getRegionCurrency(region: string | null): CodedCurrency {
  const code = CURRENCY_CODES[region ?? ""];
  return code === undefined ? { symbol: "$", decimals: 2, code: null } : getCurrency(code);
}

/** The code that `symbol` stands for in `region`: null if it could be several, and undefined if it is no known symbol. */
export function inferCurrencyCode(
  symbol: string,
  region: string | null,
): string | null | undefined {
  const local = getRegionCurrency(region);
  if (symbol === local.symbol) return local.code;
  if (isKnownCurrencyCode(symbol)) return symbol;
  const candidates = CURRENCY_OVERRIDES.filter(([known]) => known === symbol).flatMap(
    ([, , codes]) => codes.split(" "),
  );
  if (candidates.length <= 1) return candidates[0];
  return candidates.find((code) => code === local.code) ?? null;
}
