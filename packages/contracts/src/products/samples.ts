import type { JobId, OpeningId, ProductId } from "../ids";
import { priceOf, type Money, type Quantity } from "../numbers";
import { calculateNeeds, type JobNeeds } from "../openings/needs";
import type { Opening } from "../openings/records";
import { SIDE_SCALE, type Material, type Measure } from "../stock/records";
import { getChargedSize, getSideCount, sumRows, type ChargedSize } from "../stock/sizes";
import { createBlankProduct } from "./defaults";
import type { OpeningSize } from "./recipes";
import type { Product } from "./records";

type SampleName = "window" | "uneven" | "small";

const SAMPLE_SIDES: Readonly<Record<SampleName, Record<Measure, readonly [number, number]>>> = {
  window: { mm: [1500, 1200], cm: [150, 120], in: [60, 48] },
  // No usual step divides these.
  uneven: { mm: [1143, 1037], cm: [114.3, 103.7], in: [44.375, 40.625] },
  small: { mm: [300, 200], cm: [30, 20], in: [12, 8] },
};

export function getSampleSize(name: SampleName, measure: Measure): OpeningSize {
  const [width, height] = SAMPLE_SIDES[name][measure];
  return {
    measure,
    width: Math.round(width * SIDE_SCALE),
    height: Math.round(height * SIDE_SCALE),
  };
}

export type ProductPricing = Pick<Product, "unit" | "unitPrice" | "measure" | "step" | "minimum">;

export type SampleCharge = {
  /** The sides that the unit counts. */
  readonly sides: ReadonlyArray<number>;
  readonly chargedSize: ChargedSize | null;
  readonly quantity: Quantity;
  readonly price: Money;
};

/** What a quote would charge for one piece of `size`. */
export function calculateSampleCharge(pricing: ProductPricing, size: OpeningSize): SampleCharge {
  const { unit, unitPrice } = pricing;
  const sides = [size.width, size.height].slice(0, getSideCount(unit) ?? 2);
  const row = { measure: size.measure, sides, pieces: 1 };
  const quantity = sumRows([row], unit, pricing);
  return {
    sides,
    chargedSize: getChargedSize(row, unit, pricing),
    quantity,
    price: priceOf(quantity, unitPrice),
  };
}

/** One example of the step and one of the minimum, each only if `pricing` has it. */
export function listChargingExamples(pricing: ProductPricing): ReadonlyArray<SampleCharge> {
  const calculateCharge = (name: SampleName) =>
    calculateSampleCharge(pricing, getSampleSize(name, pricing.measure));
  return [
    ...(pricing.step === null ? [] : [calculateCharge("uneven")]),
    ...(pricing.minimum === 0 ? [] : [calculateCharge("small")]),
  ];
}

/** The needs of a job with one opening of `size`, so that the editor and a job cannot disagree. */
export function calculateSampleCost(
  recipe: Product["recipe"],
  size: OpeningSize,
  materials: ReadonlyArray<Material>,
): Pick<JobNeeds, "cost" | "isCostIncomplete"> {
  const product = { ...createBlankProduct(size.measure), id: "sample" as ProductId, recipe };
  const opening: Opening = {
    ...size,
    id: "sample" as OpeningId,
    jobId: "sample" as JobId,
    label: null,
    pieces: 1,
    style: "pane",
    productId: product.id,
    note: null,
    isLeftOut: false,
  };
  const { cost, isCostIncomplete, invalidPieces } = calculateNeeds({
    openings: [opening],
    products: [product],
    materials,
    usages: [],
    orderedPieces: [],
    plannedPieces: [],
  });
  return { cost, isCostIncomplete: isCostIncomplete || invalidPieces.length > 0 };
}
