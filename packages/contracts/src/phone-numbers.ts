import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/min";

import { bareDigits, normalizeDigits } from "./search";

const MIN_DIGITS = 5;
const MAX_DIGITS = 15;
const SUBSCRIBER_DIGITS = 7;
// A country code, "(0)" and an area code come to at most nine digits.
const MAX_PREFIX_DIGITS = 9;

// Digits with a number's own punctuation. A line break, a comma or a letter ends it.
const NUMBER_RUN = /\+?[ (]*\d[\d ()./·・\p{Pd}ー−]*/gu;
// A short number that starts a word, as in "9am" or "2nd floor". An "x" or an "ext" after it marks an extension.
const NUMBERED_WORD = /(?<=\s)\d{1,2}(?=[a-df-wyz])/gi;

const toCountry = (region: string | null): CountryCode | undefined =>
  region !== null && isSupportedCountry(region) ? region : undefined;

/** A slash or a bracket may follow an area code. After a whole number, it starts another one or a remark. */
function removeTrailingText(run: string): string {
  const wholeDigits = run.startsWith("+") ? MAX_PREFIX_DIGITS + 1 : SUBSCRIBER_DIGITS;
  const end = [...run.matchAll(/[/(]/g)].find(
    ({ index }) => bareDigits(run.slice(0, index)).length >= wholeDigits,
  );
  return run.slice(0, end?.index);
}

/** The first number in `text`, as it is dialled: digits, with a leading `+` if it has one. Null if it has no digit. */
export function extractPhoneNumber(text: string, region: string | null): string | null {
  const runs = (
    normalizeDigits(text)
      .replace(/\p{Cf}/gu, "")
      .replace(NUMBERED_WORD, "")
      .match(NUMBER_RUN) ?? []
  ).map(removeTrailingText);
  const run = runs.find((candidate) => bareDigits(candidate).length >= MIN_DIGITS) ?? runs[0];
  if (run === undefined) return null;
  if (bareDigits(run).length > MAX_DIGITS) {
    // Only the numbering plan tells where one number ends, if a space alone separates two.
    const [found] = findPhoneNumbersInText(run, { defaultCountry: toCountry(region) });
    if (found !== undefined) return found.number.number;
  }
  // "+44 (0)20" is dialled without its zero.
  return run.startsWith("+") ? `+${bareDigits(run.replace("(0)", ""))}` : bareDigits(run);
}

/** E.164, or null if `number` is not a complete number in `region`. */
export function toInternationalNumber(number: string, region: string | null): string | null {
  const parsed = parsePhoneNumberFromString(number, toCountry(region));
  return parsed?.isPossible() ? parsed.number : null;
}

/** The digits after the country code and the trunk prefix, which every spelling of `number` contains. */
export function getNationalDigits(number: string, region: string | null): string {
  const compact = normalizeDigits(number)
    .replace(/[^\d+]/g, "")
    .replace(/^00/, "+");
  const national = parsePhoneNumberFromString(compact, toCountry(region))?.nationalNumber;
  // A number from another region keeps its trunk prefix, which is nearly always 0.
  return (national ?? bareDigits(compact)).replace(/^0+/, "");
}
