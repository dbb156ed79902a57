import { expect } from "vitest";

import type { App } from "../lib/app";
import { setInsets, setTextSize } from "../lib/emulation";
import { journey } from "../lib/journey";
import { startOnJobWithStock } from "../lib/seeded-starts";
import { logUsage, startUsage } from "../lib/stock-steps";

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

async function emulateNotchedPhone(app: App, textSizePercent: number) {
  await setTextSize(app, textSizePercent);
  await setInsets(app, { top: 47, bottom: 34 });
}

/** The screen's content starts below the header, and a sheet at its handle. */
async function expectAboveContent(app: App, testId: "toast" | "error") {
  const getOverlap = () =>
    app.id(testId).evaluate((toast) => {
      if (!toast.isConnected) return Infinity;
      const header = [...document.querySelectorAll("[data-testid=back]")].at(-1)!.parentElement!;
      const sheet = document.querySelector("[data-testid=sheet-handle]");
      const headerBottom = header.getBoundingClientRect().bottom;
      const sheetTop = sheet?.getBoundingClientRect().top ?? Infinity;
      return toast.getBoundingClientRect().bottom - Math.min(headerBottom, sheetTop);
    });
  await expect.poll(getOverlap).toBeLessThanOrEqual(0);
}

/** Ends with the usage's sheet open. */
async function failToDeleteUsage(app: App) {
  await startOnJobWithStock(app);
  await logUsage(app, "1");
  await app.tap("usage");
  // The browser's SQLite runs in a worker.
  await app.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.startsWith("delete")) throw new Error("database or disk is full");
      postMessage.call(this, message);
    };
  });
  await app.tap("action-delete", "Delete");
  await app.tap("confirm");
}

for (const percent of [100, 200]) {
  journey(`a success is above the open sheet at ${percent}% text`, SMALL_PHONE, async ({ app }) => {
    await emulateNotchedPhone(app, percent);
    await startOnJobWithStock(app);
    await startUsage(app);
    await app.fill("field-quantity", "1");

    await app.tap("action-saveAndAdd");

    await expectAboveContent(app, "toast");
  });
}

journey("an error is above a full-height sheet at 200% text", SMALL_PHONE, async ({ app }) => {
  await emulateNotchedPhone(app, 200);

  await failToDeleteUsage(app);

  await expectAboveContent(app, "error");
});

journey("a tap on an error opens its whole text in a dialog", SMALL_PHONE, async ({ app }) => {
  await emulateNotchedPhone(app, 200);
  await failToDeleteUsage(app);

  await app.tap("error");

  await app.page.getByRole("dialog", { name: /out of space. Nothing was changed/ }).waitFor();
  await app.tap("confirm", "Close");
  await app.id("field-quantity").waitFor();
  await expect.poll(() => app.id("error").count()).toBe(0);
});
