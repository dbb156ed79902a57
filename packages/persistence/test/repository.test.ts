import { NOT_FROZEN } from "@panetally/contracts/billing/frozen-details";
import { ENTITIES, type Entity } from "@panetally/contracts/entities";
import type { InvoiceId } from "@panetally/contracts/ids";
import { MAX_MONEY, MAX_QUANTITY } from "@panetally/contracts/numbers";
import { createStockItem } from "@panetally/contracts/orders/items";
import { FIRST_DEVICE_STATE, createBaseSettings } from "@panetally/contracts/settings/defaults";
import { createUnnamedTax } from "@panetally/contracts/tax/rates";
import * as Effect from "effect/Effect";
import { describe, expect, test } from "vitest";

import type { Transaction } from "../src/repository";
import {
  aCategory,
  aClient,
  aJob,
  aLine,
  aMaterial,
  anAdjustment,
  anExpense,
  anId,
  anInvoice,
  aPhoto,
  anOpening,
  anOrder,
  aProduct,
  aSupplier,
  aQuote,
  aUsage,
  createCutList,
  createCutPiece,
  createCutPlanRecord,
  createOffcut,
  createStockSize,
  createVisit,
} from "./lib/builders";
import { recordsIn, REPOSITORIES } from "./lib/repositories";

const AWKWARD = `<b>Đức</b> & 玻璃 काँच $t(x) {{y}} '"; --\n🪟`;

