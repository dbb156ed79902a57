import { type Measure, SIDE_SCALE } from "./records";
import type { StockShape } from "./whole-stock";

export type CuttingDefaults = Readonly<Record<"kerf" | "minimumStrip" | "minimumOffcut", number>>;

const DEFAULTS: Readonly<Record<Measure, CuttingDefaults>> = {
  mm: { kerf: 4, minimumStrip: 20, minimumOffcut: 300 },
  cm: { kerf: 0.4, minimumStrip: 2, minimumOffcut: 30 },
  in: { kerf: 3 / 16, minimumStrip: 3 / 4, minimumOffcut: 12 },
};

/** A bar is sawn, which takes a kerf. Glass is scored and broken, which takes none but needs a strip to grip. */
export function getCuttingDefaults(shape: StockShape, measure: Measure): CuttingDefaults {
  const { kerf, minimumStrip, minimumOffcut } = DEFAULTS[measure];
  return {
    kerf: shape === "bar" ? kerf * SIDE_SCALE : 0,
    minimumStrip: shape === "sheet" ? minimumStrip * SIDE_SCALE : 0,
    minimumOffcut: minimumOffcut * SIDE_SCALE,
  };
}
