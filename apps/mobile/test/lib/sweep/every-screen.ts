import type { Language } from "@panetally/contracts/languages";
import { expect } from "vitest";

import type { App } from "../app";
import { chooseBackup } from "../backup";
import { getRoute, ROUTES } from "../routes";
import { fillAll } from "../steps";
import { inspectCutting } from "./cutting-screens";
import { largeBooks, TODAY, type Books } from "./large-books";
import { inspectOrders } from "./order-screens";
import { inspectProductScreens } from "./product-screens";
import {
  inspectBackups,
  inspectBlockedStartup,
  inspectCrash,
  inspectDamagedDatabase,
  inspectStartupFailure,
  installEmptyDatabase,
} from "./recovery-screens";
import { captureScreen } from "./screenshots";
import { inspectSurvey } from "./survey-screens";
import { createTour, type Tour } from "./tour";

async function inspectEmptyApp({ app, see, visit }: Tour) {
  await app.open();
  await app.id("figure-owed").waitFor();
  await see("first-run");
  await see("first-run-tax", "field-chargesTax");
  await see("countries", "field-region");
  await app.tap("close");
  for (const tab of ["jobs", "clients", "inventory", "more"])
    await see(`empty-${tab}`, `tab-${tab}`);
  await see("empty-quotes", "open-quotes");
  await see("empty-invoices", "back", "open-invoices");
  await see("empty-expenses", "back", "open-expenses");
  await see("empty-reports", "back", "open-reports");
  await see("empty-products", "back", "open-products");
  await see("empty-orders", "back", "open-orders");
  await visit("not-found", "/nowhere");
}

async function inspectClientsAndJobs({ see, visit, inspectOverlay, dismiss }: Tour, books: Books) {
  await see("dashboard");
  await see("clients", "tab-clients");
  await see("new-client", "add", "save");
  await see("jobs", "back", "tab-jobs");
  await inspectOverlay("job-status-filter", "filter-status");
  await inspectOverlay("job-type-filter", "filter-type");
  await see("new-job", "add");
  await see("client-picker", "field-clientId");
  await see("client-sheet", "add");

  await visit("client", books.client);
  await inspectOverlay("client-in-use", "action-delete");
  await see("edit-client", "action-edit");

  await visit("job", books.busyJob);
  await inspectOverlay("delete-job", "action-delete");
  await inspectOverlay("replace-cost", "action-takeAsActualCost");
  await inspectOverlay("photo-source", "action-addPhoto");
  await see("photo-viewer", "photo");
  await inspectOverlay("caption", "action-edit");
  await inspectOverlay("delete-photo", "action-delete");
  await dismiss();
  await see("edit-job", "action-edit");
}

async function inspectBilling({ app, see, visit, inspectOverlay, dismiss }: Tour, books: Books) {
  await visit("quoted-job", books.quotedJob);
  await inspectOverlay("answer", "action-next");
  await visit("quote", `${books.quotedJob}/quote`);
  await inspectOverlay("deposit", "action-askDeposit");
  await app.tap("action-signQuote");
  await app.id("signature-pad").waitFor();
  await see("signing");
  await app.tap("close");
  await inspectOverlay("preview", "action-preview");
  await inspectOverlay("cancel-job", "action-declineQuote");
  await see("quote-editor", "action-edit", "option-fixed");
  await see("open-line", "folded-line");
  await see("line-menu", "action-more");
  await inspectOverlay("line-product-sheet", "action-saveProduct");
  await see("product-picker", "action-more", "action-pickProduct");
  await dismiss();
  await see("line-tax", "action-more", "action-lineTax");
  await inspectOverlay("remove-line", "action-removeLine");
  await see("document-details", "action-moreDetails", "action-addField");
  await fillAll(app, { note: "Frosted" });
  await see("discard", "back");
  await app.tap("confirm");

  await app.navigate(books.busyJob);
  await see("new-invoice", "action-createInvoice");
  await inspectOverlay("materials-used", "action-addMaterialsUsed");
  await see("job-picker", "field-jobId");
  await see("job-sheet", "add");
  await dismiss();

  await visit("invoices", "/more/invoices");
  await see("invoice-filter", "filter-status");
  await visit("draft-invoice", books.invoice("draft"));
  await inspectOverlay("delete-invoice", "action-delete");
  await see("invoice-editor", "action-edit");
  await visit("overdue-invoice", books.invoice("overdue"));
  await see("mark-paid", "action-markPaid");
  await visit("paid-invoice", books.invoice("paid"));
  await inspectOverlay("revert", "action-revert");
}

async function inspectPayments(
  { app, see, visit, inspectOverlay, dismiss }: Tour,
  { partPaidInvoice, creditedInvoice }: Books,
) {
  await visit("quotes", "/more/quotes");
  await visit("part-paid-invoice", `/more/invoices/${partPaidInvoice.id}`);
  await see("invoice-menu", "action-more");
  await inspectOverlay("cancel-invoice", "action-cancelInvoice");
  await app.tap("action-more");
  await inspectOverlay("refund", "action-refund");
  await app.tap("action-more");
  await inspectOverlay("credit-note", "action-creditNote");
  await app.tap("action-more");
  await inspectOverlay("write-off", "action-writeOff");
  await see("payment-menu", "payment");
  await inspectOverlay("delete-payment", "action-delete");
  await see("final-invoice-editor", "action-edit");
  await visit("part-paid-job", `/jobs/${partPaidInvoice.jobId}`);
  await visit("owing-client", `/clients/${partPaidInvoice.clientId}`);
  await inspectOverlay("client-payment", "action-recordPayment");
  await inspectOverlay("statement", "action-statement");
  await visit("credited-invoice", creditedInvoice);
  await see("void-credit-note", "credit-note", "action-void");
  await dismiss();
}

