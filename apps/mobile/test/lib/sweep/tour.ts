import { vi } from "vitest";

import { DEFAULT_TIMEOUT_MS, type App } from "../app";

export type Tour = ReturnType<typeof createTour>;

/** Runs in the page. */
async function readIdleTopLayer(timeoutMs: number) {
  await window.waitForIdle(timeoutMs);
  const modals = [...document.querySelectorAll<HTMLElement>('[aria-modal="true"]')];
  return (modals.at(-1) ?? document.body).innerText;
}

/** The moves of a sweep. `inspect` is called once a move has changed the screen and it is idle. */
export function createTour(app: App, inspect: (name: string) => Promise<void>) {
  const readIdleScreen = () => app.page.evaluate(readIdleTopLayer, DEFAULT_TIMEOUT_MS);

  async function inspectAfter(name: string, action: () => Promise<unknown>) {
    const previousText = await readIdleScreen();
    await action();
    await vi.waitFor(
      async () => {
        const text = await readIdleScreen();
        if (text === "" || text === previousText) throw new Error(`Screen ${name} did not open.`);
      },
      { timeout: DEFAULT_TIMEOUT_MS },
    );
    await inspect(name);
  }

  const dismiss = () => app.page.keyboard.press("Escape");

  return {
    app,
    dismiss,
    /** Does not wait for an idle page, so it suits work that is in progress. */
    inspect,
    /** Inspects the current screen, or the one that the taps lead to. */
    async see(name: string, ...testIds: string[]) {
      const lastTestId = testIds.pop();
      for (const testId of testIds) await app.tap(testId);
      if (lastTestId) return inspectAfter(name, () => app.tap(lastTestId));
      await app.waitForIdle();
      await inspect(name);
    },
    visit: (name: string, path: string) => inspectAfter(name, () => app.navigate(path)),
    /** Opens a sheet or a dialog, and closes it again. */
    async inspectOverlay(name: string, testId: string) {
      await inspectAfter(name, async () => {
        await app.tap(testId);
        await app.page.locator("[role=dialog]").last().waitFor();
      });
      await dismiss();
    },
  };
}
