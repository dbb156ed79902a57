import type { Job } from "@panetally/contracts/jobs/records";
import { createPlanItems, createStockItem } from "@panetally/contracts/orders/items";
import type { Order } from "@panetally/contracts/orders/records";
import { getNameKey } from "@panetally/contracts/search";
import type { Supplier } from "@panetally/contracts/suppliers/records";
import { jobs } from "@panetally/db/tables/jobs";
import { suppliers } from "@panetally/db/tables/orders";
import { eq } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { hasId, removeSpaces } from "./fragments";
import { findMaterialSuppliers } from "./material-suppliers";
import { orderDetail } from "./order-detail";
import { orderProposal, type OrderProposal } from "./order-proposal";
import { planSupplies } from "./plan-supplies";
import { reorderList } from "./stock";
import { findLastSupplier, supplierDetail } from "./suppliers";

/** Without an id, the supplier is so far only a name on purchases. */
export type SupplierChoice = { readonly id: Supplier["id"] | null; readonly name: string };

export type OrderEditorData = {
  /** Null for a new order. */
  readonly order: Order | null;
  readonly supplier: SupplierChoice | null;
  readonly job: Pick<Job, "id" | "title"> | null;
  /** What no order holds yet. */
  readonly proposal: OrderProposal;
};

const NO_PROPOSAL: OrderProposal = { glass: [], stock: [], invalidPieces: [] };

async function findJob(db: Sql, jobId: string): Promise<OrderEditorData["job"]> {
  const [job] = await db
    .select({ id: jobs.id, title: jobs.title })
    .from(jobs)
    .where(hasId(jobs.id, jobId));
  return job ?? null;
}

async function loadForJob(db: Sql, jobId: string): Promise<OrderEditorData> {
  const job = await findJob(db, jobId);
  const proposal = (await orderProposal.run(db, { jobId })) ?? NO_PROPOSAL;
  const supplier = await findLastSupplier(db, proposal.glass.length > 0);
  return { order: null, supplier, job, proposal };
}

async function loadForReorder(db: Sql, materialId: string): Promise<OrderEditorData> {
  const items = await reorderList.run(db, null);
  const name = items.find(({ id }) => id === materialId)?.supplierName ?? null;
  const stock = items
    .filter(({ supplierName, quantityToBuy }) => supplierName === name && quantityToBuy > 0)
    .map((item) => createStockItem(item, item.quantityToBuy));
  const supplier = name === null ? null : await findSupplierByName(db, name);
  return { order: null, supplier, job: null, proposal: { ...NO_PROPOSAL, stock } };
}

/** An order has one job, so a plan for several jobs gives it none. */
async function loadForCutPlans(db: Sql, planOrJobId: string): Promise<OrderEditorData> {
  const supplies = (await planSupplies.run(db, {})).filter(({ planId, jobIds }) =>
    [planId, ...jobIds].some((id) => id === planOrJobId),
  );
  const [jobId, ...otherJobIds] = new Set(supplies.flatMap(({ jobIds }) => jobIds));
  const stock = createPlanItems(supplies);
  const [name] = (
    await findMaterialSuppliers(
      db,
      supplies.map(({ material }) => material.id),
    )
  ).values();
  return {
    order: null,
    supplier: name ? await findSupplierByName(db, name) : await findLastSupplier(db, false),
    job: jobId === undefined || otherJobIds.length > 0 ? null : await findJob(db, jobId),
    proposal: { ...NO_PROPOSAL, stock },
  };
}

async function findSupplierByName(db: Sql, name: string): Promise<SupplierChoice> {
  const [stored] = await db
    .select({ id: suppliers.id, name: suppliers.name })
    .from(suppliers)
    .where(eq(removeSpaces(suppliers.searchText), getNameKey(name)))
    .limit(1);
  return stored ?? { id: null, name };
}

export type NewOrderSource = {
  readonly jobId?: string;
  /** A material of the reorder list. The order starts with all that is to be bought from its supplier. */
  readonly materialId?: string;
  readonly supplierId?: string;
  /** The order starts with the sheets or bars that this plan lacks. */
  readonly cutPlanId?: string;
  /** The same for all the plans of this job. */
  readonly cuttingJobId?: string;
};

/** What a new order starts with. */
export const newOrderData: Query<NewOrderSource, OrderEditorData> = {
  // The editor copies the result once, so no commit needs to refresh it.
  reads: [],
  run: async (db, { jobId, materialId, supplierId, cutPlanId, cuttingJobId }) => {
    const planOrJobId = cutPlanId ?? cuttingJobId;
    if (planOrJobId !== undefined) return loadForCutPlans(db, planOrJobId);
    if (jobId !== undefined) return loadForJob(db, jobId);
    if (materialId !== undefined) return loadForReorder(db, materialId);
    const supplier =
      supplierId === undefined
        ? await findLastSupplier(db, false)
        : await supplierDetail.run(db, { id: supplierId });
    return { order: null, supplier, job: null, proposal: NO_PROPOSAL };
  },
};

export const storedOrderData: Query<{ readonly id: string }, OrderEditorData | null> = {
  reads: [],
  run: async (db, { id }) => {
    const detail = await orderDetail.run(db, { id });
    if (detail === null) return null;
    const { order, supplier, job } = detail;
    const proposal = job && (await orderProposal.run(db, { jobId: job.id }));
    return { order, supplier, job, proposal: proposal ?? NO_PROPOSAL };
  },
};