async function inspectStock(
  { app, see, visit, inspectOverlay, dismiss }: Tour,
  { busyJob, glass }: Books,
) {
  await visit("inventory", "/inventory");
  await see("low-stock", "low-banner");
  await see("new-material", "add");
  await see("units", "field-unit");
  await see("other-unit", "action-otherUnit");

  await visit("material", `/inventory/${glass.id}`);
  await inspectOverlay("archive", "action-archive");
  await see("adjust-stock", "action-adjustStock");
  await fillAll(app, { delta: "600", unitCost: "9000000" });
  await see("priced-purchase");
  await see("correct-stock", "option-correction");
  await see("recount", "option-recount");
  await app.tap("close");
  await app.tap("confirm");
  await visit("edit-material", `/inventory/${glass.id}/edit`);

  await app.navigate(busyJob);
  await see("edit-usage", "usage");
  await inspectOverlay("delete-usage", "action-delete");
  await dismiss();
  await see("usage", "action-addUsage");
  await see("material-picker", "field-materialId");
  await inspectOverlay("material-sheet", "add");
  await app.fill("search", glass.name);
  await app.waitForIdle();
  await app.tap(`option-${glass.id}`);
  await fillAll(app, { quantity: "900" });
  await app.id("action-recordPurchase").waitFor();
  await see("not-enough-stock");
  await inspectOverlay("purchase", "action-recordPurchase");
  for (const testId of ["action-sizes", "action-addSize", "option-in"]) await app.tap(testId);
  await see("sizes");
}

async function inspectMoreTab({ app, see, visit, inspectOverlay, dismiss }: Tour, books: Books) {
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

async function inspectDiary({ app, see, inspectOverlay, dismiss }: Tour, { busyJob }: Books) {
  await app.navigate("/jobs");
  await see("week", "option-week");
  await inspectOverlay("book-visit", `day-${TODAY}`);
  await app.tap("option-list");
  await app.navigate(busyJob);
  await inspectOverlay("message", "action-message");
  await see("visit-menu", "visit");
  await inspectOverlay("edit-visit", "action-edit");
  await app.tap("visit");
  await inspectOverlay("delete-visit", "action-delete");
  await app.tap("action-signJob");
  await app.id("signature-pad").waitFor();
  await see("job-signing");
  await dismiss();
}

async function inspectImport({ app, see, visit }: Tour) {
  await visit("import-without-file", "/clients/import");
  await app.navigate("/inventory");
  await chooseBackup(
    app,
    Buffer.from(
      "Name,Quantity,Cost,Shelf\nMirror 3 mm,12,1250000,A\nmirror 3mm,1,1,B\nPutty,some,4,C",
    ),
    "action-import",
  );
  await app.id("confirm").waitFor();
  await see("import-preview");
}

const inspectPriceList = (tour: Tour, books: Books) => inspectProductScreens(tour, books.glass.id);

function inspectGlassOrder(tour: Tour, { business: { lists } }: Books) {
  const jobId = lists.opening.findLast(({ style }) => style === "pane")!.jobId;
  return inspectOrders(tour, jobId);
}

type SweepOptions = {
  readonly language: Language;
  /** The subdirectory of `.cache/screenshots/sweep` that `SWEEP_SCREENSHOTS=1` fills. */
  readonly screenshotDirectory: string;
  readonly findFaults: () => Promise<string[]>;
};

/** Opens every screen and sheet. Fails on what `findFaults` returns, and on a route that it missed. */
export async function sweep(app: App, { language, screenshotDirectory, findFaults }: SweepOptions) {
  const faults: string[] = [];
  const visitedRoutes = new Set<string>();
  const tour = createTour(app, async (screen) => {
    visitedRoutes.add(getRoute(app.page.url()));
    const screenFaults = await findFaults();
    faults.push(...screenFaults.map((fault) => `${screen}: ${fault}`));
    if (screenFaults.length > 0 || process.env.SWEEP_SCREENSHOTS) {
      await captureScreen(app, `sweep/${screenshotDirectory}/${screen}`);
    }
  });
  const books = largeBooks(language);
  const clientsTableOffset = await installEmptyDatabase(app);
  await inspectEmptyApp(tour);
  await inspectDamagedDatabase(tour, clientsTableOffset);
  for (const inspectPart of [
    inspectBlockedStartup,
    inspectStartupFailure,
    inspectClientsAndJobs,
    inspectBilling,
    inspectDiary,
    inspectPayments,
    inspectStock,
    inspectMoreTab,
    inspectBackups,
    inspectImport,
    inspectCutting,
    inspectSurvey,
    inspectPriceList,
    inspectGlassOrder,
    inspectCrash,
  ])
    await inspectPart(tour, books);
  expect(faults).toEqual([]);
  expect(ROUTES.filter((route) => !visitedRoutes.has(route))).toEqual([]);
}
