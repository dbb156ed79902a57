import { OpeningLimitError } from "@panetally/contracts/errors";
import {
  OpeningInput,
  OpeningRef,
  SurveyMeasureInput,
  SurveyProductInput,
} from "@panetally/contracts/openings/inputs";
import { applyProduct } from "@panetally/contracts/openings/product-choice";
import { MAX_OPENINGS, type Opening } from "@panetally/contracts/openings/records";
import * as Effect from "effect/Effect";

import { decode, failValidation, getRecordOrFail, service, type Service } from "../action";

/** Adds the opening, or replaces the one with its id. */
export const saveOpening: Service<Opening> = service(
  OpeningInput,
  function* (opening, transaction) {
    const { id, jobId, productId } = opening;
    yield* getRecordOrFail(transaction, "job", jobId);
    if (productId !== null) yield* getRecordOrFail(transaction, "product", productId);
    const stored = yield* transaction.get("opening", id);
    if (stored === undefined) {
      const openings = yield* transaction.list("opening", { jobId });
      if (openings.length >= MAX_OPENINGS) yield* new OpeningLimitError({ limit: MAX_OPENINGS });
    } else if (stored.jobId !== jobId) {
      yield* failValidation({ path: "jobId", code: "invalid" });
    }
    yield* transaction.save("opening", [opening]);
  },
);

/** Its photos stay on the job. */
export const deleteOpening: Service<OpeningRef> = service(
  OpeningRef,
  function* ({ id }, transaction) {
    const photos = yield* transaction.list("jobPhoto", { openingId: id });
    yield* transaction.save(
      "jobPhoto",
      photos.map((photo) => ({ ...photo, openingId: null })),
    );
    yield* transaction.delete("opening", { id });
  },
);

/** Keeps the numbers: it mends a survey that was typed under the wrong measure. It fails if a size is impossible in `measure`. */
export const setSurveyMeasure: Service<SurveyMeasureInput> = service(
  SurveyMeasureInput,
  function* ({ jobId, measure }, transaction) {
    const openings = yield* transaction.list("opening", { jobId });
    const remeasured = yield* Effect.forEach(openings, (opening) =>
      decode(OpeningInput, { ...opening, measure }),
    );
    yield* transaction.save("opening", remeasured);
  },
);

/** Gives the product to each of the job's openings that has none. */
export const fillSurveyProduct: Service<SurveyProductInput> = service(
  SurveyProductInput,
  function* ({ jobId, productId }, transaction) {
    const product = yield* getRecordOrFail(transaction, "product", productId);
    const openings = yield* transaction.list("opening", { jobId });
    yield* transaction.save(
      "opening",
      openings
        .filter((opening) => opening.productId === null)
        .map((opening) => applyProduct(opening, product, null)),
    );
  },
);
