import { createCanvas } from "@napi-rs/canvas";
import { PaymentCodeInput } from "@panetally/contracts/documents/payment-code";
import { toCurrencyFields } from "@panetally/contracts/settings/currency";
import { check } from "@panetally/contracts/validation";
import { getCurrency } from "@panetally/i18n/currencies";
import { encode } from "uqr";
import { expect, test } from "vitest";

import { aLine } from "../../../persistence/test/lib/builders";
import { createPaymentPayload } from "../../src/documents/payment-payloads";
import { renderInvoice, renderQuote } from "../../src/documents/printable";
import { sources } from "../lib/document-sources";
import { createPrinter, scanQrCode } from "../lib/pdf";

const { print } = createPrinter();

const UPI = { scheme: "upi", account: "harbour.glass@okbank", bank: null, holder: null } as const;
const VIETQR = {
  scheme: "vietQr",
  account: "0011 0019 32418",
  bank: "970436",
  holder: null,
} as const;
const EPC = {
  scheme: "epc",
  account: "de89 3704 0044 0532 0130 00",
  bank: null,
  holder: null,
} as const;

/** An invoice for 5,000 of which 2,000 is paid. */
function createSources(paymentCode, currencyCode: string, invoiceChanges = {}) {
  const currency = getCurrency(currencyCode);
  const unit = 10 ** currency.decimals;
  const { settings, invoice } = sources;
  return {
    ...sources,
    settings: {
      ...settings,
      ...toCurrencyFields(currency),
      language: "fr",
      branding: { ...settings.branding, paymentCode, paymentPictureId: "picture" },
    },
    invoice: {
      ...invoice,
      discountType: "none",
      taxPercent: 0,
      lines: [aLine({ unitPrice: 5000 * unit })],
      paidAmount: 2000 * unit,
      ...invoiceChanges,
    },
  };
}

/** CRC-16/CCITT-FALSE, as EMVCo specifies it. */
function calculateCrc(text: string) {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, "0");
}

const VIETQR_FIELDS =
  "000201" +
  "010212" +
  "38570010A000000727012700069704360113" +
  "0011001932418" +
  "0208QRIBFTTA" +
  "5303704" +
  "54043000" +
  "5802VN" +
  "62120808INV-0007" +
  "6304";

test.each([
  [
    "upi",
    UPI,
    "INR",
    "upi://pay?pa=harbour.glass@okbank&pn=Harbour%20Glass%20%26%20Aluminium&am=3000.00&cu=INR&tn=INV-0007",
  ],
  ["vietqr", VIETQR, "VND", VIETQR_FIELDS + calculateCrc(VIETQR_FIELDS)],
  [
    "epc",
    EPC,
    "EUR",
    "BCD\n002\n1\nSCT\n\nHarbour Glass & Aluminium\nDE89370400440532013000\nEUR3000.00\n\n\nINV-0007",
  ],
])(
  "the %s code on the printed page asks for the balance",
  async (name, paymentCode, currencyCode, expected) => {
    const { bytes } = await print(
      renderInvoice(createSources(paymentCode, currencyCode)),
      `code-${name}`,
    );
    expect(await scanQrCode(bytes)).toBe(expected);
  },
);

test("the user's own picture of a code scans from the printed page", async () => {
  const { data, size } = encode("https://pay.example/harbour", { border: 4 });
  const canvas = createCanvas(size * 20, size * 20);
  const context = canvas.getContext("2d");
  data.forEach((row, y) =>
    row.forEach((isDark, x) => {
      context.fillStyle = isDark ? "black" : "white";
      context.fillRect(x * 20, y * 20, 20, 20);
    }),
  );
  const images = new Map([["picture", canvas.toBuffer("image/jpeg").toString("base64")]]);
  const { bytes } = await print(
    renderInvoice(createSources({ ...UPI, scheme: "picture" }, "IDR"), images),
    "code-picture",
  );
  expect(await scanQrCode(bytes)).toBe("https://pay.example/harbour");
});

