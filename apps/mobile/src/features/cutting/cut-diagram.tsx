import type { LabelledLayout } from "@panetally/contracts/cutting/labelled-layouts";
import type { PlanContext } from "@panetally/i18n/cutting-text";
import { type DiagramOptions, renderCutSvg } from "@panetally/services/documents/cut-svg";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SvgXml } from "react-native-svg";

import { usePalette } from "@/theme/palette";
import { COLUMN_WIDTH, GUTTER } from "@/theme/tokens";

type CutDiagramProps = Pick<DiagramOptions, "copyIndex" | "nextCutIndex"> & {
  readonly layout: LabelledLayout;
  readonly context: PlanContext;
};

const MAX_ASPECT_RATIO = 1.3;

/** The legend and the cuts below it say all that it shows, so screen readers skip it. */
export function CutDiagram({ layout, context, ...options }: CutDiagramProps): ReactNode {
  const { diagram: colors } = usePalette();
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH) - 2 * GUTTER;
  const maxSize = { width, height: width * MAX_ASPECT_RATIO };
  const svg = renderCutSvg(layout, context, { ...options, maxSize, colors });
  return (
    <View aria-hidden testID="cut-diagram">
      <SvgXml height={svg.height} width={svg.width} xml={svg.html} />
    </View>
  );
}
