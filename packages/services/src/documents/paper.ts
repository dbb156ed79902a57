import type { Paper } from "@panetally/contracts/documents/constants";

/** In points, 72 to the inch. */
export const PAPER_SIZES: Readonly<
  Record<Paper, { readonly width: number; readonly height: number }>
> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** In points, on every side. */
export const PAGE_MARGIN = 50;
