import { findSignableDraft } from "@panetally/contracts/jobs/billing-state";
import { JobSignatureInput, JobStatusInput, NoChargeInput } from "@panetally/contracts/jobs/inputs";
import type { Job } from "@panetally/contracts/jobs/records";
import { statusFields } from "@panetally/contracts/jobs/status";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Service } from "../action";
import { applyBillingState } from "../billing/job-billing";
import { now, today } from "../environment";

export const setJobStatus: Service<JobStatusInput, Job> = service(
  JobStatusInput,
  function* ({ id, status }, transaction) {
    const before = yield* getRecordOrFail(transaction, "job", id);
    const job = yield* applyBillingState(transaction, {
      ...before,
      ...statusFields(status, before, yield* now),
    });
    yield* transaction.save("job", [job]);
    return job;
  },
);

/** Closes a completed job without an invoice, or reverses that. */
export const setJobNoCharge: Service<NoChargeInput> = service(
  NoChargeInput,
  function* ({ id, isNoCharge }, transaction) {
    const job = yield* getRecordOrFail(transaction, "job", id);
    yield* transaction.save("job", [yield* applyBillingState(transaction, { ...job, isNoCharge })]);
  },
);

/** A signature prints on the final invoice, which a job without a quote does not otherwise have. */
const markSignedDraftFinal = Effect.fnUntraced(function* (transaction: Transaction, job: Job) {
  const [quote = null] = yield* transaction.list("quote", { jobId: job.id });
  const invoices = yield* transaction.list("invoice", { jobId: job.id });
  const draft = findSignableDraft({ job, quote, invoices });
  if (draft?.isFinal === false) yield* transaction.save("invoice", [{ ...draft, isFinal: true }]);
});

export const setJobSignature: Service<JobSignatureInput> = service(
  JobSignatureInput,
  function* ({ id, signature }, transaction) {
    const job =
      signature === null
        ? yield* getRecordOrFail(transaction, "job", id)
        : yield* setJobStatus({ id, status: "completed" });
    yield* transaction.save("job", [
      { ...job, signature: signature && { ...signature, day: yield* today } },
    ]);
    if (signature !== null) yield* markSignedDraftFinal(transaction, job);
  },
);
