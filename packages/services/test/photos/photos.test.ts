import type { JobPhotoId } from "@panetally/contracts/ids";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { aClient, aJob, anId } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { addPhoto, captionPhoto, deletePhoto } from "../../src/photos/photos";
import { sqliteBooks, type Books } from "../lib/books";
import { expectAllOrNothing, onEachRepository } from "../lib/suites";

const jpeg = new Uint8Array([0xff, 0xd8, 1, 2, 3, 0xff, 0xd9]);

const aJobIn = async (books: Books) => {
  const client = await books.put("client", aClient());
  return (await books.put("job", aJob({ clientId: client.id }))).id;
};

onEachRepository("photos", (open) => {
  test("a photo goes into the directory in use, and its record holds only the name", async () => {
    const books = await open();
    const jobId = await aJobIn(books);
    const device = await books.get("deviceState", SINGLETON_ID);
    await books.put("deviceState", { ...device!, photoFolder: "restored" });

    const photo = await books.run(addPhoto({ jobId, jpeg }));

    const takenAt = books.environment.clock().toISOString();
    expect(await books.list("jobPhoto")).toEqual([
      { id: photo.id, jobId, openingId: null, fileName: `${photo.id}.jpg`, caption: null, takenAt },
    ]);
    expect([...books.files.contents]).toEqual([[`restored/${photo.id}.jpg`, jpeg]]);
  });

  test("a photo keeps the time at which it was taken", async () => {
    const books = await open();
    const takenAt = "2019-03-07T14:05:09.000Z";
    await books.run(addPhoto({ jobId: await aJobIn(books), jpeg, takenAt }));
    expect(await books.list("jobPhoto")).toMatchObject([{ takenAt }]);
  });

  test.each([null, "2999-01-01T00:00:00.000Z"])(
    "takenAt %s becomes the current time",
    async (takenAt) => {
      const books = await open();
      const photo = await books.run(addPhoto({ jobId: await aJobIn(books), jpeg, takenAt }));
      expect(photo.takenAt).toBe(books.environment.clock().toISOString());
    },
  );

  test("adding a photo with a stored id changes neither its record nor its file", async () => {
    const books = await open();
    const jobId = await aJobIn(books);
    const id = anId<JobPhotoId>();
    await books.run(addPhoto({ id, jobId, jpeg }));
    await books.run(captionPhoto({ id, caption: "Cracked pane" }));

    await books.run(addPhoto({ id, jobId, jpeg: new Uint8Array([0]) }));

    expect(await books.list("jobPhoto")).toMatchObject([{ id, caption: "Cracked pane" }]);
    expect([...books.files.contents]).toEqual([[`photos/${id}.jpg`, jpeg]]);
  });

  test("a job that is gone takes no photo", async () => {
    const books = await open();
    const failure = await books.refusal(addPhoto({ jobId: anId(), jpeg }));
    expect(failure).toMatchObject({ _tag: "RecordMissing", entity: "job" });
    expect(books.files.contents.size).toBe(0);
  });

  test.each([
    ["created", 1],
    ["written", 2],
    ["closed", 3],
  ])("a file that cannot be %s leaves nothing behind", async (_step, nth) => {
    const books = await open();
    const jobId = await aJobIn(books);
    books.files.failAt(nth, new Error("ENOSPC"));
    const failure = await books.refusal(addPhoto({ jobId, jpeg }));
    expect(failure).toMatchObject({ _tag: "StorageFailed", diskFull: true });
    expect(await books.list("jobPhoto")).toEqual([]);
    expect(books.files.contents.size).toBe(0);
  });

  test("a caption is trimmed, and a blank one is cleared", async () => {
    const books = await open();
    const { id } = await books.run(addPhoto({ jobId: await aJobIn(books), jpeg }));
    await books.run(captionPhoto({ id, caption: " Cracked pane " }));
    expect(await books.get("jobPhoto", id)).toMatchObject({ caption: "Cracked pane" });
    await books.run(captionPhoto({ id, caption: " " }));
    expect(await books.get("jobPhoto", id)).toMatchObject({ caption: null });
  });

  test("deleting a photo takes its file and no other", async () => {
    const books = await open();
    const add = addPhoto({ jobId: await aJobIn(books), jpeg });
    const [gone, kept] = [await books.run(add), await books.run(add)];
    await books.run(deletePhoto({ id: gone.id }));
    expect(await books.list("jobPhoto")).toEqual([kept]);
    expect([...books.files.contents.keys()]).toEqual([`photos/${kept.fileName}`]);
  });
});

test("whichever statement fails, the commit too, a photo leaves no file behind", async () => {
  const books = await sqliteBooks();
  const photo = await expectAllOrNothing(books, addPhoto({ jobId: await aJobIn(books), jpeg }));
  expect([...books.files.contents.keys()]).toEqual([`photos/${photo.fileName}`]);
});

test("a delete that fails keeps the file", async () => {
  const books = await sqliteBooks();
  const { id } = await books.run(addPhoto({ jobId: await aJobIn(books), jpeg }));
  for (let nth = 1; books.files.contents.size > 0; nth++) {
    books.connection.failAt(nth);
    await books.runAction(deletePhoto({ id }));
    books.connection.mend();
    expect(await books.list("jobPhoto")).toHaveLength(books.files.contents.size);
  }
});
