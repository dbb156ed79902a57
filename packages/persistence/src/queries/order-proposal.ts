import type { JobNeeds } from "@panetally/contracts/openings/needs";
import {
  createPlanItems,
  mergeStockItems,
  proposeOrderItems,
} from "@panetally/contracts/orders/items";
import type { OrderItems } from "@panetally/contracts/orders/progress";
import { orders } from "@panetally/db/tables/orders";
import { and, isNull, or } from "drizzle-orm";

import type { Query } from "../query";
import { hasId } from "./fragments";
import { jobNeeds } from "./needs";
import { IS_OPEN_ORDER } from "./order-conditions";
import { planSupplies } from "./plan-supplies";

export type OrderProposal = OrderItems & {
  /** Pieces that cannot be ordered, because a recipe gives them a side of 0 or less. */
  readonly invalidPieces: JobNeeds["invalidPieces"];
};

/** What a job still has to order. Null for a job that has neither openings nor a cut plan that lacks stock. */
export const orderProposal: Query<{ readonly jobId: string }, OrderProposal | null> = {
  reads: planSupplies.reads,
  run: async (db, { jobId }) => {
    const needs = await jobNeeds.run(db, { jobId });
    const supplies = await planSupplies.run(db, {});
    const planItems = createPlanItems(
      supplies.filter(({ jobIds }) => jobIds.some((id) => id === jobId)),
    );
    if (needs === null)
      return planItems.length === 0 ? null : { glass: [], stock: planItems, invalidPieces: [] };
    const openOrders = needs.materials.some(({ shortage }) => shortage > 0)
      ? await db
          .select({ stock: orders.stock })
          .from(orders)
          .where(and(IS_OPEN_ORDER, or(hasId(orders.jobId, jobId), isNull(orders.jobId))))
      : [];
    const { glass, stock } = proposeOrderItems(needs, openOrders);
    return {
      glass,
      stock: mergeStockItems([...stock, ...planItems]),
      invalidPieces: needs.invalidPieces,
    };
  },
};
