import type { Day } from "@panetally/contracts/days";
import { attempt } from "@panetally/contracts/errors";
import { sumOf, type Money } from "@panetally/contracts/numbers";
import { getRevenue } from "@panetally/contracts/payments/ledger";
import { listInvoiceItems } from "@panetally/contracts/reports/invoice-items";
import type { ReportScope } from "@panetally/contracts/reports/periods";
import { negateGroup, sumTaxes } from "@panetally/contracts/tax/groups";
import type { TaxGroup } from "@panetally/contracts/tax/records";
import type { Localizer } from "@panetally/i18n/localizer";
import {
  exportedClients,
  exportedCreditNotes,
  exportedExpenses,
  exportedInvoices,
  exportedMaterials,
  exportedPayments,
  exportKeys,
  type ExportedInvoice,
  type ExportQuery,
} from "@panetally/persistence/queries/export";
import { profitReport } from "@panetally/persistence/queries/profit-report";
import type { Read } from "@panetally/persistence/query";
import { chunksOf } from "effect/Array";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { today } from "../environment";
import type { ProgressReporter } from "../progress";
import {
  createCreditNoteTable,
  createInvoiceTable,
  createLineTable,
  createPaymentTable,
  type PaymentExportRow,
} from "./billing-tables";
import { createClientTable, createExpenseTable, createStockTable } from "./business-tables";
import type { ExportedReceipt } from "./receipts";
import { createSummaryTable, createTaxTable, listTaxSummaryRows } from "./summary-tables";
import { openTable, type ExportTable, type NetAndTax } from "./table";
import type { EncodedFile, TableEncoder } from "./table-encoder";

// Without a JIT, a page of invoices with their lines takes about as long as a few frames.
const PAGE_SIZE = 100;

export type ExportSource = {
  readonly read: Read;
  readonly scope: ReportScope;
  readonly localizer: Localizer;
};

function splitTax(gross: Money, groups: ReadonlyArray<TaxGroup>): NetAndTax {
  const tax = sumTaxes(groups);
  return { net: gross - tax, tax };
}

/** An invoice for 0 can still bill tax, if its deposits had another rate. That counts as received on its issue day. */
const listZeroInvoiceRows = (
  invoices: ReadonlyArray<ExportedInvoice>,
): ReadonlyArray<PaymentExportRow> =>
  invoices
    .filter(({ total, taxable }) => total === 0 && taxable !== 0)
    .map(({ issueDate, number, clientName, taxable }) => ({
      kind: "zeroInvoice",
      paidAt: issueDate,
      invoiceNumber: number,
      clientName,
      method: null,
      net: taxable,
      tax: -taxable,
      note: null,
    }));

/** In the order of the workbook's sheets. */
function openTables(
  encoder: TableEncoder,
  { localizer, scope }: ExportSource,
  receipts: ReadonlyArray<ExportedReceipt>,
  day: Day,
) {
  const open = <Row>(table: ExportTable<Row>) => openTable(encoder, table, localizer.currency);
  return {
    appendInvoices: open(createInvoiceTable(localizer)),
    appendLines: open(createLineTable(localizer)),
    appendPayments: open(createPaymentTable(localizer)),
    appendCreditNotes: open(createCreditNoteTable(localizer)),
    appendExpenses: open(
      createExpenseTable(localizer, new Map(receipts.map(({ name, path }) => [name, path]))),
    ),
    appendTaxes: open(createTaxTable(localizer)),
    appendClients: open(createClientTable(localizer)),
    appendMaterials: open(createStockTable(localizer, day)),
    appendSummary: open(createSummaryTable(localizer, scope)),
  };
}

/** Reads the records of the period a page at a time, and returns the files that `encoder` makes of them. */
export const encodeTables = (
  encoder: TableEncoder,
  source: ExportSource,
  receipts: ReadonlyArray<ExportedReceipt>,
  progress: ProgressReporter,
): Action<ReadonlyArray<EncodedFile>> =>
  Effect.gen(function* () {
    const { read, scope, localizer } = source;
    const tables = openTables(encoder, source, receipts, yield* today);
    const keys = yield* attempt(() => read(exportKeys, scope));
    const recordCount = sumOf(Object.values(keys).map(({ length }) => length));
    let encodedCount = 0;

    const encodePages = Effect.fnUntraced(function* <Row>(
      query: ExportQuery<Row>,
      recordKeys: ReadonlyArray<number>,
      appendPage: (rows: ReadonlyArray<Row>) => void,
    ) {
      for (const pageKeys of chunksOf(recordKeys, PAGE_SIZE)) {
        appendPage(yield* attempt(() => read(query, pageKeys)));
        encodedCount += pageKeys.length;
        yield* progress.report(encodedCount / recordCount);
      }
    });

    const zeroInvoiceRows: Array<PaymentExportRow> = [];
    yield* encodePages(exportedInvoices, keys.invoices, (invoices) => {
      tables.appendInvoices(
        invoices.map((invoice) => ({
          ...invoice,
          net: invoice.taxable,
          tax: invoice.total - invoice.taxable,
        })),
      );
      tables.appendLines(
        invoices.flatMap((invoice) =>
          listInvoiceItems(invoice).map((item) => ({ ...item, invoice })),
        ),
      );
      zeroInvoiceRows.push(...listZeroInvoiceRows(invoices));
    });
    yield* encodePages(exportedPayments, keys.payments, (payments) =>
      tables.appendPayments(
        payments.map((payment) => ({
          ...payment,
          ...splitTax(getRevenue(payment), payment.groups),
        })),
      ),
    );
    tables.appendPayments(zeroInvoiceRows);
    // A void credit note keeps its row, so that the numbers have no gap.
    yield* encodePages(exportedCreditNotes, keys.creditNotes, (creditNotes) =>
      tables.appendCreditNotes(
        creditNotes.map((note) => ({
          ...note,
          ...(note.isVoid
            ? { net: 0, tax: 0 }
            : splitTax(-note.amount, note.groups.map(negateGroup))),
        })),
      ),
    );
    yield* encodePages(exportedExpenses, keys.expenses, (expenses) =>
      tables.appendExpenses(
        expenses.map((expense) => ({ ...expense, net: expense.amount - expense.tax })),
      ),
    );
    yield* encodePages(exportedClients, keys.clients, tables.appendClients);
    yield* encodePages(exportedMaterials, keys.materials, tables.appendMaterials);

    const report = yield* attempt(() => read(profitReport, scope));
    tables.appendTaxes(listTaxSummaryRows(report, localizer));
    tables.appendSummary([report]);
    return encoder.listFiles();
  });
