import { useState, useSyncExternalStore } from "react";

import { createCell, type Cell } from "@/lib/cell";

export type ReadableStore<Value> = Pick<Cell<Value>, "get" | "subscribe">;

export const useStoreValue = <Value>(store: ReadableStore<Value>): Value =>
  useSyncExternalStore(store.subscribe, store.get);

/** Creates a store with the component's lifetime. Unlike state, a change re-renders only subscribers. */
export function useLocalStore<Value>(initialValue: Value): Cell<Value> {
  const [store] = useState(() => createCell(initialValue));
  return store;
}
