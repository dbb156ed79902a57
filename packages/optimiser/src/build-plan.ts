import { type Bin, isWholeStock } from "./bin";
import type { Model } from "./model";
import { getPattern } from "./pattern";
import type { Layout, Plan } from "./plan";

const PIECE_WORK = 80;

/**
 * Gives whole stock with the same pieces the best of their layouts, and drops empty whole stock.
 * The result has the offcuts first, and then whole stock from the fullest to the emptiest.
 */
export function unifyBins(model: Model, bins: ReadonlyArray<Bin>): Array<Bin> {
  const groups = new Map<string, { bin: Bin; count: number; index: number }>();
  for (const bin of bins) {
    if (!isWholeStock(bin) || bin.tree === null) continue;
    const pattern = getPattern(model, bin);
    const group = groups.get(pattern.key) ?? { bin, count: 0, index: groups.size };
    const best = getPattern(model, group.bin);
    const gain =
      pattern.largestRemnantArea - best.largestRemnantArea ||
      best.cuts.length - pattern.cuts.length;
    if (gain > 0) group.bin = bin;
    group.count++;
    groups.set(pattern.key, group);
  }
  const stockBins = [...groups.values()]
    .sort((left, right) => left.bin.freeArea - right.bin.freeArea || left.index - right.index)
    .flatMap(({ bin, count }) => Array<Bin>(count).fill(bin));
  return bins.filter((bin) => !isWholeStock(bin)).concat(stockBins);
}

/** Assigns the pieces of unified bins to demands, and merges the layouts that are then equal. */
export function buildPlan(model: Model, bins: ReadonlyArray<Bin>): Plan {
  const queues = model.types.map(({ demandIndexes }) =>
    demandIndexes.flatMap((index) =>
      Array<number>(model.problem.demands[index]?.count ?? 0).fill(index),
    ),
  );
  model.context.work += model.pieceCount * PIECE_WORK;
  const layouts: Array<Layout> = [];
  let previousBin: Bin | null = null;
  for (const bin of bins) {
    const { pieces, cuts, keptRemnants } = getPattern(model, bin);
    const placements = pieces.map(({ type, rectangle: { x, y, width, height } }) => ({
      x,
      y,
      width,
      height,
      demandIndex: queues[type.index]?.shift() as number,
    }));
    const previous = bin === previousBin ? layouts[layouts.length - 1] : undefined;
    if (
      previous?.placements.every(
        ({ demandIndex }, index) => demandIndex === placements[index]?.demandIndex,
      )
    )
      layouts[layouts.length - 1] = { ...previous, count: previous.count + 1 };
    else
      layouts.push({
        offcutIndex: bin.source.offcutIndex,
        count: 1,
        placements,
        cuts,
        keptRemnants,
      });
    previousBin = bin;
  }
  return { layouts };
}
