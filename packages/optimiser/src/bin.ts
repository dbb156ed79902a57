import type { Gap } from "./gaps";
import type { Pattern } from "./pattern";
import type { Source, Tree } from "./tree";

/** A source and its pieces. A change makes a new bin, so `gaps` and `pattern` are caches. */
export interface Bin {
  readonly source: Source;
  readonly tree: Tree | null;
  readonly freeArea: number;
  gaps: ReadonlyArray<Gap> | null;
  pattern: Pattern | null;
}

export function createBin(source: Source, tree: Tree | null): Bin {
  const freeArea = tree ? source.area - tree.area : source.area;
  return { source, tree, freeArea, gaps: null, pattern: null };
}

export function isWholeStock(bin: Bin): boolean {
  return bin.source.offcutIndex === null;
}
