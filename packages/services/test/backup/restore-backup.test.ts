import { aClient, aJob, aPhoto } from "@panetally/persistence/test/builders";
import * as Effect from "effect/Effect";
import { expect, test } from "vitest";

import { sweepLeftovers } from "../../src/backup/folders";
import { inspectBackup } from "../../src/backup/inspect-backup";
import { prepareReplacement } from "../../src/backup/prepare-replacement";
import { restoreBackup } from "../../src/backup/restore-backup";
import { createActionRunner } from "../../src/run-action";
import {
  belongings,
  edited,
  ENTRIES,
  PHOTO_ENTRIES,
  restoring,
  SMALL_BUSINESS,
  sourceOf,
} from "../lib/backups";
import { sqliteBooks, type Books } from "../lib/books";
import { onEachRepository } from "../lib/suites";
import { unzip, zipOf } from "../lib/zip";

const KEPT = PHOTO_ENTRIES[0]!.name;
const WITHOUT_KEPT = ENTRIES.filter(({ name }) => name !== KEPT);

/** Books with two photos, of which the small business lists one. */
const used = async <Opened extends Books>(books: Opened) => {
  const job = await books.put("job", aJob({ clientId: (await books.put("client", aClient())).id }));
  for (const path of [KEPT, "photos/own.jpg"]) {
    await books.put("jobPhoto", aPhoto({ jobId: job.id, fileName: path.split("/")[1]! }));
    books.files.contents.set(path, Buffer.from("old"));
  }
  return books;
};
const paths = (books: Books) => [...books.files.contents.keys()];

onEachRepository("restoring", (open) => {
  test("a photo that the file lacks is kept if the device has it, and else left out", async () => {
    const books = await used(await open());
    const checked = await books.run(inspectBackup(sourceOf(zipOf(WITHOUT_KEPT.slice(1)))));
    expect(checked.lostPhotos).toBe(1);
    await books.run(restoreBackup(checked));
    const { name, content } = PHOTO_ENTRIES[2]!;
    expect((await belongings(books)).photos).toEqual([
      [KEPT.split("/")[1], btoa("old")],
      [name.split("/")[1], Buffer.from(content).toString("base64")],
    ]);
    expect(paths(books)).toHaveLength(2);
  });

  test("an entry that no record lists is never written", async () => {
    const books = await open();
    const strays = ["../out.jpg", "photos/../../out.jpg", "photos/extra.jpg"];
    await books.run(
      restoring(zipOf([...strays.map((name) => ({ name, content: "x" })), ...ENTRIES])),
    );
    expect(paths(books)).toHaveLength(3);
  });

  test("the restored books count as backed up on the backup's date", async () => {
    const books = await open();
    await books.run(restoring(SMALL_BUSINESS));
    expect(await books.list("deviceState")).toMatchObject([
      { lastBackupAt: "2026-12-15T12:00:00.000Z", changedSince: null },
    ]);
  });

  test("a file that changes after it was checked restores nothing", async () => {
    const books = await used(await open());
    const before = await belongings(books);
    const checked = await books.run(inspectBackup(sourceOf(SMALL_BUSINESS)));
    const source = sourceOf(zipOf(WITHOUT_KEPT));
    expect(await books.refusal(restoreBackup({ ...checked, source }))).toMatchObject({
      reason: "unreadable",
    });
    expect(await belongings(books)).toEqual(before);
  });

  test.each([1, 70, 100])("cancelling at %i percent changes nothing", async (at) => {
    const books = await used(await open());
    const before = [await belongings(books), paths(books)];
    const controller = new AbortController();
    const onProgress = (percent: number) => percent >= at && controller.abort();
    const failure = await books.refusal(
      restoring(SMALL_BUSINESS, { onProgress, signal: controller.signal }),
    );
    expect(failure._tag).toBe("BackupCancelled");
    expect([await belongings(books), paths(books)]).toEqual(before);
  });

  test("the photos of a database that would not open are used, and never swept", async () => {
    const books = await open();
    books.files.contents.set(KEPT, Buffer.from("old"));
    await books.run(prepareReplacement([{ prefix: "INV-", sequence: 90 }]));
    await books.run(restoring(zipOf(WITHOUT_KEPT)));
    await books.run(restoring(zipOf(WITHOUT_KEPT)));
    const { photos, settings } = await belongings(books);
    expect(photos[0]![1]).toBe(btoa("old"));
    expect(settings[0]!.nextInvoiceSeq).toBe(91);
    expect(paths(books)).toEqual([KEPT, ...Array(3).fill(expect.stringMatching(/^photos-/))]);
  });
});

// Fewer records, and so fewer steps, with something still in each list.
const SHORT = zipOf(
  unzip(
    edited((data) => {
      for (const key of ["materialUsages", "expenses", "invoiceLines", "quoteLines"]) {
        data[key].length = 2;
      }
    }),
  ).filter(({ name }) => name !== KEPT),
);

test.each([
  ["connection", "database or disk is full", true],
  ["files", "ENOSPC: no space left on device", true],
  ["files", "EIO", false],
] as const)(
  "when each use of the %s fails with %s, all is old or all is new",
  async (part, message, diskFull) => {
    const done = await used(await sqliteBooks());
    const checked = await done.run(inspectBackup(sourceOf(SHORT)));
    await done.run(restoreBackup(checked));
    const allNew = await belongings(done);

    for (let nth = 1; ; nth++) {
      const books = await used(await sqliteBooks());
      const allOld = await belongings(books);
      books[part].failAt(nth, new Error(message));
      const outcome = await books.runAction(restoreBackup(checked));
      if (!books[part].mend()) return expect(nth).toBeGreaterThan(10);

      if (!outcome.ok) expect(outcome.failure).toMatchObject({ _tag: "StorageFailed", diskFull });
      await books.run(sweepLeftovers);
      const expected = outcome.ok ? allNew : allOld;
      expect(await belongings(books), `step ${nth}`).toEqual(expected);
      expect(paths(books), `step ${nth}`).toHaveLength(expected.photos.length);
    }
  },
);

test("the next start sweeps what a restore that died had unpacked", async () => {
  const books = await used(await sqliteBooks());
  const before = [await belongings(books), paths(books)];
  const checked = await books.run(inspectBackup(sourceOf(SMALL_BUSINESS)));
  // From the first photo on, the database is gone, so nothing can be committed or tidied.
  const transact: Books["repository"]["transact"] = (work) =>
    paths(books).length > 2 ? Effect.die("killed") : books.repository.transact(work);
  await createActionRunner({ ...books, repository: { ...books.repository, transact } })(
    restoreBackup(checked),
  );
  expect(paths(books)).toHaveLength(5);

  await books.run(sweepLeftovers);
  expect([await belongings(books), paths(books)]).toEqual(before);
});

test("a day of payment on an invoice that is not paid is kept as its last", async () => {
  const books = await sqliteBooks();
  const stale = { status: "sent", paidAt: "2026-01-09" };
  await books.run(restoring(edited((data) => Object.assign(data.invoices[0], stale))));
  const [invoice] = await books.list("invoice");
  expect(invoice).toMatchObject({ status: "sent", paidAt: null, lastPaidAt: "2026-01-09" });
});
