import { fillAll, saveSheet } from "../steps";
import type { Tour } from "./tour";

const SUPPLIER = {
  name: "Miroiterie et Vitrages Isolants du Grand Nord-Ouest",
  phone: "+44 7700 900123",
  email: "commandes.professionnels@miroiterie-nord-ouest.example",
  address: "Zone industrielle des Quatre Vents, bâtiment 12",
};

async function inspectSuppliers({ app, see, visit, inspectOverlay }: Tour) {
  await visit("orders", "/more/orders");
  await inspectOverlay("order-filter", "filter-status");
  await see("suppliers", "open-suppliers");
  await see("supplier-sheet", "add");
  await fillAll(app, SUPPLIER);
  await saveSheet(app);
  await see("supplier");
  await inspectOverlay("delete-supplier", "action-delete");
}

async function inspectDeliveries({ app, see, inspectOverlay, dismiss }: Tour) {
  await see("place-order", "action-markOrdered");
  await saveSheet(app);
  await see("order-menu", "action-more");
  await inspectOverlay("reschedule-order", "action-reschedule");
  await app.tap("action-more");
  await inspectOverlay("delete-order", "action-delete");
  await see("receive-order", "action-receive");
  await see("receive-part", "action-receivePart");
  await app.tap("field-isIncluded");
  await app.tap("save");
  await app.waitForIdle();
  // A job that still runs on its estimate asks about it.
  if ((await app.id("confirm").count()) > 0) await app.tap("confirm");
  await app.id("delivery-row").waitFor();
  await see("part-received-order");
  await app.tap("action-more");
  await inspectOverlay("close-order", "action-closeOrder");
  await see("delivery-menu", "delivery-row");
  await see("undo-delivery", "action-undoDelivery");
  await dismiss();
}

/** `jobId` is that of a job with glass still to order, in two sizes or more. There must be a material. */
export async function inspectOrders(tour: Tour, jobId: string) {
  const { app, see, visit } = tour;
  await inspectSuppliers(tour);
  await visit("reorder-list", "/inventory/reorder");

  await visit("new-order", `/more/orders/new?jobId=${jobId}`);
  await see("supplier-picker", "field-supplierId");
  await app.tapElement(app.page.getByRole("dialog").getByText(SUPPLIER.name));
  await app.tap("field-materialId");
  await app.tapElement(app.page.locator('[data-testid^="option-"]').first());
  await see("order-with-stock");
  await see("draft-order", "save");
  await see("edit-order", "action-edit");
  await app.tap("back");
  await inspectDeliveries(tour);
  await visit("order-list", "/more/orders");
}
