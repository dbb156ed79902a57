import type { Language } from "@panetally/contracts/languages";
import { describe, expect, test } from "vitest";

import { english } from "../src/locales/en";
import { AMERICAS_OVERLAYS, CATALOGUES } from "../src/registry";
import { flatten } from "./lib/flatten";

type Variant = Exclude<Language, "en"> | "es-americas";

/** An English term, and its word or stem in each language, in lower case. */
type GlossaryRow = readonly [term: string, ...words: ReadonlyArray<string>];

/** The order of a row's words. */
const VARIANTS: ReadonlyArray<Variant> = [
  "es",
  "es-americas",
  "fr",
  "id",
  "ms",
  "vi",
  "hi",
  "zh",
  "ja",
  "ko",
];

// prettier-ignore
const GLOSSARY: ReadonlyArray<GlossaryRow> = [
  ["client", "cliente", "cliente", "client", "pelanggan", "pelanggan", "khách", "ग्राहक", "客户", "顧客", "고객"],
  ["job", "trabajo", "trabajo", "chantier", "pekerjaan", "kerja", "công trình", "काम", "工程", "案件", "작업"],
  ["quote", "presup", "cotiz", "devis", "penawaran", "sebut harga", "báo giá", "कोटेशन", "报价", "見積", "견적"],
  ["invoice", "factur", "factur", "factur", "faktur", "invois", "hóa đơn", "बिल", "账单", "請求", "청구"],
  ["deposit", "anticipo", "anticipo", "acompte", "uang muka", "deposit", "cọc", "एडवांस", "预付款", "前金", "계약금"],
  ["credit note", "nota", "nota", "avoir", "nota", "nota", "giảm trừ", "क्रेडिट नोट", "冲减", "減額", "감액"],
  ["material", "material", "material", "fourniture", "material", "bahan", "vật tư", "सामान", "料", "資材", "자재"],
  ["expense", "gasto", "gasto", "dépense", "pengeluaran", "perbelanjaan", "khoản chi", "खर्च", "支出", "経費", "지출"],
  ["supplier", "proveedor", "proveedor", "fournisseur", "pemasok", "pembekal", "nhà cung cấp", "सप्लायर", "供应商", "仕入先", "거래처"],
  ["product", "producto", "producto", "produit", "produk", "produk", "sản phẩm", "उत्पाद", "产品", "商品", "제품"],
  ["recipe", "despiece", "despiece", "composition", "komposisi", "komposisi", "định mức", "पुर्ज़ों की सूची", "配料", "部材構成", "자재 구성"],
  ["opening", "hueco", "hueco", "ouverture", "bukaan", "bukaan", "ô cửa", "ओपनिंग", "洞口", "開口部", "개구부"],
  ["survey", "medición", "medición", "métré", "survei", "tapak", "đo", "नाप", "量尺", "採寸", "실측"],
  ["offcut", "retazo", "retazo", "chute", "sisa", "baki potongan", "mảnh", "टुकड़", "余料", "端材", "자투리"],
  ["profit", "beneficio", "ganancia", "bénéfice", "laba", "untung", "lợi nhuận", "मुनाफ़", "利润", "利益", "이익"],
  ["margin", "margen", "margen", "marge", "margin", "margin", "chênh lệch thu chi", "मार्जिन", "收支差额", "収支差額", "마진"],
];

/** By term, keys whose translation may omit it: the screen already names the thing, or the English has another sense. */
const EXCEPTIONS: Readonly<Record<string, ReadonlyArray<string>>> = {
  client: [
    "clients.blockedHint",
    "clients.duplicate",
    "settings.business.paymentInstructions",
    "signing.jobAction",
    "signing.quoteAction",
  ],
  job: [
    "billing.invoices.search",
    "billing.quotes.keepJob",
    "billing.quotes.reopenJob",
    "billing.quotes.search",
    "dashboard.jobCount_other",
    "inventory.jobCost.noCost",
    "jobs.costsHint",
    "jobs.emptyHint",
    "jobs.finished",
    "jobs.late",
    "jobs.margin.expectedHint",
    "jobs.none",
    "jobs.steps.completeJob",
    "reports.jobCount_other",
  ],
  quote: [
    "billing.deposit.percent",
    "billing.editor.lineLimit",
    "billing.quotes.accepted",
    "billing.quotes.reopenJobHint",
    "jobs.emptyHint",
    "jobs.stageNames.declined",
    "survey.quote",
  ],
  invoice: [
    "billing.editor.lineLimit",
    "billing.invoices.kinds.final",
    "billing.invoices.kindTitle",
    "errors.invoiceLocks.credited",
    "jobs.closedHint",
    "jobs.emptyHint",
    "jobs.stageNames.toInvoice",
    "reports.empty",
  ],
  "credit note": ["payments.voidAction", "settings.numbering.nextCreditNoteSeq"],
  material: ["import.titles.material", "inventory.archive.writeOff", "inventory.reorder.title"],
  expense: ["backup.counted.expenseCategory"],
  supplier: ["products.cost"],
  product: ["products.prices.scopes.all"],
  opening: ["inventory.reason.opening", "survey.count_other", "survey.measure", "survey.quote"],
};

/** The words of `document` follow each country's custom, and a `_one` form is missing from most languages. */
const isChecked = (key: string) => !key.startsWith("document.") && !key.endsWith("_one");

function listKeysWithTerm(term: string): ReadonlyArray<string> {
  const pattern = new RegExp(`\\b${term}s?\\b`, "i");
  return flatten(english)
    .filter(([key, text]) => isChecked(key) && pattern.test(text.replace(/\{\{.*?\}\}/g, "")))
    .map(([key]) => key);
}

function getTexts(variant: Variant): ReadonlyMap<string, string> {
  const catalogues =
    variant === "es-americas"
      ? [CATALOGUES.es(), AMERICAS_OVERLAYS.es?.() ?? {}]
      : [CATALOGUES[variant]()];
  return new Map(catalogues.flatMap((catalogue) => flatten(catalogue)));
}

describe.each(VARIANTS)("the %s catalogue", (variant) => {
  const texts = getTexts(variant);

  test.each(GLOSSARY)("has one word for %s", (term, ...words) => {
    const word = words[VARIANTS.indexOf(variant)] ?? "";
    const keysWithoutWord = listKeysWithTerm(term)
      .filter((key) => !EXCEPTIONS[term]?.includes(key))
      .filter((key) => !texts.get(key)?.toLowerCase().includes(word));
    expect(keysWithoutWord).toEqual([]);
  });
});
