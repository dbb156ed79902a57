import type { Settings } from "@panetally/contracts/settings/records";
import { useSyncExternalStore } from "react";

import { useBooks } from "@/hooks/use-books";

export function useSettings(): Settings {
  const { settings } = useBooks();
  return useSyncExternalStore(settings.subscribe, settings.get);
}
