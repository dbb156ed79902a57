import { readdirSync } from "node:fs";
import { join } from "node:path";

import type { Language } from "@panetally/contracts/languages";
import { expect } from "vitest";

import type { App } from "../app";
import { chooseBackup, restoreBackup, sampleZip } from "../backup";
import { fillAll } from "../steps";
import { largeBooks, TODAY } from "./large-books";

export const SMALL_PHONE = {
  viewport: { width: 320, height: 720 },
  clock: `${TODAY}T12:00:00Z`,
  reducedMotion: "reduce",
  timeout: 15 * 60_000,
} as const;

type Books = ReturnType<typeof largeBooks>;
type Tour = ReturnType<typeof tourOf>;

const tourOf = (app: App, inspect: (name: string) => Promise<void>) => {
  const see = async (name: string, ...taps: string[]) => {
    for (const testId of taps) await app.tap(testId);
    await app.settle();
    await inspect(name);
  };
  const dismiss = () => app.page.keyboard.press("Escape");
  return {
    app,
    see,
    dismiss,
    visit: async (name: string, path: string) => {
      await app.open(path);
      await see(name);
    },
    /** Opens a sheet or a dialog, and closes it again. */
    peek: async (name: string, testId: string) => {
      await see(name, testId);
      await dismiss();
    },
  };
};

async function emptyApp({ see, visit }: Tour) {
  await visit("first-run", "/");
  for (const tab of ["jobs", "clients", "inventory", "more"])
    await see(`empty-${tab}`, `tab-${tab}`);
  await see("empty-invoices", "open-invoices");
  await see("empty-expenses", "back", "open-expenses");
  await see("empty-reports", "back", "open-reports");
  await visit("not-found", "/nowhere");
}

async function restoring({ app, see }: Tour, { business }: Books) {
  const zip = await sampleZip(business, TODAY);
  await app.open("/more/settings");
  await chooseBackup(app, zip.subarray(0, 2000));
  await app.id("error").waitFor();
  await see("restore-refused");
  await chooseBackup(app, zip);
  await app.id("confirm").waitFor();
  await see("restore-confirmation");
  await app.tap("cancel");
  await restoreBackup(app, zip);
}

async function clientsAndJobs({ see, visit, peek, dismiss }: Tour, books: Books) {
  await see("dashboard");
  await see("clients", "tab-clients");
  await see("new-client", "add", "save");
  await see("jobs", "back", "tab-jobs");
  await peek("job-status-filter", "filter-status");
  await peek("job-type-filter", "filter-type");
  await see("new-job", "add");
  await see("client-picker", "field-clientId");
  await see("client-sheet", "add");

  await visit("client", books.client);
  await peek("client-in-use", "action-delete");
  await see("edit-client", "action-edit");

  await visit("job", books.busyJob);
  await peek("delete-job", "action-delete");
  await peek("replace-cost", "action-takeAsActualCost");
  await peek("photo-source", "action-addPhoto");
  await see("photo-viewer", "photo");
  await peek("caption", "action-edit");
  await peek("delete-photo", "action-delete");
  await dismiss();
  await see("edit-job", "action-edit");
}

async function billing({ app, see, visit, peek, dismiss }: Tour, books: Books) {
  await visit("quoted-job", books.quotedJob);
  await peek("answer", "action-next");
  await visit("quote", `${books.quotedJob}/quote`);
  await peek("deposit", "action-askDeposit");
  await peek("cancel-job", "action-declineQuote");
  await see("quote-editor", "action-edit", "option-fixed");
  await peek("remove-line", "action-removeLine");
  await fillAll(app, { note: "Frosted" });
  await see("discard", "back");

  await app.open(books.busyJob);
  await see("new-invoice", "action-createInvoice");
  await peek("materials-used", "action-addMaterialsUsed");
  await see("job-picker", "field-jobId");
  await see("job-sheet", "add");
  await dismiss();

  await visit("invoices", "/more/invoices");
  await see("invoice-filter", "filter-status");
  await visit("draft-invoice", books.invoice("draft"));
  await peek("delete-invoice", "action-delete");
  await see("invoice-editor", "action-edit");
  await visit("overdue-invoice", books.invoice("overdue"));
  await see("mark-paid", "action-markPaid");
  await visit("paid-invoice", books.invoice("paid"));
  await see("revert", "action-revert");
}

async function stock({ app, see, visit, peek, dismiss }: Tour, { busyJob, glass }: Books) {
  await visit("inventory", "/inventory");
  await see("low-stock", "low-banner");
  await see("new-material", "add");
  await see("units", "field-unit");
  await see("other-unit", "action-otherUnit");

  await visit("material", `/inventory/${glass.id}`);
  await peek("archive", "action-archive");
  await see("adjust-stock", "action-adjustStock");
  await see("correct-stock", "option-correction");
  await visit("edit-material", `/inventory/${glass.id}/edit`);

  await app.open(busyJob);
  await see("edit-usage", "usage");
  await peek("delete-usage", "action-delete");
  await dismiss();
  await see("usage", "action-addUsage");
  await see("material-picker", "field-materialId");
  await peek("material-sheet", "add");
  await app.fill("search", glass.name);
  await app.tap(`option-${glass.id}`);
  await fillAll(app, { quantity: "900" });
  await see("not-enough-stock");
  await peek("purchase", "action-recordPurchase");
  await see("sizes", "action-sizes", "option-in", "action-addSize");
}

async function more({ app, see, visit, peek }: Tour, books: Books) {
  await visit("expenses", "/more/expenses");
  await peek("month-filter", "filter-month");
  await see("categories", "action-categories");
  await peek("category", "row");
  await see("new-expense", "back", "add");
  await peek("category-picker", "field-categoryId");
  await see("edit-expense", "back", "row");
  await peek("delete-expense", "action-delete");

  await visit("reports", "/more/reports");
  await peek("years", "field-year");

  await visit("settings", "/more/settings");
  for (const opener of [
    "field-language",
    "field-theme",
    "open-currency",
    "open-terms",
    "open-numbering",
  ]) {
    await peek(opener.split("-")[1]!, opener);
  }
  await see("business", "open-business");
  await fillAll(app, { name: "" });
  await see("saved", "save");
  await app.open(books.invoice("draft"));
  await see("business-name", "action-sharePdf");
}

const routes = readdirSync(join(import.meta.dirname, "../../../app"), { recursive: true })
  .map((file) => `/${String(file).replaceAll("\\", "/")}`)
  .filter((file) => /\/[^_+/][^/]*\.tsx$/.test(file) && file !== "/index.tsx")
  .map((file) => file.replace(/\/\(\w+\)|\/index|\.tsx$/g, ""));

/** Opens every screen and sheet. Fails on what `faultsOf` finds, and on a route that it missed. */
export async function sweep(
  app: App,
  language: Language,
  faultsOf: (screen: string) => Promise<string[]>,
) {
  const faults: string[] = [];
  const seen = new Set<string>();
  const tour = tourOf(app, async (screen) => {
    seen.add(new URL(app.page.url()).pathname.replace(/[\da-f-]{36}/, "[id]"));
    faults.push(...(await faultsOf(screen)).map((fault) => `${screen}: ${fault}`));
  });
  const books = largeBooks(language);
  for (const part of [emptyApp, restoring, clientsAndJobs, billing, stock, more])
    await part(tour, books);
  expect(faults).toEqual([]);
  expect(routes.filter((route) => !seen.has(route))).toEqual([]);
}
