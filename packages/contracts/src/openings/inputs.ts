import * as Schema from "effect/Schema";

import { JobId, OpeningId, ProductId } from "../ids";
import { toMillimetres } from "../stock/lengths";
import { Measure } from "../stock/records";
import { listSideIssues } from "../stock/size-inputs";
import type { InputSchema } from "../validation";
import { Opening } from "./records";
import { STYLE_GEOMETRIES } from "./styles";

/** The caller supplies `id`, so that saving a row again as it is typed replaces it. */
export const OpeningInput: InputSchema<Opening> = Opening.check(
  Schema.makeFilter<Opening>(({ width, height, measure }) =>
    listSideIssues([width, height], measure).flatMap((issue, index) =>
      issue === null ? [] : [{ path: [index === 0 ? "width" : "height"], issue }],
    ),
  ),
);

export const OpeningRef = Schema.Struct({ id: OpeningId });
export type OpeningRef = typeof OpeningRef.Type;

export const SurveyRef = Schema.Struct({ jobId: JobId });
export type SurveyRef = typeof SurveyRef.Type;

export const SurveyMeasureInput = Schema.Struct({ jobId: JobId, measure: Measure });
export type SurveyMeasureInput = typeof SurveyMeasureInput.Type;

export const SurveyProductInput = Schema.Struct({ jobId: JobId, productId: ProductId });
export type SurveyProductInput = typeof SurveyProductInput.Type;

const MIN_LIKELY_SIDE_MM = 100;
const MIN_LIKELY_LONGEST_SIDE_MM = 200;
const MAX_LIKELY_PANEL_SIDE_MM = 4500;

/** Possible, but more often a digit too many or too few, or centimetres typed as millimetres. */
export function isUnlikelySize({ width, height, measure, style }: Opening): boolean {
  const widthMm = toMillimetres(width, measure);
  const heightMm = toMillimetres(height, measure);
  const panelWidthMm = widthMm / STYLE_GEOMETRIES[style].panelCount;
  return (
    Math.min(widthMm, heightMm) < MIN_LIKELY_SIDE_MM ||
    Math.max(widthMm, heightMm) < MIN_LIKELY_LONGEST_SIDE_MM ||
    Math.max(panelWidthMm, heightMm) > MAX_LIKELY_PANEL_SIDE_MM
  );
}
