import { SIDE_SCALE, type Measure } from "./records";

// An inch and a foot are both a whole number of tenths of a millimetre.
const TENTHS_OF_MM: Readonly<Record<Measure, bigint>> = { mm: 10n, cm: 100n, in: 254n };

/** A base length is in millionths of a tenth of a millimetre, which holds a side in any measure exactly. */
export const toBaseLength = (side: number, measure: Measure): bigint =>
  BigInt(side) * TENTHS_OF_MM[measure];

/** Truncates to millionths of `measure`. */
export const fromBaseLength = (length: bigint, measure: Measure): number =>
  Number(length / TENTHS_OF_MM[measure]);

export const toMillimetres = (side: number, measure: Measure): number =>
  (side * Number(TENTHS_OF_MM[measure])) / Number(TENTHS_OF_MM.mm) / SIDE_SCALE;

export const METRE: bigint = toBaseLength(1000 * SIDE_SCALE, "mm");
export const FOOT: bigint = toBaseLength(12 * SIDE_SCALE, "in");

/** What a tape shows: 1 mm, or 1/16 in. */
const CUT_STEPS: Readonly<Record<Measure, number>> = {
  mm: SIDE_SCALE,
  cm: SIDE_SCALE / 10,
  in: SIDE_SCALE / 16,
};

/** Converts a base length to a side in `measure`. */
export const roundDownToCutStep = (length: bigint, measure: Measure): number =>
  fromBaseLength(length - (length % toBaseLength(CUT_STEPS[measure], measure)), measure);
