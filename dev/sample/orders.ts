import type { Lists } from "@panetally/contracts/backup/format";
import { documentNumber } from "@panetally/contracts/billing/numbering";
import { daysBetween, type Day } from "@panetally/contracts/days";
import type { Expense } from "@panetally/contracts/expenses/records";
import type { ExpenseCategoryId } from "@panetally/contracts/ids";
import { calculateDeliveryExpenses } from "@panetally/contracts/orders/costs";
import { createGlassItems } from "@panetally/contracts/orders/items";
import { applyDelivery } from "@panetally/contracts/orders/progress";
import type { Delivery, Order, StockItem } from "@panetally/contracts/orders/records";
import type { Product } from "@panetally/contracts/products/records";
import type { Supplier } from "@panetally/contracts/suppliers/records";
import * as Arrays from "effect/Array";

import { getWorkingDay } from "./calendar";
import type { Chance } from "./chance";
import { TAX_PERCENT } from "./documents";
import { GLASS_SUPPLIER, SHELVES } from "./materials";
import type { Purchase, SampleStock } from "./stock";
import { calculateWorkNeeds, type SurveyedWork } from "./surveys";

const DAYS_FROM_SURVEY_TO_ORDER = 4;
const GLASS_LEAD_TIME_DAYS = 10;
const STOCK_LEAD_TIME_DAYS = 5;

type OrderContext = {
  readonly chance: Chance;
  readonly products: ReadonlyArray<Product>;
  readonly orderPrefix: string;
  /** Of the deliveries' expenses. */
  readonly categoryId: ExpenseCategoryId;
  readonly today: Day;
};

type OrderedPurchase = Purchase & { readonly item: StockItem };

/** An order before it has a number. If it is received, it arrived whole on `expectedDay`. */
type PlannedOrder = Pick<Order, "jobId" | "date" | "note" | "glass"> & {
  readonly supplierName: string | null;
  readonly expectedDay: Day;
  readonly isReceived: boolean;
  readonly purchases: ReadonlyArray<OrderedPurchase>;
};

/** One for each accepted job with openings that are made to size. It is received once the work has begun. */
function planGlassOrders(
  { products, today }: OrderContext,
  works: ReadonlyArray<SurveyedWork>,
): ReadonlyArray<PlannedOrder> {
  return works
    .filter(({ stage, openings }) => stage.quote === "accepted" && openings.length > 0)
    .map((work): PlannedOrder => {
      const offsetDays = DAYS_FROM_SURVEY_TO_ORDER - work.stage.age;
      return {
        jobId: work.job.id,
        supplierName: GLASS_SUPPLIER,
        date: getWorkingDay(today, offsetDays),
        expectedDay: getWorkingDay(today, offsetDays + GLASS_LEAD_TIME_DAYS),
        isReceived: work.workedOn !== null,
        note: work.stage.survey?.product === "sealedUnit" ? "Black warm-edge spacer" : null,
        glass: createGlassItems(calculateWorkNeeds(work, { products, materials: [] })),
        purchases: [],
      };
    })
    .filter(({ glass }) => glass.length > 0);
}

const getPurchaseDay = ({ adjustment }: Purchase): Day => adjustment.createdAt.slice(0, 10);

/** One for each supplier and day of delivery. */
function planStockOrders(
  { today }: OrderContext,
  allPurchases: ReadonlyArray<Purchase>,
): ReadonlyArray<PlannedOrder> {
  const groups = Arrays.groupBy(
    allPurchases.filter((purchase): purchase is OrderedPurchase => purchase.item !== null),
    (purchase): string => `${getPurchaseDay(purchase)} ${purchase.adjustment.supplier}`,
  );
  return Object.values(groups).map((purchases) => {
    const expectedDay = getPurchaseDay(purchases[0]);
    return {
      jobId: null,
      supplierName: purchases[0].adjustment.supplier,
      date: getWorkingDay(today, daysBetween(today, expectedDay) - STOCK_LEAD_TIME_DAYS),
      expectedDay,
      isReceived: true,
      note: null,
      glass: [],
      purchases,
    };
  });
}

