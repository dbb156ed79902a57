import { expect } from "vitest";

import {
  createClientGrid,
  createWorkbook,
  readImportCase,
} from "../../../../packages/services/test/lib/imports";
import type { App } from "../lib/app";
import { chooseBackup } from "../lib/backup";
import { journey } from "../lib/journey";
import { searchFor } from "../lib/steps";

const importFile = (app: App, content: string | Uint8Array) =>
  chooseBackup(app, Buffer.from(content), "action-import");

journey("200 clients are imported in three taps, and not a second time", async ({ app }) => {
  const file = createWorkbook(createClientGrid(200));
  await app.open("/dashboard");
  await app.tap("tab-clients");
  await importFile(app, file);
  await app.expectText("figure-added", "200");
  await app.screenshot("import/clients");
  await app.tap("confirm");
  await app.sees("Imported: 200");
  await searchFor(app, "client 200");
  await app.expectText("row", /^Client 200/);

  await importFile(app, file);
  await app.expectText("figure-duplicates", "200");
  expect(await app.id("confirm").count()).toBe(0);
});

journey("a row that cannot be read is listed, and the others are imported", async ({ app }) => {
  await app.open("/inventory");
  await importFile(app, readImportCase("materials-es.csv"));
  await app.expectText("import-failed", /Row 4 · Silicona.*“doce” is not a number/);
  await app.screenshot("import/materials");
  await app.tap("confirm");
  await app.expectText("figure-inventoryValue", "$145,897.07");
});

journey("unknown headings are matched by hand", async ({ app }) => {
  await app.open("/clients");
  await importFile(app, "Kunde;Rufnummer\nKöhler Test;030/1234567");
  await app.expectText("error", /No column was recognised/);
  await app.pick("column-0", "name");
  await app.pick("column-1", "phone");
  await app.expectText("import-added", /Köhler Test030\/1234567/);
  await app.tap("confirm");
  await app.expectText("row", /Köhler Test/);
});

journey("leaving the preview imports nothing", async ({ app }) => {
  await app.open("/clients");
  await importFile(app, readImportCase("contacts.vcf"));
  await app.expectText("figure-added", "2");
  await app.tap("back");
  await app.sees("No clients yet");
});

journey("a file in another encoding is refused on the list", async ({ app }) => {
  await app.open("/clients");
  await importFile(app, readImportCase("windows-1252.csv"));
  await app.expectText("error", /not UTF-8/);
});

journey("another sheet of a workbook can be chosen", async ({ app }) => {
  await app.open("/clients");
  await importFile(app, createWorkbook(createClientGrid(2), createClientGrid(3)));
  await app.expectText("figure-added", "2");
  await app.pick("field-sheet", "1");
  await app.expectText("figure-added", "3");
});
