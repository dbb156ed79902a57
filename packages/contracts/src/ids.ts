import * as Schema from "effect/Schema";

import { withKind } from "./field-kinds";
import { rule } from "./validation";

// Without a JIT, counted repetitions such as `{8}` make the test nearly three times as slow.
const UUID = new RegExp("^xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx$".replaceAll("x", "[\\da-f]"), "i");

export const createIdSchema = (entity: string): Schema.String =>
  withKind(Schema.String.check(rule("invalid", (text) => UUID.test(text))), { kind: "id", entity });

export const ClientId = createIdSchema("client").pipe(Schema.brand("ClientId"));
export type ClientId = typeof ClientId.Type;

export const JobId = createIdSchema("job").pipe(Schema.brand("JobId"));
export type JobId = typeof JobId.Type;

export const JobPhotoId = createIdSchema("jobPhoto").pipe(Schema.brand("JobPhotoId"));
export type JobPhotoId = typeof JobPhotoId.Type;

export const MaterialId = createIdSchema("material").pipe(Schema.brand("MaterialId"));
export type MaterialId = typeof MaterialId.Type;

export const MaterialUsageId = createIdSchema("materialUsage").pipe(
  Schema.brand("MaterialUsageId"),
);
export type MaterialUsageId = typeof MaterialUsageId.Type;

export const StockAdjustmentId = createIdSchema("stockAdjustment").pipe(
  Schema.brand("StockAdjustmentId"),
);
export type StockAdjustmentId = typeof StockAdjustmentId.Type;

export const ExpenseCategoryId = createIdSchema("expenseCategory").pipe(
  Schema.brand("ExpenseCategoryId"),
);
export type ExpenseCategoryId = typeof ExpenseCategoryId.Type;

export const ExpenseId = createIdSchema("expense").pipe(Schema.brand("ExpenseId"));
export type ExpenseId = typeof ExpenseId.Type;

export const InvoiceId = createIdSchema("invoice").pipe(Schema.brand("InvoiceId"));
export type InvoiceId = typeof InvoiceId.Type;

export const QuoteId = createIdSchema("quote").pipe(Schema.brand("QuoteId"));
export type QuoteId = typeof QuoteId.Type;

export const LineId = createIdSchema("line").pipe(Schema.brand("LineId"));
export type LineId = typeof LineId.Type;

export const QuoteRevisionId = createIdSchema("quoteRevision").pipe(
  Schema.brand("QuoteRevisionId"),
);
export type QuoteRevisionId = typeof QuoteRevisionId.Type;

export const PaymentId = createIdSchema("payment").pipe(Schema.brand("PaymentId"));
export type PaymentId = typeof PaymentId.Type;

export const CreditNoteId = createIdSchema("creditNote").pipe(Schema.brand("CreditNoteId"));
export type CreditNoteId = typeof CreditNoteId.Type;

export const VisitId = createIdSchema("visit").pipe(Schema.brand("VisitId"));
export type VisitId = typeof VisitId.Type;
export const ImageId = createIdSchema("image").pipe(Schema.brand("ImageId"));
export type ImageId = typeof ImageId.Type;
export const LetterheadId = createIdSchema("letterhead").pipe(Schema.brand("LetterheadId"));
export type LetterheadId = typeof LetterheadId.Type;

export const ProductId = createIdSchema("product").pipe(Schema.brand("ProductId"));
export type ProductId = typeof ProductId.Type;

export const OpeningId = createIdSchema("opening").pipe(Schema.brand("OpeningId"));
export type OpeningId = typeof OpeningId.Type;

export const SupplierId = createIdSchema("supplier").pipe(Schema.brand("SupplierId"));
export type SupplierId = typeof SupplierId.Type;

export const OrderId = createIdSchema("order").pipe(Schema.brand("OrderId"));
export type OrderId = typeof OrderId.Type;

export const DeliveryId = createIdSchema("delivery").pipe(Schema.brand("DeliveryId"));
export type DeliveryId = typeof DeliveryId.Type;

export const OffcutId = createIdSchema("offcut").pipe(Schema.brand("OffcutId"));
export type OffcutId = typeof OffcutId.Type;

export const CutPlanId = createIdSchema("cutPlan").pipe(Schema.brand("CutPlanId"));
export type CutPlanId = typeof CutPlanId.Type;

export const CutListId = createIdSchema("cutList").pipe(Schema.brand("CutListId"));
export type CutListId = typeof CutListId.Type;
