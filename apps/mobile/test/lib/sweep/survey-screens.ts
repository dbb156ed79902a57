import { fillAll } from "../steps";
import type { Books } from "./large-books";
import type { Tour } from "./tour";

export async function inspectSurvey(
  { app, see, visit, inspectOverlay, dismiss }: Tour,
  { business: { lists } }: Books,
) {
  const casement = lists.opening.findLast(({ style }) => style === "casementLeft")!;
  const jobPath = `/jobs/${casement.jobId}`;
  const unsurveyedJob = lists.job.at(-1)!;
  await visit("empty-needs", `/jobs/${unsurveyedJob.id}/needs`);
  await visit("empty-survey", `/jobs/${unsurveyedJob.id}/survey`);
  await app.tap("option-in");
  await see("survey-in-inches");
  await app.tap("option-mm");
  await app.pick("field-productId", casement.productId!);
  await fillAll(app, { width: "500", height: "500" });
  await app.tap("action-addOpening");
  await app.navigate(`/jobs/${unsurveyedJob.id}/needs`);
  await inspectOverlay("log-needs", "action-logNeeds");

  await visit("survey", `${jobPath}/survey`);
  await inspectOverlay("styles", "field-style");
  await inspectOverlay("survey-measure", "option-cm");
  await see("opening", "opening", "action-more");
  await inspectOverlay("delete-opening", "action-delete");
  await dismiss();
  await fillAll(app, { width: "1.2" });
  await see("survey-error", "action-addOpening");
  await fillAll(app, { width: "1200" });
  await app.tap("action-addOpening");

  await visit("surveyed-job", jobPath);
  await see("needs", "open-needs");
  // This job needs more than is in stock.
  await app.tap("action-logNeeds");
  await inspectOverlay("error-toast-dialog", "error");
  await visit("outdated-quote", `${jobPath}/quote`);
  await see("surveyed-quote-editor", "action-edit");
  await app.tapElement(app.id("folded-line").first());
  await inspectOverlay("opening-sizes", "action-sizes");
}
