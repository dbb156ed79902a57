import type { Piece } from "@panetally/contracts/openings/pieces";
import type { Opening } from "@panetally/contracts/openings/records";
import { STYLE_GEOMETRIES, type OpeningStyle } from "@panetally/contracts/openings/styles";

import type { Localizer } from "./localizer";

type PanelledStyle = Extract<OpeningStyle, `${"sliding" | "run"}${number}`>;

const isPanelled = (style: OpeningStyle): style is PanelledStyle =>
  STYLE_GEOMETRIES[style].panelCount > 1;

export function describeStyle(style: OpeningStyle, { t, format }: Localizer): string {
  if (!isPanelled(style)) return t(`survey.styles.${style}`);
  const { kind, panelCount } = STYLE_GEOMETRIES[style];
  return t(kind === "sliding" ? "survey.styles.sliding" : "survey.styles.run", {
    panels: format.count(panelCount),
  });
}

/** Its label, or else its size. */
export const getOpeningName = (
  { label, width, height, measure }: Opening,
  { format }: Localizer,
): string => label ?? format.sides([width, height], measure);

export const describeInvalidCut = (
  { opening, part }: Piece,
  materialName: string,
  localizer: Localizer,
): string =>
  localizer.t("survey.errors.invalidCut", {
    part: part?.name ?? materialName,
    opening: getOpeningName(opening, localizer),
  });
