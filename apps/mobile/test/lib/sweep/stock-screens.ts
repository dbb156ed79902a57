import { chooseBackup } from "../backup";
import { fillAll } from "../steps";
import type { Books } from "./large-books";
import type { Tour } from "./tour";

export async function inspectStock(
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

export async function inspectImport({ app, see, visit }: Tour) {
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
