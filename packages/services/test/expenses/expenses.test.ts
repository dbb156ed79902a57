import { MAX_MONEY } from "@panetally/contracts/numbers";
import { aCategory, aClient, aJob, anExpense, anId } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { deleteExpense, saveExpense } from "../../src/expenses/expenses";
import { sqliteBooks, type Books } from "../lib/books";
import { expectAllOrNothing, onEachRepository } from "../lib/suites";

const anInput = async (books: Books) => {
  const category = await books.put("expenseCategory", aCategory());
  return { ...anExpense({ categoryId: category.id }), id: null };
};

onEachRepository("expenses", (open) => {
  test("an expense is added on a job, edited in place and deleted", async () => {
    const books = await open();
    const client = await books.put("client", aClient());
    const job = await books.put("job", aJob({ clientId: client.id }));
    const input = { ...(await anInput(books)), jobId: job.id, note: " Two days " };

    const added = await books.run(saveExpense(input));
    expect(await books.list("expense")).toEqual([{ ...input, id: added.id, note: "Two days" }]);

    const edited = { ...added, amount: 2550, jobId: null };
    await books.run(saveExpense(edited));
    expect(await books.list("expense")).toEqual([edited]);

    await books.run(deleteExpense({ id: added.id }));
    expect(await books.list("expense")).toEqual([]);
  });

  test.each([
    ["amount", 0, "notPositive"],
    ["amount", -1, "negative"],
    ["amount", MAX_MONEY + 1, "tooLarge"],
    ["date", "2026-02-30", "notADay"],
    ["categoryId", null, "required"],
  ])("%s of %s is refused at its field", async (path, value, code) => {
    const books = await open();
    const failure = await books.refusal(saveExpense({ ...(await anInput(books)), [path]: value }));
    expect(failure).toMatchObject({ validationIssues: [{ path, code }] });
  });

  test.each([
    ["id", "expense"],
    ["jobId", "job"],
    ["categoryId", "expenseCategory"],
  ])("an unknown %s saves nothing", async (field, entity) => {
    const books = await open();
    const input = { ...(await anInput(books)), [field]: anId() };
    expect(await books.refusal(saveExpense(input))).toMatchObject({ entity });
    expect(await books.list("expense")).toEqual([]);
  });
});

test("a save or a delete that fails changes nothing", async () => {
  const books = await sqliteBooks();
  const { id } = await expectAllOrNothing(books, saveExpense(await anInput(books)));
  await expectAllOrNothing(books, deleteExpense({ id }));
});
