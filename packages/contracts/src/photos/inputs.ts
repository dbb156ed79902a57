import * as Schema from "effect/Schema";

import { JobId, JobPhotoId } from "../ids";
import { JobPhoto } from "./records";

export const PhotoInput = Schema.Struct({ jobId: JobId, jpeg: Schema.Uint8Array });
export type PhotoInput = typeof PhotoInput.Type;

export const CaptionInput = Schema.Struct({ id: JobPhotoId, caption: JobPhoto.fields.caption });
export type CaptionInput = typeof CaptionInput.Type;

export const PhotoRef = Schema.Struct({ id: JobPhotoId });
export type PhotoRef = typeof PhotoRef.Type;
