import type { MaterialId } from "@panetally/contracts/ids";
import { mergeGlassItems } from "@panetally/contracts/orders/items";
import { listGlassSizes, type OrderItems } from "@panetally/contracts/orders/progress";
import type { GlassItem, StockItem } from "@panetally/contracts/orders/records";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { OrderEditorData, SupplierChoice } from "@panetally/persistence/queries/order-editor";

export type GlassValues = {
  readonly name: string;
  readonly unitCost: string;
  /** One for each of the item's sizes. */
  readonly sizes: ReadonlyArray<{ readonly isIncluded: boolean }>;
};

export type StockValues = Pick<StockItem, "materialId" | "name" | "unit" | "wholeStock"> & {
  readonly quantity: string;
  readonly unitCost: string;
};

export type OrderValues = {
  readonly supplierId: SupplierChoice | null;
  readonly glass: ReadonlyArray<GlassValues>;
  readonly stock: ReadonlyArray<StockValues>;
  /** The picker that adds to `stock`. It never holds a choice. */
  readonly materialId: MaterialId | null;
  readonly note: string;
};

/** The sizes that the editor offers: a draft's own, then those of its job that no order holds. */
export const listOfferedGlass = ({ order, proposal }: OrderEditorData): ReadonlyArray<GlassItem> =>
  mergeGlassItems([...(order?.glass ?? []), ...proposal.glass]);

export const createStockValues = (item: StockItem, numbers: NumberFields): StockValues => ({
  ...item,
  quantity: numbers.toField(item.quantity, "quantity"),
  unitCost: numbers.toField(item.unitCost, "money"),
});

export function createOrderValues(data: OrderEditorData, numbers: NumberFields): OrderValues {
  const { order, supplier, proposal } = data;
  const includedSizes = new Set(listGlassSizes(order ?? proposal));
  return {
    supplierId: supplier && { id: supplier.id, name: supplier.name },
    glass: listOfferedGlass(data).map(({ name, unitCost, sizes }) => ({
      name: name ?? "",
      unitCost: numbers.toField(unitCost, "money"),
      sizes: sizes.map((size) => ({ isIncluded: includedSizes.has(size) })),
    })),
    stock: (order ?? proposal).stock.map((item) => createStockValues(item, numbers)),
    materialId: null,
    note: order?.note ?? "",
  };
}

/** Reads the number at a dotted path of the values. */
type ReadNumber = (path: string, kind: "money" | "quantity") => number | null;

/** Every item keeps its index, even with no size included, so that a validation issue finds its field. */
export const toOrderItems = (
  values: OrderValues,
  offeredGlass: ReadonlyArray<GlassItem>,
  readNumber: ReadNumber,
): OrderItems => ({
  glass: offeredGlass.map((item, itemIndex) => {
    const typed = values.glass[itemIndex];
    return {
      ...item,
      name: typed?.name ?? null,
      unitCost: readNumber(`glass.${itemIndex}.unitCost`, "money"),
      sizes: item.sizes.filter((_, sizeIndex) => typed?.sizes[sizeIndex]?.isIncluded),
    };
  }),
  stock: values.stock.map((item, index) => ({
    ...item,
    quantity: readNumber(`stock.${index}.quantity`, "quantity") ?? 0,
    unitCost: readNumber(`stock.${index}.unitCost`, "money"),
    receivedQuantity: 0,
  })),
});
