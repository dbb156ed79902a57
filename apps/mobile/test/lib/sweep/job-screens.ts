import { TODAY, type Books } from "./large-books";
import type { Tour } from "./tour";

export async function inspectClientsAndJobs(
  { see, visit, inspectOverlay, dismiss }: Tour,
  books: Books,
) {
  await see("dashboard");
  await see("clients", "tab-clients");
  await see("new-client", "add", "save");
  await see("jobs", "back", "tab-jobs");
  await inspectOverlay("job-status-filter", "filter-status");
  await inspectOverlay("job-type-filter", "filter-type");
  await see("new-job", "add");
  await see("client-picker", "field-clientId");
  await see("client-sheet", "add");

  await visit("client", books.client);
  await inspectOverlay("client-in-use", "action-delete");
  await see("edit-client", "action-edit");

  await visit("job", books.busyJob);
  await inspectOverlay("delete-job", "action-delete");
  await inspectOverlay("replace-cost", "action-takeAsActualCost");
  await inspectOverlay("photo-source", "action-addPhoto");
  await see("photo-viewer", "photo");
  await inspectOverlay("caption", "action-edit");
  await inspectOverlay("delete-photo", "action-delete");
  await dismiss();
  await see("edit-job", "action-edit");
}

export async function inspectDiary(
  { app, see, inspectOverlay, dismiss }: Tour,
  { busyJob }: Books,
) {
  await app.navigate("/jobs");
  await see("week", "option-week");
  await inspectOverlay("book-visit", `day-${TODAY}`);
  await app.tap("option-list");
  await app.navigate(busyJob);
  await inspectOverlay("message", "action-message");
  await see("visit-menu", "visit");
  await inspectOverlay("edit-visit", "action-edit");
  await app.tap("visit");
  await inspectOverlay("delete-visit", "action-delete");
  await app.tap("action-signJob");
  await app.id("signature-pad").waitFor();
  await see("job-signing");
  await dismiss();
}
