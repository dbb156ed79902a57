import { useState, useSyncExternalStore } from "react";

import { createStore, type Store } from "@/lib/store";

export type ReadableStore<Value> = Pick<Store<Value>, "get" | "subscribe">;

export const useStoreValue = <Value>(store: ReadableStore<Value>): Value =>
  useSyncExternalStore(store.subscribe, store.get);

/** Creates a store with the component's lifetime. Unlike state, a change re-renders only subscribers. */
export function useLocalStore<Value>(initialValue: Value): Store<Value> {
  const [store] = useState(() => createStore(initialValue));
  return store;
}
