import type { Day } from "@panetally/contracts/days";
import type { DeliveryInput } from "@panetally/contracts/orders/inputs";
import { getOutstandingPieces, getOutstandingQuantity } from "@panetally/contracts/orders/progress";
import type { GlassSize, Order, StockItem } from "@panetally/contracts/orders/records";
import type { NumberFields } from "@panetally/i18n/number-fields";

export type DeliveryValues = {
  readonly glass: ReadonlyArray<{ readonly isIncluded: boolean; readonly pieces: string }>;
  readonly glassCost: string;
  readonly stock: ReadonlyArray<{ readonly quantity: string; readonly unitCost: string }>;
  readonly taxPercent: string;
  readonly date: Day | null;
};

/** What an order still awaits. The form's lists are in the same order. */
export type OutstandingItems = {
  /** The `pieces` of each size are those that are outstanding. */
  readonly glass: ReadonlyArray<{
    readonly itemIndex: number;
    readonly sizeIndex: number;
    readonly size: GlassSize;
  }>;
  readonly stock: ReadonlyArray<{ readonly itemIndex: number; readonly item: StockItem }>;
};

export const listOutstandingItems = ({ glass, stock }: Order): OutstandingItems => ({
  glass: glass
    .flatMap(({ sizes }, itemIndex) =>
      sizes.map((size, sizeIndex) => ({
        itemIndex,
        sizeIndex,
        size: { ...size, pieces: getOutstandingPieces(size) },
      })),
    )
    .filter(({ size }) => size.pieces > 0),
  stock: stock
    .map((item, itemIndex) => ({ itemIndex, item }))
    .filter(({ item }) => getOutstandingQuantity(item) > 0),
});

/** Everything has arrived, at the expected prices. */
export const createDeliveryValues = (
  { glass, stock }: OutstandingItems,
  defaults: Pick<DeliveryValues, "date" | "taxPercent">,
  numbers: NumberFields,
): DeliveryValues => ({
  glass: glass.map(({ size }) => ({
    isIncluded: true,
    pieces: numbers.toField(size.pieces, "whole"),
  })),
  glassCost: "",
  stock: stock.map(({ item }) => ({
    quantity: numbers.toField(getOutstandingQuantity(item), "quantity"),
    unitCost: numbers.toField(item.unitCost, "money"),
  })),
  ...defaults,
});

/** Reads the number at a dotted path of the values. */
type ReadNumber = (path: string, kind: "money" | "quantity" | "percent" | "whole") => number | null;

export const toDeliveredItems = (
  values: DeliveryValues,
  outstanding: OutstandingItems,
  readNumber: ReadNumber,
): Pick<DeliveryInput, "glass" | "glassCost" | "stock" | "taxPercent"> => ({
  glass: outstanding.glass.map(({ itemIndex, sizeIndex }, index) => ({
    itemIndex,
    sizeIndex,
    pieces: values.glass[index]?.isIncluded
      ? (readNumber(`glass.${index}.pieces`, "whole") ?? 0)
      : 0,
  })),
  glassCost: readNumber("glassCost", "money"),
  stock: outstanding.stock.map(({ itemIndex }, index) => ({
    itemIndex,
    quantity: readNumber(`stock.${index}.quantity`, "quantity") ?? 0,
    unitCost: readNumber(`stock.${index}.unitCost`, "money"),
  })),
  taxPercent: readNumber("taxPercent", "percent") ?? 0,
});
