import type { JobId } from "@panetally/contracts/ids";
import { hasQuotedOpenings, type Survey } from "@panetally/contracts/openings/quote-lines";
import type { Measure } from "@panetally/contracts/stock/records";
import { quoteLines, quotes } from "@panetally/db/tables/billing";
import { jobs } from "@panetally/db/tables/jobs";
import { openings } from "@panetally/db/tables/openings";
import { products } from "@panetally/db/tables/products";
import { eq, inArray } from "drizzle-orm";

import type { Query } from "../query";
import { linesOf } from "../sqlite/lines";
import { getRecordColumns } from "../sqlite/tables";
import { quoteDetail, type QuoteDetail } from "./documents";
import { hasId } from "./fragments";
import { lastMeasure } from "./usages";

export const jobSurvey: Query<{ readonly jobId: string }, Survey> = {
  reads: ["opening", "product"],
  run: async (db, { jobId }) => {
    const isOnJob = hasId(openings.jobId, jobId);
    const jobOpenings = await db
      .select(getRecordColumns("opening"))
      .from(openings)
      .where(isOnJob)
      .orderBy(openings.seq);
    if (jobOpenings.length === 0) return { openings: [], products: [] };

    const productIds = db.select({ id: openings.productId }).from(openings).where(isOnJob);
    return {
      openings: jobOpenings,
      products: await db
        .select(getRecordColumns("product"))
        .from(products)
        .where(inArray(products.id, productIds)),
    };
  },
};

export type SurveyDetail = Survey & {
  readonly jobId: JobId;
  /** Whether the job's quote was written from openings. */
  readonly isQuoted: boolean;
  readonly lastMeasure: Measure;
};

/** Null for an unknown job. It does not follow the device's state, which every write changes. */
export const surveyDetail: Query<{ readonly jobId: string }, SurveyDetail | null> = {
  reads: [...jobSurvey.reads, "job", "quote"],
  run: async (db, { jobId }) => {
    const [job] = await db
      .select({ id: jobs.id, quoteId: quotes.id })
      .from(jobs)
      .leftJoin(quotes, eq(quotes.jobId, jobs.id))
      .where(hasId(jobs.id, jobId));
    if (job === undefined) return null;
    return {
      ...(await jobSurvey.run(db, { jobId })),
      jobId: job.id,
      isQuoted:
        job.quoteId !== null && hasQuotedOpenings(await linesOf(db, quoteLines, job.quoteId)),
      lastMeasure: await lastMeasure.run(db, null),
    };
  },
};

export type SurveyedQuoteDetail = QuoteDetail & { readonly survey: Survey };

export const surveyedQuoteDetail: Query<{ readonly id: string }, SurveyedQuoteDetail | null> = {
  reads: [...quoteDetail.reads, ...jobSurvey.reads],
  run: async (db, { id }) => {
    const detail = await quoteDetail.run(db, { id });
    return detail && { ...detail, survey: await jobSurvey.run(db, { jobId: id }) };
  },
};
