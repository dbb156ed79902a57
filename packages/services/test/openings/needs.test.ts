import { listCutRows } from "@panetally/contracts/openings/cut-list";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { describeFailure } from "@panetally/i18n/failure-text";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { expect, test } from "vitest";

import { aClient, aJob } from "../../../persistence/test/lib/builders";
import { transact } from "../../src/action";
import { logNeeds } from "../../src/openings/log-needs";
import { saveOpening } from "../../src/openings/openings";
import { readJobNeeds } from "../../src/openings/read-needs";
import { recountStock } from "../../src/stock/adjust-stock";
import { deleteMaterial, setBoughtToOrder } from "../../src/stock/materials";
import { logUsage, updateUsage } from "../../src/stock/usages";
import { sqliteBooks, type Books } from "../lib/books";
import { getLocalizer } from "../lib/localizer";
import { expectAllOrNothing, onEachRepository } from "../lib/suites";
import { addOpening, addProduct, addSlidingWindow, toSides } from "../lib/surveys";

/** Three sliding windows of 1201 × 900 mm. */
async function surveyWindows<Database extends Books>(database: Database) {
  const { run, put } = database;
  const job = await put("job", aJob({ clientId: (await put("client", aClient())).id }));
  const jobId = job.id;
  const window = await addSlidingWindow(run);
  const opening = await addOpening(run, jobId, {
    label: "Kitchen",
    productId: window.product.id,
    pieces: 3,
    ...toSides(1201, 900),
  });
  const readNeeds = () => run(transact((transaction) => readJobNeeds(transaction, jobId)));
  const readNeed = async (name: string) =>
    (await readNeeds()).materials.find(({ material }) => material.name === name)!;
  return { ...database, ...window, jobId, opening, readNeeds, readNeed };
}

onEachRepository("a job's needs", (open) => {
  test("each material has its quantity and cost", async () => {
    const { readNeeds } = await surveyWindows(await open());
    expect(await readNeeds()).toMatchObject({
      materials: [
        { totalQuantity: 17_346, cost: 86_73 },
        { totalQuantity: 2560, cost: 30_72 },
        { totalQuantity: 12_000, cost: 6_00 },
      ],
      cost: 123_45,
    });
  });

  test("a pane's sides are rounded down to the millimetre", async () => {
    const { readNeed } = await surveyWindows(await open());
    expect(listCutRows((await readNeed("Glass 5 mm")).pieces)).toEqual([
      { measure: "mm", sides: [540 * SIDE_SCALE, 790 * SIDE_SCALE], pieces: 6, partName: "Pane" },
    ]);
  });

  test("an opening without a recipe costs what its supplier charges for the measured size", async () => {
    const { run, jobId, readNeeds } = await surveyWindows(await open());
    const { id } = await addProduct(run, { unitCost: 40_00, minimum: 5000 });
    await addOpening(run, jobId, { productId: id });
    expect((await readNeeds()).cost).toBe(123_45 + 43_20);
  });

  test("logging takes each material from stock", async () => {
    const { run, list, jobId } = await surveyWindows(await open());
    await run(logNeeds({ jobId }));
    expect((await list("material")).map(({ quantity }) => quantity)).toEqual([
      982_654, 997_440, 988_000,
    ]);
  });

  test("logging twice takes nothing twice", async () => {
    const { run, list, jobId } = await surveyWindows(await open());
    await run(logNeeds({ jobId }));
    await run(logNeeds({ jobId }));
    expect(await list("materialUsage")).toHaveLength(3);
  });

  test("a usage that was logged by hand is left out", async () => {
    const { run, jobId, roller, readNeed } = await surveyWindows(await open());
    await run(logUsage({ jobId, materialId: roller.id, quantity: 5000, sizes: null, note: null }));
    expect((await readNeed("Roller")).remainingQuantity).toBe(7000);
  });

  test("one short material refuses them all, and is named", async () => {
    const { run, refusal, list, jobId, roller } = await surveyWindows(await open());
    await run(recountStock({ materialId: roller.id, quantity: 10_000, note: null }));
    expect(describeFailure(await refusal(logNeeds({ jobId })), getLocalizer())).toBe(
      "You are 2\u00A0pieces short of Roller, so nothing was logged.",
    );
    expect(await list("materialUsage")).toEqual([]);
  });

  test("a length of 0 or less names the part and the opening", async () => {
    const { run, refusal, jobId, opening } = await surveyWindows(await open());
    await run(saveOpening({ ...opening, ...toSides(120, 900) }));
    expect(describeFailure(await refusal(logNeeds({ jobId })), getLocalizer())).toMatch(
      /^“Pane” comes to 0 or less for “Kitchen”/,
    );
  });

  test("panes that are bought to order do not come from stock", async () => {
    const { run, list, jobId, glass } = await surveyWindows(await open());
    await run(setBoughtToOrder({ id: glass.id, isBoughtToOrder: true }));
    await run(logNeeds({ jobId }));
    expect(await list("materialUsage", { materialId: glass.id })).toEqual([]);
  });

  test("a changed size outdates only the logged materials that it affects", async () => {
    const { run, jobId, opening, readNeeds } = await surveyWindows(await open());
    await run(logNeeds({ jobId }));
    await run(saveOpening({ ...opening, ...toSides(1100, 900) }));
    expect((await readNeeds()).materials.map(({ isOutdated }) => isOutdated)).toEqual([
      true,
      true,
      false,
    ]);
  });

  test("correcting an outdated usage ends the warning", async () => {
    const { run, list, jobId, opening, glass, readNeed } = await surveyWindows(await open());
    await run(logNeeds({ jobId }));
    await run(saveOpening({ ...opening, ...toSides(1100, 900) }));
    const [usage] = await list("materialUsage", { materialId: glass.id });
    await run(updateUsage(usage!));
    expect((await readNeed("Glass 5 mm")).isOutdated).toBe(false);
  });

  test("a material that is in a recipe cannot be deleted", async () => {
    const { refusal, roller } = await surveyWindows(await open());
    expect(await refusal(deleteMaterial(roller))).toMatchObject({
      _tag: "MaterialInRecipeError",
      productName: "Sliding window",
    });
  });
});

test("the needs are logged whole or not at all", async () => {
  const database = await surveyWindows(await sqliteBooks());
  await expectAllOrNothing(database, logNeeds(database));
});

test("the screen's query gives the needs that the service logs", async () => {
  const { read, jobId, readNeeds } = await surveyWindows(await sqliteBooks());
  const { materials } = (await read(jobNeeds, { jobId }))!;
  expect(new Set(materials)).toEqual(new Set((await readNeeds()).materials));
});