/** The records that `receiveOrder` writes. `order` has glass or stock, never both. */
function createDelivery(
  { chance, categoryId }: OrderContext,
  order: Order,
  { expectedDay: date, supplierName, purchases }: PlannedOrder,
): { delivery: Delivery; expense: Expense } {
  const glass = order.glass.flatMap(({ sizes }, itemIndex) =>
    sizes.map(({ pieces }, sizeIndex) => ({ itemIndex, sizeIndex, pieces })),
  );
  const amounts = calculateDeliveryExpenses(order, {
    glass,
    glassCost: null,
    stock: order.stock.map(({ quantity, unitCost }, itemIndex) => ({
      itemIndex,
      quantity,
      unitCost,
    })),
    taxPercent: TAX_PERCENT,
  });
  const isGlass = glass.length > 0;
  const expense: Expense = {
    id: chance.id(),
    categoryId,
    date,
    ...(isGlass ? amounts.glass : amounts.stock),
    jobId: order.jobId,
    purchaseId: null,
    supplier: supplierName,
    note: order.number,
    receiptFileName: null,
  };
  const delivery: Delivery = {
    id: chance.id(),
    orderId: order.id,
    date,
    glass,
    stock: purchases.map(({ adjustment, item, previousUnitCost }, itemIndex) => ({
      itemIndex,
      quantity: item.quantity,
      purchaseId: adjustment.id,
      previousUnitCost,
    })),
    glassExpenseId: isGlass ? expense.id : null,
    stockExpenseId: isGlass ? null : expense.id,
  };
  return { delivery, expense };
}

const createSuppliers = (chance: Chance): ReadonlyArray<Supplier> =>
  [...new Set(SHELVES.map(({ supplier }) => supplier))].map((name, index) => ({
    id: chance.id(),
    name,
    phone: `(210) 555-019${index}`,
    email: `orders${index + 1}@example.com`,
    address: null,
    notes: null,
  }));

/** `stockAdjustment` is that of `stock`, with the order's number on each delivered purchase. */
export function createSampleOrders(
  context: OrderContext,
  works: ReadonlyArray<SurveyedWork>,
  stock: SampleStock,
): Pick<Lists, "supplier" | "order" | "delivery" | "expense" | "stockAdjustment"> {
  const { chance, orderPrefix } = context;
  const suppliers = createSuppliers(chance);
  const numbersByPurchaseId = new Map<string, string>();
  const records = [...planGlassOrders(context, works), ...planStockOrders(context, stock.purchases)]
    .sort((left, right) => left.date.localeCompare(right.date))
    .map((planned, index) => {
      const { jobId, date, expectedDay, note, glass, purchases } = planned;
      const order: Order = {
        id: chance.id(),
        number: documentNumber(orderPrefix, index + 1),
        status: "ordered",
        supplierId: suppliers.find(({ name }) => name === planned.supplierName)?.id ?? null,
        jobId,
        date,
        expectedDay,
        note,
        glass,
        stock: purchases.map(({ item }) => item),
      };
      if (!planned.isReceived) return { order, delivery: null, expense: null };

      for (const { adjustment } of purchases) numbersByPurchaseId.set(adjustment.id, order.number);
      const { delivery, expense } = createDelivery(context, order, planned);
      return { order: applyDelivery(order, delivery, 1), delivery, expense };
    });
  return {
    supplier: suppliers,
    order: records.map(({ order }) => order),
    delivery: records.flatMap(({ delivery }) => delivery ?? []),
    expense: records.flatMap(({ expense }) => expense ?? []),
    stockAdjustment: stock.stockAdjustment.map((adjustment) => ({
      ...adjustment,
      note: numbersByPurchaseId.get(adjustment.id) ?? null,
    })),
  };
}
