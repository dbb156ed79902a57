import { chooseBackup } from "../backup";
import { fillAll } from "../steps";
import type { Tour } from "./tour";

const LONG_NAME = "Toughened laminated low-iron sealed unit with warm-edge spacer";

const createPriceList = (price: number) =>
  Buffer.from(`Name,Code,Unit,Price\n${LONG_NAME},DG-4164-LOW-E,m2,${price}\nFitting,,hour,ask`);

async function inspectImport({ app, see, visit }: Tour) {
  await visit("product-import", "/more/products/import");
  await chooseBackup(app, createPriceList(98_765_432), "action-import");
  await app.tap("confirm");
  await app.id("row").first().waitFor();
  await chooseBackup(app, createPriceList(99_876_543), "action-import");
  await app.id("import-updated").waitFor();
  await see("product-import-preview");
  await app.tap("confirm");
  await app.id("row").first().waitFor();
}

async function inspectEditor({ app, see, inspectOverlay }: Tour, materialId: string) {
  await see("product", "row");
  await inspectOverlay("delete-product", "action-delete");
  await see("product-copy", "action-duplicate");
  await app.tap("option-in");
  await fillAll(app, { step: "3", minimum: "1" });
  await see("recipe-templates", "action-useTemplate");
  await app.tap("option-pane");
  await app.pick("field-materialId", materialId);
  await app.id("field-allowance").first().fill("2 3/8");
  await app.fill("field-allowance", "99");
  await see("recipe-part");
  await see("recipe", "action-finishPart");
  await inspectOverlay("convert-allowances", "option-mm");
  await app.tap("back");
  await app.tap("confirm");
}

/** Adds one product. `paneMaterialId` is that of a material that is kept by area. */
export async function inspectProductScreens(tour: Tour, paneMaterialId: string) {
  const { app, see } = tour;
  await inspectImport(tour);
  await app.fill("search", "DG-4164-LOW-E");
  await see("products");
  await app.tap("action-changePrices");
  await fillAll(app, { percent: "5" });
  await see("price-change");
  await app.tap("save");
  await inspectEditor(tour, paneMaterialId);
}
