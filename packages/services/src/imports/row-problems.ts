import type { ColumnRole, ImportKind } from "@panetally/contracts/imports/columns";
import type { Checked } from "@panetally/contracts/validation";
import type { Localizer } from "@panetally/i18n/localizer";
import { isTotalLabel } from "@panetally/i18n/match-heading";
import { describeProblem, type FieldProblem } from "@panetally/i18n/problem-text";

import { isFormulaError, type ImportRow } from "./table";

/** Why a row is not imported. */
export type RowProblem =
  | { readonly code: "unreadable" | "noName" | "extraCells" | "total" | "noPrice" }
  | { readonly code: "otherUnit"; readonly unit: string }
  | { readonly code: "otherPrice"; readonly rowNumber: number }
  | { readonly code: "roundedPhone"; readonly text: string }
  | {
      readonly code: "field";
      readonly role: ColumnRole;
      readonly text: string;
      readonly issue: FieldProblem;
    };

export type RowResult<Input> =
  | { readonly ok: true; readonly value: Input }
  | { readonly ok: false; readonly name: string; readonly problem: RowProblem };

export type RowReader<Input> = (row: ImportRow) => RowResult<Input>;

const MAX_QUOTED_LENGTH = 40;

export const shortenText = (text: string): string =>
  text.length > MAX_QUOTED_LENGTH
    ? `${Array.from(text.slice(0, 2 * MAX_QUOTED_LENGTH))
        .slice(0, MAX_QUOTED_LENGTH)
        .join("")}…`
    : text;

const ROLE_LABELS = {
  name: "inventory.name",
  givenName: "import.roles.givenName",
  familyName: "import.roles.familyName",
  company: "import.roles.company",
  phone: "clients.phone",
  email: "clients.email",
  address: "clients.address",
  taxNumber: "clients.taxNumber",
  notes: "common.notes",
  unit: "inventory.unit",
  quantity: "inventory.quantity",
  unitCost: "inventory.unitCost",
  lowStockThreshold: "inventory.threshold",
  code: "document.code",
  unitPrice: "products.sellingPrice",
} as const;

export function getRoleLabel(kind: ImportKind, role: ColumnRole, { t }: Localizer): string {
  if (kind === "client" && role === "name") return t("clients.name");
  return t(kind === "product" && role === "unitCost" ? "products.cost" : ROLE_LABELS[role]);
}

export function describeRowProblem(
  kind: ImportKind,
  problem: RowProblem,
  localizer: Localizer,
): string {
  const { t, format } = localizer;
  if (problem.code === "noPrice") return t("products.import.noPrice");
  if (problem.code === "otherUnit")
    return t("products.import.otherUnit", { unit: format.unit(problem.unit) });
  if (problem.code === "otherPrice")
    return t("products.import.otherPrice", { number: format.count(problem.rowNumber) });
  if (problem.code === "roundedPhone")
    return t("import.problems.roundedPhone", { value: problem.text });
  if (problem.code !== "field") return t(`import.problems.${problem.code}`);
  const { issue } = problem;
  const cell = {
    field: getRoleLabel(kind, problem.role, localizer),
    value: shortenText(problem.text),
  };
  if (issue.code === "notANumber" || issue.code === "ambiguous")
    return t(`import.problems.${issue.code}`, cell);
  return t("import.problems.invalid", { ...cell, reason: describeProblem(issue, localizer) });
}

/** Turns the first of a row's validation issues into its problem. `texts` has the value of each field. */
export function toRowResult<Input>(
  checked: Checked<Input>,
  texts: Partial<Record<ColumnRole, string>> & { readonly name: string },
): RowResult<Input> {
  if (checked.ok) return checked;
  const [issue = { path: "name", code: "invalid" }] = checked.validationIssues;
  const role = issue.path as ColumnRole;
  return {
    ok: false,
    name: texts.name,
    problem: { code: "field", role, text: texts[role] ?? "", issue },
  };
}

/** Null for a name that a record can have. */
export function findNameProblem(name: string): RowProblem | null {
  if (!/[\p{L}\p{N}]/u.test(name) || isFormulaError(name)) return { code: "noName" };
  return isTotalLabel(name) ? { code: "total" } : null;
}
