import { anExpense } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { deleteExpense, saveExpense } from "../../src/expenses/expenses";
import { backUp, restoreOnNewDevice } from "../lib/backups";
import { startDevice, type TestDevice } from "../lib/device";

const JPEG = Uint8Array.of(1, 2, 3);

async function startWithReceipt() {
  const device = await startDevice();
  const [category] = await device.records.list("expenseCategory");
  const expense = await device.run(
    saveExpense({ ...anExpense({ categoryId: category!.id }), id: null, receiptJpeg: JPEG }),
  );
  return { device, expense };
}

const listPhotos = (device: TestDevice) =>
  device.listPaths("photos").map((path) => [...device.files.contents.get(path)!]);

test.each([
  ["keeps", undefined, [[1, 2, 3]]],
  ["replaces", Uint8Array.of(4), [[4]]],
  ["removes", null, []],
])("an edit %s the receipt's file", async (_name, receiptJpeg, expected) => {
  const { device, expense } = await startWithReceipt();
  await device.run(saveExpense({ ...expense, receiptJpeg }));
  expect(listPhotos(device)).toEqual(expected);
});

test("deleting an expense deletes its receipt", async () => {
  const { device, expense } = await startWithReceipt();
  await device.run(deleteExpense(expense));
  expect(listPhotos(device)).toEqual([]);
});

test("a failed edit keeps the stored receipt and no other", async () => {
  const { device, expense } = await startWithReceipt();
  device.sqlite.exec(
    "CREATE TRIGGER fail_update BEFORE UPDATE ON expenses BEGIN SELECT raise(ABORT, 'disk I/O error'); END",
  );
  await expect(
    device.run(saveExpense({ ...expense, receiptJpeg: Uint8Array.of(4) })),
  ).rejects.toBeDefined();
  expect(listPhotos(device)).toEqual([[1, 2, 3]]);
});

test("a backup holds the receipt", async () => {
  const { device } = await startWithReceipt();
  expect(listPhotos(await restoreOnNewDevice((await backUp(device)).zip))).toEqual([[1, 2, 3]]);
});

test("a backup without photos restores the expense without its receipt", async () => {
  const { device, expense } = await startWithReceipt();
  const restored = await restoreOnNewDevice((await backUp(device, { isRecordsOnly: true })).zip);
  expect(await restored.records.list("expense")).toEqual([{ ...expense, receiptFileName: null }]);
});

test("a tax above the amount is refused", async () => {
  const { device, expense } = await startWithReceipt();
  await expect(
    device.run(saveExpense({ ...expense, tax: expense.amount + 1 })),
  ).rejects.toMatchObject({ validationIssues: [{ path: "tax", code: "overAmount" }] });
});
