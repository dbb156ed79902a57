import type { Model } from "./model";
import type { Size } from "./problem";

const MAX_PART_COUNT = 4;
/** Absorbs the rounding of areas beyond 2^53. */
const TOLERANCE = 1e-9;

/** 1, and the shortest steps of which `length` holds only one, two, and so on. */
function listSteps(length: number): Set<number> {
  const steps = new Set([1]);
  for (let count = 1; count <= MAX_PART_COUNT; count++)
    steps.add(Math.floor(length / (count + 1)) + 1);
  return steps;
}

/**
 * No plan opens less whole stock. Pieces that fit a source still fit it once all sizes are rounded
 * down to whole steps, so each pair of steps gives a bound by area.
 */
export function computeLowerBound({ stock, offcuts, types }: Model): number {
  let bound = 0;
  for (const widthStep of listSteps(stock.width)) {
    for (const heightStep of listSteps(stock.height)) {
      const countCells = ({ width, height }: Size): number =>
        Math.floor(width / widthStep) * Math.floor(height / heightStep);
      let cellCount = 0;
      for (const { leaves, count } of types)
        cellCount += count * Math.min(...leaves.map(countCells));
      for (const offcut of offcuts) cellCount -= countCells(offcut);
      if (countCells(stock) > 0)
        bound = Math.max(bound, Math.ceil(cellCount / countCells(stock) - TOLERANCE));
    }
  }
  return bound;
}
