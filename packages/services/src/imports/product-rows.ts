import type { ColumnRole } from "@panetally/contracts/imports/columns";
import { ProductRow } from "@panetally/contracts/products/inputs";
import { createValidator } from "@panetally/contracts/validation";
import type { Localizer } from "@panetally/i18n/localizer";
import { createPriceUnitMatcher, splitPerUnit } from "@panetally/i18n/unit-names";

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

const PRICE_ROLES = ["unitPrice", "unitCost"] as const;
type PriceRole = (typeof PRICE_ROLES)[number];

/** An empty cell is null, so that it leaves a stored product's value alone. */
export function createProductRowReader(
  table: ImportTable,
  localizer: Localizer,
): RowReader<ProductRow> {
  const validate = createValidator(ProductRow);
  const matchUnit = createPriceUnitMatcher(localizer.language);
  const getCell = (row: ImportRow | undefined, role: ColumnRole): ImportCell =>
    row?.cells[table.roles.indexOf(role)] ?? "";

  // "Price per m²" or "Price (m²)"
  const headingUnit = PRICE_ROLES.map((role) => {
    const heading = table.hasHeadings ? getCellText(getCell(table.rows[0], role)) : "";
    const remark = /\(([^()]*)\)/.exec(heading.normalize("NFKC"))?.[1] ?? "";
    return [remark, splitPerUnit(remark).unit, splitPerUnit(heading).unit].map(matchUnit);
  })
    .flat()
    .find(Boolean);

  /** Splits off the unit of "45.00/m²", unless the unit column says otherwise. */
  function readPriceCell(row: ImportRow, role: PriceRole): { amount: ImportCell; unit?: string } {
    const cell = getCell(row, role);
    // A dash stands for no price here, not for 0.
    if (/^\p{Sc}?\s*\p{Pd}$/u.test(getCellText(cell))) return { amount: "" };
    const { subject, unit: suffix } = splitPerUnit(getCellText(cell));
    const unit = matchUnit(suffix);
    const unitText = getCellText(getCell(row, "unit"));
    const isConsistent = unitText === "" || matchUnit(unitText) === unit;
    return unit !== undefined && isConsistent ? { amount: subject, unit } : { amount: cell };
  }

  function readUnit(row: ImportRow): string | null {
    const text = getCellText(getCell(row, "unit"));
    if (text !== "") return matchUnit(text) ?? text;
    const cellUnit = PRICE_ROLES.map((role) => readPriceCell(row, role).unit).find(Boolean);
    return cellUnit ?? headingUnit ?? null;
  }

  const decimalMark = findDecimalMark(
    listDataRows(table).flatMap((row) =>
      PRICE_ROLES.map((role) => readPriceCell(row, role).amount),
    ),
  );

  return (row) => {
    const name = joinNameCells(table, row);
    const nameProblem = findNameProblem(name);
    if (nameProblem !== null) return { ok: false, name, problem: nameProblem };
    const prices: Record<PriceRole, number | null> = { unitPrice: null, unitCost: null };
    for (const role of PRICE_ROLES) {
      const { amount } = readPriceCell(row, role);
      const parsed = parseCellNumber(amount, "money", decimalMark, localizer);
      if (!parsed.ok) {
        const limit = localizer.numbers.decimals("money");
        const issue = { path: role, code: parsed.problem, limit };
        const text = getCellText(getCell(row, role));
        return { ok: false, name, problem: { code: "field", role, text, issue } };
      }
      prices[role] = parsed.value;
    }
    const [code, unit] = [getCellText(getCell(row, "code")), readUnit(row)];
    return toRowResult(validate({ name, code: code || null, unit, ...prices }), {
      name,
      code,
      unit: unit ?? "",
    });
  };
}
