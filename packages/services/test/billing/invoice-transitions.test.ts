import { offeredPaidDay } from "@panetally/contracts/billing/invoice-status";
import { localDay, localNoon } from "@panetally/contracts/days";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { afterEach, expect, test, vi } from "vitest";

import { markInvoiceSent, revertInvoice } from "../../src/billing/invoice-transitions";
import { saveInvoice } from "../../src/billing/invoices";
import { refreshOverdue } from "../../src/billing/refresh-overdue";
import { today } from "../../src/environment";
import { withJob } from "../lib/billing";
import { sqliteBooks } from "../lib/books";
import { payAmount, payBalance } from "../lib/payments";
import { onEachRepository } from "../lib/suites";

afterEach(() => void vi.unstubAllEnvs());

onEachRepository("an invoice's status", (open) => {
  test("goes from draft to paid at once, but never on a later day than today", async () => {
    const { run, refusal, get, newInvoice } = await withJob(open());
    const { id } = await run(newInvoice());
    expect(await refusal(payBalance({ id }, "2026-03-11"))).toMatchObject({
      validationIssues: [{ path: "paidAt", code: "inTheFuture" }],
    });
    await run(payBalance({ id }, "2026-03-10"));
    expect(await get("invoice", id)).toMatchObject({
      status: "paid",
      paidAt: "2026-03-10",
      issuedTo: { name: "Ana Test" },
    });
  });

  test("makes each move only once", async () => {
    const { run, refusal, newInvoice } = await withJob(open());
    const { id, number } = await run(newInvoice());
    for (const move of [
      markInvoiceSent({ id }),
      payAmount({ id }, 100_00),
      revertInvoice({ id }),
    ]) {
      await run(move);
      expect(await refusal(move)).toMatchObject({ _tag: "InvoiceTransitionError", number });
    }
  });

  test("turns overdue at the local midnight, and sent again with a later due date", async () => {
    vi.stubEnv("TZ", "America/Los_Angeles");
    const { run, get, setClock, newInvoice } = await withJob(open());
    const sent = await run(markInvoiceSent(await run(newInvoice({ dueDate: "2026-03-31" }))));
    for (const [time, status] of [
      ["2026-03-31T23:30-07:00", "sent"],
      ["2026-04-01T00:30-07:00", "overdue"],
    ] as const) {
      setClock(time);
      await run(refreshOverdue());
      expect(await get("invoice", sent.id)).toEqual({ ...sent, status });
    }
    expect(await run(saveInvoice({ ...sent, note: "Late" }))).toMatchObject({ status: "overdue" });
    expect(await run(saveInvoice({ ...sent, dueDate: "2026-04-08" }))).toMatchObject({
      status: "sent",
    });
  });

  test("is sent again once a clock that ran ahead is put right", async () => {
    const { run, get, setClock, newInvoice } = await withJob(open());
    const sent = await run(markInvoiceSent(await run(newInvoice())));
    for (const [day, status] of [
      ["2031-01-01", "overdue"],
      [sent.dueDate, "sent"],
    ]) {
      setClock(`${day}T12:00`);
      await run(refreshOverdue());
      expect(await get("invoice", sent.id)).toEqual({ ...sent, status });
    }
  });

  test("is checked with no write until one is due, and never asks for a backup", async () => {
    const { run, get, put, setClock, repository, newInvoice } = await withJob(open());
    await run(markInvoiceSent(await run(newInvoice())));
    await put("deviceState", { ...(await get("deviceState", "only"))!, changedSince: null });
    const commits: Array<unknown> = [];
    repository.onCommit((changed) => commits.push([...changed]));
    for (const time of ["2026-03-24T12:00", "2026-03-25T12:00", "2026-03-26T12:00"]) {
      setClock(time);
      await run(refreshOverdue());
    }
    expect(commits).toEqual([["invoice"]]);
  });

  test("offers the first day of payment again after a revert and an edit", async () => {
    const { run, setClock, newInvoice } = await withJob(open());
    const { id } = await run(newInvoice({ issueDate: "2026-03-01" }));
    await run(payBalance({ id }, "2026-03-03"));
    setClock("2026-05-20T12:00");
    const reverted = await run(revertInvoice({ id }));
    expect(reverted).toMatchObject({ status: "overdue", paidAt: null });
    const edited = await run(saveInvoice({ ...reverted, note: "Mended" }));
    expect(offeredPaidDay(edited, await run(today))).toBe("2026-03-03");
  });

  test.each([
    ["Pacific/Pago_Pago", 11],
    ["Pacific/Kiritimati", -14],
  ])("keeps a picked 15 March in %s", async (zone, hoursBehind) => {
    vi.stubEnv("TZ", zone);
    const { run, get, newInvoice } = await withJob(open());
    for (const picked of [new Date(2026, 2, 15, 0, 5), new Date(2026, 2, 15, 23, 55)]) {
      expect(picked.getTimezoneOffset()).toBe(hoursBehind * 60);
      const { id } = await run(newInvoice({ issueDate: localDay(picked) }));
      const { issueDate } = (await get("invoice", id))!;
      expect([issueDate, localNoon(issueDate).getDate()]).toEqual(["2026-03-15", 15]);
    }
  });
});

test("a payment at 00:30 on 1 January in Jakarta counts in the new year", async () => {
  vi.stubEnv("TZ", "Asia/Jakarta");
  const { run, read, setClock, newInvoice } = await withJob(sqliteBooks());
  const { id } = await run(newInvoice());
  setClock("2027-01-01T00:30+07:00");
  expect(await run(payBalance({ id }, await run(today)))).toMatchObject({
    paidAt: "2027-01-01",
  });
  expect(await read(dashboardFigures, { today: "2027-01-01" })).toMatchObject({
    revenueThisMonth: 10_000,
  });
  expect(await read(dashboardFigures, { today: "2026-12-31" })).toMatchObject({
    revenueThisMonth: 0,
  });
});
