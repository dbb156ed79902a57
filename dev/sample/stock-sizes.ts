import { calculateOffcutQuantity, createCodeSequence } from "@panetally/contracts/cutting/offcuts";
import type { Offcut } from "@panetally/contracts/cutting/records";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { SIDE_SCALE, type Material, type StockSize } from "@panetally/contracts/stock/records";
import {
  type CutMaterial,
  getStockShape,
  getWholeStock,
  type StockShape,
} from "@panetally/contracts/stock/whole-stock";

import type { Chance } from "./chance";

const toSides = (sidesMm: ReadonlyArray<number>) => sidesMm.map((side) => side * SIDE_SCALE);

export const SHEET: StockSize = {
  measure: "mm",
  sides: toSides([3210, 2250]),
  wholeQuantity: THOUSANDTHS,
  kerf: 0,
  trim: 10 * SIDE_SCALE,
  minimumOffcut: toSides([300, 300]),
  minimumStrip: 20 * SIDE_SCALE,
  canRotate: true,
};

const BAR: StockSize = {
  measure: "mm",
  sides: toSides([6000]),
  wholeQuantity: THOUSANDTHS,
  kerf: 4 * SIDE_SCALE,
  trim: 10 * SIDE_SCALE,
  minimumOffcut: toSides([500]),
  minimumStrip: 0,
  canRotate: false,
};

const OFFCUT_SIDES_MM: Readonly<Record<StockShape, ReadonlyArray<ReadonlyArray<number>>>> = {
  sheet: [
    [1240, 810],
    [900, 460],
    [1520, 380],
    [640, 520],
  ],
  bar: [[2140], [1380], [905], [620]],
};

/** Profile and glass are cut, but tempered glass cannot be. */
export function addStockSize(material: Material): Material {
  if (/^(Float|Laminated|Low-E) glass/.test(material.name))
    return { ...material, stockSize: SHEET };
  if (/^(Casement profile|U-channel|Sliding track|Glazing bead)/.test(material.name))
    return { ...material, stockSize: BAR };
  return material;
}

export function createSampleOffcuts(
  chance: Chance,
  materials: ReadonlyArray<CutMaterial>,
): ReadonlyArray<Offcut> {
  const takeCode = createCodeSequence([], chance.between(0, 1000));
  return materials.flatMap((material) =>
    OFFCUT_SIDES_MM[getStockShape(material.stockSize)].map((sidesMm): Offcut => {
      const size = { measure: "mm", sides: toSides(sidesMm) } as const;
      return {
        id: chance.id(),
        materialId: material.id,
        code: takeCode(),
        ...size,
        quantity: calculateOffcutQuantity(getWholeStock(material), size),
      };
    }),
  );
}
