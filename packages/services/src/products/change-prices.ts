import { OverLimit } from "@panetally/contracts/errors";
import { MAX_MONEY } from "@panetally/contracts/numbers";
import { PriceChange } from "@panetally/contracts/products/inputs";
import { adjustPrice } from "@panetally/contracts/products/price-changes";

import { service, type Service } from "../action";
import { forEachPage } from "../pages";

/** Documents copy a product's price, so none of them changes. */
export const changePrices: Service<PriceChange> = service(
  PriceChange,
  function* ({ productIds, ...adjustment }, transaction) {
    const selectedIds = new Set(productIds);
    yield* forEachPage(transaction, "product", (page) => {
      const products = page
        .filter(({ id }) => selectedIds.has(id))
        .map((product) => ({ ...product, unitPrice: adjustPrice(product.unitPrice, adjustment) }));
      return products.some(({ unitPrice }) => unitPrice > MAX_MONEY)
        ? new OverLimit({ entity: "product" })
        : transaction.save("product", products);
    });
  },
);
