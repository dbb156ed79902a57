import type { GlassItem, GlassSize } from "@panetally/contracts/orders/records";

import type { Localizer } from "./localizer";
import { describeStyle } from "./opening-text";

export const getGlassName = ({ name }: Pick<GlassItem, "name">, { t }: Localizer): string =>
  name ?? t("orders.glass");

/** The opening's label and the part's name, or null if it has neither. */
export const getGlassSizeLabel = ({ label, partName }: GlassSize): string | null =>
  [label, partName].filter((text) => text !== null).join(" · ") || null;

/** The size with its pieces, then the style unless it is a plain pane. */
export const describeGlassSize = (size: GlassSize, localizer: Localizer): ReadonlyArray<string> => [
  localizer.format.sizeRow(size, size.measure),
  ...(size.style === "pane" ? [] : [describeStyle(size.style, localizer)]),
];
