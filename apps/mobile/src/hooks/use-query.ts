import type { Entity } from "@panetally/contracts/entities";
import type { Query } from "@panetally/persistence/query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";

import { useBooks } from "@/hooks/use-books";
import { countCommits, getPrefetchedResult, type QueryVersion } from "@/lib/prefetch";

export type QueryResult<Data> = {
  /** Undefined until first read. The last result stays while a newer one is on its way. */
  readonly data: Data | undefined;
  /** Whether `data` answers the arguments given now. */
  readonly current: boolean;
  readonly failed: boolean;
  readonly retry: () => void;
};

type LoadResult<Data> = QueryVersion & {
  readonly rowLimit?: number;
  readonly data: Data | undefined;
  readonly failed?: true;
};

type LoaderOptions<Data> = {
  readonly entities: ReadonlyArray<Entity>;
  readonly argsKey: string;
  readonly rowLimit?: number;
  readonly getInitialResult?: () => LoadResult<Data> | undefined;
  /** `isFresh` is true if only `rowLimit` has changed since `previousData` was loaded. */
  readonly loadData: (previousData: Data | undefined, isFresh: boolean) => Promise<Data>;
};

/** Loads while the screen is focused, and again after each commit to one of `entities`. */
export function useLoader<Data>({
  entities,
  argsKey,
  rowLimit,
  getInitialResult,
  loadData,
}: LoaderOptions<Data>): QueryResult<Data> & { readonly loadResult: LoadResult<Data> | undefined } {
  const database = useBooks();
  const isFocused = useIsFocused();
  const commitCount = useSyncExternalStore(database.commits.subscribe, () =>
    isFocused ? countCommits(database, entities) : null,
  );
  const [loadResult, setLoadResult] = useState(getInitialResult);
  const isFresh = loadResult?.argsKey === argsKey && loadResult.commitCount === commitCount;
  const isLoaded = isFresh && loadResult.rowLimit === rowLimit;
  const startLoad = useEffectEvent(() => loadData(loadResult?.data, isFresh));

  useEffect(() => {
    if (commitCount === null || isLoaded) return;
    let isCancelled = false;
    const storeResult = (result: Pick<LoadResult<Data>, "data" | "failed">): void => {
      if (!isCancelled) setLoadResult({ argsKey, commitCount, rowLimit, ...result });
    };
    startLoad().then(
      (data) => storeResult({ data }),
      () => storeResult({ data: undefined, failed: true }),
    );
    return () => {
      isCancelled = true;
    };
  }, [argsKey, commitCount, rowLimit, isLoaded]);

  return {
    loadResult,
    data: loadResult?.data,
    current: loadResult?.argsKey === argsKey,
    failed: loadResult?.failed ?? false,
    retry: () => setLoadResult(undefined),
  };
}

export function useQuery<Args, Data>(
  query: Query<Args, Data>,
  args: NoInfer<Args>,
): QueryResult<Data> {
  const database = useBooks();
  const argsKey = JSON.stringify(args);
  return useLoader<Data>({
    entities: query.reads,
    argsKey,
    getInitialResult: () => getPrefetchedResult(database, query, argsKey),
    loadData: () => database.read(query, args),
  });
}
