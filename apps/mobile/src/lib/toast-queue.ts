import { createStore, type Store } from "@/lib/store";

export type Toast = {
  readonly id: number;
  readonly message: string;
  readonly tone: "success" | "danger";
};

export const toastQueue: Store<ReadonlyArray<Toast>> = createStore<ReadonlyArray<Toast>>([]);
let nextId = 0;

/** Replaces a success or an identical error at once, and waits behind any other error. */
export function toast(message: string, tone: Toast["tone"] = "success"): void {
  const errors = toastQueue
    .get()
    .filter((each) => each.tone === "danger" && each.message !== message);
  toastQueue.set([...errors, { id: nextId++, message, tone }]);
}

export const removeToast = (id: number): void =>
  toastQueue.set(toastQueue.get().filter((each) => each.id !== id));
