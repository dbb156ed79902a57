import type { PagedQuery } from "@panetally/persistence/query";
import { useEffect, useState } from "react";

import { useBooks } from "@/hooks/use-books";
import { useLoader, type QueryResult } from "@/hooks/use-query";
import { reuseUnchangedRows } from "@/lib/reuse-rows";

export type PagedQueryResult<Row> = QueryResult<ReadonlyArray<Row>> & {
  /** The serialized filter of the loaded rows. A list scrolls to its top when this changes. */
  readonly loadedArgsKey: string | undefined;
  readonly hasMore: boolean;
  readonly loadMore: () => void;
};

type LoadedPages<Row> = { readonly rows: ReadonlyArray<Row>; readonly hasMore: boolean };

// A keystroke loads the rows that fit above a keyboard. The rest of the page follows after a pause.
const TYPING_ROW_LIMIT = 8;
const TYPING_PAUSE_MS = 400;

export function usePagedQuery<Args, Row extends { readonly id: string }>(
  query: PagedQuery<Args, Row>,
  filter: NoInfer<Args> & { readonly search?: string },
  pageSize = 30,
): PagedQueryResult<Row> {
  const { read } = useBooks();
  const argsKey = JSON.stringify(filter);
  const { search } = filter;
  const [request, setRequest] = useState({ argsKey, search, rowLimit: pageSize });
  if (request.argsKey !== argsKey) {
    setRequest({
      argsKey,
      search,
      rowLimit: search === request.search ? pageSize : TYPING_ROW_LIMIT,
    });
  }
  useEffect(() => {
    if (request.rowLimit >= pageSize) return;
    const timer = setTimeout(() => setRequest({ ...request, rowLimit: pageSize }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [request, pageSize]);

  const { rowLimit } = request;
  const { loadResult, data, ...result } = useLoader<LoadedPages<Row>>({
    entities: query.reads,
    argsKey,
    rowLimit,
    loadData: async (previous, isFresh) => {
      const previousRows = previous?.rows ?? [];
      const retainedRows = isFresh ? previousRows.slice(0, rowLimit) : [];
      const offset = retainedRows.length;
      // One extra row shows whether another page exists.
      const newRows = await read(query, { ...filter, offset, limit: rowLimit - offset + 1 });
      const rows = [...retainedRows, ...newRows];
      return {
        rows: reuseUnchangedRows(previousRows, rows.slice(0, rowLimit)),
        hasMore: rows.length > rowLimit,
      };
    },
  });

  const hasMore = data?.hasMore ?? false;
  const loadedCount = data?.rows.length ?? 0;
  const loadMore = (): void => {
    if (!hasMore || loadedCount < pageSize) return;
    setRequest((latest) => ({ ...latest, rowLimit: loadedCount + pageSize }));
  };
  return { ...result, data: data?.rows, loadedArgsKey: loadResult?.argsKey, hasMore, loadMore };
}
