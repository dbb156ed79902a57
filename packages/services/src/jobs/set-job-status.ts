import { JobStatusInput } from "@panetally/contracts/jobs/inputs";
import type { Job } from "@panetally/contracts/jobs/records";
import { statusFields } from "@panetally/contracts/jobs/status";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { existing, service, type Action, type Service } from "../action";
import { now } from "../environment";

export const moveJob = (transaction: Transaction, { id, status }: JobStatusInput): Action<Job> =>
  Effect.gen(function* () {
    const before = yield* existing(transaction, "job", id);
    const job = { ...before, ...statusFields(status, before, yield* now) };
    yield* transaction.save("job", [job]);
    return job;
  });

export const setJobStatus: Service<JobStatusInput, Job> = service(
  JobStatusInput,
  function* (input, transaction) {
    return yield* moveJob(transaction, input);
  },
);
