import type { PagedQuery } from "@panetally/persistence/query";
import { useEffect, useEffectEvent, useState } from "react";

import { useCommitCount } from "@/hooks/use-commit-count";
import { useDatabase } from "@/hooks/use-database";
import type { QueryResult } from "@/hooks/use-query";
import { useStoreValue, type ReadableStore } from "@/hooks/use-store";
import { createPageLoader } from "@/lib/page-loader";

export type PagedQueryResult<Row> = QueryResult<ReadonlyArray<Row>> & {
  /** The serialized filter of the loaded rows. */
  readonly loadedArgsKey: string | undefined;
  /** The search text of the loaded rows. */
  readonly loadedSearch: string;
  readonly hasMore: boolean;
  readonly loadMore: () => void;
};

type PagedQueryOptions = {
  readonly pageSize?: number;
  /** Supplies the query's `search` argument. A change re-renders only when its rows arrive. */
  readonly searchStore?: ReadableStore<string>;
  /** A change starts again from the first page, as a new filter does. */
  readonly resetCount?: number;
};

/** Like `useQuery`, one page at a time. */
export function usePagedQuery<Args, Row extends { readonly id: string }>(
  query: PagedQuery<Args, Row>,
  filter: NoInfer<Args>,
  { pageSize = 30, searchStore, resetCount = 0 }: PagedQueryOptions = {},
): PagedQueryResult<Row> {
  const { read } = useDatabase();
  const argsKey = JSON.stringify([filter, resetCount]);
  const commitCount = useCommitCount(query.reads);
  const [loader] = useState(() => createPageLoader<Row>(pageSize));

  const requestPages = useEffectEvent(() => {
    if (commitCount === null) return;
    const search = searchStore?.get() ?? "";
    loader.loadPages({
      argsKey,
      commitCount,
      search,
      readRows: (page) => read(query, { search, ...filter, ...page }),
    });
  });
  useEffect(() => requestPages(), [argsKey, commitCount]);
  useEffect(() => searchStore?.subscribe(() => requestPages()), [searchStore]);

  const pages = useStoreValue(loader.pagesStore);
  return {
    data: pages?.rows,
    current: pages?.request.argsKey === argsKey,
    failed: pages !== null && pages.rows === undefined,
    retry: loader.retryLoad,
    loadedArgsKey: pages?.request.argsKey,
    loadedSearch: pages?.request.search ?? "",
    hasMore: pages?.hasMore ?? false,
    loadMore: loader.loadMore,
  };
}
