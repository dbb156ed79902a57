import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from "libphonenumber-js/min";

import { bareDigits, normalizeDigits } from "./search";

const MIN_DIGITS = 5;
const SUBSCRIBER_DIGITS = 7;
// A country code, "(0)" and an area code come to at most nine digits.
const MAX_PREFIX_DIGITS = 9;
// As long as a stored phone can be.
const MAX_RUN_LENGTH = 100;

// Digits with a number's own punctuation. A line break, a comma or a letter ends it.
const NUMBER_RUN = /\+?[ (]{0,2}\d[\d \t()./·・\p{Pd}ー−]*/gu;
// The start of a remark such as "9:00", "9.30am" or "2nd floor".
const TIME_OR_ORDINAL = /\s\d{1,2}(?::\d\d|(?:\.\d\d)? ?(?:am|pm|st|nd|rd|th)\b)/gi;

const countDigits = (text: string): number => bareDigits(text).length;

const isInternational = (run: string): boolean => /^[ (]*(?:\+|00)/.test(run);

function parseNumber(text: string, region: string | null): PhoneNumber | undefined {
  const digits = bareDigits(text);
  const country = region !== null && isSupportedCountry(region) ? region : undefined;
  if (text.includes("+")) return parsePhoneNumberFromString(`+${digits}`);
  const parsed = parsePhoneNumberFromString(digits, country);
  // A region with another international prefix, such as 011, still has numbers that were saved with 00.
  return parsed?.isPossible() || !digits.startsWith("00")
    ? parsed
    : parsePhoneNumberFromString(`+${digits.slice(2)}`);
}

/** The text of `run` before each of its `separators`, shortest first. */
const listPrefixes = (run: string, separators: RegExp): ReadonlyArray<string> =>
  [...run.matchAll(separators)].map(({ index }) => run.slice(0, index));

const splitsTwoNumbers = (run: string, prefix: string): boolean =>
  countDigits(prefix) > (isInternational(run) ? MAX_PREFIX_DIGITS : SUBSCRIBER_DIGITS - 1) &&
  (run[prefix.length] === "(" || countDigits(run.slice(prefix.length)) >= SUBSCRIBER_DIGITS);

/** The first stretch of `text` that is written like a number. It needs no numbering plan, and so is quick. */
export function findNumberRun(text: string): string | null {
  const cleaned = normalizeDigits(text)
    .replace(/\p{Cf}/gu, "")
    .replace(TIME_OR_ORDINAL, ",");
  const runs = cleaned.match(NUMBER_RUN) ?? [];
  const run = (runs.find((candidate) => countDigits(candidate) >= MIN_DIGITS) ?? runs[0])?.slice(
    0,
    MAX_RUN_LENGTH,
  );
  if (run === undefined) return null;
  // A slash or a bracket may follow an area code. After a whole number, it starts another one or a remark.
  return listPrefixes(run, /[/(]/g).find((prefix) => splitsTwoNumbers(run, prefix)) ?? run;
}

/** The first number in `text`, as it is dialled: digits, with a leading `+` if it is international. Null if it has no digit. */
export function extractPhoneNumber(text: string, region: string | null): string | null {
  const run = findNumberRun(text);
  if (run === null) return null;
  // Only the numbering plan tells where a number ends, if more digits follow it.
  const prefixes = listPrefixes(run, /[\s/]|(?<=\d{7})-/g);
  for (const candidate of [...prefixes, run].reverse()) {
    const parsed = parseNumber(candidate, region);
    if (parsed?.isPossible()) return isInternational(run) ? parsed.number : bareDigits(candidate);
  }
  const number = prefixes.find((prefix) => splitsTwoNumbers(run, prefix)) ?? run;
  return run.includes("+") ? `+${bareDigits(number.replace("(0)", ""))}` : bareDigits(number);
}

/** E.164, or null if `number` is not a complete number in `region`. */
export function toInternationalNumber(number: string, region: string | null): string | null {
  const parsed = parseNumber(number, region);
  return parsed?.isPossible() ? parsed.number : null;
}

/** The digits after the country code and the trunk prefix, which every spelling of `number` contains. */
export function getNationalDigits(number: string, region: string | null): string {
  const national = parseNumber(normalizeDigits(number), region)?.nationalNumber;
  // A number from another region keeps its trunk prefix, which is nearly always 0.
  return (national ?? bareDigits(number)).replace(/^0+/, "");
}

/** Gives back the leading 0 or `+` that a spreadsheet dropped by storing the number as a numeric value. */
export function restorePhonePrefix(digits: string, region: string | null): string {
  const parsed = parseNumber(digits, region);
  if (!parsed?.isPossible()) return digits;
  return parsed.nationalNumber === digits
    ? parsed.formatNational({ nationalPrefix: false })
    : parsed.formatInternational();
}
