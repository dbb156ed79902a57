import { aClient, aJob, aMaterial } from "@panetally/persistence/test/builders";
import * as Effect from "effect/Effect";
import { expect, test } from "vitest";

import { failValidation, transact, type Action } from "../src/action";
import { saveClient } from "../src/clients/clients";
import { deleteJob } from "../src/jobs/delete-job";
import { saveJob } from "../src/jobs/save-job";
import { addPhoto } from "../src/photos/photos";
import { createMaterial } from "../src/stock/materials";
import { onEachRepository } from "./lib/suites";

const createClient = (name = "Ana") => saveClient({ ...aClient({ name }), id: null });
const createClientWithJob = transact(() =>
  Effect.flatMap(createClient(), ({ id }) => saveJob({ ...aJob({ clientId: id }), id: null })),
);

/** Runs `action` in a transaction that then fails. */
const runThenFail = (action: Action<unknown>) =>
  transact(() => Effect.andThen(action, failValidation({ path: "name", code: "invalid" })));

onEachRepository("services inside one transaction", (open) => {
  test("commit together, with one notification", async () => {
    const { run, repository } = await open();
    const notifications: unknown[] = [];
    repository.onCommit((changed) => notifications.push(changed));
    await run(createClientWithJob);
    expect(notifications).toEqual([new Set(["client", "job", "deviceState"])]);
  });

  test("roll back together", async () => {
    const { refusal, snapshot } = await open();
    const expected = await snapshot();
    await refusal(
      runThenFail(Effect.andThen(createClientWithJob, createMaterial(aMaterial({ quantity: 5 })))),
    );
    expect(await snapshot()).toEqual(expected);
  });

  test("roll back alone if their failure is handled, even when they run concurrently", async () => {
    const { run, list } = await open();
    const services = [
      createClient("Ana"),
      Effect.ignore(runThenFail(createClient("Bo"))),
      createClient("Cy"),
    ];
    await run(transact(() => Effect.all(services, { concurrency: "unbounded" })));
    expect((await list("client")).map(({ name }) => name)).toEqual(["Ana", "Cy"]);
  });

  test("keep a deleted job's photo files after a rollback", async () => {
    const { run, refusal, files } = await open();
    const { id } = await run(createClientWithJob);
    await run(addPhoto({ jobId: id, jpeg: Uint8Array.of(1) }));
    await refusal(runThenFail(deleteJob({ id, returnMaterials: false })));
    expect(files.contents.size).toBe(1);
  });

  test("remove an added photo's file after a rollback", async () => {
    const { run, refusal, files } = await open();
    const { id } = await run(createClientWithJob);
    await refusal(runThenFail(addPhoto({ jobId: id, jpeg: Uint8Array.of(1) })));
    expect(files.contents.size).toBe(0);
  });
});
