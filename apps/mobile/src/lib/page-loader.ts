import type { Page } from "@panetally/persistence/query";

import type { QueryVersion } from "@/lib/prefetch";
import { reuseUnchangedRows } from "@/lib/reuse-rows";
import { createStore, type Store } from "@/lib/store";

// A keystroke loads the rows that fit above a keyboard. The rest of the page follows after a pause.
export const TYPING_ROW_LIMIT = 8;
export const TYPING_PAUSE_MS = 400;

type PageRequest<Row> = QueryVersion & {
  readonly search: string;
  readonly readRows: (page: Page) => Promise<ReadonlyArray<Row>>;
};

type LoadedPages<Row> = {
  readonly request: PageRequest<Row>;
  /** Undefined if the read failed. */
  readonly rows: ReadonlyArray<Row> | undefined;
  readonly hasMore: boolean;
};

export type PageLoader<Row> = {
  /** Null until the first read ends. It keeps the previous rows during a read. */
  readonly pagesStore: Store<LoadedPages<Row> | null>;
  /** Does nothing if the arguments, the search and the commit count are unchanged. */
  readonly loadPages: (request: PageRequest<Row>) => void;
  readonly loadMore: () => void;
  readonly retryLoad: () => void;
};

/** Lives outside React, so that a keystroke starts its query without waiting for a render. */
export function createPageLoader<Row extends { readonly id: string }>(
  pageSize: number,
): PageLoader<Row> {
  const pagesStore = createStore<LoadedPages<Row> | null>(null);
  let latestLoad: { readonly request: PageRequest<Row>; readonly rowLimit: number } | undefined;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadRows(request: PageRequest<Row>, rowLimit: number): Promise<void> {
    const load = { request, rowLimit };
    latestLoad = load;
    clearTimeout(pauseTimer);
    if (rowLimit < pageSize)
      pauseTimer = setTimeout(() => void loadRows(request, pageSize), TYPING_PAUSE_MS);

    const previous = pagesStore.get();
    const previousRows = previous?.rows ?? [];
    const retainedRows = previous?.request === request ? previousRows : [];
    const offset = retainedRows.length;
    // One extra row shows whether another page exists.
    const newRows = await request
      .readRows({ offset, limit: rowLimit - offset + 1 })
      .catch(() => null);
    if (latestLoad !== load) return;
    if (newRows === null) return pagesStore.set({ request, rows: undefined, hasMore: false });

    const rows = [...retainedRows, ...newRows];
    const hasMore = rows.length > rowLimit;
    if (!hasMore) clearTimeout(pauseTimer);
    pagesStore.set({
      request,
      rows: reuseUnchangedRows(previousRows, rows.slice(0, rowLimit)),
      hasMore,
    });
  }

  function loadPages(request: PageRequest<Row>): void {
    if (latestLoad?.request.argsKey !== request.argsKey) {
      void loadRows(request, pageSize);
    } else if (latestLoad.request.search !== request.search) {
      void loadRows(request, TYPING_ROW_LIMIT);
    } else if (latestLoad.request.commitCount !== request.commitCount) {
      void loadRows(request, latestLoad.rowLimit);
    }
  }

  function loadMore(): void {
    const pages = pagesStore.get();
    if (!pages?.hasMore || pages.request !== latestLoad?.request) return;
    const { request, rowLimit } = latestLoad;
    const isPageComplete = rowLimit >= pageSize && pages.rows?.length === rowLimit;
    if (isPageComplete) void loadRows(request, rowLimit + pageSize);
  }

  function retryLoad(): void {
    pagesStore.set(null);
    if (latestLoad !== undefined) void loadRows(latestLoad.request, latestLoad.rowLimit);
  }

  return { pagesStore, loadPages, loadMore, retryLoad };
}
