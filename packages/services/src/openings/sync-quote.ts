import type { Quote } from "@panetally/contracts/billing/records";
import { applyQuoteChoices, updateRowVersions } from "@panetally/contracts/openings/quote-choices";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";
import * as Equal from "effect/Equal";

import { getRecordOrFail, type Action } from "../action";

/** Saves what the quote's lines have changed about the job's openings, and returns the lines to store. */
export const syncOpenings = (
  transaction: Transaction,
  { jobId, lines }: Pick<Quote, "jobId" | "lines">,
  removedIds: ReadonlyArray<string> = [],
): Action<Quote["lines"]> =>
  Effect.gen(function* () {
    const stored = yield* transaction.list("opening", { jobId });
    const changed = applyQuoteChoices(stored, lines, removedIds).filter(
      (opening, index) => !Equal.equals(opening, stored[index]),
    );
    if (changed.length === 0) return lines;

    for (const productId of new Set(changed.flatMap((opening) => opening.productId ?? [])))
      yield* getRecordOrFail(transaction, "product", productId);
    yield* transaction.save("opening", changed);
    const changedById = new Map(changed.map((opening) => [String(opening.id), opening]));
    return lines.map((line) => updateRowVersions(line, changedById));
  });
