import * as Arrays from "effect/Array";
import * as Records from "effect/Record";

import { calculateNeeds, type JobNeeds, type NeedSources } from "../openings/needs";
import {
  listSurveyParts,
  type Piece,
  type ProvidedPiece,
  subtractProvidedPieces,
} from "../openings/pieces";
import type { Survey } from "../openings/quote-lines";
import { getOpeningVersion, listOutdatedVersions } from "../openings/versions";
import type { Sizes, StockSize } from "../stock/records";
import { countPieces, getSizeKey, groupBySize, toBaseSize } from "./problem";
import type { CutList, CutPiece } from "./records";

const toCutPiece = ({ opening, part, measure, sides, pieces }: Piece): CutPiece => ({
  opening: getOpeningVersion(opening),
  isWholeOpening: part === null,
  label: opening.label,
  partName: part?.name ?? null,
  measure,
  sides,
  pieces,
});

const listNeededPieces = ({ materials }: JobNeeds, materialId: string): ReadonlyArray<Piece> =>
  materials.find(({ material }) => material.id === materialId)?.pieces ?? [];

const listNeededOpenings = ({ piecesToOrder }: JobNeeds): ReadonlyArray<Piece> =>
  piecesToOrder.filter(({ part }) => part === null);

/** The recipes' pieces of the material that are neither ordered to size nor planned. */
export const listCuttablePieces = (
  needs: JobNeeds | null,
  materialId: string,
): ReadonlyArray<CutPiece> =>
  needs === null ? [] : listNeededPieces(needs, materialId).map(toCutPiece);

/** The same for openings without a recipe, which any sheet can yield. */
export const listCuttableOpenings = (needs: JobNeeds | null): ReadonlyArray<CutPiece> =>
  needs === null ? [] : listNeededOpenings(needs).map(toCutPiece);

/** One more of `piece`, which no need counts. */
export const toRecutPiece = (piece: CutPiece): CutPiece => ({
  ...piece,
  opening: null,
  isWholeOpening: false,
  pieces: 1,
});

type ListedPieces = Pick<CutList, "materialId" | "pieces">;

/** What `cutLists` hold for a job's openings. */
export const listPlannedPieces = (
  cutLists: ReadonlyArray<ListedPieces>,
): ReadonlyArray<ProvidedPiece> =>
  cutLists.flatMap(({ materialId, pieces }) =>
    pieces.flatMap(({ opening, isWholeOpening, ...size }) =>
      opening === null
        ? []
        : [{ ...size, opening, materialId: isWholeOpening ? null : materialId }],
    ),
  );

/** Whether `needs` still ask for every piece of `cutList` that comes from an opening. */
export function areAllNeeded(cutList: ListedPieces, needs: JobNeeds): boolean {
  const needed = [...listNeededPieces(needs, cutList.materialId), ...listNeededOpenings(needs)];
  const planned = listPlannedPieces([cutList]);
  return (
    countPieces(subtractProvidedPieces(needed, planned)) ===
    countPieces(needed) - countPieces(planned)
  );
}

/** A typed size that equals one of `neededPieces` becomes that piece, so that it does not leave stock twice. */
export function createTypedPieces(
  { measure, rows }: Sizes,
  neededPieces: ReadonlyArray<CutPiece>,
  stockSize: StockSize,
): ReadonlyArray<CutPiece> {
  const unmatchedBySize = groupBySize(
    neededPieces.map((piece) => ({ ...piece })),
    stockSize,
  );
  return rows.flatMap(({ sides, pieces, label = null }) => {
    let typedCount = pieces;
    const key = getSizeKey(toBaseSize({ sides, measure }), stockSize);
    const matches = (unmatchedBySize[key] ?? []).map((needed) => {
      const count = Math.min(typedCount, needed.pieces);
      needed.pieces -= count;
      typedCount -= count;
      return { ...needed, pieces: count };
    });
    const typed = { opening: null, isWholeOpening: false, label, partName: null, measure, sides };
    return [...matches, { ...typed, pieces: typedCount }].filter((piece) => piece.pieces > 0);
  });
}

const countByOpening = (pieces: ReadonlyArray<Piece | ProvidedPiece>): Record<string, number> =>
  Records.map(
    Arrays.groupBy(pieces, ({ opening }): string => opening.id),
    countPieces,
  );

/** The openings for which `cutList` holds a piece that the survey no longer asks for. */
function findRecutOpeningIds(
  cutList: ListedPieces,
  { openings, products }: Survey,
): ReadonlySet<string> {
  const planned = listPlannedPieces([cutList]);
  const { pieces } = listSurveyParts(openings, products);
  const totalCounts = countByOpening(pieces);
  const unplannedCounts = countByOpening(subtractProvidedPieces(pieces, planned));
  return new Set(
    Object.entries(countByOpening(planned))
      .filter(([id, count]) => (totalCounts[id] ?? 0) - (unplannedCounts[id] ?? 0) < count)
      .map(([id]) => id),
  );
}

/** The openings that have been changed or deleted since `cutList` copied them. Until it is cut, a changed recipe counts too. */
export function findOutdatedOpeningIds(
  cutList: ListedPieces,
  survey: Survey,
  isFinished: boolean,
): ReadonlySet<string> {
  const versions = cutList.pieces.flatMap(({ opening }) => opening ?? []);
  return new Set([
    ...listOutdatedVersions(versions, survey.openings).map(({ id }) => id),
    ...(isFinished ? [] : findRecutOpeningIds(cutList, survey)),
  ]);
}

/** Copies the changed openings again. `sources.plannedPieces` must leave `cutList` out. */
export function refreshPieces(
  cutList: ListedPieces,
  sources: NeedSources,
): ReadonlyArray<CutPiece> {
  const outdatedIds = findOutdatedOpeningIds(cutList, sources, false);
  const isOutdated = ({ opening }: CutPiece) => opening !== null && outdatedIds.has(opening.id);
  const wholeIds = new Set(
    cutList.pieces.filter((piece) => piece.isWholeOpening).map(({ opening }) => opening?.id),
  );
  const needs = calculateNeeds(sources);
  return [
    ...cutList.pieces.filter((piece) => !isOutdated(piece)),
    ...listCuttablePieces(needs, cutList.materialId).filter(isOutdated),
    ...listCuttableOpenings(needs).filter(
      (piece) => isOutdated(piece) && wholeIds.has(piece.opening?.id),
    ),
  ];
}
