import type { Day, Timestamp } from "@panetally/contracts/days";

export type Chance = {
  /** A whole number, both ends included. */
  readonly between: (least: number, most: number) => number;
  readonly oneIn: (odds: number) => boolean;
  readonly pick: <Item>(items: ReadonlyArray<Item>) => Item;
  readonly id: <Id extends string>() => Id;
  /** Near noon UTC, which is on that day almost everywhere. */
  readonly momentOn: (day: Day) => Timestamp;
};

/** Goes round the list as often as it takes. */
export const nth = <Item>(items: ReadonlyArray<Item>, index: number): Item =>
  items[index % items.length] as Item;

const MODULUS = 2 ** 31 - 1;

/** The same seed gives the same draws: this is Park and Miller's generator. */
export const chanceFrom = (seed: number): Chance => {
  let state = 1 + (seed % (MODULUS - 1));
  const draw = () => (state = (state * 48_271) % MODULUS);
  const between = (least: number, most: number) => least + (draw() % (most - least + 1));
  const hex = (width: number) => draw().toString(16).padStart(8, "0").slice(-width);
  return {
    between,
    oneIn: (odds) => between(1, odds) === 1,
    pick: (items) => nth(items, draw()),
    id: <Id extends string>() =>
      `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}` as Id,
    momentOn: (day) => `${day}T${between(11, 13)}:${between(10, 59)}:00.000Z`,
  };
};
