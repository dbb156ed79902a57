import type { App } from "./app";

/** On a plan's screen. */
export async function finishCutting(app: App) {
  await app.tap("action-finishCutting");
  await app.tap("confirm");
  await app.id("plan-finished").waitFor();
}
