import type { Paper } from "@panetally/contracts/documents/constants";

/** Region codes, separated by spaces. */
type Regions = string;

const isAmong = (regions: Regions, region: string | null): boolean =>
  region !== null && regions.split(" ").includes(region);

const LETTER_PAPER: Regions = "BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE";

// 419 is Latin America as a whole, which phones offer as a region for Spanish.
const AMERICAS: Regions =
  "419 AR BO BR BZ CA CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE";

// From the Unicode CLDR: where English puts the month before the day.
const MONTH_FIRST: Regions = "AS BI CA GU MH MP PH PR UM US VI";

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

export const getRegionPaper = (region: string | null): Paper =>
  isAmong(LETTER_PAPER, region) ? "Letter" : "A4";

export const isInAmericas = (region: string | null): boolean => isAmong(AMERICAS, region);

export const isMonthFirstRegion = (region: string | null): boolean => isAmong(MONTH_FIRST, region);
