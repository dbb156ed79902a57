import type { JobId, JobPhotoId, OpeningId } from "@panetally/contracts/ids";
import { sql } from "drizzle-orm";
import { index, snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";
import { jobs } from "./jobs";
import { openings } from "./openings";

export const jobPhotos = snakeCase.table(
  "job_photos",
  {
    ...identity<JobPhotoId>(),
    jobId: text()
      .$type<JobId>()
      .notNull()
      .references(() => jobs.id),
    fileName: text().notNull().unique(),
    takenAt: text().notNull(),
    caption: text(),
    openingId: text()
      .$type<OpeningId>()
      .references(() => openings.id),
  },
  (photo) => [
    index("photos_by_job").on(photo.jobId, photo.takenAt),
    index("photos_by_opening")
      .on(photo.openingId)
      .where(sql`opening_id is not null`),
  ],
);
