import type { App } from "./lib/app";
import type { Device } from "./lib/device";
import { phoneTest } from "./lib/phone-test";
import { addClientAndJob, addMaterial } from "./lib/steps";

async function tapAll(app: App, ...testIds: string[]) {
  for (const testId of testIds) await app.tap(testId);
}

async function openExpenseForm(app: App) {
  await app.openTab("More");
  await tapAll(app, "open-expenses", "add");
}

async function expectIntactComposition(app: App, { textInput }: Device, testId: string) {
  await app.composeText(testId, ["z", "zh", "张"]);
  expect(textInput.getRewrites()).toEqual([]);
  expect((await app.findInput(testId)).text).toBe("张");
}

const PICKERS: Record<string, (app: App) => Promise<void>> = {
  client: (app) => tapAll(app, "action-addJob", "field-clientId"),
  job: (app) => openExpenseForm(app).then(() => app.tap("field-jobId")),
  category: (app) => openExpenseForm(app).then(() => app.tap("field-categoryId")),
  material: (app) =>
    addClientAndJob(app).then(() => tapAll(app, "action-addUsage", "field-materialId")),
};

for (const [name, openPicker] of Object.entries(PICKERS)) {
  phoneTest(`the ${name} picker's search leaves composed text intact`, async (app, device) => {
    await app.launch();
    await openPicker(app);
    await expectIntactComposition(app, device, "search");
  });
}

phoneTest("a form field in a sheet leaves composed text intact", async (app, device) => {
  await app.launch();
  await tapAll(app, "action-addJob", "field-clientId", "add");
  await expectIntactComposition(app, device, "field-name");
});

phoneTest("typing replaces the suggested quantity of a purchase", async (app) => {
  await app.launch();
  await addMaterial(app, "10");
  await addClientAndJob(app);
  await tapAll(app, "action-addUsage", "recent-material");
  await app.sees("Quantity (m²)");
  await app.fill({ quantity: "12" });
  await app.tap("action-recordPurchase");
  expect((await app.findInput("field-delta")).text).toBe("2");

  await app.typeText("field-delta", "5");
  expect((await app.findInput("field-delta")).text).toBe("5");
});

phoneTest("typing replaces the number in a touched field", async (app) => {
  await app.launch();
  await app.openTab("More");
  await tapAll(app, "open-invoices", "add");
  const quantityInput = await app.findInput("field-quantity");
  expect(quantityInput.text).toBe("1");

  quantityInput.receiveFocus();
  await app.typeText("field-quantity", "34");
  expect(quantityInput.text).toBe("34");
});
