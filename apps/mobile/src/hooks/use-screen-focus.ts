import { useIsFocused } from "expo-router";
import { createContext, use } from "react";

/** An overlay renders outside its screen, so its host passes that screen's focus down. */
export const OverlayFocusContext = createContext(true);

/** Whether the caller's screen is in front. Unlike `useIsFocused`, it also works inside an overlay. */
export function useIsScreenFocused(): boolean {
  const isRouteFocused = useIsFocused();
  const isOverlayFocused = use(OverlayFocusContext);
  return isRouteFocused && isOverlayFocused;
}
