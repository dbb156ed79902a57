import * as Schema from "effect/Schema";

import { rule } from "./validation";

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const Uuid = Schema.String.check(rule("invalid", (text) => UUID.test(text)));

export const ClientId = Uuid.pipe(Schema.brand("ClientId"));
export type ClientId = typeof ClientId.Type;

export const JobId = Uuid.pipe(Schema.brand("JobId"));
export type JobId = typeof JobId.Type;

export const JobPhotoId = Uuid.pipe(Schema.brand("JobPhotoId"));
export type JobPhotoId = typeof JobPhotoId.Type;

export const MaterialId = Uuid.pipe(Schema.brand("MaterialId"));
export type MaterialId = typeof MaterialId.Type;

export const MaterialUsageId = Uuid.pipe(Schema.brand("MaterialUsageId"));
export type MaterialUsageId = typeof MaterialUsageId.Type;

export const StockAdjustmentId = Uuid.pipe(Schema.brand("StockAdjustmentId"));
export type StockAdjustmentId = typeof StockAdjustmentId.Type;

export const ExpenseCategoryId = Uuid.pipe(Schema.brand("ExpenseCategoryId"));
export type ExpenseCategoryId = typeof ExpenseCategoryId.Type;

export const ExpenseId = Uuid.pipe(Schema.brand("ExpenseId"));
export type ExpenseId = typeof ExpenseId.Type;

export const InvoiceId = Uuid.pipe(Schema.brand("InvoiceId"));
export type InvoiceId = typeof InvoiceId.Type;

export const QuoteId = Uuid.pipe(Schema.brand("QuoteId"));
export type QuoteId = typeof QuoteId.Type;

export const LineId = Uuid.pipe(Schema.brand("LineId"));
export type LineId = typeof LineId.Type;
