import type { JobId } from "@panetally/contracts/ids";
import type { Opening } from "@panetally/contracts/openings/records";
import type { Product, RecipePart } from "@panetally/contracts/products/records";
import { SIDE_SCALE, type Measure } from "@panetally/contracts/stock/records";

import { anOpening, aProduct } from "../../../persistence/test/lib/builders";
import type { Action } from "../../src/action";
import { saveOpening } from "../../src/openings/openings";
import { saveProduct } from "../../src/products/products";
import { createMaterial } from "../../src/stock/materials";

type Run = <Value>(action: Action<Value>) => Promise<Value>;

export const toSides = (width: number, height: number) => ({
  width: width * SIDE_SCALE,
  height: height * SIDE_SCALE,
});

export async function addOpening(run: Run, jobId: JobId, fields?: Partial<Opening>) {
  const opening = anOpening({ jobId, ...fields });
  await run(saveOpening(opening));
  return opening;
}

export const addProduct = (run: Run, fields?: Partial<Product>) =>
  run(saveProduct({ ...aProduct(fields), id: null }));

const SYSTEMS = {
  mm: { length: "m", area: "m2", allowances: [40, 35, 60, 110], step: null, minimum: 0 },
  in: {
    length: "ft",
    area: "ft2",
    allowances: [1.5, 1.375, 2.375, 4.25],
    step: 6 * SIDE_SCALE,
    minimum: 10_000,
  },
} as const;

/**
 * Two rails, four stiles, two panes and four rollers, at 100.00 by area. A thousand units of each material
 * are in stock: profile at 5.00, glass at 12.00 and rollers at 0.50.
 */
export async function addSlidingWindow(run: Run, measure: Extract<Measure, "mm" | "in"> = "mm") {
  const { length, area, allowances, step, minimum } = SYSTEMS[measure];
  const addMaterial = (name: string, unit: string, unitCost: number) =>
    run(createMaterial({ name, unit, unitCost, quantity: 1_000_000, lowStockThreshold: 0 }));
  const profile = await addMaterial("Profile", length, 5_00);
  const glass = await addMaterial("Glass 5 mm", area, 12_00);
  const roller = await addMaterial("Roller", "piece", 50);
  const createLength = (side: "width" | "height", divisor: number, index: 0 | 1 | 2 | 3) => ({
    side,
    divisor,
    allowance: -allowances[index] * SIDE_SCALE,
  });
  const recipe: RecipePart[] = [
    { name: "Rail", materialId: profile.id, count: 2000, lengths: [createLength("width", 1, 0)] },
    { name: "Stile", materialId: profile.id, count: 4000, lengths: [createLength("height", 1, 1)] },
    {
      name: "Pane",
      materialId: glass.id,
      count: 2000,
      lengths: [createLength("width", 2, 2), createLength("height", 1, 3)],
    },
    { name: null, materialId: roller.id, count: 4000, lengths: [] },
  ];
  const product = await addProduct(run, {
    name: "Sliding window",
    unit: area,
    style: "sliding2",
    measure,
    step,
    minimum,
    recipe,
  });
  return { product, profile, glass, roller };
}
