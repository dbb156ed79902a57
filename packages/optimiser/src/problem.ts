/** Every length is a safe integer, in one unit of the caller's choice. */
export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Demand extends Size {
  readonly count: number;
}

/** A bar is a rectangle of height 1 whose length is its `width`. This holds for its pieces and offcuts too. */
export interface Problem {
  readonly shape: "sheet" | "bar";
  /** The size of whole stock, of which there is no limit. */
  readonly stock: Size;
  /** Each can be used once. They have clean edges, so `trim` does not apply. */
  readonly offcuts: ReadonlyArray<Size>;
  readonly demands: ReadonlyArray<Demand>;
  /** The width that a cut removes. */
  readonly kerf: number;
  /** Lost at each edge of a whole sheet and at both ends of a whole bar, including that cut's kerf. */
  readonly trim: number;
  /** Both parts that a cut leaves are at least this wide. With 0, a kerf may run off the edge. 0 for a bar. */
  readonly minimumStrip: number;
  /** False for a bar. */
  readonly canRotate: boolean;
  /** A remnant is kept if a piece of this size fits in it, in either direction. */
  readonly minimumOffcut: Size;
}

/** "high" does ten times the work of "default". */
export type Effort = "default" | "high";
