import type { Model } from "./model";
import { canYield, type PieceType, type Source } from "./tree";

const FIT_WORK = 12;
const SCAN_WORK = 5;

/** Returns the smallest offcut that can yield a piece of `type`, among those that `isFree` accepts. */
export function findOffcut(
  { context, offcuts }: Model,
  type: PieceType,
  isFree: (offcut: Source) => boolean,
): Source | undefined {
  if (type.offcuts === null) {
    context.work += offcuts.length * FIT_WORK;
    type.offcuts = offcuts.filter((offcut) => offcut.area >= type.area && canYield(offcut, type));
  }
  for (let index = 0; index < type.offcuts.length; index++) {
    context.work += SCAN_WORK;
    const offcut = type.offcuts[index] as Source;
    if (isFree(offcut)) return offcut;
  }
  return undefined;
}
