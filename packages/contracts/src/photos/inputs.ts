import * as Schema from "effect/Schema";

import { Timestamp } from "../day-schemas";
import { JobId, JobPhotoId } from "../ids";
import { JobPhoto } from "./records";

export const PhotoInput = Schema.Struct({
  /** Makes the call idempotent: if a photo with this id exists, no other is added. */
  id: Schema.optionalKey(JobPhotoId),
  jobId: JobId,
  openingId: Schema.optionalKey(JobPhoto.fields.openingId),
  jpeg: Schema.Uint8Array,
  /** A missing or future value is replaced by the current time. */
  takenAt: Schema.optionalKey(Schema.NullOr(Timestamp)),
});
export type PhotoInput = typeof PhotoInput.Type;

export const CaptionInput = Schema.Struct({ id: JobPhotoId, caption: JobPhoto.fields.caption });
export type CaptionInput = typeof CaptionInput.Type;

export const PhotoRef = Schema.Struct({ id: JobPhotoId });
export type PhotoRef = typeof PhotoRef.Type;
