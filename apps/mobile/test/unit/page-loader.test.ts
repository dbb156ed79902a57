import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createPageLoader, TYPING_PAUSE_MS, TYPING_ROW_LIMIT } from "@/lib/page-loader";

const PAGE_SIZE = 10;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createFixture(rowCount: number) {
  const loader = createPageLoader(PAGE_SIZE);
  function requestPages({ argsKey = "{}", commitCount = 0, search = "", delayMs = 0 } = {}) {
    const rows = Array.from({ length: rowCount }, (_, index) => ({ id: `${search}${index}` }));
    loader.loadPages({
      argsKey,
      commitCount,
      search,
      readRows: async ({ offset, limit }) => {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        return rows.slice(offset, offset + limit);
      },
    });
    return vi.advanceTimersByTimeAsync(0);
  }
  function loadMore() {
    loader.loadMore();
    return vi.advanceTimersByTimeAsync(0);
  }
  return { loader, requestPages, loadMore, getPages: () => loader.pagesStore.get()! };
}

test.each([
  { rowCount: PAGE_SIZE, expected: false },
  { rowCount: PAGE_SIZE + 1, expected: true },
])("hasMore is $expected for $rowCount rows", async ({ rowCount, expected }) => {
  const { requestPages, getPages } = createFixture(rowCount);
  await requestPages();
  expect(getPages().hasMore).toBe(expected);
});

test("a keystroke loads only the first rows", async () => {
  const { requestPages, getPages } = createFixture(50);
  await requestPages();
  await requestPages({ search: "a" });
  expect(getPages().rows).toHaveLength(TYPING_ROW_LIMIT);
});

test("a pause in typing loads the rest of the page", async () => {
  const { requestPages, getPages } = createFixture(50);
  await requestPages();
  await requestPages({ search: "a" });
  await vi.advanceTimersByTimeAsync(TYPING_PAUSE_MS + 1);
  expect(getPages().rows).toHaveLength(PAGE_SIZE);
});

test("a slow result does not replace that of a later search", async () => {
  const { requestPages, getPages } = createFixture(1);
  await requestPages({ search: "a", delayMs: 100 });
  await requestPages({ search: "ab" });
  await vi.runAllTimersAsync();
  expect(getPages().rows).toEqual([{ id: "ab0" }]);
});

test("loadMore adds one page if it is called again during its read", async () => {
  const { requestPages, loadMore, getPages } = createFixture(50);
  await requestPages();
  await Promise.all([loadMore(), loadMore()]);
  expect(getPages().rows).toHaveLength(2 * PAGE_SIZE);
});

test.each([
  { name: "a commit", change: { commitCount: 1 }, expected: 2 * PAGE_SIZE },
  { name: "a new filter", change: { argsKey: "{paid}" }, expected: PAGE_SIZE },
])("after two pages, $name loads $expected rows", async ({ change, expected }) => {
  const { requestPages, loadMore, getPages } = createFixture(50);
  await requestPages();
  await loadMore();
  await requestPages(change);
  expect(getPages()).toMatchObject({ request: change, rows: { length: expected } });
});

test("retryLoad repeats a failed read", async () => {
  const { loader, getPages } = createFixture(0);
  const readRows = vi.fn().mockRejectedValueOnce(new Error("disk I/O error")).mockResolvedValue([]);
  loader.loadPages({ argsKey: "{}", commitCount: 0, search: "", readRows });
  await vi.runAllTimersAsync();
  expect(getPages().rows).toBeUndefined();
  loader.retryLoad();
  await vi.runAllTimersAsync();
  expect(getPages().rows).toEqual([]);
});
