import * as Schema from "effect/Schema";

import { Moment } from "../day-schemas";
import { JobId, JobPhotoId } from "../ids";
import { rule } from "../problems";
import { Note } from "../text";

/** A bare name, never a path. */
export const FileName = Schema.String.check(
  rule("invalid", (name) => /^[^/\\:\p{Cc}]{1,200}$/u.test(name) && !/^\.{1,2}$/.test(name)),
);

export const JobPhoto = Schema.Struct({
  id: JobPhotoId,
  jobId: JobId,
  fileName: FileName,
  caption: Note,
  takenAt: Moment,
});
export type JobPhoto = typeof JobPhoto.Type;
