import type { ColumnRole } from "@panetally/contracts/imports/columns";
import { MAX_MONEY } from "@panetally/contracts/numbers";
import { NewMaterial } from "@panetally/contracts/stock/inputs";
import { calculateStockValue } from "@panetally/contracts/stock/value";
import { createValidator } from "@panetally/contracts/validation";
import type { Localizer } from "@panetally/i18n/localizer";
import { createUnitMatcher } from "@panetally/i18n/unit-names";

import { findDecimalMark, parseCellNumber } from "./cell-numbers";
import { findNameProblem, toRowResult, type RowReader } from "./row-problems";
import {
  getCellText,
  joinNameCells,
  listDataRows,
  type ImportCell,
  type ImportRow,
  type ImportTable,
} from "./table";

const NUMBER_KINDS = {
  quantity: "quantity",
  unitCost: "money",
  lowStockThreshold: "quantity",
} as const;
const NUMBER_ROLES = ["quantity", "unitCost", "lowStockThreshold"] as const;

// "84.5 m²": the unit starts at the first letter.
const QUANTITY_WITH_UNIT = /^([^\p{L}]*\d)\s*([\p{L}㎡].*)$/u;

/** An empty number is 0, and an empty unit is that of the quantity's heading, or a piece. */
export function createMaterialRowReader(
  table: ImportTable,
  localizer: Localizer,
): RowReader<NewMaterial> {
  const validate = createValidator(NewMaterial);
  const matchUnit = createUnitMatcher(localizer.language);

  const getCell = ({ cells }: ImportRow, role: ColumnRole) =>
    cells[table.roles.indexOf(role)] ?? "";

  // "Quantity (m²)"
  const quantityHeading = table.hasHeadings
    ? getCellText(table.rows[0]?.cells[table.roles.indexOf("quantity")])
    : "";
  const defaultUnit = matchUnit(/\(([^()]*)\)/.exec(quantityHeading)?.[1] ?? "") ?? "piece";

  /** Splits off a unit that follows the quantity, unless the unit column says otherwise. */
  function readQuantityAndUnit(row: ImportRow): { quantity: ImportCell; unit: string } {
    const [quantity, unitText] = [getCell(row, "quantity"), getCellText(getCell(row, "unit"))];
    const unit = matchUnit(unitText) ?? unitText;
    const [, amount = "", suffix = ""] = QUANTITY_WITH_UNIT.exec(getCellText(quantity)) ?? [];
    const suffixUnit = matchUnit(suffix);
    if (suffixUnit !== undefined && (unit === "" || unit === suffixUnit))
      return { quantity: amount, unit: suffixUnit };
    return { quantity, unit: unit || defaultUnit };
  }

  const decimalMark = findDecimalMark(
    listDataRows(table).flatMap((row) => NUMBER_ROLES.map((role) => getCell(row, role))),
  );

  return (row) => {
    const name = joinNameCells(table, row);
    const nameProblem = findNameProblem(name);
    if (nameProblem !== null) return { ok: false, name, problem: nameProblem };
    const { quantity, unit } = readQuantityAndUnit(row);
    const numbers = { quantity: 0, unitCost: 0, lowStockThreshold: 0 };
    for (const role of NUMBER_ROLES) {
      const cell = role === "quantity" ? quantity : getCell(row, role);
      const parsed = parseCellNumber(cell, NUMBER_KINDS[role], decimalMark, localizer);
      if (!parsed.ok) {
        const issue = {
          path: role,
          code: parsed.problem,
          limit: localizer.numbers.decimals(NUMBER_KINDS[role]),
        };
        return {
          ok: false,
          name,
          problem: { code: "field", role, text: getCellText(cell), issue },
        };
      }
      numbers[role] = parsed.value ?? 0;
    }
    if (calculateStockValue(numbers) > MAX_MONEY) {
      const issue = { path: "quantity", code: "tooLarge" } as const;
      return {
        ok: false,
        name,
        problem: { code: "field", role: "quantity", text: getCellText(quantity), issue },
      };
    }
    return toRowResult(validate({ name, unit, ...numbers }), { name, unit });
  };
}
