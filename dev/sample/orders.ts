import type { Lists } from "@panetally/contracts/backup/format";
import { documentNumber } from "@panetally/contracts/billing/numbering";
import { addDays } from "@panetally/contracts/days";
import { calculateNeeds } from "@panetally/contracts/openings/needs";
import { createGlassItems } from "@panetally/contracts/orders/items";
import type { Order } from "@panetally/contracts/orders/records";
import type { Product } from "@panetally/contracts/products/records";
import type { Supplier } from "@panetally/contracts/suppliers/records";

import { nth, type Chance } from "./chance";
import { SUPPLIERS } from "./stock";
import type { SurveyedWork } from "./surveys";

const LEAD_TIME_DAYS = 12;

type OrderContext = {
  readonly chance: Chance;
  readonly products: ReadonlyArray<Product>;
  readonly orderPrefix: string;
};

/** Each accepted job with openings that are made to size has ordered them. The oldest order is late. */
export function createSampleOrders(
  { chance, products, orderPrefix }: OrderContext,
  works: ReadonlyArray<SurveyedWork>,
): Pick<Lists, "supplier" | "order" | "delivery"> {
  const supplier = [...new Set(SUPPLIERS)].map((name, index): Supplier => ({
    id: chance.id(),
    name,
    phone: `+1 210 555 019${index}`,
    email: `orders${index + 1}@example.com`,
    address: null,
    notes: null,
  }));
  const order = works
    .filter(({ stage, openings }) => stage.quote === "accepted" && openings.length > 0)
    .map((work) => {
      const sources = {
        openings: work.openings,
        products,
        materials: [],
        usages: [],
        orderedPieces: [],
        plannedPieces: [],
      };
      return { work, glass: createGlassItems(calculateNeeds(sources)) };
    })
    .filter(({ glass }) => glass.length > 0)
    .map(({ work, glass }, index): Order => {
      const date = addDays(work.enteredOn, 2);
      return {
        id: chance.id(),
        number: documentNumber(orderPrefix, index + 1),
        status: "ordered",
        supplierId: nth(supplier, 0).id,
        jobId: work.job.id,
        date,
        expectedDay: addDays(date, LEAD_TIME_DAYS),
        note: "Black warm-edge spacer",
        glass,
        stock: [],
      };
    });
  return { supplier, order, delivery: [] };
}
