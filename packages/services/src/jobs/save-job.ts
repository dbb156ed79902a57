import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { JobClientLocked } from "@panetally/contracts/errors";
import type { JobId } from "@panetally/contracts/ids";
import { applyMaterialsCost } from "@panetally/contracts/jobs/costs";
import { JobInput } from "@panetally/contracts/jobs/inputs";
import type { Job } from "@panetally/contracts/jobs/records";
import { statusFields } from "@panetally/contracts/jobs/status";

import { getRecordOrFail, service, type Service } from "../action";
import { applyBillingState } from "../billing/job-billing";
import { newId, now } from "../environment";
import { syncFitting } from "../visits/fittings";
import { readMaterialsCost } from "./job-costs";

export const saveJob: Service<JobInput, Job> = service(JobInput, function* (input, transaction) {
  const before =
    input.id === null ? undefined : yield* getRecordOrFail(transaction, "job", input.id);
  yield* getRecordOrFail(transaction, "client", input.clientId);
  if (before !== undefined && before.clientId !== input.clientId) {
    const invoices = yield* transaction.list("invoice", { jobId: before.id }, { limit: 1 });
    if (invoices.length > 0) return yield* new JobClientLocked();
    // A revision in draft still has its copy of the previous client.
    const drafts = yield* transaction.list("quote", { jobId: before.id, status: "draft" });
    yield* transaction.save(
      "quote",
      drafts.map((draft) => ({ ...draft, ...NOT_FROZEN })),
    );
  }
  const moment = yield* now;
  const edited = yield* applyBillingState(transaction, {
    ...input,
    ...statusFields(input.status, before, moment),
    id: input.id ?? (yield* newId<JobId>()),
    estimatedCost: input.estimatedCost ?? 0,
    // Typing an actual cost ends the following of the materials.
    costSource: before?.actualCost === input.actualCost ? before.costSource : null,
    createdAt: before?.createdAt ?? moment,
    isNoCharge: before?.isNoCharge ?? false,
    needsInvoice: false,
    signature: before?.clientId === input.clientId ? before.signature : null,
  });
  const materialsCost = yield* readMaterialsCost(transaction, edited.id);
  const job = applyMaterialsCost(
    { job: before ?? edited, materialsCost },
    { job: edited, materialsCost },
  );
  yield* transaction.save("job", [job]);
  if (job.scheduledDate !== (before?.scheduledDate ?? null)) yield* syncFitting(transaction, job);
  return job;
});
