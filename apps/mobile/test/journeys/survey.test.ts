import { expect } from "vitest";

import { addOpening } from "../../../../packages/services/test/lib/surveys";
import { journey } from "../lib/journey";
import { METRIC_DEVICE } from "../lib/locales";
import { addPhotos, aPicture } from "../lib/photos";
import { seedRecords } from "../lib/seed";
import { startOnJob } from "../lib/seeded-starts";
import { fillAll, killApp } from "../lib/steps";
import { typeOpenings } from "../lib/survey-steps";

journey("killing the app in mid-survey loses no finished row", METRIC_DEVICE, async ({ app }) => {
  const jobPath = await startOnJob(app);
  await app.tap("action-addOpening");
  await typeOpenings(app, [["Kitchen left", "1142", "1036", "1"]]);
  await fillAll(app, { label: "Hall", width: "600", height: "900" });
  await killApp(app);
  await app.navigate(`${jobPath}/survey`);
  expect(await app.id("opening").allTextContents()).toEqual([
    "Kitchen left1142 × 10361",
    "Hall600 × 9001",
  ]);
});

journey("an unlikely size is queried before it is saved", METRIC_DEVICE, async ({ app }) => {
  await startOnJob(app);
  await app.tap("action-addOpening");
  await typeOpenings(app, [["Kitchen", "11420", "1036", "1"]]);
  await app.sees(/11420 × 1036\smm is an unusual size/);
  await app.tap("cancel");
  await app.expectText("sizes-caption", "0 openings");
  await app.tap("action-addOpening");
  await app.tap("confirm");
  await app.expectText("sizes-caption", "1 opening");
});

journey("a half-typed row is not dropped without a question", METRIC_DEVICE, async ({ app }) => {
  await startOnJob(app);
  await app.tap("action-addOpening");
  await fillAll(app, { label: "Hall", width: "600" });
  await app.tap("back");
  await app.tap("cancel");
  await app.tap("action-quoteOpenings");
  await app.expectText("error", "This is required.");
});

journey(
  "erasing a width and leaving keeps the width that was measured",
  METRIC_DEVICE,
  async ({ app }) => {
    const jobPath = await startOnJob(app);
    await app.tap("action-addOpening");
    await typeOpenings(app, [["Hall", "1142", "1036", "1"]]);
    await app.tap("opening");
    await fillAll(app, { width: "114" });
    await app.expectText("opening", /114 × 1036/);
    await fillAll(app, { width: "" });
    await app.tap("back");
    await app.tap("confirm");
    await app.navigate(`${jobPath}/survey`);
    await app.expectText("opening", /1142 × 1036/);
  },
);

journey(
  "an opening's note and photo stay with it, and its sheet is shared",
  METRIC_DEVICE,
  async ({ app }) => {
    const jobId = await seedRecords(app, async (seed) => {
      const { id } = await seed.addJob(await seed.addClient());
      await addOpening(seed.run, id, { label: "Hall" });
      await addOpening(seed.run, id, { label: "Porch" });
      return id;
    });
    await app.open(`/jobs/${jobId}/survey`);
    await app.tap("opening", "Hall");
    await app.pick("field-style", "casementLeft");
    await app.tap("action-more");
    await fillAll(app, { note: "Needs a ladder" });
    await addPhotos(app, "gallery", [await aPicture(app, 400, 300)]);
    await app.id("photo").waitFor();
    await app.screenshot("survey/opening");
    await app.tap("close");

    await app.tap("opening", "Porch");
    await app.tap("action-more");
    await app.waitForIdle();
    expect(await app.id("photo").count()).toBe(0);
    await app.tap("action-delete");
    await app.tap("confirm");
    await app.expectText("sizes-caption", "1 opening");

    await app.tap("action-shareSurvey");
    const preview = app.id("page-preview").contentFrame();
    await preview.getByText("Casement, hinged left").waitFor();
    await preview.getByText("Needs a ladder").waitFor();
  },
);
