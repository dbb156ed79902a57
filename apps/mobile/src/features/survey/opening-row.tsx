import type { Opening } from "@panetally/contracts/openings/records";
import { describeStyle } from "@panetally/i18n/opening-text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { Press } from "@/components/ui/press";
import { dotted } from "@/components/ui/row";
import { Figure, Text } from "@/components/ui/text";
import { OpeningDrawing } from "@/features/drawings/opening-drawing";
import { getColumnStyle, TableRow } from "@/features/sizes/size-table";
import { useLocalizer } from "@/hooks/use-localizer";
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
  const { format } = localizer;
  const { tint } = usePalette();
  const { id, label, width, height, pieces, measure, style, note } = opening;
  const isActive = usePicked(activeId, (value) => value === id);
  const detail = dotted(productName, note);
  const figures = [
    { name: "width", text: format.side(width, measure) },
    { name: "height", text: format.side(height, measure) },
    { name: "pieces", text: format.count(pieces) },
  ] as const;
  return (
    <Press
      aria-label={dotted(
        label,
        format.sizeRow({ sides: [width, height], pieces }, measure),
        describeStyle(style, localizer),
        detail,
      )}
      onPress={() => onPress(opening)}
      style={[styles.row, isActive && { backgroundColor: tint.info }]}
      testID="opening"
    >
      <TableRow>
        <View style={[getColumnStyle("label"), styles.name]}>
          <OpeningDrawing opening={{ style, width, height }} />
          <View style={styles.labels}>
            <Text tone={label === null ? "neutral" : "default"} variant="label">
              {label ?? format.count(position)}
            </Text>
          </View>
        </View>
        {figures.map(({ name, text }) => (
          <View key={name} style={getColumnStyle(name)}>
            <Figure style={styles.figure}>{text}</Figure>
          </View>
        ))}
      </TableRow>
      {detail === "" ? null : (
        <Text numberOfLines={1} style={styles.detail} tone="neutral" variant="caption">
          {detail}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  detail: { marginStart: 44, marginTop: -8 },
  // The inset of the text in the inputs below.
  figure: { paddingStart: 7 },
  labels: { flex: 1, minWidth: 0 },
  name: { alignItems: "center", flexDirection: "row", gap: 8 },
  row: {
    justifyContent: "center",
    minHeight: minimum.control,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
});
