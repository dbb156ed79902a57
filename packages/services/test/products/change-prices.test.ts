import { MAX_MONEY } from "@panetally/contracts/numbers";
import type { PriceChange } from "@panetally/contracts/products/inputs";
import type { Product } from "@panetally/contracts/products/records";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { expect, test } from "vitest";

import { aClient, aJob, aLine, aProduct, aQuote } from "../../../persistence/test/lib/builders";
import { changePrices } from "../../src/products/change-prices";
import { sqliteBooks, type Books } from "../lib/books";
import { expectAllOrNothing, onEachRepository } from "../lib/suites";

const raiseByTenPercent = (products: ReadonlyArray<Product>, fields?: Partial<PriceChange>) =>
  changePrices({
    productIds: products.map(({ id }) => id),
    direction: "raise",
    percent: 10_000,
    ...fields,
  });

const listPrices = async (books: Books) =>
  (await books.list("product", {})).map(({ unitPrice }) => unitPrice);

onEachRepository("price changes", (open) => {
  test("only the selected products change", async () => {
    const books = await open();
    const selected = await books.put("product", aProduct());
    await books.put("product", aProduct());
    await books.run(raiseByTenPercent([selected]));
    expect(await listPrices(books)).toEqual([110_00, 100_00]);
  });

  test("each product of a list longer than a page changes once", async () => {
    const books = await open();
    const products = Array.from({ length: 260 }, () => aProduct());
    for (const product of products) await books.put("product", product);
    await books.run(raiseByTenPercent(products));
    expect(new Set(await listPrices(books))).toEqual(new Set([110_00]));
  });

  test("a quote keeps the price that it copied", async () => {
    const books = await open();
    const product = await books.put("product", aProduct());
    const job = await books.put(
      "job",
      aJob({ clientId: (await books.put("client", aClient())).id }),
    );
    const rows = [{ sides: [1000 * SIDE_SCALE, 1000 * SIDE_SCALE], pieces: 1 }];
    const line = aLine({
      unitPrice: product.unitPrice,
      sizes: { measure: "mm", rows, productId: product.id },
    });
    const quote = await books.put("quote", aQuote({ jobId: job.id, lines: [line] }));
    await books.run(raiseByTenPercent([product]));
    expect(await books.list("quote", {})).toEqual([quote]);
  });

  test("prices cannot be lowered by 100%", async () => {
    const books = await open();
    const product = await books.put("product", aProduct());
    const action = raiseByTenPercent([product], { direction: "lower", percent: 100_000 });
    expect(await books.refusal(action)).toMatchObject({
      validationIssues: [{ path: "percent", code: "atMost" }],
    });
  });

  test("no price changes if one would pass the limit", async () => {
    const books = await open();
    const products = [
      await books.put("product", aProduct()),
      await books.put("product", aProduct({ unitPrice: MAX_MONEY })),
    ];
    expect((await books.refusal(raiseByTenPercent(products)))._tag).toBe("OverLimit");
    expect(await listPrices(books)).toEqual([100_00, MAX_MONEY]);
  });
});

test("a price change is all or nothing", async () => {
  const books = await sqliteBooks();
  const products = [await books.put("product", aProduct()), await books.put("product", aProduct())];
  await expectAllOrNothing(books, raiseByTenPercent(products));
  expect(await listPrices(books)).toEqual([110_00, 110_00]);
});