describe.each(REPOSITORIES)("the records in the %s repository", (_name, openRepository) => {
  const open = async () => {
    const repository = await openRepository();
    const records = recordsIn(repository);
    const run = <Value>(work: (transaction: Transaction) => Effect.Effect<Value, unknown>) =>
      Effect.runPromise(repository.transact(work));
    const client = await records.put("client", aClient({ name: AWKWARD }));
    return { ...records, run, client, clientId: client.id };
  };

  test("come back with every field as it was saved, and no other", async () => {
    const { put, snapshot, client, clientId } = await open();
    const settings = createBaseSettings("vi");
    const sizes = { measure: "mm", rows: [{ sides: [1_200_000_000, 5], pieces: 2 }] } as const;
    const job = aJob({ clientId, actualCost: MAX_MONEY, notes: AWKWARD });
    const material = aMaterial({
      name: "007",
      quantity: 2_550_000_000,
      stockSize: createStockSize(),
    });
    const expenseCategory = aCategory();
    const links = { jobId: job.id, materialId: material.id };
    const lines = [aLine({ description: AWKWARD, sizes, unit: "m2" }), aLine(), aLine()];
    const { id: quoteId, jobId: _jobId, number, ...content } = aQuote({ jobId: job.id, lines });
    const entry = {
      invoiceId: anId<InvoiceId>(),
      amount: MAX_MONEY,
      note: AWKWARD,
      createdAt: job.createdAt,
    };
    const groups = [{ parts: [{ name: AWKWARD, percent: 9975 }], base: -1, taxes: [2] }];
    const opening = anOpening({ jobId: job.id, label: AWKWARD });
    const order = anOrder({
      number: "PO-0001",
      jobId: job.id,
      stock: [createStockItem(material, 1500)],
    });
    const offcut = createOffcut({ materialId: material.id });
    const cutPlan = createCutPlanRecord({
      materialId: material.id,
      tickedCuts: [2],
      newOffcuts: [offcut],
    });
    const saved = {
      settings,
      deviceState: FIRST_DEVICE_STATE,
      client,
      job,
      visit: createVisit({ jobId: job.id, startTime: "09:30", durationMinutes: 90 }),
      jobPhoto: aPhoto({ jobId: job.id }),
      material,
      offcut,
      cutPlan,
      materialUsage: aUsage({ ...links, sizes, cutPlanId: cutPlan.id }),
      cutList: createCutList({
        ...links,
        cutPlanId: cutPlan.id,
        pieces: [createCutPiece({ label: AWKWARD })],
        replacedUsages: [{ ...aUsage(links), keptQuantity: 1 }],
      }),
      stockAdjustment: anAdjustment({ ...links, delta: -MAX_QUANTITY }),
      product: aProduct(),
      opening,
      expenseCategory,
      expense: anExpense({ categoryId: expenseCategory.id }),
      supplier: aSupplier({ name: AWKWARD }),
      order,
      delivery: {
        id: anId(),
        orderId: order.id,
        date: "2026-03-10",
        glass: [],
        stock: [{ itemIndex: 0, quantity: 1500, purchaseId: null, previousUnitCost: 1 }],
        glassExpenseId: null,
        stockExpenseId: null,
      },
      image: { id: anId(), base64: "bG9nbw==" },
      letterhead: {
        id: anId(),
        language: "vi",
        region: "VN",
        dateRegion: null,
        moneyDecimalMark: ",",
        currency: { symbol: "₫", decimals: 0, code: "VND" },
        branding: settings.branding,
        pageOptions: settings.pageOptions,
        labels: [{ key: "document.total", text: AWKWARD }],
      },
      quote: aQuote({ id: quoteId, jobId: job.id, lines: [] }),
      quoteRevision: { id: anId(), quoteId, number, content },
      invoice: anInvoice({
        id: entry.invoiceId,
        clientId,
        lines,
        isDeposit: true,
        issuedBy: settings.business,
      }),
      payment: {
        ...entry,
        id: anId(),
        clientId,
        kind: "refund",
        paidAt: "2026-03-10",
        receiptSequence: 2,
        method: "card",
        groups: [{ parts: createUnnamedTax(20_000), base: -100, taxes: [-20] }],
      },
      creditNote: {
        ...entry,
        ...NOT_FROZEN,
        id: anId(),
        number,
        issueDate: "2026-03-10",
        reason: "writeOff",
        groups,
        isVoid: true,
      },
      editorDraft: {
        id: "/more/invoices/new",
        kind: "invoice",
        ownerId: null,
        valuesJson: JSON.stringify({ note: AWKWARD }),
      },
    };
    for (const entity of ENTITIES) await put(entity, saved[entity]);
    const stored = await snapshot();
    for (const entity of ENTITIES) expect(stored[entity]).toEqual([saved[entity]]);
  });

  test("are replaced by id, lines and all, and keep their place", async () => {
    const { put, list, get, clientId } = await open();
    const first = anInvoice({ clientId, lines: [aLine(), aLine()] });
    const second = anInvoice({ clientId });
    await put("invoice", first, second);
    const edited = await put("invoice", { ...first, note: "Edited", lines: [aLine()] });
    expect(await list("invoice")).toEqual([edited, second]);
    expect(await get("invoice", first.id)).toEqual(edited);
    expect(await get("invoice", anId())).toBeUndefined();
  });

  test("are listed and deleted by equal fields, null and booleans among them", async () => {
    const { put, list, run, clientId } = await open();
    const { id: jobId } = await put("job", aJob({ clientId }));
    const loose = await put("invoice", anInvoice({ clientId }));
    const deposit = await put("invoice", anInvoice({ clientId, jobId, isDeposit: true }));
    await put("invoice", anInvoice({ clientId, jobId }));
    expect(await list("invoice", { jobId: null })).toEqual([loose]);
    expect(await list("invoice", { jobId, isDeposit: true })).toEqual([deposit]);
    await run((transaction) => transaction.delete("invoice", { jobId, isDeposit: false }));
    expect(await list("invoice")).toEqual([loose, deposit]);
  });

  test("are listed before a day, or from that day on", async () => {
    const { put, list, clientId } = await open();
    const late = await put("invoice", anInvoice({ clientId, dueDate: "2026-03-31" }));
    const due = await put("invoice", anInvoice({ clientId, dueDate: "2026-04-01" }));
    expect(await list("invoice", { dueDate: { from: "2026-04-01" } })).toEqual([due]);
    expect(await list("invoice", { dueDate: { before: "2026-04-01" } })).toEqual([late]);
  });

  test("keep every other field when their unpaid status is set", async () => {
    const { put, list, run, clientId } = await open();
    const late = await put(
      "invoice",
      anInvoice({ clientId, status: "sent", dueDate: "2026-03-31" }),
    );
    const due = await put(
      "invoice",
      anInvoice({ clientId, status: "sent", dueDate: "2026-04-01" }),
    );
    await run(({ setUnpaidStatus }) =>
      setUnpaidStatus({ status: "sent", dueDate: { before: "2026-04-01" } }, "overdue"),
    );
    expect(await list("invoice")).toEqual([{ ...late, status: "overdue" }, due]);
  });

  test("are saved by the thousand and paged in the order of writing", async () => {
    const { put, run, clientId } = await open();
    const invoices = Array.from({ length: 2100 }, () => anInvoice({ clientId }));
    await put("invoice", ...invoices);
    for (const start of [0, 1000, 2000, 2100]) {
      const slice = { limit: 1000, after: invoices[start - 1]?.id };
      const page = await run((transaction) => transaction.list("invoice", { clientId }, slice));
      expect(page).toEqual(invoices.slice(start, start + 1000));
    }
  });

  test("never share a number", async () => {
    const { put, list, clientId } = await open();
    const numbered = (number: string) => anInvoice({ clientId, number });
    await put("invoice", numbered("A-1"));
    await expect(put("invoice", numbered("A-1"))).rejects.toMatchObject({
      _tag: "NumberTaken",
      number: "A-1",
    });
    await expect(put("invoice", numbered("A-2"), numbered("A-2"))).rejects.toMatchObject({
      number: "A-2",
    });
    expect(await list("invoice")).toHaveLength(1);
  });

  test.each(["job", "invoice"] as const)("keep a client who has a %s", async (entity) => {
    const { put, list, run, clientId } = await open();
    await put(entity, entity === "job" ? aJob({ clientId }) : anInvoice({ clientId }));
    const remove = () => run((transaction) => transaction.delete("client", { id: clientId }));
    await expect(remove()).rejects.toMatchObject({ _tag: "ClientInUse" });
    await run((transaction) => transaction.delete(entity, {}));
    await remove();
    expect(await list("client")).toEqual([]);
  });

  test("have no broken reference, second quote or negative stock", async () => {
    const { put, run, clientId } = await open();
    const { id: jobId } = await put("job", aJob({ clientId }));
    await put("quote", aQuote({ jobId }));
    for (const write of [
      () => put("job", aJob({ clientId: anId() })),
      () => put("quote", aQuote({ jobId })),
      () => put("material", aMaterial({ quantity: -1 })),
      () => run((transaction) => transaction.delete("job", { id: jobId })),
    ]) {
      await expect(write()).rejects.toMatchObject({ _tag: "StorageFailed" });
    }
  });

  test("hold no worked-out amount or quantity over the limit", async () => {
    const { put, clientId } = await open();
    const { id: jobId } = await put("job", aJob({ clientId }));
    const { id: materialId } = await put("material", aMaterial());
    const dearest = aLine({ unitPrice: MAX_MONEY });
    await put("invoice", anInvoice({ clientId, lines: [dearest] }));
    const free = { discountType: "percent", discountValue: 100_000 } as const;
    for (const [entity, record] of [
      ["invoice", anInvoice({ clientId, lines: [dearest], taxPercent: 1 })],
      ["quote", aQuote({ jobId, lines: [dearest, aLine()], ...free })],
      ["material", aMaterial({ quantity: 1001, unitCost: MAX_MONEY })],
      ["material", aMaterial({ quantity: MAX_QUANTITY + 1, unitCost: 0 })],
      ["materialUsage", aUsage({ jobId, materialId, quantity: 1001, unitCostAtUse: MAX_MONEY })],
    ] as const) {
      await expect(put<Entity>(entity, record)).rejects.toMatchObject({
        _tag: "OverLimit",
        entity,
      });
    }
  });
});
