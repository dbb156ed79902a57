import { preventAutoHideAsync } from "expo-splash-screen";
import { useSyncExternalStore, type ReactNode } from "react";

import { useOverdueCheck } from "@/features/billing/invoices/use-overdue-check";
import { useNotificationTaps } from "@/features/inventory/use-notification-taps";
import { useInterruptedPhotos } from "@/features/photos/use-interrupted-photos";
import { LookProvider } from "@/features/shell/look-provider";
import { ObstacleScreen } from "@/features/shell/obstacle-screen";
import { RootStack } from "@/features/shell/stacks";
import { startApp } from "@/features/shell/startup";
import { BooksContext } from "@/hooks/use-books";
import { useSettings } from "@/hooks/use-settings";

void preventAutoHideAsync();
const startup = startApp();

function Screens(): ReactNode {
  useOverdueCheck();
  useNotificationTaps();
  useInterruptedPhotos();
  return <RootStack />;
}

function OpenApp(): ReactNode {
  const { language, theme, currencySymbol, currencyDecimals } = useSettings();
  return (
    <LookProvider
      currency={{ symbol: currencySymbol, decimals: currencyDecimals }}
      language={language}
      theme={theme}
    >
      <Screens />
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
