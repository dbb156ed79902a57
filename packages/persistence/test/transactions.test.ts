import * as Effect from "effect/Effect";
import * as Logger from "effect/Logger";
import { describe, expect, test } from "vitest";

import { clientList } from "../src/queries/clients";
import type { Repository } from "../src/repository";
import { aClient } from "./lib/builders";
import { recordsIn, REPOSITORIES } from "./lib/repositories";
import { openSqlite } from "./lib/sqlite-connection";

const saveClientThen = (repository: Repository["Service"], next: Effect.Effect<unknown, unknown>) =>
  repository.transact((transaction) =>
    Effect.andThen(transaction.save("client", [aClient()]), next),
  );

describe.each(REPOSITORIES)("a transaction in the %s repository", (_name, open) => {
  test("changes nothing and tells nobody when it fails or throws", async () => {
    const repository = await open();
    const heard: Array<unknown> = [];
    repository.onCommit((changed) => heard.push(changed));
    await Effect.runPromiseExit(saveClientThen(repository, Effect.fail("refused")));
    await Effect.runPromiseExit(saveClientThen(repository, Effect.die("thrown")));
    expect(await recordsIn(repository).list("client")).toEqual([]);
    expect(heard).toEqual([]);
  });

  test("never overlaps another", async () => {
    const repository = await open();
    const addNext = repository.transact((transaction) =>
      Effect.gen(function* () {
        const { length } = yield* transaction.list("client", {});
        yield* Effect.sleep(1);
        yield* transaction.save("client", [aClient({ name: String(length) })]);
      }),
    );
    await Promise.all(Array.from({ length: 10 }, () => Effect.runPromise(addNext)));
    const clients = await recordsIn(repository).list("client");
    expect(clients.map(({ name }) => name).join("")).toBe("0123456789");
  });

  test("runs to its commit when it is interrupted", async () => {
    const repository = await open();
    const stop = new AbortController();
    const interrupt = Effect.promise(async () => stop.abort()).pipe(Effect.delay(1));
    await Effect.runPromiseExit(saveClientThen(repository, interrupt), { signal: stop.signal });
    expect(await recordsIn(repository).list("client")).toHaveLength(1);
  });

  test("tells each listener what it wrote, even after one that throws", async () => {
    const repository = await open();
    const heard: Array<unknown> = [];
    repository.onCommit(() => {
      throw new Error("A listener's fault");
    });
    const stop = repository.onCommit((changed) => heard.push([...changed]));
    const save = saveClientThen(repository, Effect.void).pipe(Effect.provide(Logger.layer([])));
    await Effect.runPromise(save);
    await recordsIn(repository).put("job");
    stop();
    await Effect.runPromise(save);
    expect(heard).toEqual([["client"]]);
  });
});

test("a query never sees half of a transaction", async () => {
  const { repository, read } = await openSqlite();
  const writing = Effect.runPromiseExit(
    saveClientThen(repository, Effect.delay(Effect.fail("refused"), 20)),
  );
  await Effect.runPromise(Effect.sleep(1));
  expect(await read(clientList, { limit: 1, offset: 0 })).toEqual([]);
  await writing;
});

test("a full disk is named as such, and the books work again once there is room", async () => {
  const { repository, connection } = await openSqlite();
  const { put, list } = recordsIn(repository);
  const client = aClient({ notes: "窓".repeat(10_000) });
  connection.database.pragma("max_page_count = 1");
  await expect(put("client", client)).rejects.toMatchObject({
    _tag: "StorageFailed",
    diskFull: true,
  });
  connection.database.pragma("max_page_count = 1000");
  await put("client", client);
  expect(await list("client")).toEqual([client]);
});
