import { DEFAULT_BRANDING, DEFAULT_PAGE_OPTIONS } from "@panetally/contracts/documents/defaults";
import type { Language } from "@panetally/contracts/languages";
import type { PaymentMethod } from "@panetally/contracts/payments/methods";
import type {
  Business,
  CurrencyDecimals,
  Settings,
  Theme,
} from "@panetally/contracts/settings/records";
import type { Measure } from "@panetally/contracts/stock/records";
import type { Tax } from "@panetally/contracts/tax/records";
import { integer, snakeCase, text } from "drizzle-orm/sqlite-core";

import { createFlagColumn, identity } from "../columns";

export const settings = snakeCase.table("settings", {
  ...identity<Settings["id"]>(),
  language: text().$type<Language>().notNull(),
  theme: text().$type<Theme>().notNull(),
  currencySymbol: text().notNull(),
  currencyDecimals: integer().$type<CurrencyDecimals>().notNull(),
  defaultTaxPercent: integer().notNull(),
  paymentTermsDays: integer().notNull(),
  invoicePrefix: text().notNull(),
  nextInvoiceSeq: integer().notNull(),
  quotePrefix: text().notNull(),
  nextQuoteSeq: integer().notNull(),
  highestSeq: text({ mode: "json" }).$type<Settings["highestSeq"]>().notNull(),
  notifyLowStock: integer({ mode: "boolean" }).notNull(),
  business: text({ mode: "json" }).$type<Business>().notNull(),
  defaultTaxParts: text({ mode: "json" }).$type<Tax>(),
  taxes: text({ mode: "json" }).$type<Settings["taxes"]>().notNull().default([]),
  pricesIncludeTax: createFlagColumn(),
  creditNotePrefix: text().notNull().default("CN-"),
  nextCreditNoteSeq: integer().notNull().default(1),
  skippedSeq: text({ mode: "json" }).$type<Settings["skippedSeq"]>().notNull().default([]),
  taxYearStart: text(),
  currencyCode: text(),
  region: text(),
  countryStatus: text().$type<Settings["countryStatus"]>().notNull().default("unrecorded"),
  unitSystem: text().$type<Settings["unitSystem"]>().notNull().default("metric"),
  maxNumberLength: integer(),
  branding: text({ mode: "json" })
    .$type<Settings["branding"]>()
    .notNull()
    .default(DEFAULT_BRANDING),
  pageOptions: text({ mode: "json" })
    .$type<Settings["pageOptions"]>()
    .notNull()
    .default(DEFAULT_PAGE_OPTIONS),
  orderPrefix: text().notNull().default("PO-"),
  nextOrderSeq: integer().notNull().default(1),
  reportBasis: text().$type<Settings["reportBasis"]>().notNull().default("payment"),
});

export const deviceState = snakeCase.table("device_state", {
  ...identity<Settings["id"]>(),
  photoFolder: text().notNull(),
  lastMeasure: text().$type<Measure>().notNull(),
  lastBackupAt: text(),
  changedSince: text(),
  changeCount: integer().notNull().default(0),
  lastRecordsBackupAt: text(),
  pendingParts: text({ mode: "json" }).$type<ReadonlyArray<number>>().notNull().default([]),
  lastPaymentMethod: text().$type<PaymentMethod>().notNull().default("transfer"),
});
