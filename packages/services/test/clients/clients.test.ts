import { aClient } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { deleteClient, saveClient } from "../../src/clients/clients";
import { withJob } from "../lib/billing";
import { onEachRepository } from "../lib/suites";

onEachRepository("a client", (open) => {
  test("is saved as typed but trimmed, edited in place and deleted", async () => {
    const { run, refusal, list, setClock } = await open();
    const name = "<b>Đức</b> & 玻璃 काँच $t(x) {{y}}";
    const added = await run(saveClient({ ...aClient(), id: null, name: ` ${name} `, phone: " " }));
    expect(await list("client")).toEqual([{ ...added, name, phone: null }]);

    const updatedAt = "2026-04-01T00:00:00.000Z";
    setClock(updatedAt);
    await run(saveClient({ ...added, phone: "555" }));
    expect(await list("client")).toEqual([{ ...added, phone: "555", updatedAt }]);
    expect(await list("deviceState")).toMatchObject([{ changedSince: added.createdAt }]);

    await run(deleteClient(added));
    expect(await refusal(saveClient(added))).toMatchObject({ _tag: "RecordMissing" });
    expect(await list("client")).toEqual([]);
  });

  test("is refused with a problem at each bad field", async () => {
    const { refusal } = await open();
    expect(
      await refusal(saveClient({ ...aClient(), id: null, name: " ", email: "ana" })),
    ).toMatchObject({
      validationIssues: [
        { path: "name", code: "required" },
        { path: "email", code: "notAnEmail" },
      ],
    });
  });

  test("cannot be deleted while they have a job", async () => {
    const { refusal, list, client } = await withJob(open());
    expect(await refusal(deleteClient(client))).toMatchObject({ _tag: "ClientInUse" });
    expect(await list("client")).toEqual([client]);
  });
});
