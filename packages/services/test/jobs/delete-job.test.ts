import { sumOf } from "@panetally/contracts/numbers";
import {
  aCategory,
  aJob,
  aMaterial,
  anAdjustment,
  anExpense,
  aPhoto,
  aUsage,
} from "@panetally/persistence/test/builders";
import { expect, test, vi } from "vitest";

import { deleteJob } from "../../src/jobs/delete-job";
import { withJob } from "../lib/billing";
import { sqliteBooks, type Books } from "../lib/books";
import { payBalance } from "../lib/payments";
import { expectAllOrNothing, onEachRepository } from "../lib/suites";

/** A job with something of everything, whose two usages emptied a material that is now archived. */
const withBusyJob = async <Opened extends Books>(opening: Promise<Opened>) => {
  const books = await withJob(opening);
  const { put, run, files, job } = books;
  const { id: materialId } = await put("material", aMaterial({ archivedAt: job.createdAt }));
  await put("stockAdjustment", anAdjustment({ materialId, delta: 5000 }));
  for (const quantity of [2000, 3000]) {
    await put("materialUsage", aUsage({ jobId: job.id, materialId, quantity }));
    await put("stockAdjustment", anAdjustment({ jobId: job.id, materialId, delta: -quantity }));
  }
  const { id: categoryId } = await put("expenseCategory", aCategory());
  const expense = await put("expense", anExpense({ categoryId, jobId: job.id }));
  const other = await put("job", aJob({ clientId: job.clientId }));
  for (const [{ id: jobId }, fileName] of [
    [job, "own.jpg"],
    [other, "other.jpg"],
  ] as const) {
    await put("jobPhoto", aPhoto({ jobId, fileName }));
    files.contents.set(`photos/${fileName}`, new Uint8Array(1));
  }
  await run(books.newQuote());
  const { id } = await run(books.newInvoice());
  const invoice = await run(payBalance({ id }, "2026-03-10"));
  return { ...books, other, expense, invoice };
};

onEachRepository("deleting a job", (open) => {
  test("removes its quote, photos and usages, and unlinks the rest", async () => {
    const { run, snapshot, files, job, other, expense, invoice } = await withBusyJob(open());
    await run(deleteJob({ id: job.id, returnMaterials: false }));
    expect(await snapshot()).toMatchObject({
      job: [other],
      quote: [],
      materialUsage: [],
      jobPhoto: [{ jobId: other.id }],
      expense: [{ ...expense, jobId: null }],
      invoice: [{ ...invoice, jobId: null }],
      stockAdjustment: [{ jobId: null }, { jobId: null }, { jobId: null }],
      material: [{ quantity: 0, archivedAt: job.createdAt }],
    });
    expect([...files.contents.keys()]).toEqual(["photos/other.jpg"]);
  });

  test("returns each usage when asked, which brings the material back", async () => {
    const { run, snapshot, job } = await withBusyJob(open());
    await run(deleteJob({ id: job.id, returnMaterials: true }));
    const { material, stockAdjustment } = await snapshot();
    expect(material).toMatchObject([{ quantity: 5000, archivedAt: null }]);
    expect(stockAdjustment.slice(3)).toMatchObject([
      { reason: "usage", delta: 2000 },
      { reason: "usage", delta: 3000 },
    ]);
    expect(sumOf(stockAdjustment.map(({ delta }) => delta))).toBe(5000);
  });

  test("succeeds though a photo's file cannot be removed", async () => {
    const { run, get, files, job } = await withBusyJob(open());
    files.failAt(1);
    await run(deleteJob({ id: job.id, returnMaterials: true }));
    expect(await get("job", job.id)).toBeUndefined();
  });
});

test("a deletion that fails at any statement keeps every record and touches no file", async () => {
  const books = await withBusyJob(sqliteBooks());
  const remove = vi.spyOn(books.files, "remove");
  await expectAllOrNothing(books, deleteJob({ id: books.job.id, returnMaterials: true }));
  expect(remove).toHaveBeenCalledOnce();
});
