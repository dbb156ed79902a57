import { expect, test } from "vitest";

import {
  productDetail,
  productList,
  productPrices,
  productWithName,
} from "../../src/queries/products";
import { aClient, aJob, anOpening, aProduct } from "../lib/builders";
import { queryable } from "../lib/queryable";

const PAGE = { limit: 50, offset: 0 };
const listNames = (rows: ReadonlyArray<{ name: string }>) => rows.map(({ name }) => name);

const { put, read, connection } = await queryable();
const mirror = await put("product", aProduct({ name: "Mirror", code: "MR-4" }));
await put("product", aProduct({ name: "Float 10 mm" }));
await put("product", aProduct({ name: "Float 6 mm" }));
const job = await put("job", aJob({ clientId: (await put("client", aClient())).id }));
await put("opening", anOpening({ jobId: job.id, productId: mirror.id }));
await put("opening", anOpening({ jobId: job.id }));

test("products are ordered by name, with numbers in numeric order", async () => {
  expect(listNames(await read(productList, PAGE))).toEqual(["Float 6 mm", "Float 10 mm", "Mirror"]);
});

test("a search finds a product by its code", async () => {
  expect(await read(productList, { ...PAGE, search: "mr-4" })).toEqual([mirror]);
});

test("a price change is previewed for the products that the search lists", async () => {
  expect(listNames(await read(productPrices, { search: "float" }))).toEqual([
    "Float 6 mm",
    "Float 10 mm",
  ]);
});

test("a namesake is found although it has a code", async () => {
  expect(await read(productWithName, { name: " MIRROR", excludedId: "" })).toEqual(mirror);
});

test("a product is not its own namesake", async () => {
  expect(await read(productWithName, { name: "Mirror", excludedId: mirror.id })).toBeNull();
});

test("a product's detail counts only its own openings", async () => {
  expect(await read(productDetail, mirror)).toEqual({ product: mirror, openingCount: 1 });
});

test.each(["", "float"])(
  "a page for the search %j comes from the name index with no sort",
  async (search) => {
    const plan = await connection.planOf(() => read(productList, { ...PAGE, search }));
    expect(plan).toContain("INDEX products_by_name");
    expect(plan).not.toContain("TEMP B-TREE");
  },
);

test("reading a product only seeks", async () => {
  expect(await connection.planOf(() => read(productDetail, mirror))).not.toContain("SCAN");
});
