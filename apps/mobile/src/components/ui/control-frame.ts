import type { ViewStyle } from "react-native";

import { usePalette } from "@/theme/palette";
import { minimum, radii } from "@/theme/tokens";

/** The outline that inputs and pickers share. */
export function useControlFrame(invalid = false, focused = false): ViewStyle {
  const { card, ink, outline, text } = usePalette();
  const color = invalid ? ink.danger : text;
  return {
    alignItems: "center",
    backgroundColor: card,
    borderColor: invalid || focused ? color : outline,
    borderCurve: "continuous",
    borderRadius: radii.control,
    borderWidth: 1,
    boxShadow: focused ? `inset 0 0 0 1px ${color}` : undefined,
    flexDirection: "row",
    gap: 8,
    minHeight: minimum.control,
    paddingHorizontal: 12,
  };
}
