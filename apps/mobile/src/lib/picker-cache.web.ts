import type * as Phone from "./picker-cache";

// The browser's picker refers to the user's own files, and makes no copies.
export const listPickerCache: typeof Phone.listPickerCache = () => [];
