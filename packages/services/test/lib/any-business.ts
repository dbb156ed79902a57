import type { BusinessRecords } from "@panetally/contracts/backup/format";
import { documentNumber } from "@panetally/contracts/billing/numbering";
import { INVOICE_STATUSES, QUOTE_STATUSES } from "@panetally/contracts/billing/records";
import { JOB_TYPES } from "@panetally/contracts/jobs/records";
import { JOB_STATUSES } from "@panetally/contracts/jobs/status";
import { LANGUAGES } from "@panetally/contracts/languages";
import { HUNDRED_PERCENT, MAX_MONEY, MAX_QUANTITY } from "@panetally/contracts/numbers";
import { CURRENCY_DECIMALS, THEMES } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { ADJUSTMENT_REASONS, MEASURES } from "@panetally/contracts/stock/records";
import { seededIds } from "@panetally/persistence/test/builders";
import fc from "fast-check";

const AWKWARD = ['a\r\n"b"\t\\ 🪟', "<b>Đức</b> & 玻璃 काँच $t(x) {{y}}", "null", "a\u2028b", "007"];

const upTo = (max: number, min = 0) => fc.bigInt(BigInt(min), BigInt(max)).map(Number);
const oneOf = <Value>(values: ReadonlyArray<Value>) => fc.constantFrom(...values);
const few = <Value>(item: fc.Arbitrary<Value>, minLength = 0) =>
  fc.array(item, { minLength, maxLength: 3 });

const text = fc.oneof(
  oneOf(AWKWARD),
  fc.string({ unit: "grapheme", maxLength: 6 }).map((middle) => `x${middle}y`),
);
const note = fc.option(text);
const moment = upTo(4e12).map((time) => new Date(time).toISOString());
const day = moment.map((time) => time.slice(0, 10));
const percent = upTo(HUNDRED_PERCENT);
const sides = fc.array(upTo(1e12, 1), { minLength: 1, maxLength: 2 });
const sizes = fc.option(
  fc.record({ measure: oneOf(MEASURES), rows: few(fc.record({ sides, pieces: upTo(999, 1) }), 1) }),
);
const contact = { name: note, address: note, phone: note, email: note, taxNumber: note };
const business = fc.record({ ...contact, taxName: note, paymentInstructions: note });
const stamps = { createdAt: moment, updatedAt: moment };

/** Books in which every field takes any value that it may hold. */
export const anyBusiness = (generate: fc.GeneratorValue) => {
  const id = seededIds(7);
  const draw = <Value>(from: fc.Arbitrary<Value>) => structuredClone(generate(() => from));
  const make = <Fields extends object>(fields: {
    [Name in keyof Fields]: fc.Arbitrary<Fields[Name]>;
  }) => ({ id: id(), ...draw(fc.record(fields)) });
  const some = <Value>(one: (index: number) => Value, least = 0) =>
    Array.from({ length: draw(upTo(3, least)) }, (_, index) => one(index));
  const idIn = (records: Array<{ id: string }>) => oneOf(records.map((record) => record.id));

  const client = some(
    () =>
      make({
        ...contact,
        ...stamps,
        name: text,
        notes: note,
        documentLanguage: fc.option(oneOf(LANGUAGES)),
      }),
    1,
  );
  const job = some(
    () =>
      make({
        ...stamps,
        clientId: idIn(client),
        title: text,
        type: oneOf(JOB_TYPES),
        status: oneOf(JOB_STATUSES),
        siteAddress: note,
        scheduledDate: fc.option(day),
        completedAt: fc.option(moment),
        estimatedCost: upTo(MAX_MONEY),
        actualCost: fc.option(upTo(MAX_MONEY)),
        notes: note,
      }),
    1,
  );
  const jobId = idIn(job);
  const jobPhoto = some((index) =>
    make({
      jobId,
      fileName: oneOf([`${index}.jpg`, `窓 e\u0301 #${index}%.JPG`, `data.json${index || ""}`]),
      caption: note,
      takenAt: moment,
    }),
  );

  const quantity = upTo(MAX_QUANTITY, 1);
  const price = upTo(10_000);
  const material = some(
    () =>
      make({
        name: text,
        unit: text,
        quantity,
        unitCost: price,
        lowStockThreshold: quantity,
        archivedAt: fc.option(moment),
        updatedAt: moment,
      }),
    1,
  );
  const materialUsage = some(() =>
    make({
      jobId,
      materialId: idIn(material),
      quantity,
      unitCostAtUse: price,
      note,
      sizes,
      usedAt: moment,
    }),
  );
  const stockAdjustment = material.flatMap((held) => {
    const first = draw(quantity);
    return [first, held.quantity - first].map((delta) => ({
      ...make({
        jobId: fc.option(jobId),
        reason: oneOf(ADJUSTMENT_REASONS),
        note,
        createdAt: moment,
      }),
      materialId: held.id,
      delta,
    }));
  });

  const expenseCategory = some(() => make({ name: text }), 1);
  const expense = some(() =>
    make({
      date: day,
      amount: upTo(MAX_MONEY, 1),
      categoryId: idIn(expenseCategory),
      jobId: fc.option(jobId),
      note,
    }),
  );

  const invoicePrefix = draw(oneOf(["INV-", "__proto__", "A-2026", ""]));
  const quotePrefix = draw(oneOf(["QUO-", "見積"]));
  const document = (prefix: string, index: number, lastDay: string) => {
    const discountType = draw(oneOf(["none", "percent", "fixed"]));
    const [issueDate, later] = [draw(day), draw(day)].sort();
    return {
      ...make({
        discountValue: discountType === "percent" ? percent : upTo(MAX_MONEY),
        taxPercent: percent,
        note,
      }),
      number: documentNumber(prefix, index + 1),
      discountType,
      issueDate,
      [lastDay]: later,
      lines: some(() => make({ description: text, quantity, unit: note, unitPrice: price, sizes })),
    };
  };
  const quote = job.slice(1).map((quoted, index) => ({
    ...document(quotePrefix, index, "validUntil"),
    jobId: quoted.id,
    status: draw(oneOf(QUOTE_STATUSES)),
  }));
  const invoice = some((index) => {
    const own = make({
      clientId: idIn(client),
      jobId: fc.option(jobId),
      status: oneOf(INVOICE_STATUSES),
      isDeposit: fc.boolean(),
      lastPaidAt: fc.option(day),
      issuedBy: fc.option(business),
      issuedTo: fc.option(fc.record(contact)),
    });
    const paidAt = own.status === "paid" ? draw(day) : null;
    return { ...document(invoicePrefix, index, "dueDate"), ...own, paidAt };
  });

  const next = upTo(9999, 10);
  const settings = {
    ...make({
      language: oneOf(LANGUAGES),
      theme: oneOf(THEMES),
      currencySymbol: oneOf(["$", "₫", "Rp"]),
      currencyDecimals: oneOf(CURRENCY_DECIMALS),
      defaultTaxPercent: percent,
      paymentTermsDays: upTo(3650),
      nextInvoiceSeq: next,
      nextQuoteSeq: next,
      notifyLowStock: fc.boolean(),
      business,
    }),
    id: SINGLETON_ID,
    invoicePrefix,
    quotePrefix,
    highestSeq: [invoicePrefix, quotePrefix].map((prefix) => ({
      prefix,
      sequence: draw(upTo(9, 3)),
    })),
  };
  const stock = { material, materialUsage, stockAdjustment };
  const lists = { client, job, jobPhoto, ...stock, expenseCategory, expense, quote, invoice };
  return { settings, lists } as unknown as BusinessRecords;
};
