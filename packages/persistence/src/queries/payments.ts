import type { InvoiceId } from "@panetally/contracts/ids";
import type { Ledger } from "@panetally/contracts/payments/ledger";
import type { PaymentMethod } from "@panetally/contracts/payments/methods";
import type { ClientAccount } from "@panetally/contracts/payments/statement";
import { invoices } from "@panetally/db/tables/billing";
import { creditNotes, payments } from "@panetally/db/tables/payments";
import { deviceState } from "@panetally/db/tables/settings";
import { and, inArray, sql, type SQLWrapper } from "drizzle-orm";

import type { Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { IS_ISSUED, IS_OWED } from "./conditions";
import { hasId } from "./fragments";
import type { InvoiceRow } from "./invoices";

/** `invoiceIds` is a list or a subquery. */
export async function selectLedger(
  db: Sql,
  invoiceIds: Array<InvoiceId> | SQLWrapper,
): Promise<Ledger> {
  return {
    payments: await db
      .select(getRecordColumns("payment"))
      .from(payments)
      .where(inArray(payments.invoiceId, invoiceIds))
      .orderBy(payments.seq),
    creditNotes: await db
      .select(getRecordColumns("creditNote"))
      .from(creditNotes)
      .where(inArray(creditNotes.invoiceId, invoiceIds))
      .orderBy(creditNotes.seq),
  };
}

export const clientAccount: Query<{ readonly clientId: string }, ClientAccount> = {
  reads: ["invoice", "payment", "creditNote"],
  run: async (db, { clientId }) => {
    const { id, number, issueDate, total } = invoices;
    const isIncluded = and(hasId(invoices.clientId, clientId), IS_ISSUED);
    return {
      invoices: await db
        .select({ id, number, issueDate, total })
        .from(invoices)
        .where(isIncluded)
        .orderBy(issueDate, invoices.seq),
      ...(await selectLedger(db, db.select({ id }).from(invoices).where(isIncluded))),
    };
  },
};

export type OpenInvoiceRow = Pick<InvoiceRow, "id" | "number" | "issueDate" | "balance">;

/** A client's unpaid invoices, in the order in which they were first saved. */
export const openInvoicesOfClient: Query<
  { readonly clientId: string },
  ReadonlyArray<OpenInvoiceRow>
> = {
  reads: ["invoice"],
  run: (db, { clientId }) => {
    const { id, number, issueDate, balance } = invoices;
    return db
      .select({ id, number, issueDate, balance })
      .from(invoices)
      .where(and(hasId(invoices.clientId, clientId), IS_OWED))
      .orderBy(invoices.seq);
  },
};

/** Null until there is a payment. */
export const lastPaymentMethod: Query<null, PaymentMethod | null> = {
  reads: ["deviceState", "payment"],
  run: async (db) => {
    const [row] = await db
      .select({ method: deviceState.lastPaymentMethod })
      .from(deviceState)
      .where(sql`exists (select 1 from ${payments})`);
    return row?.method ?? null;
  },
};

/** The invoices whose status or stored amounts do not follow from their payments and credit notes. */
export const inconsistentInvoiceIds: Query<null, ReadonlyArray<InvoiceId>> = {
  reads: ["invoice", "payment", "creditNote"],
  run: async (db) => {
    const rows = await db.values<[InvoiceId]>(sql`
      select id from invoices
      where paid_amount <> (select total(revenue) from payments where invoice_id = invoices.id)
        or credited_amount <> (select total(amount) from credit_notes where invoice_id = invoices.id and not is_void)
        or (${IS_OWED} and balance <= 0)`);
    return rows.flat();
  },
};
