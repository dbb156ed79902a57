import { totalsOf } from "@panetally/contracts/billing/totals";
import { sumOf } from "@panetally/contracts/numbers";
import { expect, test } from "vitest";

import { deleteJob } from "../../src/jobs/delete-job";
import { backupOf, belongings, edited, restoring, SMALL_BUSINESS } from "../lib/backups";
import { withJob } from "../lib/billing";
import { onEachRepository } from "../lib/suites";

onEachRepository("the records after a restore", (open) => {
  test("an older backup never gives a number again", async () => {
    const books = await withJob(open());
    const invoice = async (times: number) => {
      for (let made = 0; made < times; made++) await books.run(books.newInvoice());
    };
    await invoice(7);
    const zip = await backupOf(books);
    await invoice(2);
    await books.run(restoring(zip));
    await invoice(1);
    const numbers = (await books.list("invoice")).map(({ number }) => number);
    expect(numbers.slice(-2)).toEqual(["INV-0007", "INV-0010"]);
  });

  test("the file's own numbers count, under earlier prefixes too", async () => {
    const books = await open();
    const zip = edited(({ settings, invoices }) => {
      Object.assign(settings, { invoicePrefix: "F2026", nextInvoiceSeq: 1, nextQuoteSeq: 3 });
      for (const [index, number] of ["F20260042", "cash", `INV-${"9".repeat(30)}`].entries()) {
        invoices[index].number = number;
      }
    });
    await books.run(restoring(zip));
    expect(await books.list("settings")).toMatchObject([
      {
        nextInvoiceSeq: 43,
        nextQuoteSeq: 21,
        highestSeq: [
          { prefix: "F2026", sequence: 42 },
          { prefix: "INV-", sequence: 35 },
          { prefix: "QUO-", sequence: 20 },
        ],
      },
    ]);
  });

  test("a quantity stands, and a correction opens a history that does not sum to it", async () => {
    const books = await open();
    await books.run(restoring(edited((data) => (data.materials[0].quantity = 7.25))));
    const { material, stockAdjustment } = await books.snapshot();
    const history = stockAdjustment.filter(({ materialId }) => materialId === material[0]!.id);
    expect(stockAdjustment).toHaveLength(151);
    expect([material[0]!.quantity, sumOf(history.map(({ delta }) => delta))]).toEqual([7250, 7250]);
    expect(history[0]).toMatchObject({
      reason: "correction",
      delta: 2250,
      createdAt: history.map(({ createdAt }) => createdAt).sort()[0],
    });
  });

  test("a job deleted with its usages, expense and paid invoice leaves revenue as it was", async () => {
    const [books, fresh] = [await open(), await open()];
    const revenueIn = async ({ list }: typeof books) =>
      sumOf((await list("invoice", { status: "paid" })).map((invoice) => totalsOf(invoice).total));
    await books.run(restoring(SMALL_BUSINESS));
    const revenue = await revenueIn(books);
    await books.run(deleteJob({ id: (await books.list("job"))[0]!.id, returnMaterials: true }));

    await fresh.run(restoring(await backupOf(books)));
    expect(await revenueIn(fresh)).toBe(revenue);
    expect(await belongings(fresh)).toEqual(await belongings(books));
  });
});
