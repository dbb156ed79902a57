// The README's pictures: the browser build at a phone's size, with the sample business.
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { inBrowser } from "../lib/browser";
import { ONE_GLAZIER, sampleBusiness } from "../sample/business";
import { nth } from "../sample/chance";
import { renderSharedPdf } from "./render-pdf";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../docs/screenshots");
const TODAY = "2026-11-24";

function savePicture(fileName: string, png: Uint8Array): void {
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), png);
  console.log(fileName);
}

await inBrowser(async (install) => {
  const business = sampleBusiness({ ...ONE_GLAZIER, today: TODAY });
  const { cutList, opening } = business.lists;
  // The last cut list is that of the unfinished plan, whose job has casements and an accepted quote.
  const { jobId, cutPlanId } = nth(cutList, cutList.length - 1);
  const latestSurveyJobId = nth(opening, opening.length - 1).jobId;
  const app = await install(business, { clock: `${TODAY}T09:00:00Z`, pixelRatio: 2 });
  async function saveScreen(fileName: string): Promise<void> {
    await app.waitForIdle();
    savePicture(fileName, await app.page.screenshot());
  }

  await app.enableIdleTracking();
  await app.open();
  await saveScreen("dashboard.png");

  await app.navigate(`/jobs/${latestSurveyJobId}/survey`);
  await app.id("opening").first().waitFor();
  await saveScreen("survey.png");

  await app.navigate(`/cut-plans/${cutPlanId}`);
  await app
    .id("cut-layout")
    .last()
    .evaluate((layout) => layout.scrollIntoView({ block: "start" }));
  await saveScreen("cut-plan.png");

  await app.navigate(`/jobs/${jobId}/quote`);
  await app.tap("action-sharePdf");
  savePicture("quote-pdf.png", await renderSharedPdf(app.page));

  await app.open("/more/settings");
  await app.pick("field-theme", "dark");
  await app.pick("field-language", "ja");
  await app.sees("日本語");
  await app.open("/more/reports");
  await app.id("field-year").waitFor();
  await saveScreen("reports.png");
});
