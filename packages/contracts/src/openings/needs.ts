import { priceOf, sumOf, type Money, type Quantity } from "../numbers";
import type { Product } from "../products/records";
import type { Material, MaterialUsage } from "../stock/records";
import { sumRows } from "../stock/sizes";
import { isOrderedToSize } from "../stock/value";
import { sumMaterialRows } from "../stock/whole-stock";
import {
  listSurveyParts,
  subtractProvidedPieces,
  type ProvidedPiece,
  type Piece,
  type SurveyParts,
} from "./pieces";
import type { Opening } from "./records";
import { calculateChecksum } from "./versions";

/** For one job. `products` and `materials` have at least those that its openings use. */
export type NeedSources = {
  readonly openings: ReadonlyArray<Opening>;
  readonly products: ReadonlyArray<Product>;
  readonly materials: ReadonlyArray<Material>;
  /** In the order in which they were logged. */
  readonly usages: ReadonlyArray<
    Pick<MaterialUsage, "materialId" | "quantity" | "needChecksum" | "cutPlanId">
  >;
  readonly orderedPieces: ReadonlyArray<ProvidedPiece>;
  /** In a cut plan, finished or not. */
  readonly plannedPieces: ReadonlyArray<ProvidedPiece>;
};

export type MaterialNeed = {
  readonly material: Material;
  /** Without those that are ordered to size or planned. */
  readonly pieces: ReadonlyArray<Piece>;
  /** For all the openings, whatever is logged or ordered. */
  readonly totalQuantity: Quantity;
  /** Without the usages of cut plans, whose pieces are in `plannedQuantity`. */
  readonly loggedQuantity: Quantity;
  readonly plannedQuantity: Quantity;
  /** Neither ordered to size nor planned. */
  readonly unplannedQuantity: Quantity;
  /** The part of `unplannedQuantity` that is not logged. */
  readonly remainingQuantity: Quantity;
  /** Panes of a material that is bought to order and has no stock size. They never come from stock. */
  readonly isMadeToSize: boolean;
  /** The part of `remainingQuantity` that should come from stock and is not there. */
  readonly shortage: Quantity;
  /** Of `totalQuantity`, at the material's unit cost. */
  readonly cost: Money;
  /** Changes with the material's pieces and counts. A usage that is logged from this need keeps it. */
  readonly checksum: number;
  /** Whether the material was last logged for other sizes or counts. */
  readonly isOutdated: boolean;
};

export type JobNeeds = {
  readonly materials: ReadonlyArray<MaterialNeed>;
  /** What a supplier has to make and no order or cut plan holds yet: openings without a recipe, and made-to-size panes. */
  readonly piecesToOrder: ReadonlyArray<Piece>;
  readonly invalidPieces: ReadonlyArray<Piece & { readonly materialName: string }>;
  /** Of the materials, and of the openings whose product has a cost. */
  readonly cost: Money;
  /** Whether `cost` leaves out an opening or a material that has no cost. */
  readonly isCostIncomplete: boolean;
};

function calculateMaterialNeed(
  material: Material,
  { pieces: allPieces, countedParts }: SurveyParts,
  { usages, orderedPieces, plannedPieces }: NeedSources,
): MaterialNeed {
  const isOwn = (item: { readonly materialId: string } | null) => item?.materialId === material.id;
  const ownPieces = allPieces.filter(({ part }) => isOwn(part));
  const unorderedPieces = subtractProvidedPieces(ownPieces, orderedPieces);
  const pieces = subtractProvidedPieces(unorderedPieces, plannedPieces);
  const countedQuantity = sumOf(countedParts.filter(isOwn).map(({ quantity }) => quantity));
  const totalQuantity = sumMaterialRows(ownPieces, material) + countedQuantity;
  const unplannedQuantity = sumMaterialRows(pieces, material) + countedQuantity;

  const ownUsages = usages.filter((usage) => isOwn(usage) && usage.cutPlanId === null);
  const loggedQuantity = sumOf(ownUsages.map(({ quantity }) => quantity));
  const remainingQuantity = Math.max(0, unplannedQuantity - loggedQuantity);
  const isMadeToSize = ownPieces.some(({ sides }) => isOrderedToSize(material, sides.length));
  const checksum = calculateChecksum([
    countedQuantity,
    ...ownPieces.map((piece) => [piece.measure, piece.sides, piece.pieces]),
  ]);
  const loggedChecksum = ownUsages.flatMap(({ needChecksum }) => needChecksum ?? []).at(-1);
  return {
    material,
    pieces,
    totalQuantity,
    loggedQuantity,
    plannedQuantity:
      sumMaterialRows(unorderedPieces, material) + countedQuantity - unplannedQuantity,
    unplannedQuantity,
    remainingQuantity,
    isMadeToSize,
    shortage: isMadeToSize ? 0 : Math.max(0, remainingQuantity - material.quantity),
    cost: priceOf(totalQuantity, material.unitCost),
    checksum,
    isOutdated: loggedChecksum !== undefined && loggedChecksum !== checksum,
  };
}

/** A supplier charges for the measured size, so the product's step and minimum do not apply. */
const calculateProductCost = (product: Product, wholePieces: ReadonlyArray<Piece>): Money =>
  priceOf(
    sumRows(
      wholePieces.filter((piece) => piece.product === product),
      product.unit,
    ),
    product.unitCost ?? 0,
  );

/** The materials are in the order of `sources.materials`. One that only a usage from an earlier need names is listed too. */
export function calculateNeeds(sources: NeedSources): JobNeeds {
  const parts = listSurveyParts(sources.openings, sources.products);
  const materials = sources.materials
    .map((material) => calculateMaterialNeed(material, parts, sources))
    .filter((need) => need.totalQuantity > 0 || need.isOutdated || isCuttableNeed(need));
  const wholePieces = parts.pieces.filter(({ part }) => part === null);
  return {
    materials,
    piecesToOrder: [
      ...subtractProvidedPieces(wholePieces, [...sources.orderedPieces, ...sources.plannedPieces]),
      ...materials
        .filter(({ isMadeToSize, remainingQuantity }) => isMadeToSize && remainingQuantity > 0)
        .flatMap(({ pieces }) => pieces),
    ],
    invalidPieces: sources.materials.flatMap(({ id, name }) =>
      parts.invalidPieces
        .filter(({ part }) => part?.materialId === id)
        .map((piece) => ({ ...piece, materialName: name })),
    ),
    cost: sumOf([
      ...materials.map(({ cost }) => cost),
      ...sources.products.map((product) => calculateProductCost(product, wholePieces)),
    ]),
    isCostIncomplete:
      wholePieces.some(({ product }) => (product?.unitCost ?? null) === null) ||
      materials.some(({ material }) => material.unitCost === 0),
  };
}

/** What is still to be taken from stock. */
export const listStockNeeds = ({ materials }: JobNeeds): ReadonlyArray<MaterialNeed> =>
  materials.filter(({ remainingQuantity, isMadeToSize }) => remainingQuantity > 0 && !isMadeToSize);

export const isCuttableNeed = ({ material, pieces }: MaterialNeed): boolean =>
  material.stockSize !== null && pieces.length > 0;

/** Those with pieces that could be cut, whether or not their material has a stock size yet. */
export const listUnplannedNeeds = (needs: JobNeeds | null): ReadonlyArray<MaterialNeed> =>
  needs?.materials.filter(({ pieces, isMadeToSize }) => pieces.length > 0 && !isMadeToSize) ?? [];
