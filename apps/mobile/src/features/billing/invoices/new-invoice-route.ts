/** `deposit` is a percent in thousandths, and `depositAmount` is in minor units. */
export type NewInvoiceParams = Partial<Readonly<Record<(typeof PARAM_NAMES)[number], string>>>;

const PARAM_NAMES = ["jobId", "clientId", "deposit", "depositAmount"] as const;

export function getNewInvoiceRoute(params: NewInvoiceParams): string {
  const query = PARAM_NAMES.flatMap((name) => {
    const value = params[name];
    return value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`];
  }).join("&");
  return query === "" ? "/more/invoices/new" : `/more/invoices/new?${query}`;
}
