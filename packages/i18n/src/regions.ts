import type { Currency, CurrencyDecimals } from "@panetally/contracts/settings/records";

export type Paper = "A4" | "Letter";

/** Region codes, separated by spaces. */
type Regions = string;

const isAmong = (regions: Regions, region: string | null): boolean =>
  region !== null && regions.split(" ").includes(region);

// The decimals are those of everyday prices. Right-to-left symbols are given in their Latin form,
// since all ten languages run left to right. Regions that write `$` with cents need no row.
const CURRENCIES: ReadonlyArray<readonly [string, CurrencyDecimals, Regions]> = [
  ["€", 2, "AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK"],
  ["€", 2, "AD AX BL EA GF GP IC MC ME MF MQ PM RE SM VA XK YT"],
  ["£", 2, "GB FK GG GI IM JE SH"],
  ["CHF", 2, "CH LI"],
  ["kr", 2, "DK FO GL NO SE"],
  ["kr", 0, "IS"],
  ["zł", 2, "PL"],
  ["Kč", 2, "CZ"],
  ["Ft", 0, "HU"],
  ["lei", 2, "MD RO"],
  ["RSD", 2, "RS"],
  ["₴", 2, "UA"],
  ["₽", 2, "RU"],
  ["₺", 2, "TR"],

  ["¥", 2, "CN"],
  ["¥", 0, "JP"],
  ["₩", 0, "KP KR"],
  ["HK$", 2, "HK"],
  ["MOP$", 2, "MO"],
  ["NT$", 0, "TW"],
  ["Rp", 0, "ID"],
  ["RM", 2, "MY"],
  ["₫", 0, "VN"],
  ["฿", 2, "TH"],
  ["₱", 2, "PH"],
  ["₭", 0, "LA"],
  ["KHR", 0, "KH"],
  ["Ks", 0, "MM"],
  ["₹", 2, "IN"],
  ["Rs", 2, "LK MU NP PK SC"],
  ["Tk", 2, "BD"],
  ["₸", 2, "KZ"],

  ["AED", 2, "AE"],
  ["SAR", 2, "SA"],
  ["QAR", 2, "QA"],
  ["BHD", 3, "BH"],
  ["JOD", 3, "JO"],
  ["KWD", 3, "KW"],
  ["OMR", 3, "OM"],
  ["IQD", 0, "IQ"],
  ["IRR", 0, "IR"],
  ["LBP", 0, "LB"],
  ["₪", 2, "IL PS"],

  ["DH", 2, "EH MA"],
  ["DA", 2, "DZ"],
  ["DT", 3, "TN"],
  ["LYD", 3, "LY"],
  ["E£", 2, "EG"],
  ["F CFA", 0, "BF BJ CI GW ML NE SN TG"],
  ["FCFA", 0, "CF CG CM GA GQ TD"],
  ["FC", 2, "CD"],
  ["FG", 0, "GN"],
  ["FBu", 0, "BI"],
  ["FRw", 0, "RW"],
  ["Fdj", 0, "DJ"],
  ["KMF", 0, "KM"],
  ["Ar", 0, "MG"],
  ["UM", 2, "MR"],
  ["₦", 2, "NG"],
  ["GH₵", 2, "GH"],
  ["D", 2, "GM"],
  ["Le", 2, "SL"],
  ["KSh", 2, "KE"],
  ["TSh", 0, "TZ"],
  ["USh", 0, "UG"],
  ["Br", 2, "ET"],
  ["SDG", 2, "SD"],
  ["SSP", 2, "SS"],
  ["R", 2, "ZA"],
  ["P", 2, "BW"],
  ["M", 2, "LS"],
  ["E", 2, "SZ"],
  ["MK", 2, "MW"],
  ["K", 2, "PG ZM"],

  ["$", 0, "CL CO"],
  ["R$", 2, "BR"],
  ["S/", 2, "PE"],
  ["Bs", 2, "BO VE"],
  ["₲", 0, "PY"],
  ["₡", 2, "CR"],
  ["Q", 2, "GT"],
  ["L", 2, "HN"],
  ["C$", 2, "NI"],
  ["B/.", 2, "PA"],
  ["RD$", 2, "DO"],
  ["G", 2, "HT"],

  ["F CFP", 0, "NC PF WF"],
  ["VT", 0, "VU"],
  ["T$", 2, "TO"],
  ["WS$", 2, "WS"],
];

const LETTER_PAPER: Regions = "BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE";

// 419 is Latin America as a whole, which phones offer as a region for Spanish.
const AMERICAS: Regions =
  "419 AR BO BR BZ CA CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE";

// From the Unicode CLDR's week data. Any other region starts on Monday.
const FIRST_WEEKDAYS: ReadonlyArray<readonly [number, Regions]> = [
  [0, "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM"],
  [0, "MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW"],
  [5, "MV"],
  [6, "AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY"],
];

/** 0 is Sunday. */
export const getFirstWeekday = (region: string | null): number =>
  FIRST_WEEKDAYS.find(([, regions]) => isAmong(regions, region))?.[0] ?? 1;

export const regionCurrency = (region: string | null): Currency => {
  const [symbol = "$", decimals = 2] =
    CURRENCIES.find(([, , regions]) => isAmong(regions, region)) ?? [];
  return { symbol, decimals };
};

export const regionPaper = (region: string | null): Paper =>
  isAmong(LETTER_PAPER, region) ? "Letter" : "A4";

export const isInAmericas = (region: string | null): boolean => isAmong(AMERICAS, region);
