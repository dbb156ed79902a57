import type { CutPiece, CutPlan } from "@panetally/contracts/cutting/records";
import {
  createSelection,
  listPieceGroups,
  type PieceGroup,
  type PlanSubject,
} from "@panetally/contracts/cutting/selection";
import type { MaterialUsageId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Opening } from "@panetally/contracts/openings/records";
import type { StockItem } from "@panetally/contracts/orders/records";
import type { StockChange } from "@panetally/contracts/stock/inputs";
import type { Sizes, StockSize } from "@panetally/contracts/stock/records";
import { calculateQuantity } from "@panetally/contracts/stock/sizes";
import { cutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { planChoices } from "@panetally/persistence/queries/plan-choices";
import {
  aClient,
  aJob,
  createCutPiece,
  createStockSize,
  scaleSides,
} from "@panetally/persistence/test/builders";

import { transact } from "../../src/action";
import { finishCutPlan } from "../../src/cutting/finish-plan";
import { saveOffcut } from "../../src/cutting/offcuts";
import { createCutPlan } from "../../src/cutting/plans";
import { saveStockSize } from "../../src/cutting/stock-size";
import { placeOrder } from "../../src/orders/order-status";
import { saveOrder } from "../../src/orders/orders";
import { receiveOrder } from "../../src/orders/receive-order";
import { adjustStock } from "../../src/stock/adjust-stock";
import { createMaterial } from "../../src/stock/materials";
import { readRack } from "../../src/stock/read-rack";
import { logUsage } from "../../src/stock/usages";
import { sqliteBooks, type SqliteBooks } from "./books";
import { createDeliveryInput, createOrderInput, TODAY } from "./orders";
import { aPurchase } from "./stockroom";
import { addOpening, addProduct, toSides } from "./surveys";

export type WorkshopOptions = {
  readonly unit?: string;
  readonly stockSize?: Partial<StockSize>;
  /** Sheets or bars in stock. */
  readonly wholeCount?: number;
};

/** 6 m². */
const SHEET = { sides: scaleSides(3000, 2000) };

export const BAR = { sides: scaleSides(6000), minimumOffcut: scaleSides(300) };

/** Sides in millimetres. */
export const createPieces = (sides: number[], pieces = 1, fields?: Partial<CutPiece>) => [
  createCutPiece({ sides: scaleSides(...sides), pieces, ...fields }),
];

/** One row for each pair of sides in millimetres. */
export const createSizes = (...rows: number[][]): Sizes => ({
  measure: "mm",
  rows: rows.map((sides) => ({ sides: scaleSides(...sides), pieces: 1 })),
});

export const createFinish = ({ id }: CutPlan, keptUsageIds: MaterialUsageId[] = []) =>
  finishCutPlan({ id, keptUsageIds });

/** A job in progress, and glass at 10.00 a unit. By default it is kept in m², with two sheets of 3000 × 2000 mm in stock. */
export async function seedWorkshop<
  Opened extends Pick<SqliteBooks, "run" | "put" | "list" | "read">,
>(books: Opened, { unit = "m2", stockSize: sizeFields, wholeCount = 2 }: WorkshopOptions = {}) {
  const { run, put, list, read } = books;
  const { id: clientId } = await put("client", aClient());
  const addJob = (title = "Shop front") =>
    put("job", aJob({ clientId, title, status: "inProgress" }));
  const job = await addJob("Kitchen");
  const { id: materialId } = await run(
    createMaterial({
      name: "Float 4 mm",
      unit,
      quantity: 0,
      unitCost: 10_00,
      lowStockThreshold: 0,
    }),
  );
  const stockSize = createStockSize({ ...SHEET, ...sizeFields });
  await run(saveStockSize({ materialId, ...stockSize }));
  const lengths = (["width", "height"] as const)
    .slice(0, stockSize.sides.length)
    .map((side) => ({ side, divisor: 1, allowance: 0 }));
  const product = await addProduct(run, {
    recipe: [{ name: "Pane", materialId, count: 1000, lengths }],
  });

  const createPurchase = (count: number, fields?: Partial<StockChange>) =>
    adjustStock({ ...aPurchase(materialId, count * 1000), isByWhole: true, ...fields });
  if (wholeCount > 0) await run(createPurchase(wholeCount));

  const readStock = () => run(transact((transaction) => readRack(transaction, materialId)));
  const createTypedPlan = (pieces: ReadonlyArray<CutPiece>, { id: jobId } = job) =>
    createCutPlan({ materialId, lists: [{ jobId, pieces }], mergedPlanIds: [] });
  const createUsage = (amount: number | Sizes, { id: jobId } = job) =>
    logUsage({
      jobId,
      materialId,
      note: null,
      ...(typeof amount === "number"
        ? { quantity: amount, sizes: null }
        : { quantity: calculateQuantity(amount, unit)!, sizes: amount }),
    });

  type Choices = {
    readonly job?: Job;
    readonly subject?: PlanSubject;
    readonly isIncluded?: (group: PieceGroup) => boolean;
    readonly typedSizes?: Sizes;
  };
  /** What the sheet for a new plan makes of the user's choices. */
  async function selectPieces(options: Choices = {}) {
    const {
      job: planJob = job,
      subject = "recipes",
      isIncluded = ({ isDefault }) => isDefault,
    } = options;
    const { material, offcuts } = await readStock();
    const choices = await read(planChoices, { jobId: planJob.id, materialId, subject });
    const groups = listPieceGroups(planJob, material, choices, subject);
    return createSelection({
      jobId: planJob.id,
      material,
      offcuts,
      includedGroups: groups.filter(isIncluded),
      excludedGroups: groups.filter((group) => !isIncluded(group)),
      typedSizes: options.typedSizes ?? null,
    });
  }
  const planNeeds = async (options?: Choices) =>
    run(createCutPlan((await selectPieces(options)).input));

  async function placeStockOrder(
    stock: ReadonlyArray<StockItem>,
    orderJob?: Pick<Job, "id"> | null,
  ) {
    const order = await run(saveOrder(createOrderInput({ stock, jobId: orderJob?.id ?? null })));
    await run(placeOrder({ ...order, expectedDay: TODAY }));
    return order;
  }

  return {
    ...books,
    books,
    job,
    materialId,
    product,
    stockSize,
    addJob,
    createPurchase,
    createTypedPlan,
    createUsage,
    selectPieces,
    planNeeds,
    placeStockOrder,
    readStock,
    /** An opening whose recipe is one piece of the material, of the opening's own size. */
    addWindow: (width: number, height: number, fields?: Partial<Opening>) =>
      addOpening(run, job.id, { productId: product.id, ...toSides(width, height), ...fields }),
    addOffcut: async (...sides: number[]) =>
      (await run(saveOffcut({ id: null, materialId, measure: "mm", sides: scaleSides(...sides) })))
        .offcut,
    /** Plans only the job's piece that has `sides`. */
    planOneNeed: (...sides: number[]) =>
      planNeeds({ isIncluded: () => false, typedSizes: createSizes(sides) }),
    /** Plans and finishes `pieces`, and returns the finished plan. */
    async cutPieces(pieces: ReadonlyArray<CutPiece>, planJob = job) {
      const plan = await run(createTypedPlan(pieces, planJob));
      await run(createFinish(plan));
      return (await list("cutPlan", { id: plan.id }))[0]!;
    },
    receiveStock: async (stock: ReadonlyArray<StockItem>) =>
      run(receiveOrder(createDeliveryInput(await placeStockOrder(stock)))),
    readPlan: async (plan: CutPlan) => (await read(cutPlanDetail, plan))!,
    readNeed: async () => (await read(jobNeeds, { jobId: job.id }))!.materials[0]!,
    async readCounts() {
      const { material, rack } = await readStock();
      return { quantity: material.quantity, whole: rack.wholeCount, offcuts: rack.offcutCount };
    },
    listUsedQuantities: async () => (await list("materialUsage")).map(({ quantity }) => quantity),
  };
}

export const openWorkshop = async (options?: WorkshopOptions) =>
  seedWorkshop(await sqliteBooks(), options);
export type Workshop = Awaited<ReturnType<typeof openWorkshop>>;
