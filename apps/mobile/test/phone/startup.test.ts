import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { palettes } from "../../src/theme/tokens";
import { eventually } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import { openSettings } from "./lib/steps";

phoneTest("every tab and every place under More opens in Expo Go", async (app, device) => {
  device.inExpoGo = true;
  await app.launch();
  await app.id("action-addJob");
  expect(device.system.hideSplash).toHaveBeenCalled();

  for (const tab of ["Jobs", "Clients", "Inventory"]) {
    await app.openTab(tab);
    await app.header(tab);
    await app.id("add");
  }
  await app.openTab("More");
  for (const place of ["Invoices", "Expenses", "Reports", "Settings"]) {
    await app.tap(`open-${place.toLowerCase()}`);
    await app.header(place);
    await app.back();
  }
});

phoneTest("a damaged database is reported, and kept", async (app, { sqlite, system }) => {
  const file = join(sqlite.folder, "panetally.db");
  const damage = "Not a database. ".repeat(500);
  writeFileSync(file, damage);
  await app.launch();
  await app.id("error");
  await app.id("action-restore");
  expect(system.hideSplash).toHaveBeenCalled();
  expect(readFileSync(file, "utf8")).toBe(damage);
});

phoneTest("a database from 1.0.0 is upgraded, and its job is counted", async (app, { sqlite }) => {
  const fixturePath = join(__dirname, "../../../../test/release/fixtures/1.0.0/panetally.db.gz");
  writeFileSync(join(sqlite.folder, "panetally.db"), gunzipSync(readFileSync(fixturePath)));
  await app.launch();
  await app.id("figure-completed", /^1$/);
});

phoneTest("the first launch writes money as the phone's region does", async (app, { system }) => {
  Object.assign(system.locale, { languageTag: "es-AR", languageCode: "es", regionCode: "AR" });
  await app.launch();
  await app.id("figure-owed", /^\$\s0,00$/);
});

phoneTest(
  "the system's look follows the theme, and the theme the system",
  async (app, { system }) => {
    const expectWindow = (scheme: "light" | "dark") =>
      eventually(() => {
        const { processColor } = require("react-native");
        expect(system.paintWindow).toHaveBeenLastCalledWith(processColor(palettes[scheme].screen));
      });
    system.look.device = "dark";
    await app.launch();
    await expectWindow("dark");

    await openSettings(app);
    await app.tap("field-theme");
    await app.tap("option-light");
    await expectWindow("light");
    expect(system.look.forced).toBe("light");

    await app.tap("field-theme");
    await app.tap("option-system");
    await expectWindow("dark");
    system.changeLook({ device: "light" });
    await expectWindow("light");
  },
);

phoneTest("plurals are right without the engine's own rules", async (_, device) => {
  device.boot();
  const { createLocalizer } = require("@panetally/i18n/localizer");
  const formsIn = (language: string, region: string) => {
    const { t } = createLocalizer({ language, region, currency: { symbol: "$", decimals: 2 } });
    return [0, 1, 2].map(
      (count) => t("photos.added", { count, returnDetails: true }).exactUsedKey.split("_")[1],
    );
  };
  expect(formsIn("fr", "CA")).toEqual(["one", "one", "other"]);
  expect(formsIn("es", "MX")).toEqual(["other", "one", "other"]);
  expect(formsIn("ja", "JP")).toEqual(["other", "other", "other"]);
});
