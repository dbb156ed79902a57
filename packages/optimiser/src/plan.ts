import type { Size } from "./problem";

/** The origin is the top left corner of the untrimmed stock or the offcut. */
export interface Rectangle extends Size {
  readonly x: number;
  readonly y: number;
}

/** The size is as placed, so a rotated piece has its demand's sides swapped. */
interface Placement extends Rectangle {
  readonly demandIndex: number;
}

/** Runs from edge to edge of `region`, the part in hand. */
export interface Cut {
  readonly region: Rectangle;
  /** "x" measures `offset` from the region's left edge, and "y" from its top edge. */
  readonly axis: "x" | "y";
  /** The extent of the left or top part. The kerf follows it. */
  readonly offset: number;
}

export interface Layout {
  /** The index in `Problem.offcuts` of what is cut, or null for whole stock. */
  readonly offcutIndex: number | null;
  /** How many whole sheets or bars are cut this way. 1 for an offcut. */
  readonly count: number;
  readonly placements: ReadonlyArray<Placement>;
  /** In working order, from the trimmed stock: a cut, then the cuts of its first part, then those of its second. */
  readonly cuts: ReadonlyArray<Cut>;
  /** The remnants that are worth keeping. Everything else that is not a piece is waste. */
  readonly keptRemnants: ReadonlyArray<Rectangle>;
}

export interface Plan {
  /** Offcuts first, then whole stock from the fullest to the emptiest. */
  readonly layouts: ReadonlyArray<Layout>;
}

export interface SearchState {
  /** The best plan so far. It is the same object until a better one is found. */
  readonly plan: Plan;
  /** The share of the work budget that is spent, from 0 to 1. */
  readonly progress: number;
}
