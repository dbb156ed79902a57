import { router } from "expo-router";

/** A screen opened by its address has nothing behind it, and goes to `fallback`. */
export function goBack(fallback: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
