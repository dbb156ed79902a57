import { priceOf, sumOf, type Money } from "../numbers";
import { sumRows } from "../stock/sizes";
import { addPurchaseTax, type ExpenseAmounts } from "../stock/value";
import type { DeliveryInput } from "./inputs";
import type { OrderItems } from "./progress";
import type { DeliveredGlass, GlassItem, StockItem } from "./records";

/** A supplier charges for the measured size, with no step and no minimum. */
const calculateGlassCost = ({ sizes, unit, unitCost }: GlassItem): Money =>
  priceOf(sumRows(sizes, unit), unitCost ?? 0);

const sumStockCosts = (stock: ReadonlyArray<Pick<StockItem, "quantity" | "unitCost">>): Money =>
  sumOf(stock.map(({ quantity, unitCost }) => priceOf(quantity, unitCost ?? 0)));

/** At the expected prices, without tax. An item without a price counts as 0. */
export const calculateOrderCost = ({ glass, stock }: OrderItems): Money =>
  sumOf([...glass.map(calculateGlassCost), sumStockCosts(stock)]);

/** The cost of `delivered` at the expected prices of `glass`. */
export const estimateGlassCost = (
  glass: ReadonlyArray<GlassItem>,
  delivered: ReadonlyArray<DeliveredGlass>,
): Money =>
  sumOf(
    glass.map((item, index) =>
      calculateGlassCost({
        ...item,
        sizes: delivered.flatMap(({ itemIndex, sizeIndex, pieces }) => {
          const size = item.sizes[sizeIndex];
          return itemIndex === index && size !== undefined ? [{ ...size, pieces }] : [];
        }),
      }),
    ),
  );

export function calculateDeliveryExpenses(
  order: OrderItems,
  delivery: Pick<DeliveryInput, "glass" | "glassCost" | "stock" | "taxPercent">,
): { readonly glass: ExpenseAmounts; readonly stock: ExpenseAmounts } {
  const addTax = (cost: Money) => addPurchaseTax(cost, delivery.taxPercent);
  const hasGlass = delivery.glass.some(({ pieces }) => pieces > 0);
  return {
    glass: addTax(
      hasGlass ? (delivery.glassCost ?? estimateGlassCost(order.glass, delivery.glass)) : 0,
    ),
    stock: addTax(sumStockCosts(delivery.stock)),
  };
}
