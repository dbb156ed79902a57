import { MAX_MONEY } from "@panetally/contracts/numbers";
import type { NumberingInput } from "@panetally/contracts/settings/inputs";
import { aLine, anInvoice } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import { updateNumbering } from "../../src/settings/update-settings";
import { withJob } from "../lib/billing";
import { onEachRepository } from "../lib/suites";

onEachRepository("a number", (openBooks) => {
  const open = async () => {
    const books = await withJob(openBooks());
    return {
      ...books,
      nextNumber: async () => (await books.run(books.newInvoice())).number,
      renumber: async (changes: Partial<NumberingInput>) =>
        books.run(updateNumbering({ ...(await books.get("settings", "only"))!, ...changes })),
    };
  };

  test("is given once, at the first save, and not again after a deletion", async () => {
    const { run, list, newInvoice, nextNumber } = await open();
    const first = await run(newInvoice());
    await run(saveInvoice(first));
    expect(await list("invoice")).toMatchObject([{ number: "INV-0001" }]);
    await run(deleteInvoice(first));
    expect(await Promise.all([nextNumber(), nextNumber()])).toEqual(["INV-0002", "INV-0003"]);
  });

  test("is not used up by a save that fails", async () => {
    const { refusal, newInvoice, nextNumber } = await open();
    const lines = [aLine({ quantity: 2000, unitPrice: MAX_MONEY })];
    expect(await refusal(newInvoice({ lines }))).toMatchObject({ _tag: "OverLimit" });
    expect(await nextNumber()).toBe("INV-0001");
  });

  test("grows past four digits, and cannot be set to one that was given", async () => {
    const { nextNumber, renumber } = await open();
    await renumber({ nextInvoiceSeq: 9999 });
    expect([await nextNumber(), await nextNumber()]).toEqual(["INV-9999", "INV-10000"]);
    await renumber({ invoicePrefix: "__proto__", nextInvoiceSeq: 1 });
    expect(await nextNumber()).toBe("__proto__0001");
    await expect(renumber({ invoicePrefix: "INV-", nextInvoiceSeq: 10_000 })).rejects.toMatchObject(
      {
        validationIssues: [{ path: "nextInvoiceSeq", code: "numberGiven", limit: 10_001 }],
      },
    );
  });

  test("comes from one sequence where quotes and invoices share a prefix", async () => {
    const { run, newQuote, nextNumber, renumber } = await open();
    await renumber({ invoicePrefix: "", quotePrefix: "" });
    const numbers = [await nextNumber(), (await run(newQuote())).number, await nextNumber()];
    expect(numbers).toEqual(["0001", "0002", "0003"]);
    expect(await renumber({})).toMatchObject({ nextInvoiceSeq: 4, nextQuoteSeq: 4 });
  });

  test("can be set back after a mistyped one was given and deleted", async () => {
    const { run, newInvoice, nextNumber, renumber } = await open();
    await renumber({ nextInvoiceSeq: 4100 });
    await run(deleteInvoice(await run(newInvoice())));
    await renumber({ nextInvoiceSeq: 410 });
    expect([await nextNumber(), await nextNumber()]).toEqual(["INV-0410", "INV-0411"]);
  });

  test("steps over a deleted one when the sequence reaches it", async () => {
    const { run, newInvoice, nextNumber, renumber } = await open();
    await renumber({ nextInvoiceSeq: 3 });
    await run(deleteInvoice(await run(newInvoice())));
    await renumber({ nextInvoiceSeq: 2 });
    expect([await nextNumber(), await nextNumber()]).toEqual(["INV-0002", "INV-0004"]);
  });

  const inThePrefix = { invoicePrefix: "A-2026", nextInvoiceSeq: 1 };
  const inTheSequence = { invoicePrefix: "A-", nextInvoiceSeq: 2026_0001 };

  test.each([
    [inThePrefix, inTheSequence],
    [inTheSequence, inThePrefix],
  ])("does not come back when %j becomes %j", async (before, after) => {
    const { run, newInvoice, nextNumber, renumber } = await open();
    await renumber(before);
    await run(deleteInvoice(await run(newInvoice())));
    await renumber(after);
    expect(await nextNumber()).toBe("A-20260002");
    await renumber({ invoicePrefix: "A-27", nextInvoiceSeq: 1 });
    expect(await nextNumber()).toBe("A-270001");
  });

  test("steps over one that is in the books though no prefix remembers it", async () => {
    const { put, client, nextNumber } = await open();
    await put("invoice", anInvoice({ clientId: client.id, number: "INV-0001" }));
    expect(await nextNumber()).toBe("INV-0002");
  });
});
