import { ExpenseInput, ExpenseRef } from "@panetally/contracts/expenses/inputs";
import type { Expense } from "@panetally/contracts/expenses/records";
import type { ExpenseId } from "@panetally/contracts/ids";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Service } from "../action";
import { newId } from "../environment";
import { answerEstimateQuestion } from "../jobs/job-costs";
import { findExpenseDelivery, unlinkExpenseFromDelivery } from "../orders/order-links";
import { removePhotoFile, writePhotoFile } from "../photos/photo-files";

/** Returns the name of the receipt's file. A new photo takes a new name, so that a rollback keeps the old one. */
const replaceReceipt = Effect.fnUntraced(function* (
  transaction: Transaction,
  storedName: string | null,
  jpeg: ExpenseInput["receiptJpeg"],
) {
  if (jpeg === undefined) return storedName;
  if (storedName !== null) yield* removePhotoFile(transaction, storedName);
  if (jpeg === null) return null;

  const fileName = `${yield* newId()}.jpg`;
  yield* writePhotoFile(transaction, fileName, jpeg);
  return fileName;
});

export const saveExpense: Service<ExpenseInput, Expense> = service(
  ExpenseInput,
  function* ({ receiptJpeg, replacesEstimate, ...input }, transaction) {
    const stored =
      input.id === null ? null : yield* getRecordOrFail(transaction, "expense", input.id);
    yield* getRecordOrFail(transaction, "expenseCategory", input.categoryId);
    // A delivery decides the job of its expense: the order's for glass, and none for stock.
    if (
      stored !== null &&
      stored.jobId !== input.jobId &&
      (yield* findExpenseDelivery(transaction, stored.id)) !== null
    )
      return yield* failValidation({ path: "jobId", code: "invalid" });
    if (input.jobId !== null) {
      if (stored?.purchaseId) return yield* failValidation({ path: "jobId", code: "invalid" });
      const job = yield* getRecordOrFail(transaction, "job", input.jobId);
      if (replacesEstimate !== undefined)
        yield* answerEstimateQuestion(transaction, job, replacesEstimate);
    }

    const expense: Expense = {
      ...input,
      id: input.id ?? (yield* newId<ExpenseId>()),
      purchaseId: stored?.purchaseId ?? null,
      receiptFileName: yield* replaceReceipt(
        transaction,
        stored?.receiptFileName ?? null,
        receiptJpeg,
      ),
    };
    yield* transaction.save("expense", [expense]);
    return expense;
  },
);

export const deleteExpense: Service<ExpenseRef> = service(
  ExpenseRef,
  function* ({ id }, transaction) {
    const { receiptFileName } = yield* getRecordOrFail(transaction, "expense", id);
    yield* unlinkExpenseFromDelivery(transaction, id);
    yield* transaction.delete("expense", { id });
    if (receiptFileName !== null) yield* removePhotoFile(transaction, receiptFileName);
  },
);
