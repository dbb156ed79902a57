import { anExpense } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { deleteCategory, saveCategory } from "../../src/expenses/categories";
import { formatCategoryName } from "../../src/expenses/category-names";
import { deleteExpense } from "../../src/expenses/expenses";
import { getLocalizer } from "../lib/localizer";
import { onEachRepository } from "../lib/suites";

onEachRepository("expense categories", (open) => {
  test("a category keeps its id when it is renamed, even by case alone", async () => {
    const books = await open();
    const { id } = await books.run(
      saveCategory({ id: null, name: "crane hire" }, getLocalizer().t),
    );
    await books.run(saveCategory({ id, name: " Crane hire " }, getLocalizer().t));
    expect((await books.list("expenseCategory")).slice(6)).toMatchObject([
      { id, name: "Crane hire" },
    ]);
  });

  test.each([
    [" ", "required"],
    ["FUEL", "taken"],
    ["Ｆｕｅｌ", "taken"],
  ])("the name %j is refused", async (name, code) => {
    const failure = await (
      await open()
    ).refusal(saveCategory({ id: null, name }, getLocalizer().t));
    expect(failure).toMatchObject({ validationIssues: [{ path: "name", code }] });
  });

  test("a name is refused if another category shows it in the user's language", async () => {
    const failure = await (
      await open()
    ).refusal(saveCategory({ id: null, name: "carburant" }, getLocalizer("fr").t));
    expect(failure).toMatchObject({ validationIssues: [{ path: "name", code: "taken" }] });
  });

  test.each(["Fuel", "fuel"])("in French, %j is a category of its own", async (name) => {
    const { t } = getLocalizer("fr");
    const category = await (await open()).run(saveCategory({ id: null, name }, t));
    expect(formatCategoryName(category.name, t)).toBe("Fuel");
  });

  test("a new category named Materials takes that role from a renamed one", async () => {
    const { run, list } = await open();
    const { t } = getLocalizer("fr");
    await run(
      saveCategory({ id: (await list("expenseCategory"))[0]!.id, name: "Sous-traitance" }, t),
    );
    await run(saveCategory({ id: null, name: "fournitures" }, t));
    expect(await list("expenseCategory", { isForMaterials: true })).toMatchObject([
      { name: "fournitures" },
    ]);
  });

  test("names that differ by an accent are two categories", async () => {
    const books = await open();
    for (const name of ["Thuê", "Thuế"])
      await books.run(saveCategory({ id: null, name }, getLocalizer().t));
    expect(await books.list("expenseCategory")).toHaveLength(8);
  });

  test("a category can be deleted only once it has no expenses", async () => {
    const books = await open();
    const { id } = await books.run(
      saveCategory({ id: null, name: "Crane hire" }, getLocalizer().t),
    );
    const expense = await books.put("expense", anExpense({ categoryId: id }));
    expect(await books.refusal(deleteCategory({ id }))).toMatchObject({ _tag: "CategoryInUse" });

    await books.run(deleteExpense({ id: expense.id }));
    await books.run(deleteCategory({ id }));
    expect(await books.get("expenseCategory", id)).toBeUndefined();
  });
});
