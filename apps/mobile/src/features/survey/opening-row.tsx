import type { Opening } from "@panetally/contracts/openings/records";
import { describeStyle } from "@panetally/i18n/opening-text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { Split } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { dotted } from "@/components/ui/row";
import { Figure, Text } from "@/components/ui/text";
import { OpeningDrawing } from "@/features/drawings/opening-drawing";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";
import { usePalette } from "@/theme/palette";
import { GUTTER, minimum } from "@/theme/tokens";

type OpeningRowProps = {
  readonly opening: Opening;
  readonly position: number;
  readonly productName: string | undefined;
  /** The id of the row that is being typed. */
  readonly activeId: Field<string>;
  readonly onPress: (opening: Opening) => void;
};

export function OpeningRow({
  opening,
  position,
  productName,
  activeId,
  onPress,
}: OpeningRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { tint } = usePalette();
  const { id, label, width, height, pieces, measure, style, note } = opening;
  const isActive = usePicked(activeId, (value) => value === id);
  const detail = dotted(opening.isLeftOut && t("survey.leftOut"), productName, note);
  const sides = [width, height].map((side) => format.side(side, measure)).join(" × ");
  return (
    <Press
      accessibilityHint={describeStyle(style, localizer)}
      onPress={() => onPress(opening)}
      style={[styles.row, isActive && { backgroundColor: tint.info }]}
      testID="opening"
    >
      <OpeningDrawing opening={{ style, width, height }} />
      <Split
        end={
          <View style={styles.figures}>
            <Figure style={styles.sides}>{sides}</Figure>
            <Figure style={[styles.pieces, { minWidth: textRoom(32) }]} tone="neutral">
              {format.count(pieces)}
            </Figure>
          </View>
        }
        least={72}
        style={styles.content}
      >
        <Text tone={label === null ? "neutral" : "default"} variant="label">
          {label ?? format.count(position)}
        </Text>
        {detail === "" ? null : (
          <Text tone="neutral" variant="caption">
            {detail}
          </Text>
        )}
      </Split>
    </Press>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minWidth: 0 },
  figures: { flexDirection: "row", gap: 4, maxWidth: "100%" },
  pieces: { textAlign: "right" },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    minHeight: minimum.control,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  sides: { flexShrink: 1 },
});
