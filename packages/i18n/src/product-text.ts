import type { Product } from "@panetally/contracts/products/records";

import type { Localizer } from "./localizer";

/** "$45.00 / m²" */
export const describePrice = (
  { unitPrice, unit }: Pick<Product, "unitPrice" | "unit">,
  { t, format }: Localizer,
): string =>
  t("products.pricePerUnit", { price: format.money(unitPrice), unit: format.unit(unit) });
