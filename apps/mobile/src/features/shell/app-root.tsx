import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { useDeferredValue, useEffect, type ReactNode } from "react";

import { ProgressDialog } from "@/features/backup/progress-dialog";
import { useRestartNotice } from "@/features/backup/restart-notice";
import { useDailyMaintenance } from "@/features/backup/use-daily-maintenance";
import { useDamagePrompt } from "@/features/backup/use-damage-prompt";
import { useOverdueCheck } from "@/features/billing/invoices/use-overdue-check";
import { useInterruptedPhotos } from "@/features/photos/use-interrupted-photos";
import { LookProvider } from "@/features/shell/look-provider";
import { RootStack } from "@/features/shell/stacks";
import { startup, type StartupState } from "@/features/shell/startup";
import { StartupFailureScreen } from "@/features/shell/startup-failure-screen";
import { useVisitReminders } from "@/features/visits/use-visit-reminders";
import { DatabaseContext } from "@/hooks/use-database";
import { useStoreValue } from "@/hooks/use-store";

import { useNotificationTaps } from "./use-notification-taps";

void preventAutoHideAsync();
const { stateStore, lookStore } = startup;

function Screens(): ReactNode {
  useOverdueCheck();
  useNotificationTaps();
  useVisitReminders();
  useInterruptedPhotos();
  useDailyMaintenance();
  useDamagePrompt();
  useRestartNotice();
  return <RootStack />;
}

/** The splash screen stays up until this mounts, in the right language and theme. */
function AppContent({ state }: { readonly state: StartupState }): ReactNode {
  useEffect(() => hideSplash(), []);
  if (state.status === "upgrading")
    return <ProgressDialog percent={state.percent} work="upgrading" />;
  return state.status === "open" ? <Screens /> : <StartupFailureScreen {...state} />;
}

export function AppRoot(): ReactNode {
  const look = useStoreValue(lookStore);
  const state = useStoreValue(stateStore);
  // The router subscribes to navigation state after its first commit. It would miss a navigator in
  // that commit, and the browser's Back would then remount the first screen.
  const isRouterMounted = useDeferredValue(true, false);
  if (look === null) return null;
  return (
    <DatabaseContext value={state?.status === "open" ? state.database : null}>
      <LookProvider {...look}>
        {isRouterMounted && state && <AppContent state={state} />}
      </LookProvider>
    </DatabaseContext>
  );
}
