import type { MaterialId } from "../ids";
import type { Quantity } from "../numbers";
import { calculateCutLength, countCuts } from "../products/recipes";
import type { Product, RecipePart } from "../products/records";
import type { MeasuredRow } from "../stock/sizes";
import type { Opening } from "./records";

/** Identical pieces for one opening, in its measure. */
export type Piece = MeasuredRow & {
  readonly opening: Opening;
  readonly product: Product | null;
  /** Null for an opening without a recipe, which is itself the piece. */
  readonly part: RecipePart | null;
};

/** A part without lengths, for all the pieces of one opening. */
export type CountedPart = { readonly materialId: MaterialId; readonly quantity: Quantity };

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

/** Applies each opening's recipe. `products` has at least those of `openings`. */
export function listSurveyParts(
  openings: ReadonlyArray<Opening>,
  products: ReadonlyArray<Product>,
): SurveyParts {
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

/** Pieces that an order has made to size. `materialId` is null for a whole opening. */
export type OrderedPiece = MeasuredRow & {
  readonly openingId: string;
  readonly materialId: string | null;
};

const getPieceKey = ({ openingId, materialId, measure, sides }: Omit<OrderedPiece, "pieces">) =>
  `${openingId} ${materialId} ${measure} ${sides.join()}`;

/** A piece that was ordered in another size does not fit, so the one in `pieces` is still needed. */
export function subtractOrderedPieces(
  pieces: ReadonlyArray<Piece>,
  orderedPieces: ReadonlyArray<OrderedPiece>,
): ReadonlyArray<Piece> {
  const orderedCounts = new Map<string, number>();
  for (const ordered of orderedPieces) {
    const key = getPieceKey(ordered);
    orderedCounts.set(key, (orderedCounts.get(key) ?? 0) + ordered.pieces);
  }
  return pieces.flatMap((piece) => {
    const { opening, part, measure, sides } = piece;
    const materialId = part?.materialId ?? null;
    const key = getPieceKey({ openingId: opening.id, materialId, measure, sides });
    const orderedCount = orderedCounts.get(key) ?? 0;
    orderedCounts.set(key, Math.max(0, orderedCount - piece.pieces));
    return orderedCount >= piece.pieces ? [] : [{ ...piece, pieces: piece.pieces - orderedCount }];
  });
}
