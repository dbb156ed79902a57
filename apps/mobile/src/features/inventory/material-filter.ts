import { router } from "expo-router";

import { createStore, type Store } from "@/lib/store";

// Kept outside the Inventory tab, which stays mounted, so that a Dashboard figure can reset them.
export const materialSearchStore: Store<string> = createStore("");
export const materialResetCountStore: Store<number> = createStore(0);

/** Shows every low material, from the top. */
export function openLowStock(): void {
  materialSearchStore.set("");
  materialResetCountStore.set(materialResetCountStore.get() + 1);
  router.navigate("/inventory?filter=low");
}
