import type { Settings } from "@panetally/contracts/settings/records";
import { useSyncExternalStore } from "react";

import { useDatabase } from "@/hooks/use-database";

export function useSettings(): Settings {
  const { settings } = useDatabase();
  return useSyncExternalStore(settings.subscribe, settings.get);
}
