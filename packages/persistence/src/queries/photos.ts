import type { JobPhoto } from "@panetally/contracts/photos/records";
import { jobPhotos } from "@panetally/db/tables/photos";
import { deviceState } from "@panetally/db/tables/settings";
import { and, desc, sql, type SQL } from "drizzle-orm";

import type { PagedQuery } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { filterBy, hasId } from "./fragments";

export type PhotoRow = JobPhoto & { readonly directory: string };

export const PHOTO_DIRECTORY: SQL<string> = sql`(select ${deviceState.photoFolder} from ${deviceState})`;

/** The most recently taken first. */
export const photosOfJob: PagedQuery<
  { readonly jobId: string; readonly openingId?: string },
  PhotoRow
> = {
  reads: ["jobPhoto", "deviceState"],
  run: (db, { jobId, openingId, limit, offset }) =>
    db
      .select({
        ...getRecordColumns("jobPhoto"),
        directory: PHOTO_DIRECTORY,
      })
      .from(jobPhotos)
      .where(and(hasId(jobPhotos.jobId, jobId), filterBy(jobPhotos.openingId, openingId)))
      .orderBy(desc(jobPhotos.takenAt), desc(jobPhotos.seq))
      .limit(limit)
      .offset(offset),
};
