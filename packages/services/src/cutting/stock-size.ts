import { StockSizeInput } from "@panetally/contracts/cutting/inputs";
import { calculateOffcutQuantity, sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import { MaterialInRecipeError } from "@panetally/contracts/errors";
import { canCountCuts } from "@panetally/contracts/products/recipes";
import { MaterialRef } from "@panetally/contracts/stock/inputs";
import type { Material } from "@panetally/contracts/stock/records";
import {
  canHaveStockSize,
  getStockShape,
  getWholeStock,
} from "@panetally/contracts/stock/whole-stock";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Service } from "../action";
import { now } from "../environment";
import { moveStock } from "../stock/move-stock";
import { removeOffcutsAndPlans } from "./plan-links";

/** Fails if a recipe cuts `material` in a way that it could then no longer count. */
const saveMaterial = Effect.fnUntraced(function* (transaction: Transaction, material: Material) {
  const product = (yield* transaction.list("product", {})).find(({ recipe }) =>
    recipe.some(
      (part) => part.materialId === material.id && !canCountCuts(material, part.lengths.length),
    ),
  );
  if (product !== undefined) yield* new MaterialInRecipeError({ productName: product.name });
  yield* transaction.save("material", [{ ...material, updatedAt: yield* now }]);
});

/** Unfinished plans then report that they have to be planned again. */
export const saveStockSize: Service<StockSizeInput> = service(
  StockSizeInput,
  function* ({ materialId, ...input }, transaction) {
    const material = yield* getRecordOrFail(transaction, "material", materialId);
    const shape = getStockShape(input);
    const isSameShape = getStockShape(material.stockSize ?? input) === shape;
    if (!isSameShape || !canHaveStockSize(material.unit, input))
      yield* failValidation({ path: "sides.0", code: "invalid" });
    const stockSize = shape === "bar" ? { ...input, minimumStrip: 0, canRotate: false } : input;
    yield* saveMaterial(transaction, { ...material, stockSize });

    // Only a salvaged backup leaves offcuts on a material without a stock size, and its quantity lacks them.
    if (material.stockSize === null) yield* transaction.delete("offcut", { materialId });
    // In a unit such as "sheet", an offcut is a share of the stock size.
    const stock = getWholeStock({ ...material, stockSize });
    const stored = yield* transaction.list("offcut", { materialId });
    const offcuts = stored.map((offcut) => ({
      ...offcut,
      quantity: calculateOffcutQuantity(stock, offcut),
    }));
    yield* transaction.save("offcut", offcuts);
    const delta = sumOffcuts(offcuts).offcutQuantity - sumOffcuts(stored).offcutQuantity;
    if (delta !== 0)
      yield* moveStock(transaction, { materialId, delta, reason: "correction", kind: "recount" });
  },
);

/** The quantity stays. The list of offcuts and the unfinished plans go. */
export const removeStockSize: Service<MaterialRef> = service(
  MaterialRef,
  function* ({ id }, transaction) {
    const material = yield* getRecordOrFail(transaction, "material", id);
    yield* saveMaterial(transaction, { ...material, stockSize: null });
    yield* removeOffcutsAndPlans(transaction, id);
  },
);
