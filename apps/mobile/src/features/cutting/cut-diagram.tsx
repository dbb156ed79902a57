import type { LabelledLayout } from "@panetally/contracts/cutting/labelled-layouts";
import type { PlanContext } from "@panetally/i18n/cutting-text";
import { type DiagramOptions, renderCutSvg } from "@panetally/services/documents/cut-svg";
import { unescapeMarkup } from "@panetally/services/documents/markup";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { parse, SvgAst, type XmlAST } from "react-native-svg";

import { Press } from "@/components/ui/press";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { COLUMN_WIDTH, GUTTER, minimum } from "@/theme/tokens";

type CutDiagramProps = Pick<DiagramOptions, "copyIndex" | "nextCutIndex"> & {
  readonly layout: LabelledLayout;
  readonly context: PlanContext;
};

const MAX_ASPECT_RATIO = 1.3;
const ZOOM = 3;

/** The library's parser leaves entities in text, so a label with "&" would show as "&amp;". */
const unescapeTexts = (node: XmlAST): XmlAST => ({
  ...node,
  children: (node.children as ReadonlyArray<XmlAST | string>).map((child) =>
    typeof child === "string" ? unescapeMarkup(child) : unescapeTexts(child),
  ),
});

/** Its own component, so that a diagram whose text has not changed is not parsed again. */
function ParsedSvg({ xml }: { readonly xml: string }): ReactNode {
  return <SvgAst ast={parse(xml, unescapeTexts)} />;
}

/** The legend and the cuts below it say all that it shows, so screen readers skip its text. A tap enlarges it. */
export function CutDiagram({ layout, context, ...options }: CutDiagramProps): ReactNode {
  const { diagram: colors } = usePalette();
  const { left, right } = useSafeAreaInsets();
  const { t } = useLocalizer();
  const [isZoomed, setIsZoomed] = useState(false);
  const screenWidth =
    Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH) - 2 * GUTTER;
  const width = screenWidth * (isZoomed ? ZOOM : 1);
  const maxSize = { width, height: width * MAX_ASPECT_RATIO };
  const { html } = renderCutSvg(layout, context, { ...options, maxSize, colors });
  return (
    <ScrollView horizontal scrollEnabled={isZoomed}>
      <View style={styles.diagram} testID="cut-diagram">
        <View aria-hidden>
          <ParsedSvg xml={html} />
        </View>
        <Press
          aria-label={t(isZoomed ? "cutting.zoomOut" : "cutting.zoomIn")}
          onPress={() => setIsZoomed(!isZoomed)}
          style={StyleSheet.absoluteFill}
        >
          {null}
        </Press>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  diagram: { justifyContent: "center", minHeight: minimum.touch, minWidth: minimum.touch },
});
