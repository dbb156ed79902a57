const LONGEST_SIDE = 1600;

export type PixelSize = { readonly width: number; readonly height: number };

/** The size at which a picture is kept. A small one is never enlarged. */
export const storedSize = (
  { width, height }: PixelSize,
  longestSide: number = LONGEST_SIDE,
): PixelSize => {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
};
