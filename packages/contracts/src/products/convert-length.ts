import { divideHalfUp } from "../numbers";
import { fromBaseLength, toBaseLength } from "../stock/lengths";
import { SIDE_SCALE, type Measure } from "../stock/records";

const INCH_RESOLUTION = SIDE_SCALE / 64;

/** Exact into mm or cm, and to the nearest 1/64 into inches. `length` is at least 0. */
export function convertLength(length: number, source: Measure, target: Measure): number {
  const baseLength = toBaseLength(length, source);
  if (target !== "in") return fromBaseLength(baseLength, target);
  return divideHalfUp(baseLength, toBaseLength(INCH_RESOLUTION, "in")) * INCH_RESOLUTION;
}
