import type { ProductInput } from "@panetally/contracts/products/inputs";
import type { RecipePart } from "@panetally/contracts/products/records";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { expect, test } from "vitest";

import {
  aClient,
  aJob,
  aMaterial,
  anOpening,
  aProduct,
} from "../../../persistence/test/lib/builders";
import { deleteProduct, saveProduct } from "../../src/products/products";
import { onEachRepository } from "../lib/suites";

const WIDTH = { side: "width", divisor: 1, allowance: -40 * SIDE_SCALE } as const;

const saveNewProduct = (fields: Partial<ProductInput> = {}) =>
  saveProduct({ ...aProduct(), id: null, ...fields });

const createPart = (
  materialId: RecipePart["materialId"],
  fields: Partial<RecipePart> = {},
): RecipePart => ({
  name: "Rail",
  materialId,
  count: 2000,
  lengths: [WIDTH],
  ...fields,
});

onEachRepository("products", (open) => {
  test("a product is stored with its recipe", async () => {
    const books = await open();
    const recipe = [createPart((await books.put("material", aMaterial({ unit: "m" }))).id)];
    const { id } = await books.run(saveNewProduct({ recipe }));
    expect(await books.list("product", {})).toMatchObject([{ id, recipe }]);
  });

  test("saving with an id replaces the product", async () => {
    const books = await open();
    const product = await books.run(saveNewProduct());
    await books.run(saveProduct({ ...product, unitPrice: 5_00 }));
    expect(await books.list("product", {})).toEqual([{ ...product, unitPrice: 5_00 }]);
  });

  test("a deleted product is not saved again", async () => {
    const books = await open();
    expect((await books.refusal(saveProduct(aProduct())))._tag).toBe("RecordMissing");
  });

  test("a product priced by the hour keeps no step or minimum", async () => {
    const books = await open();
    const product = await books.run(
      saveNewProduct({ unit: "hour", step: SIDE_SCALE, minimum: 500 }),
    );
    expect(product).toMatchObject({ step: null, minimum: 0 });
  });

  test("a product with a recipe keeps no supplier's price", async () => {
    const books = await open();
    const recipe = [createPart((await books.put("material", aMaterial({ unit: "m" }))).id)];
    expect((await books.run(saveNewProduct({ recipe, unitCost: 40_00 }))).unitCost).toBeNull();
  });

  test("a part whose material does not exist is refused at that part", async () => {
    const books = await open();
    const profile = await books.put("material", aMaterial({ unit: "m" }));
    const recipe = [createPart(profile.id), createPart(aMaterial().id)];
    expect(await books.refusal(saveNewProduct({ recipe }))).toMatchObject({
      validationIssues: [{ path: "recipe.1.materialId", code: "required" }],
    });
  });

  test("a bar of a material that is kept by area is refused at that part", async () => {
    const books = await open();
    const recipe = [createPart((await books.put("material", aMaterial({ unit: "m2" }))).id)];
    expect(await books.refusal(saveNewProduct({ recipe }))).toMatchObject({
      validationIssues: [{ path: "recipe.0.materialId", code: "notCuttable" }],
    });
  });

  test("a fraction of a cut is refused", async () => {
    const books = await open();
    const profile = await books.put("material", aMaterial({ unit: "m" }));
    const recipe = [createPart(profile.id, { count: 1500 })];
    expect(await books.refusal(saveNewProduct({ recipe }))).toMatchObject({
      validationIssues: [{ path: "recipe.0.count", code: "notWhole" }],
    });
  });

  test("a product that an open job has cannot be deleted", async () => {
    const { put, run, refusal } = await open();
    const job = await put("job", aJob({ clientId: (await put("client", aClient())).id }));
    const product = await run(saveNewProduct());
    await put("opening", anOpening({ jobId: job.id, productId: product.id }));
    expect(await refusal(deleteProduct(product))).toMatchObject({
      _tag: "ProductInUseError",
      jobTitle: job.title,
    });
  });

  test("deleting a product clears it on its openings only", async () => {
    const books = await open();
    const job = await books.put(
      "job",
      aJob({ status: "cancelled", clientId: (await books.put("client", aClient())).id }),
    );
    const [deleted, kept] = [await books.run(saveNewProduct()), await books.run(saveNewProduct())];
    for (const { id } of [deleted, kept])
      await books.put("opening", anOpening({ jobId: job.id, productId: id }));
    await books.run(deleteProduct(deleted));
    expect(await books.list("opening", {})).toMatchObject([
      { productId: null },
      { productId: kept.id },
    ]);
    expect(await books.list("product", {})).toEqual([kept]);
  });
});
