import { eventually, type App } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import { addClientAndJob, addMaterial, logUsage, openSettings } from "./lib/steps";

async function switchOn(app: App) {
  await app.launch();
  await openSettings(app);
  await app.tap("field-notifyLowStock");
}

async function runLow(app: App) {
  await app.back();
  await addMaterial(app);
  await addClientAndJob(app);
  await logUsage(app, "8");
}

phoneTest("low stock is notified, and a tap opens the material", async (app, { notifications }) => {
  await switchOn(app);
  await runLow(app);
  await eventually(() => expect(notifications.shown).toHaveLength(1));
  const notice = notifications.shown[0]!;
  expect(notice.content.title).toContain("Float glass");
  notifications.tap(notice);
  await app.id("figure-quantity", /^2$/);

  await app.kill();
  notifications.tap(notice);
  await app.launch();
  await app.id("figure-quantity", /^2$/);
  await app.back();
  await app.id("figure-lowStockCount", "1");

  await app.launch();
  await app.id("figure-lowStockCount", "1");
});

phoneTest(
  "a refused permission is explained, and nothing is shown",
  async (app, { notifications }) => {
    notifications.user.allows = false;
    await switchOn(app);
    await app.tapText(/^Open .*settings/i);
    expect(require("react-native").Linking.openSettings).toHaveBeenCalled();
    await runLow(app);
    await app.sees("$96.00");
    expect(notifications.shown).toEqual([]);
  },
);
