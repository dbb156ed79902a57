import { JobStatusInput } from "@panetally/contracts/jobs/inputs";
import type { Job } from "@panetally/contracts/jobs/records";
import { statusFields } from "@panetally/contracts/jobs/status";

import { getRecordOrFail, service, type Service } from "../action";
import { now } from "../environment";

export const setJobStatus: Service<JobStatusInput, Job> = service(
  JobStatusInput,
  function* ({ id, status }, transaction) {
    const before = yield* getRecordOrFail(transaction, "job", id);
    const job = { ...before, ...statusFields(status, before, yield* now) };
    yield* transaction.save("job", [job]);
    return job;
  },
);
