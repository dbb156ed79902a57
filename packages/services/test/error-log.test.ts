import { getCauseChain } from "@panetally/contracts/error-causes";
import { attempt } from "@panetally/contracts/errors";
import { clientList } from "@panetally/persistence/queries/clients";
import { aClient, anId } from "@panetally/persistence/test/builders";
import { fakeFileStore } from "@panetally/persistence/test/fake-file-store";
import * as Effect from "effect/Effect";
import { expect, test } from "vitest";

import { deleteClient, saveClient } from "../src/clients/clients";
import { createErrorLog, MAX_LOG_ENTRIES } from "../src/error-log/error-log";
import { formatError } from "../src/error-log/format-error";
import { sqliteBooks } from "./lib/books";

const openLog = (files: ReturnType<typeof fakeFileStore>) =>
  createErrorLog({ files, clock: () => new Date(0), heading: "Panetally" });
const readLog = (files: ReturnType<typeof fakeFileStore>) =>
  Buffer.from(files.contents.get("logs/panetally-log.txt")!).toString();

async function failSearch(search: string, cause: Error) {
  const { read, connection } = await sqliteBooks();
  connection.failAt(1, cause);
  return read(clientList, { search, limit: 1, offset: 0 }).catch((error: unknown) => error);
}

test.each([
  ["a thrown error", Effect.die(new Error("Invalid state"))],
  [
    "a TypeError in storage code",
    attempt(() => Promise.reject(new TypeError("x is not a function"))),
  ],
  ["invalid SQL", attempt(() => Promise.reject(new Error("no such column: colour")))],
])("%s is an unexpected error, not a storage failure", async (_defect, action) => {
  expect(await (await sqliteBooks()).refusal(action)).toMatchObject({
    _tag: "UnexpectedError",
    cause: expect.any(Error),
  });
});

test("a failed read keeps its cause", async () => {
  const cause = new Error("disk I/O error");
  expect(getCauseChain(await failSearch("", cause)).at(-1)).toBe(cause);
});

test("a query's values do not decide how its failure is classified", async () => {
  expect(await failSearch("quota", new Error("disk I/O error"))).toMatchObject({ diskFull: false });
});

test("a missing record is logged with its id", async () => {
  const { refusal, loggedErrors } = await sqliteBooks();
  const { id } = aClient();
  await refusal(deleteClient({ id }));
  expect(loggedErrors.map(formatError)).toEqual([
    expect.stringContaining(`RecordMissing entity=client id=${id}`),
  ]);
});

test("invalid input is not logged", async () => {
  const { refusal, loggedErrors } = await sqliteBooks();
  await refusal(saveClient(aClient({ name: "" })));
  expect(loggedErrors).toEqual([]);
});

test("a failed query is logged with its SQL and its cause, but not its values", async () => {
  const text = formatError(await failSearch("zebedee", new Error("disk I/O error")));
  expect(text).toMatch(/query=select[^]*caused by Error disk I\/O error/);
  expect(text).not.toContain("zebedee");
});

test.each([
  new Error("Cannot save Zebedee for 987654"),
  new Error("Invalid note\n    at Zebedee's house, 987654\nzebedee@example.com:1"),
  new SyntaxError('Unexpected token, "Zebedee 987654" is not valid JSON'),
  new Error("Failed", { cause: { name: "Zebedee", amount: 987_654 } }),
  "Zebedee 987654",
])("no name or amount is logged from %s", (error) => {
  expect(formatError(error)).not.toMatch(/zebedee|987654/i);
});

test("the log keeps the newest entries across launches", async () => {
  const files = fakeFileStore();
  const ids = Array.from({ length: MAX_LOG_ENTRIES + 5 }, () => anId());
  for (const id of ids) {
    const log = openLog(files);
    log.logError("action", { id });
    await log.flush();
  }
  expect(readLog(files).match(/(?<=id=).+/g)).toEqual(ids.slice(5));
});

test("an entry logged on a full disk is written once there is free space", async () => {
  const files = fakeFileStore();
  const log = openLog(files);
  files.setFreeBytes(0);
  log.logError("action", new Error("ENOSPC"));
  await expect(log.flush()).rejects.toMatchObject({ diskFull: true });
  files.setFreeBytes(100_000);
  await log.flush();
  expect(readLog(files)).toContain("[action] Error ENOSPC");
});
