import type { JobPhoto } from "@panetally/contracts/photos/records";
import { jobPhotos } from "@panetally/db/tables/photos";
import { deviceState } from "@panetally/db/tables/settings";
import { desc, sql, type SQL } from "drizzle-orm";

import type { PagedQuery } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";

export type PhotoRow = JobPhoto & { readonly directory: string };

export const PHOTO_DIRECTORY: SQL<string> = sql`(select ${deviceState.photoFolder} from ${deviceState})`;

/** The most recently taken first. */
export const photosOfJob: PagedQuery<{ readonly jobId: string }, PhotoRow> = {
  reads: ["jobPhoto", "deviceState"],
  run: (db, { jobId, limit, offset }) =>
    db
      .select({
        ...getRecordColumns("jobPhoto"),
        directory: PHOTO_DIRECTORY,
      })
      .from(jobPhotos)
      .where(hasId(jobPhotos.jobId, jobId))
      .orderBy(desc(jobPhotos.takenAt), desc(jobPhotos.seq))
      .limit(limit)
      .offset(offset),
};
