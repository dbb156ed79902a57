import type { Line } from "@panetally/contracts/billing/records";
import type { JobType } from "@panetally/contracts/jobs/records";
import { THOUSANDTHS, type Money, type Quantity } from "@panetally/contracts/numbers";
import { SIDE_SCALE, type Sizes } from "@panetally/contracts/stock/records";
import { calculateQuantity } from "@panetally/contracts/stock/sizes";

import type { Chance } from "./chance";

type Item = readonly [description: string, price: Money];

type Trade = {
  readonly titles: ReadonlyArray<string>;
  /** A usual pane's width and height, in mm. */
  readonly pane: ReadonlyArray<number>;
  readonly glass: Item;
  readonly frame: Item;
};

export const TRADES: Readonly<Record<JobType, Trade>> = {
  window: {
    titles: ["Kitchen window", "Bedroom windows", "Bay window", "Stairwell window"],
    pane: [900, 1200],
    glass: ["Double-glazed unit, low-E", 16_500],
    frame: ["Casement frame, powder coated", 4200],
  },
  door: {
    titles: ["Front entrance door", "Reglaze the back door", "Glazed side door"],
    pane: [800, 1900],
    glass: ["Laminated safety glass", 17_500],
    frame: ["Door frame and threshold", 5800],
  },
  facade: {
    titles: ["Street-side glazing", "Lobby curtain wall", "Ground floor frontage"],
    pane: [1500, 2600],
    glass: ["Tempered glass, solar control", 23_000],
    frame: ["Mullions and transoms", 7400],
  },
  mirror: {
    titles: ["Bathroom mirror", "Hallway mirror wall", "Closet door mirrors"],
    pane: [1000, 1100],
    glass: ["Silver mirror, polished edges", 12_500],
    frame: ["Mirror J-channel", 1600],
  },
  glassPartition: {
    titles: ["Office partition", "Entrance hall screen", "Frosted room divider"],
    pane: [1000, 2400],
    glass: ["Tempered partition panel", 19_000],
    frame: ["Floor and ceiling channel", 3100],
  },
  railing: {
    titles: ["Balcony railing", "Staircase balustrade", "Terrace wind screen"],
    pane: [1300, 1000],
    glass: ["Tempered laminated panel", 26_000],
    frame: ["Base shoe and handrail", 9500],
  },
  slidingDoor: {
    titles: ["Patio sliding door", "Slider to the deck", "Balcony sliding door"],
    pane: [1100, 2100],
    glass: ["Tempered double-glazed unit", 21_000],
    frame: ["Sliding track and sashes", 6600],
  },
  awning: {
    titles: ["Entrance canopy", "Terrace awning", "Walkway canopy"],
    pane: [1400, 1000],
    glass: ["Laminated canopy glass", 24_000],
    frame: ["Wall profile and gutter", 5200],
  },
  skylight: {
    titles: ["Attic skylight", "New roof light", "Kitchen roof lantern"],
    pane: [900, 1100],
    glass: ["Laminated roof unit", 29_000],
    frame: ["Curb frame and flashing", 6900],
  },
  showerEnclosure: {
    titles: ["Frameless shower", "Corner shower enclosure", "Bath screen"],
    pane: [850, 1950],
    glass: ["Tempered shower glass, coated", 22_000],
    frame: ["Wall channel and seals", 2800],
  },
};

export const REPAIRS: ReadonlyArray<readonly [JobType, string]> = [
  ["window", "Replace a cracked pane"],
  ["window", "Reseal a leaking window"],
  ["door", "Replace broken door glass"],
  ["window", "Storm damage, one pane"],
];

export type Measured = { readonly quantity: Quantity; readonly sizes: Sizes | null };
export type Survey = { readonly area: Measured; readonly edge: Measured };

export const counted = (count: number): Measured => ({
  quantity: count * THOUSANDTHS,
  sizes: null,
});

const measured = (unit: string, millimetres: ReadonlyArray<number>, pieces: number): Measured => {
  const sides = millimetres.map((side) => side * SIDE_SCALE);
  const sizes: Sizes = { measure: "mm", rows: [{ sides, pieces }] };
  return { quantity: calculateQuantity(sizes, unit) ?? 0, sizes };
};

export const surveyOf = (chance: Chance, type: JobType, panes: number): Survey => {
  const sides = TRADES[type].pane.map((side) => side + chance.between(-30, 30) * 5);
  return { area: measured("m2", sides, panes), edge: measured("m", sides.slice(1), panes * 2) };
};

export const lineOf = (
  chance: Chance,
  [description, unitPrice]: Item,
  amount: Measured = counted(1),
  unit: string | null = null,
): Line => ({
  id: chance.id(),
  description,
  unit,
  unitPrice,
  code: null,
  taxParts: null,
  option: null,
  ...amount,
});

export const linesFor = (chance: Chance, type: JobType, survey: Survey): ReadonlyArray<Line> => [
  lineOf(chance, TRADES[type].glass, survey.area, "m2"),
  lineOf(chance, TRADES[type].frame, survey.edge, "m"),
  lineOf(chance, ["Fitting and sealing", 8500], counted(chance.between(3, 6)), "hour"),
  ...(chance.oneIn(3) ? [lineOf(chance, ["Remove and recycle the old glass", 6000])] : []),
];
