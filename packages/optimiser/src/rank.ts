import { type Bin, isWholeStock } from "./bin";
import type { Model } from "./model";
import { getPattern } from "./pattern";

/** The objectives in order. In each, lower is better. */
export type Rank = ReadonlyArray<number>;

const BIN_WORK = 8;

export function rankBins(model: Model, bins: ReadonlyArray<Bin>): Rank {
  model.context.work += bins.length * BIN_WORK;
  let stockCount = 0;
  let largestArea = 0;
  let largestStockRemnantArea = 0;
  let openedOffcutArea = 0;
  let cutCount = 0;
  let squaredAreaSum = 0;
  for (let index = 0; index < bins.length; index++) {
    const bin = bins[index] as Bin;
    const { largestRemnantArea: area, cuts } = getPattern(model, bin);
    if (isWholeStock(bin)) {
      if (bin.tree === null) continue;
      stockCount++;
      if (area > largestStockRemnantArea) largestStockRemnantArea = area;
    } else if (bin.tree !== null) openedOffcutArea += bin.source.area;
    if (area > largestArea) largestArea = area;
    cutCount += cuts.length;
    squaredAreaSum += area * area;
  }
  return [
    stockCount,
    -largestArea,
    -largestStockRemnantArea,
    openedOffcutArea,
    cutCount,
    -squaredAreaSum,
  ];
}

/** Negative if `left` is better. */
export function compareRanks(left: Rank, right: Rank): number {
  for (let index = 0; index < left.length; index++) {
    const difference = (left[index] as number) - (right[index] as number);
    if (difference !== 0) return difference;
  }
  return 0;
}
