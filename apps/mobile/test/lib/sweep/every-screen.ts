import type { Language } from "@panetally/contracts/languages";
import { expect } from "vitest";

import type { App } from "../app";
import { getRoute, ROUTES } from "../routes";
import { inspectBilling, inspectPayments } from "./billing-screens";
import { inspectCutting } from "./cutting-screens";
import { inspectClientsAndJobs, inspectDiary } from "./job-screens";
import { largeBooks, type Books } from "./large-books";
import { inspectMoreTab } from "./more-screens";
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
import { inspectStock, inspectImport } from "./stock-screens";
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
