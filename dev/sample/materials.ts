import type { Timestamp } from "@panetally/contracts/days";
import { THOUSANDTHS, type Money } from "@panetally/contracts/numbers";
import type { Material } from "@panetally/contracts/stock/records";

import { nth, type Chance } from "./chance";
import { counted, type Measured, type Survey } from "./trades";

export const GLASS_SUPPLIER = "Sample Glassworks";

export type Shelf = {
  readonly names: ReadonlyArray<string>;
  readonly finishes: ReadonlyArray<string>;
  readonly unit: string;
  readonly cost: Money;
  readonly threshold: number;
  /** The usual size of a purchase, in `unit`. */
  readonly lotSize: number;
  readonly supplier: string;
  /** Bought over the counter, without an order. */
  readonly isCollected?: boolean;
  readonly needed: (survey: Survey, chance: Chance) => Measured;
};

export const SHELVES: ReadonlyArray<Shelf> = [
  {
    names: [
      "Float glass 6 mm",
      "Tempered glass 10 mm",
      "Laminated glass 8.8 mm",
      "Low-E glass 4 mm",
    ],
    finishes: ["clear", "frosted", "gray"],
    unit: "m2",
    cost: 6800,
    threshold: 10,
    lotSize: 14,
    supplier: GLASS_SUPPLIER,
    needed: ({ area }) => area,
  },
  {
    names: ["Casement profile", "U-channel 20 mm", "Sliding track", "Glazing bead"],
    finishes: ["white", "black", "anodized"],
    unit: "m",
    cost: 1300,
    threshold: 24,
    lotSize: 36,
    supplier: "Example Extrusions",
    needed: ({ edge }) => edge,
  },
  {
    names: ["Neutral silicone", "Sanitary silicone", "Structural sealant", "Mirror adhesive"],
    finishes: ["clear", "white", "black"],
    unit: "tube",
    cost: 750,
    threshold: 6,
    lotSize: 24,
    supplier: "Sample Sealants",
    isCollected: true,
    needed: (_, chance) => counted(chance.between(1, 3)),
  },
  {
    names: ["Wedge gasket", "Glazing tape", "Brush seal", "Backer rod"],
    finishes: ["black", "white", "gray"],
    unit: "m",
    cost: 110,
    threshold: 40,
    lotSize: 100,
    supplier: "Sample Sealants",
    isCollected: true,
    needed: ({ edge }) => counted(Math.ceil(edge.quantity / THOUSANDTHS) + 2),
  },
  {
    names: ["Hinge pair", "Handle and lock", "Glass clamps", "Roller pair"],
    finishes: ["chrome", "black", "brushed"],
    unit: "set",
    cost: 2800,
    threshold: 4,
    lotSize: 12,
    supplier: "Example Hardware",
    needed: (_, chance) => counted(chance.between(1, 2)),
  },
];

/** The materials go round the shelves. Each starts empty. */
export const sampleMaterial = (chance: Chance, index: number, updatedAt: Timestamp): Material => {
  const { names, finishes, unit, cost, threshold } = nth(SHELVES, index);
  const place = Math.floor(index / SHELVES.length);
  const series = Math.floor(place / (names.length * finishes.length));
  return {
    id: chance.id(),
    name: `${nth(names, place)}, ${nth(finishes, place)}${series > 0 ? `, series ${series}00` : ""}`,
    unit,
    quantity: 0,
    unitCost: Math.round((cost * chance.between(80, 120)) / 500) * 5,
    lowStockThreshold: threshold * THOUSANDTHS,
    isBoughtToOrder: false,
    stockSize: null,
    archivedAt: null,
    updatedAt,
  };
};
