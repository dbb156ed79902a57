import { MAX_MONEY } from "@panetally/contracts/numbers";
import type { CurrencyDecimals } from "@panetally/contracts/settings/records";
import { expect, test } from "vitest";

import { aCategory, aMaterial, anExpense, aUsage } from "../../../persistence/test/lib/builders";
import { markInvoiceSent } from "../../src/billing/invoice-transitions";
import { updateCurrency, updatePreferences, updateTerms } from "../../src/settings/update-settings";
import { withJob } from "../lib/billing";
import { onEachRepository } from "../lib/suites";

const toDecimals = (currencyDecimals: CurrencyDecimals) =>
  updateCurrency({ currencySymbol: "$", currencyCode: null, currencyDecimals });

onEachRepository("settings", (open) => {
  test("change one section at a time, and appearance is no reason to back up", async () => {
    const { run, get } = await open();
    const before = await get("settings", "only");
    await run(updatePreferences({ language: "ja" }));
    await run(updatePreferences({ theme: "dark" }));
    expect(await get("deviceState", "only")).toMatchObject({ changedSince: null });
    const terms = {
      defaultTaxPercent: 9975,
      defaultTaxParts: null,
      pricesIncludeTax: true,
      paymentTermsDays: 0,
    };
    await run(updateTerms(terms));
    expect(await get("settings", "only")).toEqual({
      ...before,
      language: "ja",
      theme: "dark",
      ...terms,
    });
  });
});

onEachRepository("changing the currency's decimals", (open) => {
  test("keeps every typed amount at its face value, there and back", async () => {
    const { run, put, snapshot, job, newQuote, newInvoice } = await withJob(open());
    const { id: materialId } = await put("material", aMaterial());
    const { id: categoryId } = await put("expenseCategory", aCategory());
    await put("job", { ...job, estimatedCost: 1200, actualCost: 1300 });
    await put("materialUsage", aUsage({ jobId: job.id, materialId }));
    await put("expense", ...Array.from({ length: 1001 }, () => anExpense({ categoryId })));
    await run(newQuote({ discountType: "percent", discountValue: 10_000 }));
    await run(
      markInvoiceSent(await run(newInvoice({ discountType: "fixed", discountValue: 500 }))),
    );
    const before = await snapshot();

    await run(toDecimals(0));
    expect(await snapshot()).toMatchObject({
      settings: [{ currencyDecimals: 0 }],
      job: [{ estimatedCost: 12, actualCost: 13 }],
      material: [{ unitCost: 10 }],
      materialUsage: [{ unitCostAtUse: 10, quantity: 1000 }],
      expense: before.expense.map(() => ({ amount: 10 })),
      quote: [{ discountValue: 10_000, lines: [{ unitPrice: 100 }] }],
      invoice: [{ discountValue: 5, lines: [{ unitPrice: 100 }] }],
    });
    await run(toDecimals(3));
    await run(toDecimals(2));
    expect(await snapshot()).toEqual({ ...before, deviceState: expect.anything() });
  });

  test.each([
    ["digitsLost", 1050, 0],
    ["overLimit", MAX_MONEY, 3],
  ] as const)(
    "is refused as %s, naming the record and changing none",
    async (reason, unitCost, to) => {
      const { run, refusal, put, snapshot, newInvoice } = await withJob(open());
      await run(newInvoice());
      await put("material", aMaterial({ name: "Sealant", unitCost }));
      const before = await snapshot();
      expect(await refusal(toDecimals(to))).toMatchObject({
        reason,
        entity: "material",
        label: "Sealant",
      });
      expect(await snapshot()).toEqual(before);
    },
  );

  test.each([0, 3] as const)(
    "to %i may round a draft's total, but not a sent one's",
    async (to) => {
      const { run, refusal, newInvoice } = await withJob(open());
      const draft = await run(newInvoice({ taxPercent: 9975 }));
      await run(toDecimals(to));
      await run(toDecimals(2));
      await run(markInvoiceSent(draft));
      expect(await refusal(toDecimals(to))).toMatchObject({
        reason: "totalChanges",
        label: "INV-0001",
      });
    },
  );
});
