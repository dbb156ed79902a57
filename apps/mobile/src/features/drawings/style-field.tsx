import type { Size } from "@panetally/contracts/openings/drawing";
import {
  OPENING_STYLES,
  STYLE_GEOMETRIES,
  type OpeningStyle,
} from "@panetally/contracts/openings/styles";
import { describeStyle } from "@panetally/i18n/opening-text";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from "react-native";

import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { Press } from "@/components/ui/press";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { OpeningDrawing } from "@/features/drawings/opening-drawing";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";
import { usePalette } from "@/theme/palette";
import { COLUMN_WIDTH, GUTTER, radii } from "@/theme/tokens";

const TILE_BOX: Size = { width: 64, height: 44 };

/** The proportions in which a style is usually built. */
export function getTypicalSize(style: OpeningStyle): Size {
  const { kind, panelCount } = STYLE_GEOMETRIES[style];
  if (panelCount > 1) return { width: 6 * panelCount, height: 10 };
  if (kind === "door") return { width: 5, height: 10 };
  return { width: kind === "awning" ? 13 : 8, height: 10 };
}

const MIN_CELL_WIDTH = 96;

/** Three columns, or fewer where large text needs the width. */
function useCellWidth(): DimensionValue {
  const gridWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * GUTTER;
  const columnCount = gridWidth / textRoom(MIN_CELL_WIDTH);
  if (columnCount >= 3) return "33.33%";
  return columnCount >= 2 ? "50%" : "100%";
}

type StylePickerProps = {
  readonly value: OpeningStyle | null;
  readonly onPick: (style: OpeningStyle) => void;
  readonly onClose: () => void;
};

export function StylePicker({ value, onPick, onClose }: StylePickerProps): ReactNode {
  const localizer = useLocalizer();
  const { quiet, text } = usePalette();
  const title = localizer.t("survey.style");
  const cellWidth = useCellWidth();
  return (
    <Sheet onClose={onClose} title={title}>
      <View aria-label={title} role="radiogroup" style={styles.grid}>
        {OPENING_STYLES.map((style) => (
          <View key={style} style={[styles.cell, { width: cellWidth }]}>
            <Press
              aria-checked={style === value}
              onPress={() => {
                onClose();
                onPick(style);
              }}
              role="radio"
              style={[
                styles.tile,
                { backgroundColor: quiet },
                style === value && { borderColor: text },
              ]}
              testID={`option-${style}`}
            >
              <OpeningDrawing box={TILE_BOX} opening={{ style, ...getTypicalSize(style) }} />
              <Text style={styles.name} variant="caption">
                {describeStyle(style, localizer)}
              </Text>
            </Press>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

type StyleFieldProps = {
  readonly field: Field<OpeningStyle | null>;
  readonly hint?: string;
  readonly isOptional?: boolean;
};

export function StyleField({ field, hint, isOptional = false }: StyleFieldProps): ReactNode {
  const localizer = useLocalizer();
  const style = useValue(field);
  return (
    <PickerField
      field={field}
      hint={hint}
      label={localizer.t("survey.style")}
      onClear={isOptional && style !== null ? () => field.set(null) : undefined}
      shown={style && describeStyle(style, localizer)}
    >
      {(close) => (
        <StylePicker onClose={close} onPick={(picked) => field.set(picked)} value={style} />
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 3 },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
  name: { maxWidth: "100%", textAlign: "center" },
  tile: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: radii.control,
    borderWidth: 1,
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
});
