import { QuoteCopyInput } from "@panetally/contracts/billing/inputs";
import { chooseOptions } from "@panetally/contracts/billing/quote-pricing";
import { validUntilFor } from "@panetally/contracts/billing/quote-status";
import { NO_EXTRAS } from "@panetally/contracts/documents/defaults";
import type { Job } from "@panetally/contracts/jobs/records";
import { detachOpenings } from "@panetally/contracts/openings/quote-lines";

import { getRecordOrFail, service, type Service } from "../action";
import { saveQuote } from "../billing/quotes";
import { today } from "../environment";
import { saveJob } from "./save-job";

/** Adds `job` with a draft quote of today that has the source's lines, discount, tax and note. */
export const copyQuoteToNewJob: Service<QuoteCopyInput, Job> = service(
  QuoteCopyInput,
  function* (input, transaction) {
    const source = yield* getRecordOrFail(transaction, "quote", input.sourceQuoteId);
    const job = yield* saveJob({ ...input.job, id: null });
    const issueDate = yield* today;
    yield* saveQuote({
      ...source,
      ...NO_EXTRAS,
      jobId: job.id,
      issueDate,
      isIssueDateFixed: false,
      validUntil: validUntilFor(issueDate),
      lines: chooseOptions(source.lines, []).map(detachOpenings),
    });
    return job;
  },
);
