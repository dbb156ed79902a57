import { MAX_PHOTO_BYTES, MAX_ZIP_BYTES } from "@panetally/contracts/backup/format";
import { aClient, aJob, aLine, anInvoice, aPhoto } from "@panetally/persistence/test/builders";
import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { changeRecords, transact } from "../../src/action";
import { sweepLeftovers } from "../../src/backup/folders";
import { paceFor } from "../../src/backup/pace";
import { photosThatFit } from "../../src/backup/photos-that-fit";
import { replaceRecords } from "../../src/backup/replace-records";
import { anyBusiness } from "../lib/any-business";
import { backingUp, backupOf, belongings, dataIn, restoring } from "../lib/backups";
import type { Books } from "../lib/books";
import { onEachRepository } from "../lib/suites";
import { unzip } from "../lib/zip";

const addClient = (books: Books) =>
  books.run(changeRecords((transaction) => transaction.save("client", [aClient()])));
const device = async (books: Books) => (await books.list("deviceState"))[0]!;
const backupFiles = (books: Books) =>
  [...books.files.contents.keys()].filter((path) => path.endsWith(".zip"));

onEachRepository("making a backup", (open) => {
  /** Photos of 100 kB, named after their day. */
  const withPhotos = async () => {
    const books = await open();
    const job = await books.put(
      "job",
      aJob({ clientId: (await books.put("client", aClient())).id }),
    );
    for (const day of [2, 3, 1]) {
      const takenAt = `2026-03-0${day}T12:00:00.000Z`;
      await books.put("jobPhoto", aPhoto({ jobId: job.id, fileName: `${day}.jpg`, takenAt }));
      books.files.contents.set(`photos/${day}.jpg`, new Uint8Array(100_000).fill(day));
    }
    return books;
  };

  test("a restore returns every field of every record, and every photo byte for byte", () =>
    fc.assert(
      fc.asyncProperty(fc.gen(), async (generate) => {
        const [old, fresh] = [await open(), await open()];
        const business = anyBusiness(generate);
        await old.run(
          transact((transaction) => replaceRecords(transaction, business, paceFor({}))),
        );
        for (const { fileName } of business.lists.jobPhoto) {
          old.files.contents.set(`photos/${fileName}`, generate(fc.uint8Array, { size: "large" }));
        }
        await fresh.run(restoring(await backupOf(old)));
        const { photos } = await belongings(old);
        expect(await belongings(fresh)).toEqual({
          ...business.lists,
          settings: [business.settings],
          photos,
        });
      }),
      { seed: 5, numRuns: 40, endOnFailure: true },
    ));

  test("another reader finds the format's names and plain numbers", async () => {
    const books = await withPhotos();
    const sizes = { measure: "in", rows: [{ sides: [35_375_000], pieces: 2 }] } as const;
    const line = aLine({ quantity: 1797, unit: "m", sizes });
    const clientId = (await books.list("client"))[0]!.id;
    const { id } = await books.put(
      "invoice",
      anInvoice({ clientId, lines: [line], discountType: "percent", discountValue: 12_500 }),
      anInvoice({
        clientId,
        lines: [],
        discountType: "fixed",
        discountValue: 2500,
        taxPercent: 9975,
      }),
    );
    const zip = await backupOf(books);
    expect(backupFiles(books)).toEqual(["backups/panetally-2026-03-10.zip"]);
    expect(
      unzip(zip)
        .map(({ name }) => name)
        .join(),
    ).toBe("data.json,photos/3.jpg,photos/2.jpg,photos/1.jpg");
    expect(dataIn(zip)).toMatchObject({
      schemaVersion: 1,
      exportedAt: books.environment.clock().toISOString(),
      invoices: [{ discountValue: 12.5 }, { discountValue: 2500, taxPercent: 9.975 }],
      invoiceLines: [
        {
          invoiceId: id,
          quantity: 1.797,
          unitPrice: 10_000,
          sizes: { rows: [{ sides: [35.375] }] },
        },
      ],
      quoteLines: [],
    });
  });

  test("lists longer than a page keep every record, in order", async () => {
    const books = await open();
    const clients = Array.from({ length: 750 }, () => aClient());
    await books.put("client", ...clients);
    expect(dataIn(await backupOf(books)).clients).toEqual(clients);
  });

  test("only a file that was handed over counts", async () => {
    const books = await open();
    await addClient(books);
    const before = await device(books);
    await books.refusal(backingUp({ handOver: () => Promise.reject(new Error("No share sheet")) }));
    await books.refusal(backingUp({ handOver: async () => false }));
    expect(await device(books)).toEqual(before);
    await books.run(backingUp());
    expect(await device(books)).toMatchObject({
      lastBackupAt: before.changedSince,
      changedSince: null,
    });
  });

  test("a change made while the file is being shared is still not backed up", async () => {
    const books = await open();
    books.setClock("2026-03-01T09:00Z");
    await addClient(books);
    books.setClock("2026-03-20T09:00Z");
    const handOver = () => {
      books.setClock("2026-03-20T09:05Z");
      return addClient(books).then(() => true);
    };
    await books.run(backingUp({ handOver }));
    expect(await device(books)).toMatchObject({
      lastBackupAt: "2026-03-20T09:00:00.000Z",
      changedSince: "2026-03-20T09:05:00.000Z",
    });
  });

  test("where not all photos fit, it asks first, and takes all records and the newest photos", async () => {
    const books = await withPhotos();
    books.files.disk.capacity = 550_000;
    expect(await books.refusal(backingUp())).toMatchObject({ _tag: "BackupCancelled" });
    expect(backupFiles(books)).toEqual([]);

    const acceptFewerPhotos = vi.fn(async () => true);
    const zip = await backupOf(books, { acceptFewerPhotos });
    expect(acceptFewerPhotos).toHaveBeenCalledExactlyOnceWith({ fitting: 2, total: 3 });
    expect(unzip(zip).map(({ name }) => name)).toEqual([
      "data.json",
      "photos/3.jpg",
      "photos/2.jpg",
    ]);
    expect(dataIn(zip).jobPhotos).toHaveLength(3);

    books.files.disk.capacity = 300_100;
    expect(await books.refusal(backingUp())).toMatchObject({ reason: "noSpace" });
  });

  test("a photo whose file is gone does not stop it, and a stray file stays out", async () => {
    const books = await withPhotos();
    books.files.contents.delete("photos/2.jpg");
    books.files.contents.set("photos/stray.jpg", new Uint8Array(1));
    expect(unzip(await backupOf(books)).map(({ name }) => name)).toEqual([
      "data.json",
      "photos/3.jpg",
      "photos/1.jpg",
    ]);
  });

  test.each([10, 60, 100])("cancelling at %i percent leaves no file", async (at) => {
    const books = await withPhotos();
    const controller = new AbortController();
    const onProgress = (percent: number) => percent >= at && controller.abort();
    const failure = await books.refusal(backingUp({ onProgress, signal: controller.signal }));
    expect(failure._tag).toBe("BackupCancelled");
    expect(backupFiles(books)).toEqual([]);
  });

  test("a failure at any step leaves no file and no record of a backup", async () => {
    const books = await withPhotos();
    for (let nth = 1; ; nth++) {
      books.files.failAt(nth, new Error("ENOSPC"));
      const outcome = await books.runAction(backingUp());
      if (!books.files.mend()) return expect(outcome.ok).toBe(true);
      expect(outcome).toMatchObject({ failure: { diskFull: true } });
      expect([backupFiles(books), (await device(books)).lastBackupAt]).toEqual([[], null]);
    }
  });

  test("the shared file stays for a day, and is then swept", async () => {
    const books = await withPhotos();
    await books.run(backingUp());
    books.setClock("2026-03-11T23:00");
    await books.run(sweepLeftovers);
    expect(backupFiles(books)).toHaveLength(1);
    books.setClock("2026-03-12T01:00");
    await books.run(sweepLeftovers);
    expect([...books.files.contents.keys()].join()).toBe("photos/2.jpg,photos/3.jpg,photos/1.jpg");
  });
});

test("photos are held to the ZIP's size, its count of entries, and the size of one photo", () => {
  const photos = (length: number, size: number) =>
    Array.from({ length }, (_, index) => ({ name: `${index}.jpg`, size }));
  expect(photosThatFit(photos(5000, 2 ** 20), MAX_ZIP_BYTES)).toHaveLength(4094);
  expect(photosThatFit(photos(70_000, 1), MAX_ZIP_BYTES)).toHaveLength(64_999);
  expect(
    photosThatFit([...photos(1, MAX_PHOTO_BYTES + 1), ...photos(1, 9)], MAX_ZIP_BYTES),
  ).toEqual(photos(1, 9));
});
