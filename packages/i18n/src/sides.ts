import { SIDE_SCALE, type Measure } from "@panetally/contracts/stock/records";

import { digitsOf, joinDigits, withoutTrailingZeros } from "./scaled-digits";
import {
  normalizeText,
  readDecimal,
  readTyped,
  refused,
  TWO_WAY_SHAPE,
  within,
  type TypedNumber,
} from "./typed-numbers";

const SIDE_DECIMALS = String(SIDE_SCALE).length - 1;
const TAPE_DENOMINATORS = [2, 4, 8, 16, 32, 64];
const INCH_MARKS = ['"', "”", "″"];
const INCHES_PER_FOOT = 12;
// Two apostrophes are an inch mark.
const FEET_AND_INCHES = /^(\d{1,4}) ?(?:['’′](?!['’′])|ft\.?)[ -]*(.*)$/;
const MIXED_FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?[/⁄] ?(\d+)$/;

// Nobody cuts glass to a thousandth of a millimetre, so 1.200 mm is 1200 with either mark.
// Eighths of an inch do take three decimals: 35.375.
const USUAL_DECIMALS: Readonly<Record<Measure, number>> = { mm: 0, cm: 2, in: 3 };

const readFraction = (whole: number, numerator: number, denominator: number): TypedNumber => {
  // "353/8" is far more likely 35 3/8 without its space than 44 1/8.
  if (numerator >= denominator) return refused("notANumber");
  const part = (numerator * SIDE_SCALE) / denominator;
  return Number.isInteger(part)
    ? within(Number.MAX_SAFE_INTEGER, whole * SIDE_SCALE + part)
    : refused("tooPrecise");
};

const parseInMeasure = (text: string, measure: Measure, decimalMark: string): TypedNumber =>
  readTyped(text, measure === "in" ? [measure, ...INCH_MARKS] : [measure], (bare) => {
    const fraction = measure === "in" ? MIXED_FRACTION.exec(bare) : null;
    return fraction === null
      ? readDecimal(bare, {
          decimalMark,
          decimals: SIDE_DECIMALS,
          usualDecimals: USUAL_DECIMALS[measure],
          limit: Number.MAX_SAFE_INTEGER,
        })
      : readFraction(Number(fraction[1] ?? 0), Number(fraction[2]), Number(fraction[3]));
  });

/** Inches may follow whole feet, as in 4' 6 1/2". */
export function parseSide(text: string, measure: Measure, decimalMark: string): TypedNumber {
  const match = measure === "in" ? FEET_AND_INCHES.exec(normalizeText(text)) : null;
  if (match === null) return parseInMeasure(text, measure, decimalMark);
  const [, feet, inchText = ""] = match;
  const inches = parseInMeasure(inchText, measure, decimalMark);
  if (!inches.ok) return inches.problem === "ambiguous" ? refused("notANumber") : inches;
  return { ok: true, value: Number(feet) * INCHES_PER_FOOT * SIDE_SCALE + (inches.value ?? 0) };
}

const tapeFraction = (part: number): string | undefined => {
  const denominator = TAPE_DENOMINATORS.find((each) => (part * each) % SIDE_SCALE === 0);
  return part === 0 || denominator === undefined
    ? undefined
    : `${(part * denominator) / SIDE_SCALE}/${denominator}`;
};

/** Without grouping, as on a cutting list. Inches that a tape can show are written as a fraction. */
export const writeSide = (side: number, measure: Measure, decimalMark: string): string => {
  const { whole, fraction } = digitsOf(side, SIDE_DECIMALS);
  const onTape = measure === "in" ? tapeFraction(Number(fraction)) : undefined;
  if (onTape !== undefined) return whole === "0" ? onTape : `${whole} ${onTape}`;
  const text = joinDigits({ whole, fraction: withoutTrailingZeros(fraction) }, decimalMark);
  // One more zero keeps 1.255 mm from being read back as 1255.
  return measure !== "in" && TWO_WAY_SHAPE.test(text) ? `${text}0` : text;
};
