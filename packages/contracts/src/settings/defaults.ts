import { DEFAULT_BRANDING, DEFAULT_PAGE_OPTIONS } from "../documents/defaults";
import type { Language } from "../languages";
import type { Measure } from "../stock/records";
import type { DeviceState, Settings } from "./records";
import { SINGLETON_ID } from "./singleton-id";

/** What the first launch takes from the device. */
export type LocalDefaults = { readonly language: Language; readonly region: string | null };

/** The settings before any country's defaults. */
export const createBaseSettings = (language: Language): Settings => ({
  id: SINGLETON_ID,
  language,
  theme: "system",
  currencySymbol: "$",
  currencyDecimals: 2,
  currencyCode: null,
  region: null,
  countryStatus: "assumed",
  unitSystem: "metric",
  defaultTaxPercent: 0,
  defaultTaxParts: null,
  taxes: [],
  pricesIncludeTax: false,
  taxYearStart: null,
  reportBasis: "payment",
  paymentTermsDays: 14,
  invoicePrefix: "INV-",
  nextInvoiceSeq: 1,
  quotePrefix: "QUO-",
  nextQuoteSeq: 1,
  creditNotePrefix: "CN-",
  nextCreditNoteSeq: 1,
  orderPrefix: "PO-",
  nextOrderSeq: 1,
  maxNumberLength: null,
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
  branding: DEFAULT_BRANDING,
  pageOptions: DEFAULT_PAGE_OPTIONS,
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

export const getDefaultMeasure = ({ unitSystem }: Pick<Settings, "unitSystem">): Measure =>
  unitSystem === "imperial" ? "in" : "mm";
