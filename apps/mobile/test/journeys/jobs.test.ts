import { expect } from "vitest";

import { journey } from "../lib/journey";
import { startOnClient, startOnJob } from "../lib/seeded-starts";
import { addInvoice, addJob, fillAll, markPaid, searchFor } from "../lib/steps";

journey("a fresh install has no jobs and zero counts", async ({ app }) => {
  await app.open();
  await app.sees("Add your first client or job.");
  for (const figure of [
    "pending",
    "inProgress",
    "completed",
    "cancelled",
    "overdueCount",
    "lowStockCount",
  ]) {
    await app.expectText(`figure-${figure}`, "0");
  }
  await app.tap("tab-jobs");
  await app.sees("No jobs yet");
});

journey(
  "jobs are searched and filtered, also from the Dashboard",
  { clock: "2027-03-01T09:00:00Z" },
  async ({ app }) => {
    const shows = (...titles: string[]) =>
      expect
        .poll(async () => (await app.id("row").allTextContents()).map((row) => row.split("Đức")[0]))
        .toEqual(titles);
    await startOnClient(app, { name: "Đức Test" });
    await addJob(app, "Porch", { type: "door", scheduledDate: "2027-03-15" });
    await app.tap("back");
    await addJob(app, "Hall", { type: "mirror", status: "completed" });

    await app.navigate("/jobs");
    await searchFor(app, "zed");
    await app.sees("Nothing matches");
    await searchFor(app, "duc");
    await shows("Porch", "Hall");
    await app.pick("filter-type", "door");
    await shows("Porch");
    await app.expectText("row", /Scheduled · Door.*Fitting · Mon, Mar 15, 2027/);
    await app.pick("filter-status", "completed");
    await app.sees("Nothing matches");

    await app.tap("tab-dashboard");

    await app.tap("figure-notInvoicedCount");
    await app.expectText("filter-status", "Completed, not invoiced");
    await shows("Hall");
    await app.tap("clear-filter");
    await shows("Porch", "Hall");

    await app.back();
    await app.tap("figure-pending");
    await shows("Porch");
  },
);

journey("an actual cost of zero replaces the estimate in the margin", async ({ app }) => {
  await startOnJob(app, { estimatedCost: 70_00 });
  await app.expectText("figure-margin", "-$70.00");
  await app.tap("action-edit");
  await fillAll(app, { actualCost: "0" });
  await app.tap("save");
  await app.expectText("figure-margin", "$0.00");
});

journey("deleting a job keeps its paid invoice", async ({ app }) => {
  await startOnClient(app);
  await addJob(app, "Porch");
  await addInvoice(app, "60");
  await markPaid(app);
  await app.tap("back");
  await app.tap("action-delete");
  await app.sees("Delete “Porch”?");
  await app.tap("confirm");
  await app.expectText("figure-clientRevenue", "$60.00");
  await app.doesNotSee("Porch");
});

journey("an unknown address has a way back", async ({ app }) => {
  for (const path of ["/jobs/x", "/clients/x", "/inventory/x", "/more/invoices/x", "/nowhere"]) {
    await app.open(path);
    await app.sees("Not found");
    await app.tapElement(app.page.getByRole("button", { name: "Go back" }));
    await app.page.waitForURL(path === "/nowhere" ? "/dashboard" : path.replace("/x", ""));
  }
});
