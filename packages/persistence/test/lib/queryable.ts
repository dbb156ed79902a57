import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateDocumentTotal, calculateNetTotals } from "@panetally/contracts/billing/totals";
import { createBaseSettings } from "@panetally/contracts/settings/defaults";

import type { Page, PagedQuery } from "../../src/query";
import { anId } from "./builders";
import { recordsIn } from "./repositories";
import { openSqlite } from "./sqlite-connection";

/** A database that holds only the settings. */
export const queryable = async () => {
  const { repository, read, connection } = await openSqlite();
  const { put, list } = recordsIn(repository);
  const settings = await put("settings", createBaseSettings("en"));

  /** One field of each row that the query gives. */
  const column = async <Args, Row>(
    field: keyof Row,
    query: PagedQuery<Args, Row>,
    args: Args & Partial<Page>,
  ) =>
    (await read(query, { limit: 1000, offset: 0, today: "2026-03-10", ...args })).map(
      (row) => row[field],
    );

  /** Saves `invoices`, each paid one with a payment of its total. */
  async function putInvoices(...invoices: Invoice[]) {
    for (const invoice of invoices) {
      const { id: invoiceId, paidAt } = invoice;
      const amount = paidAt === null ? 0 : calculateDocumentTotal(invoice);
      await put("invoice", { ...invoice, paidAmount: amount });
      if (paidAt === null) continue;
      await put("payment", {
        id: anId(),
        invoiceId,
        clientId: invoice.clientId,
        kind: "payment",
        paidAt,
        amount,
        groups: calculateNetTotals(invoice).groups,
        method: "cash",
        note: null,
        receiptSequence: null,
        createdAt: `${paidAt}T12:00:00.000Z`,
      });
    }
  }
  return { put, putInvoices, list, read, column, connection, repository, settings };
};
