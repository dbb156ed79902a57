import type { PaymentScheme, TitleKind } from "@panetally/contracts/documents/constants";
import type { PageOptions } from "@panetally/contracts/documents/page-options";
import type { Language } from "@panetally/contracts/languages";
import type { Settings } from "@panetally/contracts/settings/records";

/** `default` serves every language that has no entry. */
export type Localized<Value> = { readonly default: Value } & Readonly<
  Partial<Record<Language, Value>>
>;

export type TaxSuggestion = {
  /** Each part's name and its usual percent, or null where rates vary. */
  readonly parts: ReadonlyArray<readonly [name: string, percent: number | null]>;
  /** Replaces the country's labels, where each tax has its own number. */
  readonly numberLabels?: Localized<ReadonlyArray<string>>;
};

export type Prefixes = readonly [quote: string, invoice: string, creditNote: string];

/** A country's defaults. Each becomes a setting that the user can change. */
export type Country = Partial<
  Pick<Settings, "pricesIncludeTax" | "unitSystem" | "maxNumberLength">
> & {
  readonly pageOptions?: Partial<PageOptions>;
  /** The name of a typed percent. */
  readonly taxName?: Localized<string>;
  readonly taxes?: ReadonlyArray<TaxSuggestion>;
  /** Whether one business uses all of `taxes`, and not only the one that it picks. */
  readonly usesEveryTax?: boolean;
  /** The tax number's label, or null for the usual one, and then those of the other numbers. */
  readonly numberLabels?: Localized<ReadonlyArray<string | null>>;
  readonly titles?: Readonly<
    Partial<Record<Language, Readonly<Partial<Record<TitleKind, string>>>>>
  >;
  readonly prefixes?: Localized<Prefixes>;
  readonly paymentScheme?: PaymentScheme;
  /** Whether some of the tax is a sales tax, which a business does not get back on its purchases. */
  readonly hasSalesTax?: boolean;
  /** The month and the day on which a sole trader's tax year starts, if not on 1 January. */
  readonly taxYearStart?: string;
  readonly receiptTerms?: Localized<string | null>;
};

const createSingleTax = (
  name: string,
  percent: number | null,
  ...numberLabels: ReadonlyArray<string | null>
): Country => ({
  taxName: { default: name },
  taxes: [{ parts: [[name, percent]] }],
  numberLabels: { default: numberLabels },
});

const TAX_INVOICE = { en: { taxInvoice: "Tax invoice" } };

