import type { Repository } from "@panetally/persistence/repository";

import { seededIds } from "../../../persistence/test/lib/builders";
import { fakeFileStore } from "../../../persistence/test/lib/fake-file-store";
import { recordsIn } from "../../../persistence/test/lib/repositories";
import { openSqlite } from "../../../persistence/test/lib/sqlite-connection";
import type { Action } from "../../src/action";
import { createActionRunner } from "../../src/run-action";
import { initializeDatabase } from "../../src/settings/initialize-database";

/** A first launch in English and dollars, at local noon on 10 March 2026. */
export const booksOn = async (repository: Repository["Service"]) => {
  let time = new Date("2026-03-10T12:00");
  const files = fakeFileStore();
  const loggedErrors: unknown[] = [];
  const logError = (_source: string, error: unknown) => void loggedErrors.push(error);
  const environment = { clock: () => time, uuid: seededIds(1), logError };
  const runAction = createActionRunner({ repository, files, environment });

  /** The value of an action that must succeed. */
  const run = async <Value>(action: Action<Value>) => {
    const outcome = await runAction(action);
    if (!outcome.ok) throw outcome.failure;
    return outcome.value;
  };

  /** The failure of an action that must fail. */
  const refusal = async (action: Action<unknown>) => {
    const outcome = await runAction(action);
    if (outcome.ok) throw new Error("The action was not refused");
    return outcome.failure;
  };

  /** Takes an ISO time, which is local unless it names its zone. */
  const setClock = (to: string) => void (time = new Date(to));

  await run(initializeDatabase({ language: "en", region: null }));
  return {
    ...recordsIn(repository),
    repository,
    files,
    environment,
    loggedErrors,
    runAction,
    run,
    refusal,
    setClock,
  };
};
export type Books = Awaited<ReturnType<typeof booksOn>>;

/** Books on SQLite also have `read` for queries, and a `connection` that can be made to fail. */
export const sqliteBooks = async (file?: string) => {
  const { repository, read, connection } = await openSqlite(file);
  return { ...(await booksOn(repository)), read, connection };
};
export type SqliteBooks = Awaited<ReturnType<typeof sqliteBooks>>;
