import { type Money, type Quantity, THOUSANDTHS } from "../numbers";
import type { Direction } from "./inputs";
import { calculateWholeRemoval, type Rack } from "./rack";
import { convertWholeQuantity, toUnitCost } from "./whole-stock";

type Change = {
  readonly direction: Direction;
  readonly delta: Quantity;
  readonly unitCost: Money | null;
};

/** Converts a change that is typed in sheets or bars, with the price of one, to the material's unit. */
export const convertWholeChange = (rack: Rack, { direction, delta, unitCost }: Change): Change => ({
  direction,
  delta:
    direction === "remove" && delta % THOUSANDTHS === 0
      ? calculateWholeRemoval(rack, delta / THOUSANDTHS)
      : convertWholeQuantity(rack.stock, delta),
  unitCost: unitCost && toUnitCost(rack.stock, unitCost),
});

/** The material's quantity after a count of `wholeQuantity` sheets or bars. The offcuts stay. */
export const convertWholeRecount = (rack: Rack, wholeQuantity: Quantity): Quantity =>
  convertWholeQuantity(rack.stock, wholeQuantity) + rack.offcutQuantity;
