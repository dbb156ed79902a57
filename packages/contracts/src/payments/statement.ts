import { sortWith } from "effect/Array";
import * as Order from "effect/Order";

import type { Invoice } from "../billing/records";
import type { Day } from "../days";
import { exactly, type Money } from "../numbers";
import {
  getEntryDay,
  getSettledAmount,
  listEntries,
  type Ledger,
  type LedgerEntry,
} from "./ledger";

type IssuedInvoice = Pick<Invoice, "id" | "number" | "issueDate"> & { readonly total: Money };

/** A client's issued invoices with their ledgers. */
export type ClientAccount = Ledger & { readonly invoices: ReadonlyArray<IssuedInvoice> };

type StatementRow = {
  readonly day: Day;
  readonly invoiceNumber: string;
  /** Null in the row of the invoice itself. */
  readonly entry: LedgerEntry | null;
  /** Positive if the client owes more after it. */
  readonly amount: Money;
  readonly balance: Money;
};

export type Statement = {
  readonly openingBalance: Money;
  readonly rows: ReadonlyArray<StatementRow>;
  readonly closingBalance: Money;
};

/** Rows before `fromDay` are summed into the opening balance. */
export function createStatement(account: ClientAccount, fromDay: Day | null): Statement {
  const numbersById = new Map(account.invoices.map(({ id, number }) => [id, number]));
  const invoiceRows = account.invoices.map(({ issueDate, number, total }) => ({
    day: issueDate,
    invoiceNumber: number,
    entry: null,
    amount: total,
  }));
  const entryRows = listEntries(account)
    .filter((entry) => getSettledAmount(entry) !== 0)
    .map((entry) => ({
      day: getEntryDay(entry),
      invoiceNumber: numbersById.get(entry.invoiceId) ?? "",
      entry,
      amount: -getSettledAmount(entry),
    }));

  const rows: Array<StatementRow> = [];
  let openingBalance = 0;
  let balance = 0;
  for (const row of sortWith([...invoiceRows, ...entryRows], ({ day }) => day, Order.String)) {
    balance = exactly(balance + row.amount);
    if (fromDay !== null && row.day < fromDay) openingBalance = balance;
    else rows.push({ ...row, balance });
  }
  return { openingBalance, rows, closingBalance: balance };
}
