const LONGEST_SIDE = 1600;

export type PixelSize = { readonly width: number; readonly height: number };

/** The size at which a picture is kept. A small one is never enlarged. */
export const storedSize = ({ width, height }: PixelSize): PixelSize => {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
};
