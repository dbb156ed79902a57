import type { Client } from "@panetally/contracts/clients/records";
import type { Day } from "@panetally/contracts/days";
import type { Material } from "@panetally/contracts/stock/records";
import { calculateStockValue } from "@panetally/contracts/stock/value";
import type { Localizer } from "@panetally/i18n/localizer";
import type { ExpenseRow } from "@panetally/persistence/queries/expenses";

import { formatCategoryName } from "../expenses/category-names";
import { createAmountColumns, type ExportTable, type NetAndTax } from "./table";

/** `receiptPaths` has the path in the ZIP of each receipt that goes along, by its stored name. */
export function createExpenseTable(
  localizer: Localizer,
  receiptPaths: ReadonlyMap<string | null, string>,
): ExportTable<ExpenseRow & NetAndTax> {
  const { t } = localizer;
  return {
    fileName: "expenses",
    title: t("common.more.expenses"),
    columns: [
      [t("expenses.date"), "day", ({ date }) => date],
      [t("expenses.category"), "text", ({ category }) => formatCategoryName(category.name, t)],
      [t("expenses.supplier"), "text", ({ supplier }) => supplier],
      [t("jobs.one"), "text", ({ job }) => job?.title ?? null],
      ...createAmountColumns(localizer),
      [t("common.note"), "text", ({ note }) => note],
      [
        t("expenses.receipt.title"),
        "text",
        ({ receiptFileName }) => receiptPaths.get(receiptFileName) ?? null,
      ],
    ],
  };
}

export const createClientTable = ({ t }: Localizer): ExportTable<Client> => ({
  fileName: "clients",
  title: t("common.tabs.clients"),
  columns: [
    [t("clients.name"), "text", ({ name }) => name],
    [t("clients.phone"), "text", ({ phone }) => phone],
    [t("clients.email"), "text", ({ email }) => email],
    [t("clients.address"), "text", ({ address }) => address],
    [t("export.taxNumber"), "text", ({ taxNumber }) => taxNumber],
    [t("common.notes"), "text", ({ notes }) => notes],
  ],
});

export const createStockTable = ({ t, format }: Localizer, today: Day): ExportTable<Material> => ({
  fileName: "stock",
  title: t("export.stock"),
  columns: [
    [t("inventory.material"), "text", ({ name }) => name],
    [t("document.date"), "day", () => today],
    [t("inventory.quantity"), "decimal", ({ quantity }) => quantity],
    [t("inventory.unit"), "text", ({ unit }) => format.unit(unit)],
    [t("inventory.unitCost"), "money", ({ unitCost }) => unitCost],
    [t("inventory.value"), "money", calculateStockValue],
  ],
});
