import type { App } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import { addClientAndJob } from "./lib/steps";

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
