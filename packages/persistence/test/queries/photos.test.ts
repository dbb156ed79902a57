import { FIRST_DEVICE_STATE } from "@panetally/contracts/settings/defaults";
import { expect, test } from "vitest";

import { photosOfJob } from "../../src/queries/photos";
import { aClient, aJob, aPhoto } from "../lib/builders";
import { queryable } from "../lib/queryable";

test("a job's photos come newest first, by the page, with the directory in use", async () => {
  const { put, read } = await queryable();
  await put("deviceState", { ...FIRST_DEVICE_STATE, photoFolder: "restored" });
  const clientId = (await put("client", aClient())).id;
  const jobId = (await put("job", aJob({ clientId }))).id;
  const other = await put("job", aJob({ clientId }));
  const [second, first] = [aPhoto({ jobId }), aPhoto({ jobId })];
  const third = aPhoto({ jobId, takenAt: "2025-01-01T00:00:00.000Z" });
  await put("jobPhoto", second, first, third, aPhoto({ jobId: other.id }));

  expect(await read(photosOfJob, { jobId, limit: 2, offset: 0 })).toMatchObject([first, second]);
  expect(await read(photosOfJob, { jobId, limit: 2, offset: 2 })).toEqual([
    { ...third, directory: "restored" },
  ]);
});
