import type { App } from "./app";
import type { TypedOpening } from "./surveys";

/** With the label focused. Uses only the keyboard, whose Next key ends each cell. */
export async function typeOpenings(app: App, openings: ReadonlyArray<TypedOpening>) {
  await app.waitForIdle();
  for (const text of openings.flat()) {
    await app.page.keyboard.insertText(text);
    await app.page.keyboard.press("Enter");
  }
  await app.waitForIdle();
}
