import { expect } from "vitest";

import { sampleBusiness } from "../../../../dev/sample/business";
import type { App } from "../lib/app";
import { restoreBackup, sampleZip } from "../lib/backup";
import { journey } from "../lib/journey";

const TODAY = "2026-12-15";
const THUMB = { x: 120, y: 400 };

const rowUnderThumb = async (app: App) => {
  await app.waitForIdle();
  return app.page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y)?.closest("[data-testid=row]")?.textContent,
    THUMB,
  );
};

journey(
  "a long list pages, and keeps its place behind a record and behind another tab",
  { clock: `${TODAY}T15:00:00Z` },
  async ({ app }) => {
    await restoreBackup(
      app,
      await sampleZip(sampleBusiness({ jobs: 400, years: 1, today: TODAY }), TODAY),
    );

    for (const tab of ["tab-jobs", "tab-clients"]) {
      await app.tap(tab);
      await app.id("row").first().waitFor();
      const first = await rowUnderThumb(app);
      await app.page.mouse.move(THUMB.x, THUMB.y);
      for (let swipe = 0; swipe < 6; swipe++) {
        await app.page.mouse.wheel(0, 600);
        await app.waitForIdle();
      }
      const reached = await rowUnderThumb(app);
      expect(reached).toMatch(/\w/);
      expect(reached).not.toBe(first);

      await app.page.mouse.click(THUMB.x, THUMB.y);
      await app.tap("back");
      await expect.poll(() => rowUnderThumb(app)).toBe(reached);

      await app.tap("tab-dashboard");
      await app.tap(tab);
      await expect.poll(() => rowUnderThumb(app)).toBe(reached);
      expect(await app.id("row").count()).toBeLessThan(45);
    }
  },
);
