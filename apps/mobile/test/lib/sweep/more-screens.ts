import { fillAll } from "../steps";
import type { Books } from "./large-books";
import type { Tour } from "./tour";

export async function inspectMoreTab(
  { app, see, visit, inspectOverlay, dismiss }: Tour,
  books: Books,
) {
  await visit("expenses", "/more/expenses");
  await inspectOverlay("month-filter", "filter-month");
  await see("categories", "action-categories");
  await inspectOverlay("category", "row");
  await see("new-expense", "back", "add");
  await inspectOverlay("category-picker", "field-categoryId");
  await see("edit-expense", "back", "row");
  await inspectOverlay("delete-expense", "action-delete");

  await visit("purchase-expense", books.receiptExpense);
  await see("receipt", "photo");
  await app.tap("close");
  await visit("reports", "/more/reports");
  await see("periods", "field-year");
  await inspectOverlay("tax-year", "option-taxYear");
  await inspectOverlay("two-dates", "option-custom");
  await see("quarter", "option-quarter");
  await inspectOverlay("export", "action-export");
  await see("figure-rows", "figure-profit");

  await visit("recovery", "/more/settings/recovery");
  await visit("settings", "/more/settings");
  for (const opener of [
    "field-language",
    "field-theme",
    "open-country",
    "open-currency",
    "open-terms",
    "open-numbering",
  ]) {
    await inspectOverlay(opener.split("-")[1]!, opener);
  }
  await see("taxes", "open-taxes");
  await see("tax", "row");
  await inspectOverlay("delete-tax", "action-delete");
  await dismiss();
  await app.id("row").first().waitFor();
  await app.tap("close");
  await see("pages", "open-pages");
  await see("business", "back", "open-business");
  await fillAll(app, { name: "" });
  await see("saved", "save");
  await app.navigate(books.invoice("draft"));
  await see("business-name", "action-sharePdf");
  await fillAll(app, { name: "Clear View" });
  await app.tap("save");
  await app.id("confirm").waitFor();
  await see("mark-sent");
  await app.tap("cancel");
}
