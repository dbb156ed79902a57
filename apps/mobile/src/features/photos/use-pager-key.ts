import { useState } from "react";

import type { ShownPhoto } from "@/features/photos/shown-photo";

/** Changes when a photo's index changes, but not when `photos` only grows at its end. */
export function usePagerKey(photos: ReadonlyArray<ShownPhoto>): number {
  const [previous, setPrevious] = useState({ photos, key: 0 });
  if (previous.photos === photos) return previous.key;
  const hasShifted = previous.photos.some(({ id }, index) => photos[index]?.id !== id);
  const key = hasShifted ? previous.key + 1 : previous.key;
  setPrevious({ photos, key });
  return key;
}
