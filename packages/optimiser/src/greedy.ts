import { type Bin, createBin } from "./bin";
import { insertPiece, openBin, preparePieces } from "./insert";
import { MAX_PIECE_COUNT } from "./limits";
import type { Model } from "./model";
import { findOffcut } from "./offcuts";
import { canYield, type PieceType } from "./tree";

/**
 * Adds `pieces`, which are sorted by falling area, to `bins`. Each goes into an open bin, or else
 * the smallest free offcut, or else whole stock. Returns false at the first that fits none of these.
 */
export function packGreedily(
  model: Model,
  bins: Array<Bin>,
  pieces: ReadonlyArray<PieceType>,
): boolean {
  const { context, stock } = model;
  const usedSources = new Set(bins.map(({ source }) => source));
  context.minimumArea = Infinity;
  for (const type of pieces) {
    // Small gaps are listed only once the pieces have become small, which keeps the lists short.
    if (type.leastGapArea < context.minimumArea) {
      preparePieces(
        context,
        pieces.filter(({ area }) => area <= type.area && 2 * area >= type.area),
      );
      for (const [index, { source, tree }] of bins.entries()) bins[index] = createBin(source, tree);
    }
    if (insertPiece(context, bins, type, 0)) continue;
    const source = findOffcut(model, type, (offcut) => !usedSources.has(offcut)) ?? stock;
    if (!canYield(source, type)) return false;
    usedSources.add(source);
    openBin(context, bins, source, type, 0);
  }
  return true;
}

/** Places the pieces that whole stock cannot yield, and lists the demands that do not fit. */
export function packOffcutOnlyPieces(model: Model): {
  bins: Array<Bin>;
  uncuttableIndexes: Array<number>;
} {
  let bins: Array<Bin> = [];
  const uncuttableIndexes: Array<number> = [];
  for (const type of model.types) {
    if (canYield(model.stock, type)) continue;
    for (const demandIndex of type.demandIndexes) {
      const count = model.problem.demands[demandIndex]?.count ?? 0;
      const trialBins = [...bins];
      if (
        count <= MAX_PIECE_COUNT &&
        packGreedily(model, trialBins, Array<PieceType>(count).fill(type))
      )
        bins = trialBins;
      else uncuttableIndexes.push(demandIndex);
    }
  }
  return { bins, uncuttableIndexes: uncuttableIndexes.sort((left, right) => left - right) };
}

/** Best fit decreasing. Throws a RangeError if a demand cannot be cut. */
export function packFirstBins(model: Model): Array<Bin> {
  const { bins, uncuttableIndexes } = packOffcutOnlyPieces(model);
  if (uncuttableIndexes.length > 0)
    throw new RangeError(`demands[${uncuttableIndexes[0]}] cannot be cut from stock or offcuts`);
  const pieces = model.types.flatMap((type) =>
    canYield(model.stock, type) ? Array<PieceType>(type.count).fill(type) : [],
  );
  packGreedily(model, bins, pieces);
  return bins;
}
