import type { MaterialId } from "@panetally/contracts/ids";
import type { NewMaterial, NewUsage, StockChange } from "@panetally/contracts/stock/inputs";
import { aClient, aJob } from "@panetally/persistence/test/builders";

import { adjustStock } from "../../src/stock/adjust-stock";
import { createMaterial } from "../../src/stock/materials";
import { logUsage } from "../../src/stock/usages";
import type { Books } from "./books";

export const GLASS = {
  name: "Float glass",
  unit: "m2",
  quantity: 10_000,
  unitCost: 1000,
  lowStockThreshold: 3000,
};

export const aPurchase = (materialId: MaterialId, delta: number): StockChange => ({
  materialId,
  reason: "purchase",
  direction: "add",
  delta,
  unitCost: null,
  taxPercent: 0,
  supplier: null,
  createsExpense: true,
  note: null,
});

/** A job, and ten square metres of glass at 10.00 that are low at three. */
export const stockroom = async <Opened extends Books>(
  books: Opened,
  fields?: Partial<NewMaterial>,
) => {
  const client = await books.put("client", aClient());
  const job = await books.put("job", aJob({ clientId: client.id }));
  const glass = await books.run(createMaterial({ ...GLASS, ...fields }));
  const materialId = glass.id;

  const usageOf = (quantity: number, more?: Partial<NewUsage>) =>
    logUsage({ jobId: job.id, materialId, quantity, sizes: null, note: null, ...more });

  return {
    books,
    job,
    glass,
    usageOf,
    changeOf: (delta: number, more?: Partial<StockChange>) =>
      adjustStock({ ...aPurchase(materialId, delta), ...more }),
    /** Logs a usage and returns its record. */
    logged: async (quantity: number, more?: Partial<NewUsage>) => {
      await books.run(usageOf(quantity, more));
      return (await books.list("materialUsage")).at(-1)!;
    },
    stored: async () => (await books.get("material", materialId))!,
    history: async () =>
      (await books.list("stockAdjustment", { materialId })).map(
        ({ reason, delta }) => `${reason} ${delta}`,
      ),
  };
};
