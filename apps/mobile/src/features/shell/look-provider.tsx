import type { Currency } from "@panetally/contracts/settings/records";
import { createLocalizer, type Localizer } from "@panetally/i18n/localizer";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { ConfirmationHost } from "@/components/ui/dialog";
import { OverlayHost } from "@/components/ui/overlay";
import { ToastHost } from "@/components/ui/toast";
import { GoneOffcutsHost } from "@/features/offcuts/gone-offcuts-dialog";
import { LocalizerContext } from "@/hooks/use-localizer";
import { rememberAppearance, type Appearance } from "@/lib/appearance";
import { KeyboardProvider } from "@/lib/keyboard";
import { PaletteContext } from "@/theme/palette";
import { applySystemLook } from "@/theme/system-look";
import { COLUMN_WIDTH, palettes } from "@/theme/tokens";

export type LookOptions = Appearance & Partial<Pick<Localizer, "region" | "currency">>;

type LookProviderProps = LookOptions & { readonly children: ReactNode };

// No amount is shown before the database has opened.
const NO_CURRENCY: Currency = { symbol: "", decimals: 0 };

/** The language, the theme and the layers that every screen is drawn in. */
export function LookProvider({
  language,
  theme,
  region = null,
  currency = NO_CURRENCY,
  children,
}: LookProviderProps): ReactNode {
  const localizer = createLocalizer({ language, region, currency });
  const { t } = useTranslation(undefined, { i18n: localizer.i18n });
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const palette = palettes[theme === "system" ? deviceScheme : theme];

  useLayoutEffect(() => applySystemLook({ language, theme }, palette), [language, theme, palette]);
  useEffect(() => rememberAppearance({ language, theme }), [language, theme]);

  const base = palette.scheme === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    background: palette.screen,
    border: palette.hairline,
    card: palette.screen,
    primary: palette.text,
    text: palette.text,
  };
  return (
    <LocalizerContext value={{ ...localizer, t }}>
      <PaletteContext value={palette}>
        <ThemeProvider value={{ ...base, colors }}>
          <View style={[styles.window, { backgroundColor: palette.screen }]}>
            <KeyboardProvider>
              <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
              <OverlayHost>
                <SafeAreaView edges={["left", "right"]} role="main" style={styles.column}>
                  {children}
                </SafeAreaView>
              </OverlayHost>
              <GoneOffcutsHost />
              <ConfirmationHost />
              <ToastHost />
            </KeyboardProvider>
          </View>
        </ThemeProvider>
      </PaletteContext>
    </LocalizerContext>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", flex: 1, maxWidth: COLUMN_WIDTH, width: "100%" },
  window: { flex: 1 },
});