// Model-made from public guides, and checked by no lawyer. Where a tax invoice has to come from a state
// system (CN, ES, ID, KR, MX, MY, VN), the title avoids that document's name.
export const COUNTRIES: Readonly<Record<string, Country>> = {
  AU: {
    ...createSingleTax("GST", 10, "ABN"),
    titles: TAX_INVOICE,
    pricesIncludeTax: true,
    taxYearStart: "07-01",
  },
  CA: {
    hasSalesTax: true,
    taxName: { default: "GST/HST", fr: "TPS/TVH" },
    numberLabels: { default: ["GST/HST no."], fr: ["N° TPS/TVH"] },
    taxes: [
      { parts: [["GST", 5]], numberLabels: { default: ["GST no."], fr: ["N° TPS"] } },
      { parts: [["HST", 13]], numberLabels: { default: ["HST no."], fr: ["N° TVH"] } },
      {
        parts: [
          ["GST", 5],
          ["PST", 7],
        ],
        numberLabels: { default: ["GST no.", "PST no."], fr: ["N° TPS", "N° TVP"] },
      },
      {
        parts: [
          ["TPS", 5],
          ["TVQ", 9.975],
        ],
        numberLabels: { default: ["TPS no.", "TVQ no."], fr: ["N° TPS", "N° TVQ"] },
      },
    ],
    prefixes: { default: ["QUO-", "INV-", "CN-"], fr: ["SOU-", "FAC-", "NC-"] },
  },
  CN: {
    ...createSingleTax("增值税", null, "纳税人识别号"),
    pageOptions: { isAmountInWordsShown: true, isSealBesideName: true },
  },
  ES: {
    ...createSingleTax("IVA", 21, "NIF"),
    titles: {
      es: { invoice: "Factura proforma", depositInvoice: "Proforma de anticipo" },
      en: { invoice: "Pro forma invoice", depositInvoice: "Pro forma deposit invoice" },
      fr: { invoice: "Facture pro forma", depositInvoice: "Pro forma d’acompte" },
    },
    prefixes: { default: ["PRE-", "PRO-", "AB-"] },
    pageOptions: { isTaxBaseShown: true },
  },
  FR: {
    ...createSingleTax("TVA", 20, "N° TVA", "SIRET", "Assureur"),
    taxes: [{ parts: [["TVA", 20]] }, { parts: [["TVA", 10]] }, { parts: [["TVA", 5.5]] }],
    usesEveryTax: true,
    prefixes: { default: ["DEV-", "FAC-", "AV-"] },
    pageOptions: { isWorkDateShown: true },
  },
  GB: {
    ...createSingleTax("VAT", 20, "VAT no."),
    taxYearStart: "04-06",
    pageOptions: { isWorkDateShown: true },
  },
  ID: { ...createSingleTax("PPN", 11, "NPWP"), pageOptions: { isAmountInWordsShown: true } },
  IE: { ...createSingleTax("VAT", null, "VAT no."), pageOptions: { isWorkDateShown: true } },
  IN: {
    ...createSingleTax("GST", 18, "GSTIN"),
    taxes: [
      {
        parts: [
          ["CGST", 9],
          ["SGST", 9],
        ],
      },
      { parts: [["IGST", 18]] },
    ],
    usesEveryTax: true,
    titles: { ...TAX_INVOICE, hi: { taxInvoice: "टैक्स इनवॉइस" } },
    paymentScheme: "upi",
    taxYearStart: "04-01",
    unitSystem: "imperial",
    maxNumberLength: 16,
    pageOptions: {
      lineCodeLabel: "HSN/SAC",
      fieldLabels: ["Place of supply"],
      isAmountInWordsShown: true,
    },
  },
  JP: {
    ...createSingleTax("消費税", 10, "登録番号"),
    receiptTerms: { default: null, ja: "上記の金額を正に領収いたしました。" },
    pageOptions: { isWorkDateShown: true, isTaxBaseShown: true, isSealBesideName: true },
  },
  KR: {
    ...createSingleTax("부가세", 10, "사업자등록번호"),
    pageOptions: { isAmountInWordsShown: true, isTaxBaseShown: true, isSealBesideName: true },
  },
  MX: {
    ...createSingleTax("IVA", 16, "RFC"),
    titles: { es: { invoice: "Nota de venta", depositInvoice: "Nota de anticipo" } },
    prefixes: { default: ["COT-", "NV-", "NC-"] },
    pageOptions: { isAmountInWordsShown: true },
  },
  MY: {
    ...createSingleTax("SST", null),
    hasSalesTax: true,
    numberLabels: { default: ["SST no.", "Company no."], ms: ["No. SST", "No. syarikat"] },
    pageOptions: { isAmountInWordsShown: true },
  },
  NG: { ...createSingleTax("VAT", 7.5, "VAT no."), pageOptions: { isWorkDateShown: true } },
  NZ: {
    ...createSingleTax("GST", 15, "GST no."),
    taxYearStart: "04-01",
    titles: TAX_INVOICE,
    pricesIncludeTax: true,
  },
  SG: { ...createSingleTax("GST", 9, "GST no."), titles: TAX_INVOICE },
  US: {
    ...createSingleTax("Sales tax", null, null, "License no."),
    hasSalesTax: true,
    unitSystem: "imperial",
  },
  VN: {
    ...createSingleTax("Thuế GTGT", 10, "MST"),
    titles: { vi: { invoice: "Đề nghị thanh toán", depositInvoice: "Đề nghị tạm ứng" } },
    prefixes: { default: ["BG-", "TT-", "GT-"] },
    paymentScheme: "vietQr",
    pageOptions: { isAmountInWordsShown: true },
  },
  ZA: {
    ...createSingleTax("VAT", 15, "VAT no."),
    taxYearStart: "03-01",
    titles: TAX_INVOICE,
    pageOptions: { isWorkDateShown: true },
  },
};

/** For a country without prefixes of its own. */
export const LANGUAGE_PREFIXES: Localized<Prefixes> = {
  default: ["QUO-", "INV-", "CN-"],
  es: ["COT-", "FAC-", "NC-"],
  fr: ["DEV-", "FAC-", "AV-"],
};

export const getCountry = (region: string | null): Country => COUNTRIES[region ?? ""] ?? {};

export const getLocalized = <Value>(values: Localized<Value>, language: Language): Value =>
  values[language] ?? values.default;
