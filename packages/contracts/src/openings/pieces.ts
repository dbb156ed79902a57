import * as Arrays from "effect/Array";
import * as Equal from "effect/Equal";

import type { MaterialId } from "../ids";
import type { Quantity } from "../numbers";
import { calculateCutLength, countCuts } from "../products/recipes";
import type { Product, RecipePart } from "../products/records";
import type { OpeningVersion } from "../stock/records";
import type { MeasuredRow } from "../stock/sizes";
import type { Opening } from "./records";
import { getOpeningVersion, isSamePiece } from "./versions";

/** Identical pieces for one opening, in its measure. */
export type Piece = MeasuredRow & {
  readonly opening: Opening;
  readonly product: Product | null;
  /** Null for an opening without a recipe, which is itself the piece. */
  readonly part: RecipePart | null;
};

/** A part without lengths, for all the pieces of one opening. */
type CountedPart = { readonly materialId: MaterialId; readonly quantity: Quantity };

export type SurveyParts = {
  readonly pieces: ReadonlyArray<Piece>;
  /** Pieces with a side of 0 or less. They are not in `pieces`. */
  readonly invalidPieces: ReadonlyArray<Piece>;
  readonly countedParts: ReadonlyArray<CountedPart>;
};

function listOpeningPieces(opening: Opening, product: Product | null): ReadonlyArray<Piece> {
  const { measure, width, height, pieces } = opening;
  if (product === null || product.recipe.length === 0)
    return [{ opening, product, part: null, measure, sides: [width, height], pieces }];
  return product.recipe
    .filter(({ lengths }) => lengths.length > 0)
    .map((part) => ({
      opening,
      product,
      part,
      measure,
      sides: part.lengths.map((length) => calculateCutLength(length, product, opening)),
      pieces: countCuts(part, pieces),
    }));
}

const isValidPiece = ({ sides }: Piece): boolean => sides.every((side) => side > 0);

/** Applies the recipe of each opening that is not left out. `products` has at least those of `allOpenings`. */
export function listSurveyParts(
  allOpenings: ReadonlyArray<Opening>,
  products: ReadonlyArray<Product>,
): SurveyParts {
  const openings = allOpenings.filter(({ isLeftOut }) => !isLeftOut);
  const productsById = new Map(products.map((product) => [product.id, product]));
  const findProduct = ({ productId }: Opening) =>
    (productId && productsById.get(productId)) ?? null;
  const pieces = openings.flatMap((opening) => listOpeningPieces(opening, findProduct(opening)));
  return {
    pieces: pieces.filter(isValidPiece),
    invalidPieces: pieces.filter((piece) => !isValidPiece(piece)),
    countedParts: openings.flatMap((opening) =>
      (findProduct(opening)?.recipe ?? [])
        .filter(({ lengths }) => lengths.length === 0)
        .map(({ materialId, count }) => ({ materialId, quantity: count * opening.pieces })),
    ),
  };
}

/** Pieces that an order has made to size, or that a plan cuts. `materialId` is null for a whole opening. */
export type ProvidedPiece = MeasuredRow & {
  readonly opening: OpeningVersion;
  readonly materialId: string | null;
};

/** A recipe's pane depends only on its own size and material, and a whole opening also on its style and product. */
function canServeAs(provided: ProvidedPiece, { opening, part, measure, sides }: Piece): boolean {
  if (part === null)
    return (
      provided.materialId === null && isSamePiece(provided.opening, getOpeningVersion(opening))
    );
  return (
    provided.materialId === part.materialId &&
    provided.measure === measure &&
    Equal.equals(provided.sides, sides)
  );
}

/** A piece that was provided in another size does not fit, so the one in `pieces` is still needed. */
export function subtractProvidedPieces(
  pieces: ReadonlyArray<Piece>,
  providedPieces: ReadonlyArray<ProvidedPiece>,
): ReadonlyArray<Piece> {
  const unassignedByOpening = Arrays.groupBy(
    providedPieces.map((provided) => ({ provided, count: provided.pieces })),
    ({ provided }) => provided.opening.id,
  );
  return pieces.flatMap((piece) => {
    let missingCount = piece.pieces;
    for (const unassigned of unassignedByOpening[piece.opening.id] ?? []) {
      const count = canServeAs(unassigned.provided, piece)
        ? Math.min(missingCount, unassigned.count)
        : 0;
      unassigned.count -= count;
      missingCount -= count;
    }
    return missingCount === 0 ? [] : [{ ...piece, pieces: missingCount }];
  });
}
