import { useEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { AccessibilityInfo, AppState } from "react-native";

import { Dialog } from "@/components/ui/dialog";
import { ToastBar } from "@/components/ui/toast-bar";
import { useLocalizer } from "@/hooks/use-localizer";
import { createStore } from "@/lib/store";
import { removeToast, toastQueue, type Toast } from "@/lib/toast-queue";

/** The whole duration of a success, and the time before another toast can replace an error. */
const MIN_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

const isCoveredStore = createStore(false);

/** For a native modal, which covers toasts. They do not expire while the caller is mounted. */
export function usePauseToasts(): void {
  useEffect(() => {
    isCoveredStore.set(true);
    return () => isCoveredStore.set(false);
  }, []);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const isAppInBackground = (): boolean =>
  AppState.currentState === "background" || AppState.currentState === "inactive";

function CurrentToast({
  id,
  message,
  tone,
  hasNext,
}: Toast & { readonly hasNext: boolean }): ReactNode {
  const { t } = useLocalizer();
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isCovered = useSyncExternalStore(isCoveredStore.subscribe, isCoveredStore.get);
  const [hasMinDurationElapsed, setMinDurationElapsed] = useState(false);
  const [isCompact, setCompact] = useState(false);
  const [isExpanded, setExpanded] = useState(false);
  const isError = tone === "danger";

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  const isPaused = isInBackground || isCovered || isExpanded;
  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(() => setMinDurationElapsed(true), MIN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);

  useEffect(() => {
    if (isPaused || !hasMinDurationElapsed) return;
    if (!isError || hasNext) return removeToast(id);
    // A compact error may be truncated, so it stays until the user expands it.
    if (isCompact) return;
    const timer = setTimeout(() => removeToast(id), ERROR_DURATION_MS - MIN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isPaused, hasMinDurationElapsed, isError, hasNext, isCompact]);

  if (isExpanded) {
    const close = (): void => removeToast(id);
    return (
      <Dialog
        action={t("common.close")}
        dismiss={null}
        onClose={close}
        onConfirm={close}
        title={message}
      />
    );
  }
  return (
    <ToastBar
      isCompact={isCompact}
      isError={isError}
      message={message}
      onExpand={() => setExpanded(true)}
      onOverflow={() => setCompact(true)}
    />
  );
}

export function ToastHost(): ReactNode {
  const [current, next] = useSyncExternalStore(toastQueue.subscribe, toastQueue.get);
  return current && <CurrentToast hasNext={next !== undefined} key={current.id} {...current} />;
}
