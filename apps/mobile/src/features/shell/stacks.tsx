import { Stack, type NativeStackNavigationOptions } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashScreen } from "@/features/shell/crash-screen";
import { drawHeader } from "@/features/shell/header";
import { usePalette } from "@/theme/palette";
import { useTypeStyle } from "@/theme/typography";

// Android's tab bar covers the system's bar, so a tab measures its own insets. On iOS the router does.
const Insets = Platform.OS === "android" ? SafeAreaProvider : Fragment;

function useScreenOptions(): NativeStackNavigationOptions {
  const { text } = usePalette();
  const { fontFamily, fontSize, fontWeight } = useTypeStyle("heading");
  return {
    header: drawHeader,
    headerBackButtonDisplayMode: "minimal",
    // The menu could jump past a form without asking about its changes.
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    headerTintColor: text,
    headerTitleStyle: { fontFamily, fontSize, fontWeight },
    title: "",
  };
}

/** A tab's own stack holds one screen, and is there for its native header. */
export function ScreenStack({ children }: { readonly children?: ReactNode }): ReactNode {
  return (
    <Insets>
      <Stack screenOptions={useScreenOptions()} unstable_screenErrorBoundary={CrashScreen}>
        {children}
      </Stack>
    </Insets>
  );
}

/** Every other screen is pushed over the tabs, so Back returns to where the user came from. */
export function RootStack(): ReactNode {
  return (
    <ScreenStack>
      <Stack.Screen name="(tabs)" options={{ animation: "none", headerShown: false }} />
      <Stack.Screen name="index" options={{ headerShown: false }} />
    </ScreenStack>
  );
}
