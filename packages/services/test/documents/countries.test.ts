import { NO_EXTRAS } from "@panetally/contracts/documents/defaults";
import { getCountry } from "@panetally/i18n/countries";
import { expect, test } from "vitest";

import { aLine } from "../../../persistence/test/lib/builders";
import { composeDeposit } from "../../src/documents/deposit-lines";
import {
  loadInvoicePage,
  loadQuotePage,
  loadReceiptPage,
} from "../../src/documents/load-printable";
import { toSuggestedTax } from "../../src/settings/country-defaults";
import { confirmCountry } from "../../src/settings/update-country";
import { TestDevice } from "../lib/device";
import { changeBusiness, readSettings, startIssuing } from "../lib/issuing";
import { payBalance } from "../lib/payments";
import { createPrinter } from "../lib/pdf";

const { print } = createPrinter();

const ACCOUNTS = {
  upi: { account: "shop@bank" },
  vietQr: { account: "0011001932418", bank: "970436" },
};

/** A first launch in `locale` that confirms its country, and takes a job of 1,000 from a quote to a receipt. */
async function printJobDocuments(locale: string, taxIndex: number) {
  const { language, region } = new Intl.Locale(locale);
  const device = Object.assign(new TestDevice(), { language, region });
  const issuing = await startIssuing("Clear View", device.restart());
  // Where the table has no rate, the user types one.
  const tax = toSuggestedTax(getCountry(region!).taxes![taxIndex]!).map((part) => ({
    ...part,
    percent: part.percent || 6000,
  }));
  const { branding, pageOptions, ...settings } = await device.run(
    confirmCountry({ region: region!, tax }),
  );
  await changeBusiness(device, {
    taxNumber: "111",
    branding: {
      ...branding,
      registrations: branding.registrations.map(({ label }) => ({ label, value: "222" })),
      paymentCode: { ...branding.paymentCode, ...ACCOUNTS[branding.paymentCode.scheme] },
    },
  });

  const unit = 10 ** settings.currencyDecimals;
  const quote = await issuing.sendQuote({
    lines: [
      aLine({ code: pageOptions.lineCodeLabel && "7007", unit: "piece", unitPrice: 1000 * unit }),
    ],
    taxPercent: settings.defaultTaxPercent,
    taxParts: settings.defaultTaxParts,
    pricesIncludeTax: settings.pricesIncludeTax,
  });
  const depositSources = { quote, client: issuing.client, settings: await readSettings(device) };
  const deposit = await issuing.sendInvoice({
    ...composeDeposit(depositSources, { amount: 300 * unit, percent: null }),
    isDeposit: true,
  });
  const final = await issuing.sendFinal({
    ...NO_EXTRAS,
    workDate: pageOptions.isWorkDateShown ? "2026-03-09" : null,
    extraFields: pageOptions.fieldLabels.map((label) => ({ label, value: "27" })),
  });

  const readPage = async (name: string, action) => {
    const { pages } = await print(await device.run(action), `countries/${locale}-${name}`);
    expect(pages).toHaveLength(1);
    return pages[0]!;
  };
  const texts = {
    quote: await readPage("quote", loadQuotePage(quote.id)),
    invoice: await readPage("invoice", loadInvoicePage(final.id)),
  };
  await device.run(payBalance(final));
  const [payment] = await device.records.list("payment");
  return {
    ...texts,
    receipt: await readPage("receipt", loadReceiptPage(payment!.id)),
    deposit: (await device.run(loadInvoicePage(deposit.id))).html,
  };
}

const normalizeText = (text: string) => text.normalize("NFKC").replace(/\s/g, "");

