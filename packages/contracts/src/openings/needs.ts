import { priceOf, sumOf, type Money, type Quantity } from "../numbers";
import type { Product } from "../products/records";
import type { Material, MaterialUsage } from "../stock/records";
import { sumRows } from "../stock/sizes";
import {
  listSurveyParts,
  subtractOrderedPieces,
  type OrderedPiece,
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
  readonly usages: ReadonlyArray<Pick<MaterialUsage, "materialId" | "quantity" | "needChecksum">>;
  readonly orderedPieces: ReadonlyArray<OrderedPiece>;
};

export type MaterialNeed = {
  readonly material: Material;
  /** Without those that are ordered to size. */
  readonly pieces: ReadonlyArray<Piece>;
  /** For all the openings, whatever is logged or ordered. */
  readonly totalQuantity: Quantity;
  readonly loggedQuantity: Quantity;
  /** Neither logged nor ordered to size. */
  readonly remainingQuantity: Quantity;
  /** Panes of a material that is bought to order. They never come from stock. */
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
  /** What a supplier has to make and no order holds yet: openings without a recipe, and made-to-size panes. */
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
  { usages, orderedPieces }: NeedSources,
): MaterialNeed {
  const isOwn = (item: { readonly materialId: string } | null) => item?.materialId === material.id;
  const ownPieces = allPieces.filter(({ part }) => isOwn(part));
  const pieces = subtractOrderedPieces(ownPieces, orderedPieces);
  const countedQuantity = sumOf(countedParts.filter(isOwn).map(({ quantity }) => quantity));
  const totalQuantity = sumRows(ownPieces, material.unit) + countedQuantity;

  const ownUsages = usages.filter(isOwn);
  const loggedQuantity = sumOf(ownUsages.map(({ quantity }) => quantity));
  const remainingQuantity = Math.max(
    0,
    sumRows(pieces, material.unit) + countedQuantity - loggedQuantity,
  );
  const isMadeToSize =
    material.isBoughtToOrder && ownPieces.some(({ sides }) => sides.length === 2);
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
    .filter(({ totalQuantity, isOutdated }) => totalQuantity > 0 || isOutdated);
  const wholePieces = parts.pieces.filter(({ part }) => part === null);
  return {
    materials,
    piecesToOrder: [
      ...subtractOrderedPieces(wholePieces, sources.orderedPieces),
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
