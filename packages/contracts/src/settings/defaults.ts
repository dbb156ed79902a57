import type { Language } from "../languages";
import type { Currency, DeviceState, Settings } from "./records";
import { SINGLETON_ID } from "./singleton-id";

/** What the first launch takes from the device. */
export type LocalDefaults = { readonly language: Language; readonly currency: Currency };

export const firstSettings = ({ language, currency }: LocalDefaults): Settings => ({
  id: SINGLETON_ID,
  language,
  theme: "system",
  currencySymbol: currency.symbol,
  currencyDecimals: currency.decimals,
  defaultTaxPercent: 0,
  defaultTaxParts: null,
  taxes: [],
  pricesIncludeTax: false,
  taxYearStart: null,
  paymentTermsDays: 14,
  invoicePrefix: "INV-",
  nextInvoiceSeq: 1,
  quotePrefix: "QUO-",
  nextQuoteSeq: 1,
  creditNotePrefix: "CN-",
  nextCreditNoteSeq: 1,
  highestSeq: [],
  skippedSeq: [],
  notifyLowStock: false,
  business: {
    name: null,
    address: null,
    phone: null,
    email: null,
    taxNumber: null,
    taxName: null,
    paymentInstructions: null,
  },
});

export const FIRST_DEVICE_STATE: DeviceState = {
  id: SINGLETON_ID,
  photoFolder: "photos",
  lastMeasure: "mm",
  lastPaymentMethod: "transfer",
  lastBackupAt: null,
  lastRecordsBackupAt: null,
  changedSince: null,
  changeCount: 0,
  pendingParts: [],
};
