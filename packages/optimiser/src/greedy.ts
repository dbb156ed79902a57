import { type Bin, createBin } from "./bin";
import { insertPiece } from "./insert";
import type { Model } from "./model";
import type { PieceType } from "./tree";

/**
 * Places the pieces that only an offcut can yield, largest first. Returns a bin for each offcut,
 * and the indexes of the demands that do not fit.
 */
export function packOffcutOnlyPieces(model: Model): {
  bins: Array<Bin>;
  uncuttableIndexes: Array<number>;
} {
  let bins = model.offcuts.map((offcut) => createBin(offcut, null));
  const binIndexes = [...bins.keys()];
  const uncuttableIndexes: Array<number> = [];
  for (const type of model.types) {
    if (type.fitsStock) continue;
    for (const demandIndex of type.demandIndexes) {
      const trialBins = [...bins];
      let unplacedCount = model.problem.demands[demandIndex]?.count ?? 0;
      while (unplacedCount > 0 && insertPiece(model.context, trialBins, binIndexes, type, 0) >= 0)
        unplacedCount--;
      if (unplacedCount === 0) bins = trialBins;
      else uncuttableIndexes.push(demandIndex);
    }
  }
  return { bins, uncuttableIndexes: uncuttableIndexes.sort((left, right) => left - right) };
}

/** Adds `pieces` to `bins` in order, and opens whole stock for each that fits nowhere else. */
export function packGreedily(
  model: Model,
  bins: Array<Bin>,
  pieces: ReadonlyArray<PieceType>,
): void {
  const { context } = model;
  let binIndexes = [...bins.keys()];
  for (const type of pieces) {
    let binIndex = insertPiece(context, bins, binIndexes, type, 0);
    if (binIndex < 0) {
      binIndex = bins.push(createBin(model.stock, null)) - 1;
      binIndexes.push(binIndex);
      insertPiece(context, bins, [binIndex], type, 0);
    }
    if ((bins[binIndex] as Bin).freeArea < context.minimumArea)
      binIndexes = binIndexes.filter((index) => index !== binIndex);
  }
}

/** Best fit decreasing. Throws a RangeError if a demand cannot be cut. */
export function packFirstBins(model: Model): Array<Bin> {
  const { bins, uncuttableIndexes } = packOffcutOnlyPieces(model);
  if (uncuttableIndexes.length > 0)
    throw new RangeError(`demands[${uncuttableIndexes[0]}] cannot be cut from stock or offcuts`);
  const pieces = model.types.flatMap((type) =>
    type.fitsStock ? Array<PieceType>(type.count).fill(type) : [],
  );
  packGreedily(model, bins, pieces);
  return bins;
}
