import { InvalidCutError } from "@panetally/contracts/errors";
import { calculateNeeds } from "@panetally/contracts/openings/needs";
import { OrderRef } from "@panetally/contracts/orders/inputs";
import { createGlassItems, mergeGlassItems } from "@panetally/contracts/orders/items";
import { findOutdatedOpeningIds } from "@panetally/contracts/orders/outdated";
import { listOrderedPieces } from "@panetally/contracts/orders/progress";
import type { GlassItem, GlassSize } from "@panetally/contracts/orders/records";
import { isOrderedToSize } from "@panetally/contracts/stock/value";

import { service, type Service } from "../action";
import { readNeedSources } from "../openings/read-needs";
import { getOrderWithStatus } from "./order-status";

/** New sizes of whole openings stay under the name that the user gave their glass, unless the opening has got a product. */
function keepTypedName(item: GlassItem, previous: ReadonlyArray<GlassItem>): Array<GlassItem> {
  if (item.name !== null) return [item];
  return item.sizes.map((size) => {
    const owner = previous.find(
      ({ materialId, unit, sizes }) =>
        materialId === null &&
        unit === item.unit &&
        sizes.some(({ opening }) => opening.id === size.opening.id),
    );
    return { ...item, name: owner?.name ?? null, sizes: [size] };
  });
}

/** Copies the changed openings into a draft again, and drops the deleted ones. Openings that it left out stay out. */
export const refreshOrderSizes: Service<OrderRef> = service(
  OrderRef,
  function* ({ id }, transaction) {
    const order = yield* getOrderWithStatus(transaction, id, "draft");
    if (order.jobId === null) return;
    const sources = yield* readNeedSources(transaction, order.jobId);
    const outdatedIds = findOutdatedOpeningIds(order, sources.openings, sources.products);
    const orders = yield* transaction.list("order", { jobId: order.jobId });
    const needs = calculateNeeds({
      ...sources,
      orderedPieces: listOrderedPieces(orders.filter((other) => other.id !== id)),
    });

    for (const piece of needs.invalidPieces) {
      const material = sources.materials.find((each) => each.id === piece.part?.materialId);
      const isOrdered = material && isOrderedToSize(material, piece.part?.lengths.length ?? 0);
      if (isOrdered && outdatedIds.has(piece.opening.id))
        yield* new InvalidCutError({ piece, materialName: piece.materialName });
    }

    const keptItems = order.glass.map((item) => ({
      ...item,
      sizes: item.sizes.filter(({ opening }) => !outdatedIds.has(opening.id)),
    }));
    const newItems = createGlassItems({
      ...needs,
      piecesToOrder: needs.piecesToOrder.filter(({ opening }) => outdatedIds.has(opening.id)),
    }).flatMap((item) => keepTypedName(item, order.glass));

    const indexes = new Map<string, number>(
      sources.openings.map((each, index) => [each.id, index]),
    );
    const getIndex = ({ opening }: GlassSize) => indexes.get(opening.id) ?? 0;
    const glass = mergeGlassItems([...keptItems, ...newItems]).map((item) => ({
      ...item,
      sizes: [...item.sizes].sort((left, right) => getIndex(left) - getIndex(right)),
    }));
    yield* transaction.save("order", [{ ...order, glass }]);
  },
);
