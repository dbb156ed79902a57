import Database from "better-sqlite3";
import { expect } from "vitest";

import { unpackFixture } from "../../../../test/lib/fixtures";
import { scratchFolder } from "../../../../test/lib/scratch";
import { journey } from "../lib/journey";
import { writeDatabase } from "../lib/storage";

declare const progressValues: number[];

const scratchDirectory = scratchFolder();

function readVersion1Database() {
  const database = new Database(unpackFixture("1.0.0", scratchDirectory));
  // A browser's SQLite has no write-ahead log.
  database.pragma("journal_mode = DELETE");
  const bytes = database.serialize();
  database.close();
  return bytes;
}

/** Runs in the page. */
function recordProgress() {
  const values: number[] = [];
  Object.assign(window, { progressValues: values });
  new MutationObserver(() => {
    const bar = document.querySelector("[role=progressbar][aria-valuenow]");
    if (bar !== null) values.push(Number(bar.ariaValueNow));
  }).observe(document, { subtree: true, childList: true, attributes: true });
}

journey(
  "a database from 1.0.0 opens after a progress bar",
  { clock: "2026-03-14T15:00:00Z" },
  async ({ app }) => {
    await writeDatabase(app, readVersion1Database());
    await app.context.addInitScript(recordProgress);
    await app.open();
    await app.expectText("figure-revenueThisMonth", /359.499/);
    expect(await app.page.evaluate(() => progressValues.at(-1))).toBeGreaterThan(0);
  },
);

journey("a first launch shows no progress bar", async ({ app }) => {
  await app.context.addInitScript(recordProgress);
  await app.open();
  await app.id("action-addJob").waitFor();
  expect(await app.page.evaluate(() => progressValues)).toEqual([]);
});
