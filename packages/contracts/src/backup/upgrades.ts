import { isObject } from "effect/Predicate";

import { DEFAULT_BRANDING, DEFAULT_PAGE_OPTIONS, NO_EXTRAS } from "../documents/defaults";
import type { UnknownRecord } from "../field-types";
import type { RecordMapper } from "../record-mapper";

/** Converts the JSON of one format to the next, a record at a time. It does not validate. */
type FormatUpgrade = {
  /** A file of the older format may lack any other list. */
  readonly requiredLists: ReadonlyArray<string>;
  /** By top-level key: the mapper for `settings`, or for each item of a list. */
  readonly mappers: Readonly<Record<string, RecordMapper>>;
};

const upgradeSettingsFrom1: RecordMapper = (settings) => ({
  ...settings,
  currencyDecimals: settings.currencyDecimals ?? 2,
  quotePrefix: settings.quotePrefix ?? "QUO-",
  nextQuoteSeq: settings.nextQuoteSeq ?? 1,
  paymentTermsDays: settings.paymentTermsDays ?? 14,
  business: settings.business ?? {},
  highestSeq: isObject(settings.highestSeq)
    ? Object.fromEntries(
        Object.entries(settings.highestSeq).filter(([, sequence]) => sequence !== 0),
      )
    : (settings.highestSeq ?? {}),
});

/** Format 1 allows a fraction in a discount that is not in use. */
const upgradeDocumentFrom1: RecordMapper = (document) =>
  document.discountType === "none" && typeof document.discountValue === "number"
    ? { ...document, discountValue: Math.round(document.discountValue) }
    : document;

/** Format 1 allows `paidAt` on an invoice whose payment was reverted. */
const upgradeInvoiceFrom1: RecordMapper = (invoice) => {
  const isReverted = invoice.status !== "paid" && Boolean(invoice.paidAt);
  return {
    ...upgradeDocumentFrom1(invoice),
    isDeposit: invoice.isDeposit ?? false,
    ...(isReverted && { paidAt: null, lastPaidAt: invoice.paidAt }),
  };
};

const addDefaults =
  (defaults: UnknownRecord): RecordMapper =>
  (record) => ({ ...record, ...defaults });

const DOCUMENT_DEFAULTS_IN_3 = { isIssueDateFixed: false, pricesIncludeTax: false };

const upgradeRevisionFrom5: RecordMapper = (revision) =>
  isObject(revision.content)
    ? { ...revision, content: { ...revision.content, ...NO_EXTRAS } }
    : revision;

const REQUIRED_LISTS_IN_1 = [
  "clients",
  "jobs",
  "jobPhotos",
  "materials",
  "materialUsages",
  "stockAdjustments",
  "expenses",
  "invoices",
  "invoiceLines",
];

const REQUIRED_LISTS_IN_2 = [...REQUIRED_LISTS_IN_1, "expenseCategories", "quotes", "quoteLines"];

const REQUIRED_LISTS_IN_3 = [...REQUIRED_LISTS_IN_2, "quoteRevisions", "payments", "creditNotes"];

const REQUIRED_LISTS_IN_6 = [...REQUIRED_LISTS_IN_3, "visits", "images", "letterheads"];

const REQUIRED_LISTS_IN_7 = [
  ...REQUIRED_LISTS_IN_6,
  "products",
  "openings",
  "suppliers",
  "orders",
  "deliveries",
];

const REQUIRED_LISTS_IN_8 = [...REQUIRED_LISTS_IN_7, "offcuts", "cutPlans", "cutLists"];

/** The item at index `n` upgrades format `n + 1`. */
const UPGRADES: ReadonlyArray<FormatUpgrade> = [
  {
    requiredLists: REQUIRED_LISTS_IN_1,
    mappers: {
      settings: upgradeSettingsFrom1,
      quotes: upgradeDocumentFrom1,
      invoices: upgradeInvoiceFrom1,
    },
  },
  {
    requiredLists: REQUIRED_LISTS_IN_2,
    mappers: {
      settings: addDefaults({
        taxes: [],
        pricesIncludeTax: false,
        creditNotePrefix: "CN-",
        nextCreditNoteSeq: 1,
        skippedSeq: [],
      }),
      jobs: addDefaults({ isNoCharge: false, needsInvoice: false }),
      quotes: addDefaults({ ...DOCUMENT_DEFAULTS_IN_3, revision: 1 }),
      invoices: addDefaults({
        ...DOCUMENT_DEFAULTS_IN_3,
        isFinal: false,
        isQuoteShare: false,
        isQuoteChanged: false,
        deductions: [],
        paidAmount: 0,
        creditedAmount: 0,
        creditedGroups: [],
        isCancelled: false,
      }),
    },
  },
  {
    requiredLists: REQUIRED_LISTS_IN_3,
    mappers: {
      materials: addDefaults({ isBoughtToOrder: false }),
      expenseCategories: addDefaults({ isForMaterials: false }),
      expenses: addDefaults({ tax: 0 }),
      payments: addDefaults({ groups: [] }),
    },
  },
  // Format 5 adds only `visits`, which a restore fills from the jobs' scheduled dates.
  { requiredLists: REQUIRED_LISTS_IN_3, mappers: {} },
  {
    requiredLists: [...REQUIRED_LISTS_IN_3, "visits"],
    mappers: {
      settings: addDefaults({
        countryStatus: "unrecorded",
        unitSystem: "metric",
        branding: DEFAULT_BRANDING,
        pageOptions: DEFAULT_PAGE_OPTIONS,
      }),
      quotes: addDefaults(NO_EXTRAS),
      quoteRevisions: upgradeRevisionFrom5,
      invoices: addDefaults(NO_EXTRAS),
    },
  },
  {
    requiredLists: REQUIRED_LISTS_IN_6,
    mappers: { settings: addDefaults({ orderPrefix: "PO-", nextOrderSeq: 1 }) },
  },
  // Format 8 adds only lists, and fields that may be null.
  { requiredLists: REQUIRED_LISTS_IN_7, mappers: {} },
  {
    requiredLists: REQUIRED_LISTS_IN_8,
    mappers: { settings: addDefaults({ reportBasis: "payment" }) },
  },
  // Format 10 adds only a field that may be null.
  { requiredLists: REQUIRED_LISTS_IN_8, mappers: {} },
];

/** Converts `items`, found under `key` in a file of `schemaVersion`, to the current format. */
export function upgradeItems(
  schemaVersion: number,
  key: string,
  items: ReadonlyArray<unknown>,
): ReadonlyArray<unknown> {
  return UPGRADES.slice(schemaVersion - 1)
    .flatMap(({ mappers }) => mappers[key] ?? [])
    .reduce(
      (upgraded, mapRecord) => upgraded.map((item) => (isObject(item) ? mapRecord(item) : item)),
      items,
    );
}

export const isListRequired = (schemaVersion: number, key: string): boolean =>
  UPGRADES[schemaVersion - 1]?.requiredLists.includes(key) ?? true;
