export const MAX_LABEL_LENGTH = 60;
export const MAX_REGISTRATIONS = 6;
export const MAX_EXTRA_FIELDS = 8;
/** As many as fit on one page. */
export const MAX_DOCUMENT_PHOTOS = 6;

export const PAPERS = ["A4", "Letter"] as const;
export type Paper = (typeof PAPERS)[number];

export const PAYMENT_SCHEMES = ["upi", "vietQr", "epc", "picture"] as const;
export type PaymentScheme = (typeof PAYMENT_SCHEMES)[number];

/** `taxInvoice` is an invoice that has tax. `acceptance` heads the box that the client signs. */
export const TITLE_KINDS = [
  "quote",
  "invoice",
  "taxInvoice",
  "depositInvoice",
  "receipt",
  "creditNote",
  "acceptance",
] as const;
export type TitleKind = (typeof TITLE_KINDS)[number];

export const TERMS_KINDS = ["quote", "invoice", "receipt", "creditNote"] as const;