// Each text lists, between bars, what that page must print.
test.each([
  [
    "en-GB",
    0,
    "Quote|VAT no.: 111|£1,200.00",
    "Invoice|VAT (20%)|Work date 9 Mar 2026|£900.00",
    "Receipt|£900.00",
  ],
  ["en-IE", 0, "VAT no.: 111|€1,060.00", "Invoice|VAT (6%)|Work date", "Receipt|€760.00"],
  ["en-ZA", 0, "VAT no.: 111|VAT (15%)", "Tax invoice|Work date", "Receipt|Tax invoice INV-0002"],
  ["en-NG", 0, "VAT no.: 111|₦1,075.00", "Invoice|VAT (7.5%)|Work date", "Receipt|₦775.00"],
  ["en-AU", 0, "ABN: 111|Total $1,000.00", "Tax invoice|GST (10%) $90.91", "Receipt|$700.00"],
  ["en-NZ", 0, "GST no.: 111|Total $1,000.00", "Tax invoice|GST (15%)", "Receipt|$700.00"],
  ["en-SG", 0, "GST no.: 111|Total $1,090.00", "Tax invoice|GST (9%)", "Receipt|$790.00"],
  ["en-US", 0, "License no.: 222|Mar 10, 2026", "Invoice|Sales tax (6%)", "Receipt|$760.00"],
  ["en-CA", 1, "HST no.: 111|$1,130.00", "Invoice|HST (13%)", "Receipt|$830.00"],
  [
    "fr-CA",
    3,
    "Soumission SOU-0001|Sous-total 1 000,00 $|Total 1 149,75 $|N° TPS : 111|N° TVQ : 222",
    "Facture FAC-0002|TPS (5 %) 50,00 $|TVQ (9,975 %) 99,75 $",
    "Reçu|849,75 $",
  ],
  [
    "fr-FR",
    0,
    "Devis DEV-0001|N° TVA : 111|SIRET : 222|Assureur : 222|Bon pour accord",
    "Facture FAC-0002|TVA (20 %)|Date des travaux",
    "Reçu|900,00 €",
  ],
  [
    "es-ES",
    0,
    "Presupuesto PRE-0001|NIF: 111|Base imponible 1000,00 €",
    "Factura proforma|Base imponible|IVA (21 %)",
    "Recibo|910,00 €",
  ],
  [
    "es-MX",
    0,
    "Cotización COT-0001|RFC: 111|Mil ciento sesenta pesos 00/100",
    "Nota de venta NV-0002|IVA (16%)",
    "Recibo|Ochocientos sesenta pesos",
  ],
  [
    "en-IN",
    0,
    "GSTIN: 111|HSN/SAC|7007|CGST (9%)|SGST (9%)",
    "Tax invoice|Place of supply 27|Eight hundred and eighty rupees only|Scan to pay ₹880.00 UPI",
    "Receipt|₹880.00",
  ],
  ["hi-IN", 1, "GSTIN: 111|IGST (18%)", "Place of supply 27|₹880.00|UPI", "₹880.00"],
  [
    "id-ID",
    0,
    "Penawaran|NPWP: 111|Seribu seratus sepuluh rupiah",
    "Faktur INV-0002|PPN (11%)",
    "Kwitansi|Terbilang",
  ],
  [
    "ms-MY",
    0,
    "Sebut harga|No. SST: 111|No. syarikat: 222",
    "Invois|SST (6%)|Tujuh ratus enam puluh ringgit sahaja",
    "Resit|RM 760.00",
  ],
  [
    "vi-VN",
    0,
    "Báo giá BG-0001|MST: 111|Một nghìn một trăm đồng",
    "Đề nghị thanh toán TT-0002|Thuế GTGT (10%)|VietQR",
    "Phiếu thu|Tám trăm đồng",
  ],
  [
    "ja-JP",
    0,
    "見積書|登録番号:111|Ana Test 様",
    "請求書|取引年月日|消費税(10%)|対象",
    "領収書|¥800",
  ],
  [
    "ko-KR",
    0,
    "견적서|사업자등록번호: 111|공급가액 ₩1,000|일금 일천일백원정",
    "청구서|부가세(10%)|합계 금액(부가세 포함)",
    "영수증|₩800",
  ],
  [
    "zh-CN",
    0,
    "报价单|纳税人识别号:111|币壹仟零陆拾元整",
    "账单|增值税(6%)",
    "收据|币柒佰陆拾元整",
  ],
])(
  "a first launch in %s prints its country's quote, final invoice and receipt",
  async (locale, taxIndex, quote, invoice, receipt) => {
    const pages = await printJobDocuments(locale, taxIndex);
    const listMissing = (page: string, expected: string) =>
      expected.split("|").filter((part) => !normalizeText(page).includes(normalizeText(part)));
    expect([
      listMissing(pages.quote, quote),
      listMissing(pages.invoice, invoice),
      listMissing(pages.receipt, receipt),
    ]).toEqual([[], [], []]);
  },
);

test.each([
  ["vi-VN", "Đề nghị tạm ứng"],
  ["en-AU", "Tax invoice (deposit)"],
  ["zh-CN", "预付款账单"],
])("a deposit in %s is headed %s", async (locale, expected) => {
  expect((await printJobDocuments(locale, 0)).deposit).toContain(`<h1>${expected}</h1>`);
});
