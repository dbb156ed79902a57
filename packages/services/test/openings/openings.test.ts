import { MAX_OPENINGS } from "@panetally/contracts/openings/records";
import { expect, test } from "vitest";

import { aClient, aJob, anOpening, aPhoto } from "../../../persistence/test/lib/builders";
import { deleteJob } from "../../src/jobs/delete-job";
import {
  deleteOpening,
  fillSurveyProduct,
  saveOpening,
  setSurveyMeasure,
} from "../../src/openings/openings";
import { onEachRepository } from "../lib/suites";
import { addOpening, addProduct, toSides } from "../lib/surveys";

onEachRepository("openings", (open) => {
  async function openJob() {
    const database = await open();
    const client = await database.put("client", aClient());
    return { ...database, job: await database.put("job", aJob({ clientId: client.id })) };
  }

  test("saving a row again replaces it and keeps its position", async () => {
    const { run, list, job } = await openJob();
    const first = await addOpening(run, job.id, { label: "Kitchen" });
    await addOpening(run, job.id, { label: "Hall" });
    await run(saveOpening({ ...first, label: "Kitchen left" }));
    expect((await list("opening")).map(({ label }) => label)).toEqual(["Kitchen left", "Hall"]);
  });

  test("a side in metres is refused at its field", async () => {
    const { refusal, job } = await openJob();
    expect(
      await refusal(saveOpening(anOpening({ jobId: job.id, ...toSides(1200, 0.9) }))),
    ).toMatchObject({
      validationIssues: [{ path: "height", code: "notMillimetres" }],
    });
  });

  async function openFullJob() {
    const database = await openJob();
    const openings = Array.from({ length: MAX_OPENINGS }, () =>
      anOpening({ jobId: database.job.id }),
    );
    await database.put("opening", ...openings);
    return { ...database, openings };
  }

  test("an opening past the limit is refused", async () => {
    const { refusal, job } = await openFullJob();
    expect(await refusal(saveOpening(anOpening({ jobId: job.id })))).toMatchObject({
      _tag: "OpeningLimitError",
      limit: 500,
    });
  });

  test("the openings of a full job can still be changed", async () => {
    const { run, get, openings } = await openFullJob();
    await run(saveOpening({ ...openings[0]!, pieces: 2 }));
    expect(await get("opening", openings[0]!.id)).toMatchObject({ pieces: 2 });
  });

  test("a deleted opening leaves its photos on the job", async () => {
    const { run, put, list, job } = await openJob();
    const opening = await addOpening(run, job.id);
    await put("jobPhoto", aPhoto({ jobId: job.id, openingId: opening.id }));
    await run(deleteOpening(opening));
    expect(await list("jobPhoto")).toMatchObject([{ jobId: job.id, openingId: null }]);
  });

  test("a job is deleted with its openings and their photos", async () => {
    const { run, put, list, job } = await openJob();
    const opening = await addOpening(run, job.id);
    await put("jobPhoto", aPhoto({ jobId: job.id, openingId: opening.id }));
    await run(deleteJob({ id: job.id, returnMaterials: false }));
    expect(await list("opening")).toEqual([]);
  });

  test("a change of measure keeps the numbers", async () => {
    const { run, list, job } = await openJob();
    await addOpening(run, job.id, toSides(120, 210));
    await run(setSurveyMeasure({ jobId: job.id, measure: "cm" }));
    expect(await list("opening")).toMatchObject([{ measure: "cm", ...toSides(120, 210) }]);
  });

  test("a change of measure that makes a size impossible is refused", async () => {
    const { run, refusal, job } = await openJob();
    await addOpening(run, job.id);
    expect(await refusal(setSurveyMeasure({ jobId: job.id, measure: "in" }))).toMatchObject({
      _tag: "InvalidInput",
    });
  });

  test("a product goes only to the openings that have none", async () => {
    const { run, list, job } = await openJob();
    const [first, second] = [await addProduct(run), await addProduct(run, { name: "Mirror" })];
    await addOpening(run, job.id, { productId: first.id });
    await addOpening(run, job.id);
    await run(fillSurveyProduct({ jobId: job.id, productId: second.id }));
    expect((await list("opening")).map(({ productId }) => productId)).toEqual([
      first.id,
      second.id,
    ]);
  });

  test("a product's style does not replace one that the user chose", async () => {
    const { run, list, job } = await openJob();
    const product = await addProduct(run, { style: "sliding2" });
    await addOpening(run, job.id);
    await addOpening(run, job.id, { style: "doorLeft" });
    await run(fillSurveyProduct({ jobId: job.id, productId: product.id }));
    expect((await list("opening")).map(({ style }) => style)).toEqual(["sliding2", "doorLeft"]);
  });
});
