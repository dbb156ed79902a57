import { preventAutoHideAsync } from "expo-splash-screen";
import { useSyncExternalStore, type ReactNode } from "react";

import { LookProvider } from "@/features/shell/look-provider";
import { ObstacleScreen } from "@/features/shell/obstacle-screen";
import { RootStack } from "@/features/shell/stacks";
import { startApp } from "@/features/shell/startup";
import { BooksContext } from "@/hooks/use-books";
import { useSettings } from "@/hooks/use-settings";

void preventAutoHideAsync();
const startup = startApp();

function OpenApp(): ReactNode {
  const { language, theme, currencySymbol, currencyDecimals } = useSettings();
  return (
    <LookProvider
      currency={{ symbol: currencySymbol, decimals: currencyDecimals }}
      language={language}
      theme={theme}
    >
      <RootStack />
    </LookProvider>
  );
}

/** The splash screen stays up until the first frame can be in the right language and theme. */
export function AppRoot(): ReactNode {
  const state = useSyncExternalStore(startup.subscribe, startup.get);
  if (state.status === "opening") return null;
  if (state.status === "open") {
    return (
      <BooksContext value={state.books}>
        <OpenApp />
      </BooksContext>
    );
  }
  return (
    <LookProvider {...state.appearance}>
      <ObstacleScreen obstacle={state.status} />
    </LookProvider>
  );
}
