import { canCutFrom, listUncuttableDemands } from "@panetally/optimiser/fit";
import type { Plan } from "@panetally/optimiser/plan";
import type { Problem, Size } from "@panetally/optimiser/problem";
import * as Arrays from "effect/Array";

import { sumOf } from "../numbers";
import { toBaseLength } from "../stock/lengths";
import type { StockSize } from "../stock/records";
import type { MeasuredRow } from "../stock/sizes";
import { getStockShape } from "../stock/whole-stock";
import type { CutLayout, Offcut } from "./records";

export type MeasuredSides = Omit<MeasuredRow, "pieces">;

/** The optimiser's limit. The oldest are used first. */
const MAX_PLANNED_OFFCUTS = 500;

/** In base lengths. A length has a height of 1. */
export function toBaseSize({ sides, measure }: MeasuredSides): Size {
  const [width = 1, height = 1] = sides.map((side) => Number(toBaseLength(side, measure)));
  return { width, height };
}

/** Equal for two sizes if either can be cut as the other. */
export const getSizeKey = ({ width, height }: Size, { canRotate }: StockSize): string =>
  canRotate && height > width ? `${height}x${width}` : `${width}x${height}`;

export const groupBySize = <Row extends MeasuredSides>(
  rows: ReadonlyArray<Row>,
  stockSize: StockSize,
): Readonly<Record<string, Arrays.NonEmptyReadonlyArray<Row>>> =>
  Arrays.groupBy(rows, (row) => getSizeKey(toBaseSize(row), stockSize));

export const countPieces = (rows: ReadonlyArray<Pick<MeasuredRow, "pieces">>): number =>
  sumOf(rows.map(({ pieces }) => pieces));

/** One demand for each distinct size, in the order of `groupBySize`. */
export function createProblem(
  stockSize: StockSize,
  offcuts: ReadonlyArray<MeasuredSides>,
  pieces: ReadonlyArray<MeasuredRow>,
): Problem {
  const { measure } = stockSize;
  const toLength = (side: number) => Number(toBaseLength(side, measure));
  return {
    shape: getStockShape(stockSize),
    stock: toBaseSize(stockSize),
    offcuts: offcuts.slice(0, MAX_PLANNED_OFFCUTS).map(toBaseSize),
    demands: Object.values(groupBySize(pieces, stockSize)).map((group) => ({
      ...toBaseSize(group[0]),
      count: countPieces(group),
    })),
    kerf: toLength(stockSize.kerf),
    trim: toLength(stockSize.trim),
    minimumStrip: toLength(stockSize.minimumStrip),
    canRotate: stockSize.canRotate,
    minimumOffcut: toBaseSize({ sides: stockSize.minimumOffcut, measure }),
  };
}

/** Those of `pieces` that neither whole stock nor the offcuts can yield. */
export function listUncuttablePieces<Row extends MeasuredRow>(
  stockSize: StockSize,
  offcuts: ReadonlyArray<MeasuredSides>,
  pieces: ReadonlyArray<Row>,
): ReadonlyArray<Row> {
  const hasStockShape = ({ sides }: Row) => sides.length === stockSize.sides.length;
  const candidates = pieces.filter(hasStockShape);
  const groups = Object.values(groupBySize(candidates, stockSize));
  const indexes = listUncuttableDemands(createProblem(stockSize, offcuts, candidates));
  return [
    ...pieces.filter((piece) => !hasStockShape(piece)),
    ...indexes.flatMap((index) => groups[index] ?? []),
  ];
}

/** The offcuts from which a piece of `size` can be cut, the smallest first. */
export function listFittingOffcuts(
  stockSize: StockSize,
  offcuts: ReadonlyArray<Offcut>,
  size: MeasuredSides,
): ReadonlyArray<Offcut> {
  const rules = createProblem(stockSize, [], []);
  return offcuts
    .filter((offcut) => canCutFrom(toBaseSize(size), toBaseSize(offcut), rules))
    .sort((left, right) => left.quantity - right.quantity);
}

/** `offcuts` are those that the problem of `plan` was created from. */
export const toCutLayouts = (
  plan: Plan,
  offcuts: ReadonlyArray<Offcut>,
): ReadonlyArray<CutLayout> =>
  plan.layouts.map(({ offcutIndex, count, placements, cuts, keptRemnants }) => ({
    offcut: offcutIndex === null ? null : (offcuts[offcutIndex] ?? null),
    count,
    placements: placements.map(({ x, y, width, height }) => ({ x, y, width, height })),
    cuts,
    keptRemnants,
  }));
