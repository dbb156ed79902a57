import type { GlassSize } from "@panetally/contracts/orders/records";
import type { Localizer } from "@panetally/i18n/localizer";
import { describeStyle } from "@panetally/i18n/opening-text";
import { describeGlassSize, getGlassSizeLabel } from "@panetally/i18n/order-text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OpeningDrawing } from "@/features/drawings/opening-drawing";
import { GUTTER } from "@/theme/tokens";

/** The texts of a size's row. A size without a label is titled by its style. */
export function getSizeRowTexts(
  size: GlassSize,
  localizer: Localizer,
): { readonly title: string; readonly details: ReadonlyArray<string> } {
  const label = getGlassSizeLabel(size);
  if (label !== null) return { title: label, details: describeGlassSize(size, localizer) };
  return {
    title: describeStyle(size.style, localizer),
    details: [localizer.format.sizeRow(size, size.measure)],
  };
}

type GlassSizeFrameProps = { readonly size: GlassSize; readonly children: ReactNode };

/** Puts the size's drawing before a row. */
export function GlassSizeFrame({ size, children }: GlassSizeFrameProps): ReactNode {
  const [width, height] = size.sides;
  if (width === undefined || height === undefined) return children;
  return (
    <View style={styles.frame}>
      <OpeningDrawing opening={{ style: size.style, width, height }} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minWidth: 0 },
  frame: { alignItems: "center", flexDirection: "row", paddingStart: GUTTER },
});
