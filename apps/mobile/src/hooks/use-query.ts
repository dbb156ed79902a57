import type { Query } from "@panetally/persistence/query";
import { useEffect, useEffectEvent, useState } from "react";

import { useCommitCount } from "@/hooks/use-commit-count";
import { useDatabase } from "@/hooks/use-database";
import { getPrefetchedResult, serializeArgs, type QueryVersion } from "@/lib/prefetch";

export type QueryResult<Data> = {
  /** Undefined until first read. The last result stays while a newer one is on its way. */
  readonly data: Data | undefined;
  /** Whether `data` answers the arguments given now. */
  readonly current: boolean;
  readonly failed: boolean;
  readonly retry: () => void;
};

type LoadResult<Data> = QueryVersion & { readonly data?: Data; readonly failed?: true };

/** Loads while the screen is focused, and again after each commit to an entity that `query` reads. */
export function useQuery<Args, Data>(
  query: Query<Args, Data>,
  args: NoInfer<Args>,
): QueryResult<Data> {
  const database = useDatabase();
  const argsKey = serializeArgs(args);
  const commitCount = useCommitCount(query.reads);
  const [result, setResult] = useState<LoadResult<Data> | undefined>(() =>
    getPrefetchedResult(database, query, argsKey),
  );
  const isLoaded = result?.argsKey === argsKey && result.commitCount === commitCount;
  const readData = useEffectEvent(() => database.read(query, args));

  useEffect(() => {
    if (commitCount === null || isLoaded) return;
    let isCancelled = false;
    const storeResult = (outcome: Pick<LoadResult<Data>, "data" | "failed">): void => {
      if (!isCancelled) setResult({ argsKey, commitCount, ...outcome });
    };
    readData().then(
      (data) => storeResult({ data }),
      () => storeResult({ failed: true }),
    );
    return () => {
      isCancelled = true;
    };
  }, [argsKey, commitCount, isLoaded]);

  return {
    data: result?.data,
    current: result?.argsKey === argsKey,
    failed: result?.failed ?? false,
    retry: () => setResult(undefined),
  };
}
