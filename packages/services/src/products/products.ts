import { InvalidInput, ProductInUseError } from "@panetally/contracts/errors";
import type { ProductId } from "@panetally/contracts/ids";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import { clearUnusedFields } from "@panetally/contracts/products/defaults";
import { ProductInput, ProductRef } from "@panetally/contracts/products/inputs";
import { canCountCuts } from "@panetally/contracts/products/recipes";
import type { Product } from "@panetally/contracts/products/records";
import type { ValidationIssue } from "@panetally/contracts/validation";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Service } from "../action";
import { newId } from "../environment";

const requireValidMaterials = Effect.fnUntraced(function* (
  transaction: Transaction,
  recipe: Product["recipe"],
) {
  const validationIssues: Array<ValidationIssue> = [];
  for (const [index, { materialId, lengths }] of recipe.entries()) {
    const material = yield* transaction.get("material", materialId);
    const path = `recipe.${index}.materialId`;
    if (material === undefined) validationIssues.push({ path, code: "required" });
    else if (!canCountCuts(material, lengths.length))
      validationIssues.push({ path, code: "notCuttable" });
  }
  if (validationIssues.length > 0) yield* new InvalidInput({ validationIssues });
});

export const saveProduct: Service<ProductInput, Product> = service(
  ProductInput,
  function* (input, transaction) {
    if (input.id !== null) yield* getRecordOrFail(transaction, "product", input.id);
    yield* requireValidMaterials(transaction, input.recipe);
    const product = clearUnusedFields({ ...input, id: input.id ?? (yield* newId<ProductId>()) });
    yield* transaction.save("product", [product]);
    return product;
  },
);

/** The openings of closed jobs are kept, with `productId` cleared. */
export const deleteProduct: Service<ProductRef> = service(
  ProductRef,
  function* ({ id }, transaction) {
    const openings = yield* transaction.list("opening", { productId: id });
    for (const jobId of new Set(openings.map((opening) => opening.jobId))) {
      const { status, title } = yield* getRecordOrFail(transaction, "job", jobId);
      if (OPEN_STATUSES.includes(status)) yield* new ProductInUseError({ jobTitle: title });
    }
    yield* transaction.save(
      "opening",
      openings.map((opening) => ({ ...opening, productId: null })),
    );
    yield* transaction.delete("product", { id });
  },
);
