import { expect, test } from "vitest";

import { transact } from "../../src/action";
import { initializeDatabase } from "../../src/settings/initialize-database";
import { onEachRepository } from "../lib/suites";

onEachRepository("preparing the books", (open) => {
  test("the first launch writes the settings, the device's record and six categories", async () => {
    const { settings, deviceState, expenseCategory } = await (await open()).snapshot();
    expect(settings).toMatchObject([
      {
        language: "en",
        theme: "system",
        currencySymbol: "$",
        currencyDecimals: 2,
        invoicePrefix: "INV-",
        quotePrefix: "QUO-",
        paymentTermsDays: 14,
        notifyLowStock: false,
      },
    ]);
    expect(deviceState).toMatchObject([{ lastBackupAt: null, changedSince: null }]);
    expect(expenseCategory.map(({ name }) => name).join()).toBe(
      "materials,fuel,tools,labour,rent,other",
    );
  });

  test("a later launch changes nothing, abroad or with every category deleted", async () => {
    const books = await open();
    await books.run(transact((transaction) => transaction.delete("expenseCategory", {})));
    const before = await books.snapshot();
    const settings = await books.run(initializeDatabase({ language: "ja", region: "JP" }));
    expect([settings]).toEqual(before.settings);
    expect(await books.snapshot()).toEqual(before);
  });
});
