import { listSurveyParts } from "../openings/pieces";
import type { Opening } from "../openings/records";
import { listOutdatedVersions } from "../openings/versions";
import type { Product } from "../products/records";
import { listGlassSizes } from "./progress";
import type { GlassSize, Order } from "./records";

type OrderedGlass = Pick<Order, "jobId" | "status" | "glass">;

const getSizeKey = (openingId: string, materialId: string | null, sides: GlassSize["sides"]) =>
  `${openingId} ${materialId} ${sides.join()}`;

/** The openings for which today's recipes no longer give a size that `order` holds. */
function listRecutOpeningIds(
  { glass }: OrderedGlass,
  openings: ReadonlyArray<Opening>,
  products: ReadonlyArray<Product>,
): ReadonlyArray<string> {
  const currentKeys = new Set(
    listSurveyParts(openings, products).pieces.map(({ opening, part, sides }) =>
      getSizeKey(opening.id, part?.materialId ?? null, sides),
    ),
  );
  return glass.flatMap(({ materialId, sizes }) =>
    sizes
      .filter(({ opening, sides }) => !currentKeys.has(getSizeKey(opening.id, materialId, sides)))
      .map(({ opening }) => opening.id),
  );
}

/**
 * The openings that have been changed or deleted since `order` copied them. `openings` are all of its job's.
 * With their `products`, a changed recipe counts too, until the order is received.
 */
export function findOutdatedOpeningIds(
  order: OrderedGlass,
  openings: ReadonlyArray<Opening>,
  products?: ReadonlyArray<Product>,
): ReadonlySet<string> {
  if (order.jobId === null) return new Set();
  const versions = listGlassSizes(order).map(({ opening }) => opening);
  const checksRecipes = products !== undefined && order.status !== "received";
  return new Set([
    ...listOutdatedVersions(versions, openings).map(({ id }) => id),
    ...(checksRecipes ? listRecutOpeningIds(order, openings, products) : []),
  ]);
}

export const isOrderOutdated = (
  order: OrderedGlass,
  openings: ReadonlyArray<Opening>,
  products?: ReadonlyArray<Product>,
): boolean => findOutdatedOpeningIds(order, openings, products).size > 0;
