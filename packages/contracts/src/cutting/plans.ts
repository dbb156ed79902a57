import type { Size } from "@panetally/optimiser/problem";
import * as Arrays from "effect/Array";
import * as Equal from "effect/Equal";
import * as Records from "effect/Record";

import { allocateAmount } from "../allocation";
import { HUNDRED_PERCENT, type Percent, type Quantity, sumOf } from "../numbers";
import type { StockSize } from "../stock/records";
import { sumExtents } from "../stock/whole-stock";
import { countPieces, getSizeKey, groupBySize, toBaseSize } from "./problem";
import type { CutLayout, CutList, CutPiece, CutPlan, Offcut } from "./records";

type Layouts = Pick<CutPlan, "layouts">;

export const countWholeStock = ({ layouts }: Layouts): number =>
  sumOf(layouts.map(({ offcut, count }) => (offcut === null ? count : 0)));

export const listUsedOffcuts = ({ layouts }: Layouts): ReadonlyArray<Offcut> =>
  layouts.flatMap(({ offcut }) => offcut ?? []);

const repeatForStock = <Item>(items: ReadonlyArray<Item>, count: number): ReadonlyArray<Item> =>
  Arrays.replicate(items, count).flat();

/** In the order of `CutPlan.newOffcuts`. */
export const listKeptRemnants = ({ layouts }: Layouts): ReadonlyArray<Size> =>
  layouts.flatMap(({ keptRemnants, count }) => repeatForStock(keptRemnants, count));

export const listPlanPieces = (
  cutLists: ReadonlyArray<Pick<CutList, "pieces">>,
): ReadonlyArray<CutPiece> => cutLists.flatMap(({ pieces }) => pieces);

/** A list that is left without pieces is dropped. */
export function removePieces<List extends Pick<CutList, "pieces">>(
  lists: ReadonlyArray<List>,
  removed: ReadonlyArray<CutPiece>,
): ReadonlyArray<List> {
  const removedSet = new Set(removed);
  return lists
    .map((list) => ({ ...list, pieces: list.pieces.filter((piece) => !removedSet.has(piece)) }))
    .filter(({ pieces }) => pieces.length > 0);
}

export const getSourceSize = ({ offcut }: CutLayout, stockSize: StockSize): Size =>
  toBaseSize(offcut ?? stockSize);

const sumAreas = (sizes: ReadonlyArray<Size>): number =>
  sizes.reduce((sum, { width, height }) => sum + width * height, 0);

/** What is neither a piece nor kept, as a share of the stock and offcuts that are opened. It has one decimal. */
export function calculateWastePercent({
  layouts,
  stockSize,
}: Pick<CutPlan, "layouts" | "stockSize">): Percent {
  const sumLayouts = (listSizes: (layout: CutLayout) => ReadonlyArray<Size>) =>
    layouts.reduce((sum, layout) => sum + sumAreas(listSizes(layout)) * layout.count, 0);
  const openedArea = sumLayouts((layout) => [getSourceSize(layout, stockSize)]);
  const usefulArea = sumLayouts((layout) => [...layout.placements, ...layout.keptRemnants]);
  const share = openedArea === 0 ? 0 : Math.max(0, 1 - usefulArea / openedArea);
  return Math.round(share * 1000) * (HUNDRED_PERCENT / 1000);
}

/** Those of `copies` that are no longer in `offcuts` at the same size. */
export function listMissingOffcuts(
  copies: ReadonlyArray<Offcut>,
  offcuts: ReadonlyArray<Offcut>,
): ReadonlyArray<Offcut> {
  const sizesById = new Map(offcuts.map((offcut) => [offcut.id, toBaseSize(offcut)]));
  return copies.filter((copy) => !Equal.equals(sizesById.get(copy.id), toBaseSize(copy)));
}

/** Why an unfinished plan can no longer be cut as it stands. */
export type PlanDefect =
  | { readonly reason: "offcutGone"; readonly codes: ReadonlyArray<string> }
  | { readonly reason: "stockSizeChanged" | "piecesChanged" };

export type PlanState = {
  readonly plan: Pick<CutPlan, "layouts" | "stockSize" | "tickedCuts">;
  readonly cutLists: ReadonlyArray<CutList>;
  /** The material's current ones. */
  readonly stockSize: StockSize | null;
  readonly offcuts: ReadonlyArray<Offcut>;
};

/** Once cutting has begun, the plan goes on with its own kerf and limits, and only the stock's sides must still hold. */
const isStockSizeCurrent = ({ plan, stockSize }: Pick<PlanState, "plan" | "stockSize">): boolean =>
  plan.tickedCuts.length > 0 && stockSize !== null
    ? Equal.equals(toBaseSize(plan.stockSize), toBaseSize(stockSize))
    : Equal.equals(plan.stockSize, stockSize);

export function findPlanDefect({
  plan,
  cutLists,
  stockSize,
  offcuts,
}: PlanState): PlanDefect | null {
  if (!isStockSizeCurrent({ plan, stockSize })) return { reason: "stockSizeChanged" };
  const codes = listMissingOffcuts(listUsedOffcuts(plan), offcuts).map(({ code }) => code);
  if (codes.length > 0) return { reason: "offcutGone", codes };

  const placements = plan.layouts.flatMap((layout) =>
    repeatForStock(layout.placements, layout.count),
  );
  const placedCounts = Records.map(
    Arrays.groupBy(placements, (placement) => getSizeKey(placement, plan.stockSize)),
    ({ length }) => length,
  );
  const pieceCounts = Records.map(
    groupBySize(listPlanPieces(cutLists), plan.stockSize),
    countPieces,
  );
  return Equal.equals(placedCounts, pieceCounts) ? null : { reason: "piecesChanged" };
}

/** Areas are too large to be exact numbers, so each becomes a share of this. */
const WEIGHT_SCALE = 10n ** 12n;

/** Splits `quantity` between the lists' jobs by the area or length of their pieces. */
export function shareQuantity(
  quantity: Quantity,
  cutLists: ReadonlyArray<Pick<CutList, "pieces">>,
): ReadonlyArray<Quantity> {
  const totalExtent = sumExtents(listPlanPieces(cutLists));
  return allocateAmount(
    quantity,
    cutLists.map(({ pieces }) => Number((sumExtents(pieces) * WEIGHT_SCALE) / totalExtent)),
  );
}

/** Why a plan's state does not allow an action. */
export type PlanRefusal = "finished" | "notFinished" | "noStockSize" | "noPieces";
