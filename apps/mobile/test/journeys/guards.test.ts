import { expect, onTestFinished } from "vitest";

import { serveBuild } from "../../../../bin/server.js";
import { journey } from "../lib/journey";

journey("a journey notices errors, and requests to another server", async ({ app }) => {
  const other = await serveBuild(0);
  onTestFinished(other.close);
  await app.open();

  await app.page.evaluate(async (address) => {
    console.error("logged");
    await fetch(address, { mode: "no-cors" });
    reportError(new Error("uncaught"));
  }, other.address);

  await expect.poll(() => app.problems.length).toBe(3);
  expect(app.problems.splice(0).sort()).toEqual([
    "Console error: logged",
    `Outside request: ${other.address}/`,
    "Page error: Error: uncaught",
  ]);
});

journey("waiting for a page that never goes idle fails at the timeout", async ({ app }) => {
  await app.open();

  const result = app.page.evaluate(() => {
    const requestFrame = () => requestAnimationFrame(requestFrame);
    requestFrame();
    // Long enough for `deferLongTimers` to defer it, if it could.
    return window.waitForIdle(2000);
  });

  await expect(result).rejects.toThrow("The page is not idle after 2000 ms");
});
