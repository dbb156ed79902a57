import { expect, test } from "vitest";

import { aClient, aLine } from "../../../persistence/test/lib/builders";
import { markInvoiceSent, revertInvoice } from "../../src/billing/invoice-transitions";
import { deleteInvoice, saveInvoice } from "../../src/billing/invoices";
import { withJob } from "../lib/billing";
import { payAmount, payBalance } from "../lib/payments";
import { onEachRepository } from "../lib/suites";

const paidAt = "2026-03-10";

onEachRepository("an invoice", (open) => {
  test.each([
    ["dueDate", "beforeIssueDate", { dueDate: "2026-03-09" }],
    ["issueDate", "notADay", { issueDate: "2026-02-30" }],
    ["discountValue", "atMost", { discountType: "percent", discountValue: 100_001 }],
    ["lines.1.quantity", "notPositive", { lines: [aLine(), aLine({ quantity: 0 })] }],
    ["lines", "tooMany", { lines: Array.from({ length: 501 }, () => aLine()) }],
  ] as const)("is refused at %s: %s", async (path, code, fields) => {
    const { refusal, newInvoice } = await withJob(open());
    expect(await refusal(newInvoice(fields))).toMatchObject({ validationIssues: [{ path, code }] });
  });

  test("cannot name another client's job", async () => {
    const { refusal, put, newInvoice } = await withJob(open());
    const { id: clientId } = await put("client", aClient());
    expect(await refusal(newInvoice({ clientId }))).toMatchObject({ _tag: "JobOfAnotherClient" });
  });

  test("needs a line from the moment that it leaves draft", async () => {
    const { run, refusal, newInvoice } = await withJob(open());
    const { id } = await run(newInvoice({ lines: [] }));
    const sent = await run(markInvoiceSent(await run(newInvoice())));
    for (const action of [
      markInvoiceSent({ id }),
      payAmount({ id }, 100_00),
      saveInvoice({ ...sent, lines: [] }),
    ]) {
      expect(await refusal(action)).toMatchObject({ _tag: "NoLines" });
    }
  });

  test("cannot be edited or deleted while it is paid", async () => {
    const { run, refusal, list, newInvoice } = await withJob(open());
    const invoice = await run(newInvoice());
    await run(payBalance(invoice, paidAt));
    const locked = { _tag: "InvoiceLocked", number: "INV-0001" };
    expect(await refusal(saveInvoice(invoice))).toMatchObject(locked);
    expect(await refusal(deleteInvoice(invoice))).toMatchObject(locked);
    await run(revertInvoice(invoice));
    await run(deleteInvoice(invoice));
    expect(await list("invoice")).toEqual([]);
  });
});
