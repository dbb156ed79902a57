import type { Opening } from "@panetally/contracts/openings/records";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { anOpening, aProduct, aSupplier } from "@panetally/persistence/test/builders";
import { transact } from "@panetally/services/action";
import { setQuoteStatus } from "@panetally/services/billing/quotes";
import { saveSupplier } from "@panetally/services/suppliers/suppliers";
import * as Effect from "effect/Effect";

import type { Seed } from "./seed";

export const saveOpenings = (openings: ReadonlyArray<Opening>) =>
  transact((transaction) => transaction.save("opening", openings));

/** An accepted job with sealed units that cost 40.00 a m²: "Kitchen", one of 1 m², and "Hall", three of 0.5 m². */
export async function seedSurveyedJob(seed: Seed) {
  const job = await seed.addJob(await seed.addClient(), { estimatedCost: 150_00 });
  const quote = await seed.addQuote(job, { unitPrice: 500_00 });
  await seed.run(setQuoteStatus({ id: quote.id, status: "accepted" }));
  const product = aProduct({ unitCost: 40_00 });
  const fields = { jobId: job.id, productId: product.id, width: 1000 * SIDE_SCALE };
  const kitchen = anOpening({ ...fields, label: "Kitchen", height: 1000 * SIDE_SCALE });
  const hall = anOpening({ ...fields, label: "Hall", height: 500 * SIDE_SCALE, pieces: 3 });
  await seed.run(
    Effect.andThen(
      transact((transaction) => transaction.save("product", [product])),
      saveOpenings([kitchen, hall]),
    ),
  );
  const supplier = await seed.run(saveSupplier({ ...aSupplier(), id: null }));
  return { job, product, kitchen, supplier };
}
