import type { MaterialId } from "@panetally/contracts/ids";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import type { PartLength, Product, RecipePart } from "@panetally/contracts/products/records";
import { SIDE_SCALE, type Material } from "@panetally/contracts/stock/records";

import { nth, type Chance } from "./chance";

export type SampleProducts = Readonly<
  Record<"sealedUnit" | "casement" | "mirror" | "railing" | "fitting", Product>
>;

const createLength = (side: PartLength["side"], deductionMm: number): PartLength => ({
  side,
  divisor: 1,
  allowance: -deductionMm * SIDE_SCALE,
});

const createPart = (
  name: string | null,
  materialId: MaterialId,
  count: number,
  ...lengths: ReadonlyArray<PartLength>
): RecipePart => ({ name, materialId, count: count * THOUSANDTHS, lengths });

/** `materials` starts with one of each shelf: glass, profile, sealant, gasket and hardware. */
function createCasementRecipe(materials: ReadonlyArray<Material>): ReadonlyArray<RecipePart> {
  const getId = (shelfIndex: number) => nth(materials, shelfIndex).id;
  return [
    createPart("Head and sill", getId(1), 2, createLength("width", 10)),
    createPart("Jamb", getId(1), 2, createLength("height", 10)),
    createPart("Sash rail", getId(1), 2, createLength("width", 62)),
    createPart("Sash stile", getId(1), 2, createLength("height", 62)),
    createPart("Pane", getId(0), 1, createLength("width", 148), createLength("height", 148)),
    createPart(null, getId(2), 0.5),
    createPart(null, getId(4), 1),
  ];
}

export function createSampleProducts(
  chance: Chance,
  materials: ReadonlyArray<Material>,
  priceFactor: number,
): SampleProducts {
  const createProduct = (
    name: string,
    unit: string,
    price: number,
    fields?: Partial<Product>,
  ): Product => ({
    id: chance.id(),
    name,
    code: null,
    unit,
    unitPrice: price * priceFactor,
    taxParts: null,
    unitCost: null,
    measure: "mm",
    step: null,
    minimum: 0,
    style: null,
    recipe: [],
    ...fields,
  });
  const step = 50 * SIDE_SCALE;
  return {
    sealedUnit: createProduct("Sealed unit 4-16-4, low-E", "m2", 16_500, {
      step,
      minimum: 300,
      unitCost: 7400,
    }),
    casement: createProduct("Aluminum casement, white", "m2", 39_000, {
      step,
      minimum: 750,
      style: "casementLeft",
      recipe: createCasementRecipe(materials),
    }),
    mirror: createProduct("Silver mirror, polished edges", "m2", 12_500, {
      minimum: 250,
      unitCost: 5600,
    }),
    railing: createProduct("Frameless glass railing", "m", 38_000, {
      step: 2 * step,
      style: "run3",
    }),
    fitting: createProduct("Fitting and sealing", "hour", 8500),
  };
}
