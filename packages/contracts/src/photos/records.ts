import * as Schema from "effect/Schema";

import { Timestamp } from "../day-schemas";
import { withKind } from "../field-kinds";
import { JobId, JobPhotoId, OpeningId } from "../ids";
import { Note } from "../text";
import { rule } from "../validation";

/** A bare name, never a path. */
export const FileName = withKind(Schema.String, { kind: "file" }).check(
  rule("invalid", (name) => /^[^/\\:\p{Cc}]{1,200}$/u.test(name) && !/^\.{1,2}$/.test(name)),
);

export const JobPhoto = Schema.Struct({
  id: JobPhotoId,
  jobId: JobId,
  openingId: Schema.NullOr(OpeningId),
  fileName: FileName,
  caption: Note,
  takenAt: Timestamp,
});
export type JobPhoto = typeof JobPhoto.Type;
