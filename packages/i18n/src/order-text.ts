import type { Quantity } from "@panetally/contracts/numbers";
import { createStockItem } from "@panetally/contracts/orders/items";
import type { GlassItem, GlassSize, StockItem } from "@panetally/contracts/orders/records";
import type { Material } from "@panetally/contracts/stock/records";

import type { Localizer } from "./localizer";
import { describeStyle } from "./opening-text";

export const getGlassName = ({ name }: Pick<GlassItem, "name">, { t }: Localizer): string =>
  name ?? t("orders.glass");

/** The opening's label and the part's name, or null if it has neither. */
export const getGlassSizeLabel = ({ label, partName }: GlassSize): string | null =>
  [label, partName].filter((text) => text !== null).join(" · ") || null;

/** The size with its pieces, then the style unless it is a plain pane. */
export const describeGlassSize = (size: GlassSize, localizer: Localizer): ReadonlyArray<string> => [
  localizer.format.sizeRow(size, size.measure),
  ...(size.style === "pane" ? [] : [describeStyle(size.style, localizer)]),
];

/** With the size of the sheet or bar, which the supplier has to know. */
export const getStockItemName = (
  { name, wholeStock }: Pick<StockItem, "name" | "wholeStock">,
  { format }: Localizer,
): string =>
  wholeStock === undefined
    ? name
    : `${name} · ${format.sides(wholeStock.sides, wholeStock.measure)}`;

/** `quantity` is in the material's unit. One with a stock size is bought in whole sheets or bars. */
export function formatPurchase(
  material: Material,
  quantity: Quantity,
  { format }: Localizer,
): string {
  const item = createStockItem(material, quantity);
  return format.quantityOf(item.quantity, item.unit);
}
