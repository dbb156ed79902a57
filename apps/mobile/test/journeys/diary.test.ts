import type { Job } from "@panetally/contracts/jobs/records";
import { setJobNoCharge } from "@panetally/services/jobs/set-job-status";
import { expect } from "vitest";

import type { App } from "../lib/app";
import { downloadFile } from "../lib/backup";
import { journey } from "../lib/journey";
import { seedRecords } from "../lib/seed";
import { startOnJob } from "../lib/seeded-starts";
import { fillAll, saveSheet } from "../lib/steps";

// A Wednesday. The clocks change on the Sunday of that week.
const LONDON = { locale: "en-GB", timeZone: "Europe/London", clock: "2026-03-25T08:00:00Z" };

async function bookFromWeek(
  app: App,
  day: string,
  job: Job,
  fields: Record<string, string>,
  kind?: string,
) {
  await app.tap(`day-${day}`);
  await app.pick("field-jobId", job.id);
  if (kind) await app.tap(`option-${kind}`);
  await fillAll(app, fields);
}

journey(
  "a week holds a survey, a two-day fitting, a clash and a call-back",
  LONDON,
  async ({ app }) => {
    const { porch, shop, mirror } = await seedRecords(app, async (seed) => {
      const client = await seed.addClient({ address: "1 Mill Road\nLeeds" });
      const finished = await seed.addJob(client, { title: "Mirror", status: "completed" });
      await seed.run(setJobNoCharge({ id: finished.id, isNoCharge: true }));
      return {
        porch: await seed.addJob(client, { title: "Porch" }),
        shop: await seed.addJob(client, { title: "Shopfront" }),
        mirror: finished,
      };
    });
    await app.open("/dashboard");
    await app.tap("open-week");
    await app.expectText("week", "23 Mar 2026 – 29 Mar 2026");

    await bookFromWeek(app, "2026-03-24", shop, { lastDay: "2026-03-25" }, "fitting");
    await saveSheet(app);
    await bookFromWeek(app, "2026-03-25", porch, { startTime: "10:00" });
    await app.expectText("clash", /Shopfront/);
    await app.screenshot("diary/clash");
    await saveSheet(app);
    await bookFromWeek(app, "2026-03-29", mirror, { startTime: "12:00" });
    await saveSheet(app);

    await expect
      .poll(() => app.id("visit").allInnerTexts())
      .toEqual([
        expect.stringMatching(/Shopfront.*Fitting 1\/2$/s),
        expect.stringMatching(/Porch.*10:00\nSurvey\nClash/s),
        expect.stringMatching(/Shopfront.*Fitting 2\/2\nClash/s),
        expect.stringMatching(/Mirror.*12:00\nCall-back/s),
      ]);
    await app.screenshot("diary/week");

    await app.tap("tab-dashboard");
    await app.expectText("today-row", /Shopfront.*Fitting 2\/2/);
    expect(await app.id("figure-notInvoicedCount").count()).toBe(0);
    await app.tap("today-row", "Shopfront");
    await app.sees("Window · 24 Mar 2026");
  },
);

journey(
  "the week starts on Sunday in the United States",
  { clock: LONDON.clock },
  async ({ app }) => {
    await app.open("/jobs");
    await app.tap("option-week");
    await app.tap("action-nextWeek");
    await app.expectText("week", "Mar 29, 2026 – Apr 4, 2026");
  },
);

journey(
  "all of a busy day's jobs show, with the first ones and the money in sight",
  LONDON,
  async ({ app }) => {
    await seedRecords(app, async (seed) => {
      const client = await seed.addClient({ address: "14 Station Avenue" });
      for (let index = 0; index < 12; index++)
        await seed.addJob(client, { scheduledDate: "2026-03-25" });
    });
    await app.open("/dashboard");
    await expect.poll(() => app.id("today-row").count()).toBe(12);
    const [owed, tab] = [
      await app.id("figure-owed").boundingBox(),
      await app.id("tab-jobs").boundingBox(),
    ];
    expect(owed!.y + owed!.height).toBeLessThan(tab!.y);
    await app.screenshot("diary/busy-day");
  },
);

journey(
  "a visit is downloaded as a calendar file at its wall-clock time",
  LONDON,
  async ({ app }) => {
    await startOnJob(app);
    await app.tap("action-addVisit");
    await fillAll(app, { firstDay: "2026-03-30", startTime: "12:00" });
    await saveSheet(app);
    await app.tap("visit");
    const { name, bytes } = await downloadFile(app, "action-addToCalendar");
    expect([name, String(bytes)]).toEqual([
      expect.stringMatching(/\.ics$/),
      expect.stringContaining("DTSTART:20260330T120000\r\n"),
    ]);
  },
);

journey("a second fitting asks before it replaces the first", LONDON, async ({ app }) => {
  await startOnJob(app, { scheduledDate: "2026-03-26" });
  await app.tap("action-addVisit");
  await app.tap("option-fitting");
  await app.tap("save");
  await app.sees(/It is booked for Thu,? 26 Mar 2026/);
  await app.tap("confirm");
  await app.sees("Window · 25 Mar 2026");
});

journey("deleting the fitting clears the job's date", LONDON, async ({ app }) => {
  await startOnJob(app, { scheduledDate: "2026-03-26" });
  await app.tap("visit");
  await app.tap("action-delete");
  await app.tap("confirm");
  await app.doesNotSee("26 Mar 2026");
});

journey("a visit's confirmation is in the client's language", LONDON, async ({ app }) => {
  const job = await seedRecords(app, async (seed) =>
    seed.addJob(await seed.addClient({ documentLanguage: "fr" }), { scheduledDate: "2026-03-26" }),
  );
  await app.context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.open(`/jobs/${job.id}`);
  await app.tap("visit");
  await app.tap("action-confirmVisit");
  await app.tap("option-share");
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Bonjour Ana Test.*26 mars 2026/s);
});
