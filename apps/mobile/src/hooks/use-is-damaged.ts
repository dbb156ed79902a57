import { router } from "expo-router";

import { useDatabase } from "@/hooks/use-database";
import { useStoreValue } from "@/hooks/use-store";

/** Whether the database file has been found to be corrupt since the app started. */
export const useIsDamaged = (): boolean => useStoreValue(useDatabase().isDamaged);

export const openRecoveryScreen = (): void => router.navigate("/more/settings/recovery");
