import { type Bin, isWholeStock } from "./bin";
import type { Model } from "./model";
import type { Packing } from "./move";
import { getPattern } from "./pattern";
import type { Size } from "./problem";
import type { Source } from "./tree";

/** The objectives in order. In each, lower is better. */
export type Rank = ReadonlyArray<number>;

const BIN_WORK = 10;

export function rankPacking(model: Model, { bins, usedSources }: Packing): Rank {
  const { context, offcuts, problem } = model;
  context.work += bins.length * BIN_WORK;
  const getOffcutArea = ({ offcutIndex }: Source): number => {
    const { width, height } = problem.offcuts[offcutIndex as number] as Size;
    return width * height;
  };
  let largestArea = 0;
  for (let index = offcuts.length - 1; index >= 0 && largestArea === 0; index--)
    if (!usedSources.has(offcuts[index] as Source))
      largestArea = getOffcutArea(offcuts[index] as Source);

  let stockCount = 0;
  let largestStockRemnantArea = 0;
  let openedOffcutArea = 0;
  let cutCount = 0;
  let squaredAreaSum = 0;
  for (let index = 0; index < bins.length; index++) {
    const bin = bins[index] as Bin;
    if (bin.tree === null) continue;
    const { largestRemnantArea: area, cuts } = getPattern(model, bin);
    if (isWholeStock(bin)) {
      stockCount++;
      if (area > largestStockRemnantArea) largestStockRemnantArea = area;
    } else openedOffcutArea += getOffcutArea(bin.source);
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
