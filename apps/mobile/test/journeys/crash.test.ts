import { expect } from "vitest";

import { journey } from "../lib/journey";
import { addClient, addJob } from "../lib/steps";

journey("a screen that crashes shows a way back", async ({ app }) => {
  await addClient(app, "Ana Test");
  const job = await addJob(app, "Porch", { scheduledDate: "2020-03-15" });
  await app.context.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
      get() {
        throw new Error("No dates today");
      },
    });
  });

  for (const path of [job, "/jobs"]) {
    await app.open(path);
    await app.sees("Something went wrong");
    await app.page.getByRole("button", { name: "Go to Dashboard" }).click();
    await app.expectText("figure-pending", "1");
  }
  expect(app.problems.splice(0).filter((problem) => !problem.includes("No dates today"))).toEqual(
    [],
  );
});
