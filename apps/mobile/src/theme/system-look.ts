import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance as SystemAppearance } from "react-native";

import type { Appearance } from "@/lib/appearance";
import type { Palette } from "@/theme/tokens";

/** Makes what the system draws (keyboard, pickers, the window behind) match the app. */
export function applySystemLook({ theme }: Appearance, palette: Palette): void {
  SystemAppearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  void setBackgroundColorAsync(palette.screen);
}
