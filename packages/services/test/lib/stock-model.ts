import type { JobId, MaterialId } from "@panetally/contracts/ids";
import type { MaterialUsage } from "@panetally/contracts/stock/records";

type Shelf = { quantity: number; unitCost: number; lowStockThreshold: number; archived: boolean };
type Taken = Pick<MaterialUsage, "jobId" | "materialId" | "quantity" | "unitCostAtUse">;

const succeeded = (result: string) => result === "ok" || result === "ranLow";

/**
 * The stock rules over plain maps, sharing no code with the services. Each operation answers "ok",
 * "ranLow" or a failure's tag. A usage goes by its note, since its id is not known in advance.
 */
export class StockModel {
  readonly shelves = new Map<MaterialId, Shelf>();
  readonly usages = new Map<string | null, Taken>();
  readonly jobs = new Set<JobId>();
  readonly expenses: Array<{ materialId: MaterialId; amount: number; tax: number }> = [];

  /** The jobs have no estimate, so their cost follows their usages. */
  getJobCost(id: JobId) {
    const usages = [...this.usages.values()].filter(({ jobId }) => jobId === id);
    return usages.reduce(
      (sum, { quantity, unitCostAtUse }) => sum + Math.round((quantity * unitCostAtUse) / 1000),
      0,
    );
  }

  get value() {
    const rows = [...this.shelves.values()].map(({ quantity, unitCost }) =>
      Math.floor((quantity * unitCost + 500) / 1000),
    );
    return rows.reduce((sum, row) => sum + row, 0);
  }

  move(id: MaterialId, delta: number) {
    const shelf = this.shelves.get(id);
    if (!shelf) return "RecordMissing";
    if (shelf.quantity + delta < 0) return "NotEnoughStock";
    const wasAbove = shelf.quantity > shelf.lowStockThreshold;
    shelf.quantity += delta;
    if (delta > 0) shelf.archived = false;
    return wasAbove && shelf.quantity <= shelf.lowStockThreshold ? "ranLow" : "ok";
  }

  set(id: MaterialId, figures: Partial<Shelf>) {
    const shelf = this.shelves.get(id);
    if (shelf) Object.assign(shelf, figures);
    return shelf ? "ok" : "RecordMissing";
  }

  /** The expense has 20% tax. */
  buy(id: MaterialId, quantity: number, price: number, createsExpense: boolean) {
    const shelf = this.shelves.get(id);
    if (!shelf) return "RecordMissing";
    shelf.unitCost = Math.round(
      (shelf.quantity * shelf.unitCost + quantity * price) / (shelf.quantity + quantity),
    );
    const net = Math.round((quantity * price) / 1000);
    const tax = Math.round(net / 5);
    if (createsExpense && net > 0) this.expenses.push({ materialId: id, amount: net + tax, tax });
    return this.move(id, quantity);
  }

  edit(id: MaterialId, quantity: number | null, figures: Partial<Shelf>) {
    const shelf = this.shelves.get(id);
    if (!shelf) return "RecordMissing";
    const wasAbove = shelf.quantity > shelf.lowStockThreshold;
    const delta = (quantity ?? shelf.quantity) - shelf.quantity;
    this.set(id, figures);
    this.move(id, delta);
    return delta < 0 && wasAbove && shelf.quantity <= shelf.lowStockThreshold ? "ranLow" : "ok";
  }

  remove(id: MaterialId) {
    if ([...this.usages.values()].some(({ materialId }) => materialId === id))
      return "MaterialInUse";
    this.shelves.delete(id);
    return "ok";
  }

  take(note: string, jobId: JobId, materialId: MaterialId, quantity: number) {
    const shelf = this.shelves.get(materialId);
    if (!shelf || !this.jobs.has(jobId)) return "RecordMissing";
    if (shelf.archived) return "MaterialArchived";
    const result = this.move(materialId, -quantity);
    if (succeeded(result))
      this.usages.set(note, { jobId, materialId, quantity, unitCostAtUse: shelf.unitCost });
    return result;
  }

  /** A quantity of zero deletes the usage. */
  retake(note: string | null, quantity: number) {
    const usage = this.usages.get(note);
    if (!usage) return "RecordMissing";
    const result = this.move(usage.materialId, usage.quantity - quantity);
    if (succeeded(result)) usage.quantity = quantity;
    if (quantity === 0) this.usages.delete(note);
    return result;
  }

  removeJob(id: JobId, returnMaterials: boolean) {
    for (const [note, { jobId }] of this.usages) {
      if (jobId === id && returnMaterials) this.retake(note, 0);
      if (jobId === id) this.usages.delete(note);
    }
    return this.jobs.delete(id) ? "ok" : "RecordMissing";
  }
}
