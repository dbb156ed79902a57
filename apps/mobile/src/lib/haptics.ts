import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** Lets a gloved hand feel that a write went through, or did not. */
export function signalOutcome(ok: boolean): void {
  void notificationAsync(ok ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}
