import { jobList } from "@panetally/persistence/queries/jobs";
import { describe, expect, test } from "vitest";

import { aClient, aJob, aQuote, createVisit } from "../../../persistence/test/lib/builders";
import { backUp, dataIn, restoreOnNewDevice } from "../lib/backups";
import { startDevice } from "../lib/device";
import { copyToVersion1Device, restoreAsFormat } from "../lib/legacy";
import { createZip } from "../lib/zip";

const source = await startDevice();
const client = await source.records.put(
  "client",
  aClient({ name: "O’Brien", address: "1 Mill Road" }),
);
const job = await source.records.put(
  "job",
  aJob({ clientId: client.id, title: "Float 6 mm", scheduledDate: "2026-03-12" }),
);
await source.records.put("quote", aQuote({ jobId: job.id, status: "sent" }));

const PAGE = { today: "2026-03-10", limit: 9, offset: 0 };

describe.each([
  ["database", await copyToVersion1Device(source).restart()],
  ["backup", await restoreAsFormat(source, 4)],
])("an earlier %s", (_name, device) => {
  test("gets a fitting for each scheduled date", async () => {
    expect(await device.records.list("visit", {})).toMatchObject([
      { jobId: job.id, kind: "fitting", firstDay: "2026-03-12", lastDay: "2026-03-12" },
    ]);
  });

  test("gets each job's stage and value", async () => {
    expect(await device.database.read(jobList, PAGE)).toMatchObject([
      { stage: "quoteSent", price: 100_00 },
    ]);
  });

  test.each(["obrien", "mill", "6mm"])("is found by %j", async (search) => {
    expect(await device.database.read(jobList, { ...PAGE, search })).toHaveLength(1);
  });
});

test("a restore keeps one fitting for a job, and takes the scheduled date from it", async () => {
  const data = dataIn((await backUp(source)).zip);
  data.visits = ["2026-04-01", "2026-04-02"].map((day) =>
    createVisit({ jobId: job.id, kind: "fitting", firstDay: day, lastDay: day }),
  );
  const { records } = await restoreOnNewDevice(
    createZip([{ name: "data.json", content: JSON.stringify(data) }]),
  );
  expect(await records.list("visit", {})).toMatchObject([{ kind: "fitting" }, { kind: "other" }]);
  expect(await records.list("job", {})).toMatchObject([{ scheduledDate: "2026-04-01" }]);
});
