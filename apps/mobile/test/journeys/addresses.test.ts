import { createStockItem } from "@panetally/contracts/orders/items";
import { saveOrder } from "@panetally/services/orders/orders";
import { saveSupplier } from "@panetally/services/suppliers/suppliers";
import { expect } from "vitest";

import { aSupplier } from "../../../../packages/persistence/test/lib/builders";
import { createOrderInput } from "../../../../packages/services/test/lib/orders";
import { addProduct } from "../../../../packages/services/test/lib/surveys";
import { addPlan, addSheets } from "../lib/cutting-seeds";
import { journey } from "../lib/journey";
import { getRoute, ROUTES } from "../lib/routes";
import { seedRecords, type Seed } from "../lib/seed";

/** Maps each path to a test id that its screen shows once loaded. */
async function seedEveryRoute(seed: Seed) {
  const client = await seed.addClient();
  const job = await seed.addJob(client);
  await seed.addQuote(job, { unitPrice: 100_00 });
  await seed.addPaidInvoice(client, 100_00);
  const invoice = await seed.addInvoice(client, { unitPrice: 100_00 });
  const material = await seed.addMaterial({ quantity: 1000 });
  const product = await addProduct(seed.run);
  const supplier = await seed.run(saveSupplier({ ...aSupplier(), id: null }));
  const order = await seed.run(
    saveOrder(createOrderInput({ stock: [createStockItem(material, 1000)] })),
  );
  const expense = await seed.addExpense();
  const sheets = await addSheets(seed);
  const plan = await addPlan(seed, job.id, sheets.id, [[600, 400, 1]]);
  return {
    "/dashboard": "figure-revenueThisMonth",
    "/jobs": "filter-type",
    "/jobs/new": "field-title",
    [`/jobs/${job.id}`]: "figure-margin",
    [`/jobs/${job.id}/edit`]: "field-title",
    [`/jobs/${job.id}/quote`]: "action-acceptQuote",
    [`/jobs/${job.id}/quote/edit`]: "field-validUntil",
    [`/jobs/${job.id}/survey`]: "field-width",
    [`/jobs/${job.id}/needs`]: "action-addOpening",
    [`/jobs/${job.id}/cutting`]: "cut-plan",
    [`/cut-plans/${plan.id}`]: "cut-diagram",
    "/clients": "row",
    "/clients/new": "field-phone",
    "/clients/import": "action-import",
    [`/clients/${client.id}`]: "figure-clientRevenue",
    [`/clients/${client.id}/edit`]: "field-phone",
    "/inventory": "figure-inventoryValue",
    "/inventory/new": "field-unitCost",
    "/inventory/import": "action-import",
    [`/inventory/${material.id}`]: "figure-quantity",
    [`/inventory/${material.id}/edit`]: "field-unitCost",
    [`/inventory/${sheets.id}/offcuts`]: "add",
    "/more": "open-invoices",
    "/more/quotes": "figure-unanswered",
    "/more/invoices": "filter-status",
    "/more/invoices/new": "field-dueDate",
    [`/more/invoices/${invoice.id}`]: "action-markPaid",
    [`/more/invoices/${invoice.id}/edit`]: "field-dueDate",
    "/more/products": "search",
    "/more/products/new": "field-unitPrice",
    "/more/products/import": "action-import",
    [`/more/products/${product.id}`]: "field-unitPrice",
    "/more/orders": "filter-status",
    "/more/orders/new": "field-supplierId",
    [`/more/orders/${order.id}`]: "order-number",
    [`/more/orders/${order.id}/edit`]: "field-supplierId",
    "/more/suppliers": "row",
    [`/more/suppliers/${supplier.id}`]: "action-edit",
    "/inventory/reorder": "figure-toBuy",
    "/more/expenses": "filter-month",
    "/more/expenses/new": "field-amount",
    "/more/expenses/categories": "row",
    [`/more/expenses/${expense.id}`]: "field-amount",
    "/more/reports": "field-year",
    [`/more/reports/rows?figure=${JSON.stringify({ figure: "sales", basis: "issue", from: "2000-01-01", to: "2099-12-31" })}`]:
      "row",
    "/more/settings": "field-language",
    "/more/settings/business": "field-taxName",
    "/more/settings/pages": "field-quoteTerms",
    "/more/settings/recovery": "action-restore",
  };
}

journey("every route opens directly by its address", async ({ app }) => {
  const testIdsByPath = await seedRecords(app, seedEveryRoute);

  const openedRoutes = [];
  for (const [path, testId] of Object.entries(testIdsByPath)) {
    await app.open(path);
    await app.id(testId).first().waitFor();
    openedRoutes.push(getRoute(app.page.url()));
  }

  expect(openedRoutes.toSorted()).toEqual(ROUTES.toSorted());
});
