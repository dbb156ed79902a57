import { JobSignatureInput, JobStatusInput, NoChargeInput } from "@panetally/contracts/jobs/inputs";
import type { Job } from "@panetally/contracts/jobs/records";
import { statusFields } from "@panetally/contracts/jobs/status";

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
  },
);
