import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** Lets a gloved hand feel that a write went through, or did not. */
export function signalOutcome(ok: boolean): void {
  const { Success, Error: Refusal } = NotificationFeedbackType;
  // The screen shows the outcome too, so a phone that cannot vibrate loses nothing.
  notificationAsync(ok ? Success : Refusal).catch(() => {});
}
