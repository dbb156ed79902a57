import {
  MAX_SIGNATURE_PATH_LENGTH,
  SIGNATURE_BOX,
  SIGNATURE_STROKE_WIDTH,
} from "@panetally/contracts/documents/signature";
import { useRef, type ReactNode } from "react";
import { Keyboard, Platform, StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Path } from "react-native-svg";

import { FieldFrame } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { IconButton } from "@/components/ui/button";
import { useLocalizer } from "@/hooks/use-localizer";
import { PaletteContext } from "@/theme/palette";
import { palettes, radii } from "@/theme/tokens";

const { width: BOX_WIDTH, height: BOX_HEIGHT } = SIGNATURE_BOX;
// The pad is light in both themes, like the printed page.
const PAPER = palettes.light;

const clamp = (value: number, max: number): number => Math.round(Math.min(max, Math.max(0, value)));

/** Place it outside any scroll view, which would take a vertical stroke for a scroll. */
export function SignaturePad({ field }: { readonly field: Field<string> }): ReactNode {
  const { t } = useLocalizer();
  const path = useValue(field);
  const geometry = useRef({ left: 0, top: 0, width: 1 });

  // Once the finger has left the pad, `locationX` is relative to another view. `pageX` never is.
  const getPoint = ({ nativeEvent }: GestureResponderEvent): string => {
    const { left, top, width } = geometry.current;
    const scale = BOX_WIDTH / width;
    return `${clamp((nativeEvent.pageX - left) * scale, BOX_WIDTH)} ${clamp((nativeEvent.pageY - top) * scale, BOX_HEIGHT)}`;
  };

  const appendCommand = (command: string): void => {
    const current = field.get();
    if (!current.endsWith(command) && current.length + command.length <= MAX_SIGNATURE_PATH_LENGTH)
      field.set(current + command);
  };

  const startStroke = (event: GestureResponderEvent): boolean => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    geometry.current = { ...geometry.current, left: pageX - locationX, top: pageY - locationY };
    Keyboard.dismiss();
    // A line of no length draws a dot.
    appendCommand(`M${getPoint(event)}L${getPoint(event)}`);
    // On Android, this keeps native gestures from taking the stroke.
    return true;
  };

  return (
    <FieldFrame field={field} label={t("signing.pad")}>
      <View
        accessible
        aria-label={t("signing.pad")}
        onLayout={({ nativeEvent }) => {
          geometry.current = { ...geometry.current, width: nativeEvent.layout.width };
        }}
        onResponderGrant={startStroke}
        onResponderMove={(event) => appendCommand(`L${getPoint(event)}`)}
        onResponderTerminationRequest={() => false}
        onStartShouldSetResponder={() => true}
        role="img"
        style={styles.pad}
        testID="signature-pad"
      >
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Svg height="100%" viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`} width="100%">
            <Path d={`M30 ${BOX_HEIGHT - 50}H${BOX_WIDTH - 30}`} stroke={PAPER.outline} />
            {path === "" ? null : (
              <Path
                d={path}
                fill="none"
                stroke={PAPER.text}
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={SIGNATURE_STROKE_WIDTH}
              />
            )}
          </Svg>
        </View>
      </View>
      {path === "" ? null : (
        <View style={styles.clearButton}>
          <PaletteContext value={PAPER}>
            <IconButton
              icon="undo"
              label={t("signing.clear")}
              onPress={() => field.set("")}
              testID="action-clearSignature"
              tone="neutral"
            />
          </PaletteContext>
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  clearButton: { end: 0, position: "absolute", top: 0 },
  pad: {
    aspectRatio: BOX_WIDTH / BOX_HEIGHT,
    backgroundColor: PAPER.screen,
    borderColor: PAPER.outline,
    borderRadius: radii.control,
    borderWidth: 1,
    // A browser would otherwise scroll, or select text.
    ...Platform.select({ web: { touchAction: "none", userSelect: "none" } as object }),
  },
});
