import { journey } from "../lib/journey";
import { seedRecords } from "../lib/seed";

/** Runs in the page. Every transaction waits forever for the answer to its BEGIN. */
function blockTransactions() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (request) {
    if (!request.data.source?.startsWith("BEGIN")) postMessage.call(this, request);
  };
}

journey(
  "the Dashboard counts a late invoice without waiting for the overdue check",
  { clock: "2026-03-10T12:00:00Z" },
  async ({ app }) => {
    await seedRecords(app, async (seed) =>
      seed.addSentInvoice(await seed.addClient(), "2026-03-24"),
    );
    await app.context.clock.setSystemTime("2026-03-25T12:00:00Z");
    await app.context.addInitScript(blockTransactions);
    await app.open();
    await app.expectText("figure-overdueCount", "1");
    await app.sees("Nothing on today");
  },
);
