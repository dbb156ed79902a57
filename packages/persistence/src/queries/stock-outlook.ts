import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import type { Quantity } from "@panetally/contracts/numbers";
import { listStockNeeds } from "@panetally/contracts/openings/needs";
import { getShortageQuantity } from "@panetally/contracts/orders/items";
import { sumOutstandingStock } from "@panetally/contracts/orders/progress";
import type { StockOutlook } from "@panetally/contracts/orders/reorder";
import { convertWholeCount, getWholeStock } from "@panetally/contracts/stock/whole-stock";
import { jobs } from "@panetally/db/tables/jobs";
import { orders } from "@panetally/db/tables/orders";
import { inArray, sql, type SQL } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { readJobsNeeds } from "./jobs-needs";
import { IS_OPEN_ORDER } from "./order-conditions";
import { planSupplies } from "./plan-supplies";

/** Glass on order commits a job's materials too. */
const IS_ACCEPTED_JOB: SQL = sql`${inArray(jobs.status, OPEN_STATUSES)} and (${jobs.isAgreed} or +${jobs.stage} = 'waitingForGlass')`;

const addQuantity = (quantities: Map<string, Quantity>, materialId: string, quantity: Quantity) =>
  quantities.set(materialId, (quantities.get(materialId) ?? 0) + quantity);

type StockOutlooks = {
  /** The materials that a job needs. */
  readonly neededIds: ReadonlyArray<string>;
  readonly getOutlook: (materialId: string) => StockOutlook;
};

/** For every material, or with `materialId`, for that one alone. */
export async function readStockOutlooks(db: Sql, materialId?: string): Promise<StockOutlooks> {
  const needed = new Map<string, Quantity>();
  for (const { needs } of await readJobsNeeds(db, IS_ACCEPTED_JOB, materialId)) {
    for (const need of listStockNeeds(needs))
      addQuantity(needed, need.material.id, need.remainingQuantity);
  }
  const planShortages = new Map<string, Quantity>();
  for (const supply of await planSupplies.run(db, { materialId })) {
    const { material, wholeCount, returnedQuantity, isActive } = supply;
    if (!isActive) continue;
    const openedQuantity = convertWholeCount(getWholeStock(material), wholeCount);
    addQuantity(needed, material.id, Math.max(0, openedQuantity - returnedQuantity));
    addQuantity(planShortages, material.id, getShortageQuantity(supply));
  }
  const openOrders = await db
    .select({ status: orders.status, stock: orders.stock })
    .from(orders)
    .where(IS_OPEN_ORDER);
  const ordered = sumOutstandingStock(openOrders.filter(({ status }) => status === "ordered"));
  const drafted = sumOutstandingStock(openOrders.filter(({ status }) => status === "draft"));
  return {
    neededIds: [...needed.keys()],
    getOutlook: (id) => ({
      neededQuantity: needed.get(id) ?? 0,
      orderedQuantity: ordered.get(id) ?? 0,
      draftQuantity: drafted.get(id) ?? 0,
      planShortage: planShortages.get(id) ?? 0,
    }),
  };
}

export const materialOutlook: Query<{ readonly id: string }, StockOutlook> = {
  reads: [...planSupplies.reads, "quote", "invoice"],
  run: async (db, { id }) => (await readStockOutlooks(db, id)).getOutlook(id),
};
