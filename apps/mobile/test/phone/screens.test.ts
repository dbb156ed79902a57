import type { App } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import { noLayerIsOpen, restore, SMALL_BUSINESS } from "./lib/steps";

async function openRecordAndForm(app: App) {
  await app.tap("row");
  await app.tap("action-edit");
  await app.id("save");
  await app.back();
  await app.id("action-edit");
}

async function peek(app: App, button: string) {
  await app.tap(button);
  await app.tap("close");
  await noLayerIsOpen(app);
}

phoneTest("a filled app draws its lists, records, forms and sheets", async (app, device) => {
  await app.launch();
  await restore(app, device, SMALL_BUSINESS);
  for (const tab of ["Jobs", "Clients"]) {
    await app.openTab(tab);
    await openRecordAndForm(app);
    await app.back();
  }
  await app.openTab("Inventory");
  await openRecordAndForm(app);
  await peek(app, "action-adjustStock");
  await app.back();

  await app.openTab("More");
  for (const [place, landmark] of Object.entries({ invoices: "figure-total", expenses: "save" })) {
    await app.tap(`open-${place}`);
    await app.tap("row");
    await app.id(landmark);
    await app.back();
    await app.id("add");
    await app.back();
  }
  await app.tap("open-settings");
  for (const sheet of ["currency", "terms", "numbering"]) await peek(app, `open-${sheet}`);
  await app.tap("open-business");
  await app.id("save");
});
