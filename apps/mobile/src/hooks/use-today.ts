import { localDay, type Day } from "@panetally/contracts/days";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  const subscription = AppState.addEventListener("change", check);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

const currentDay = (): Day => localDay(new Date());

/** Follows midnight, also for an app that was left open overnight. */
export const useToday = (): Day => useSyncExternalStore(watchClock, currentDay);
