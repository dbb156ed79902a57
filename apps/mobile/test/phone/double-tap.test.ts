import type { App } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import { addClientAndJob, addMaterial, logUsage } from "./lib/steps";

/** Ends on the job screen, where "Complete job" has replaced "Start work". */
async function startQuotedJob(app: App) {
  await app.launch();
  await addClientAndJob(app);
  await app.tap("action-next", "Write quote");
  await app.fill({ description: "Sealed unit", unitPrice: "150" });
  await app.tap("save");
  await app.tap("action-acceptQuote");
  await app.id("status", "Accepted");
  await app.back();
  await app.tap("action-next", "Start work");
}

phoneTest("a double tap on Start work does not complete the job", async (app) => {
  await startQuotedJob(app);

  app.tapElement(await app.id("action-next", "Complete job"), { intervalMs: 150 });

  await app.launch();
  await app.id("figure-inProgress", /^1$/);
});

phoneTest("a switch toggles on each of two rapid taps", async (app) => {
  await app.launch();
  await addMaterial(app);
  await addClientAndJob(app);
  await logUsage(app, "1");
  await app.tap("action-delete");
  const toggle = await app.id("field-returnMaterials");
  const initialValue = toggle.props.accessibilityState.checked;

  app.tapElement(toggle);
  expect(toggle.props.accessibilityState.checked).toBe(!initialValue);
  app.tapElement(toggle, { intervalMs: 150 });

  expect(toggle.props.accessibilityState.checked).toBe(initialValue);
});

phoneTest("a double tap on a filter chip does not pick from its sheet", async (app) => {
  await app.launch();
  await addClientAndJob(app);
  await app.back();
  await app.id("action-addJob");
  await app.back();
  await app.openTab("Jobs");
  await app.tap("filter-status");

  app.tapElement(await app.id("option-completed"), { intervalMs: 150 });

  expect((await app.id("option-completed")).props.accessibilityState.checked).toBe(false);
});
