import type { Entity } from "@panetally/contracts/entities";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

import { useDatabase } from "@/hooks/use-database";
import { countCommits } from "@/lib/prefetch";

/** Rises with each commit to one of `entities`. Null while the screen is not focused. */
export function useCommitCount(entities: ReadonlyArray<Entity>): number | null {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useSyncExternalStore(database.commits.subscribe, () =>
    isFocused ? countCommits(database, entities) : null,
  );
}