test("the longest EPC code fits its 331 bytes, and still scans", async () => {
  const invoiceSources = createSources(
    { ...EPC, bank: "COBADEFFXXX", holder: "玻".repeat(70) },
    "EUR",
    { number: "璃".repeat(60) },
  );
  const payload = await scanQrCode(
    (await print(renderInvoice(invoiceSources), "code-longest")).bytes,
  );
  expect(payload).toMatch(/^BCD\n002\n1\nSCT\nCOBADEFFXXX\n玻+\nDE\d+\nEUR3000\.00\n\n\n璃+$/);
  expect(Buffer.byteLength(payload!)).toBeLessThanOrEqual(331);
});

test.each([
  [
    "a paid invoice",
    renderInvoice(
      createSources(EPC, "EUR", { status: "paid", paidAt: "2026-03-20", paidAmount: 5000_00 }),
    ),
  ],
  ["an invoice in another currency", renderInvoice(createSources(EPC, "GBP"))],
  [
    "an invoice of a business with no account",
    renderInvoice(createSources({ ...EPC, account: null }, "EUR")),
  ],
  ["a quote", renderQuote(createSources(EPC, "EUR"))],
])("%s has no code", (_document, { html }) => {
  expect(html).not.toContain("<figure");
});

const HOSTILE = "Đức\r\nEUR9999 &am=1&pa=x@y #%?";

test.each([
  [
    UPI,
    "INR",
    (payload) => Object.fromEntries(new URL(payload).searchParams),
    {
      pa: UPI.account,
      pn: "Đức EUR9999 &am=1&pa=x@y #%?",
      am: "12.50",
      cu: "INR",
      tn: "Đức EUR9999 &am=1&pa=x@y #%?",
    },
  ],
  [
    EPC,
    "EUR",
    (payload) => payload.split("\n").slice(5),
    [
      "Đức EUR9999 &am=1&pa=x@y #%?",
      "DE89370400440532013000",
      "EUR12.50",
      "",
      "",
      "Đức EUR9999 &am=1&pa=x@y #%?",
    ],
  ],
  [
    VIETQR,
    "VND",
    (payload) => payload.slice(payload.indexOf("5802VN") + 6, -8),
    "62270823DUC EUR9999 AM 1 PA X Y",
  ],
])(
  "the user's text stays in its own field of a $scheme payload",
  (paymentCode, code, parsePayload, expected) => {
    const request = {
      amount: 12_50,
      currency: { symbol: "", decimals: 2, code } as const,
      businessName: HOSTILE,
      reference: HOSTILE,
    };
    expect(parsePayload(createPaymentPayload(paymentCode, request))).toEqual(expected);
  },
);

test.each([
  [{ ...EPC, account: "DE89 3704 0044 0532 0130 01" }, "account", "notAnIban"],
  [{ ...EPC, account: "DE89 3704 0044 0523 0130 00" }, "account", "notAnIban"],
  [{ ...EPC, account: "BR15 0000 0000 0000 1093 2840 814 P2" }, "account", "notInSepa"],
  [{ ...EPC, bank: "COBA" }, "bank", "notABic"],
  [{ ...UPI, account: "harbour.glass" }, "account", "notAUpiId"],
  [{ ...UPI, account: "a&am=1@bank" }, "account", "notAUpiId"],
  [{ ...VIETQR, account: "12" }, "account", "notAnAccount"],
  [{ ...VIETQR, bank: null }, "bank", "required"],
])("%j is refused at its %s", (paymentCode, path, code) => {
  expect(check(PaymentCodeInput, paymentCode)).toEqual({
    ok: false,
    validationIssues: [{ path, code }],
  });
});

test.each([
  "IBAN: DE89 3704 0044 0532 0130 00",
  "de89-3704-0044-0532-0130-00",
  "ＤＥ８９\u00a0370400440532013000\u200b",
])("the IBAN %j is accepted", (account) => {
  expect(check(PaymentCodeInput, { ...EPC, account }).ok).toBe(true);
});
