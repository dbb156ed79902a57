import { createCanvas } from "@napi-rs/canvas";
import { LANGUAGES } from "@panetally/contracts/languages";
import { expect, test } from "vitest";

import { PAPER_SIZES } from "../../src/documents/paper";
import { createPreview } from "../../src/documents/preview";
import {
  renderCreditNote,
  renderInvoice,
  renderQuote,
  renderReceipt,
  renderStatement,
} from "../../src/documents/printable";
import { createCountrySettings } from "../../src/settings/country-defaults";
import {
  documentLine,
  HOSTILE_NAME,
  ledgerSources,
  sources,
  withInvoice,
} from "../lib/document-sources";
import { createPrinter } from "../lib/pdf";

const printer = createPrinter();
const { print } = printer;

const paneLines = (length: number) =>
  Array.from({ length }, (_, index) =>
    documentLine({ description: `Pane ${index + 1}\npolished` }),
  );

/** An invoice with `text` in every place that takes the user's words. */
const filledWith = (text: string) => {
  const party = { name: text, address: text, phone: text, email: text, taxNumber: text };
  return {
    ...withInvoice({
      number: text.slice(0, 60),
      note: text,
      status: "paid",
      paidAt: "2026-09-20",
      lines: [documentLine({ description: text, unit: text.slice(0, 40), unitPrice: 4e13 })],
      issuedTo: party,
      issuedBy: { ...party, taxName: text.slice(0, 40), paymentInstructions: text },
    }),
    job: { title: text, siteAddress: text },
  };
};

test("a 60-line invoice repeats the table's head and splits no row", async () => {
  const { pages } = await print(renderInvoice(withInvoice({ lines: paneLines(60) })));
  const wholeRow = /Pane (\d+) polished 1200 × 900 mm × 2 2\.16 m² £125\.00 £270\.00/g;
  const rowsByPage = pages.map((text) =>
    Array.from(text.matchAll(wholeRow), ([, pane]) => Number(pane)),
  );

  expect(pages.length).toBeGreaterThan(2);
  expect(rowsByPage.flat()).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
  for (const text of pages.filter((each) => each.includes("Pane"))) {
    expect(text).toContain("Description Quantity Unit price Amount");
  }
  expect(pages[0]).toContain("Amount due £17,496.00");
  expect(pages.join(" ")).toContain("Payment details Sort code 00-00-00 Account 12345678");
});

test.each([5, 6, 7, 8, 20])(
  "the totals of %d lines stay together, under the last line",
  async (count) => {
    const { pages } = await print(renderInvoice(withInvoice({ lines: paneLines(count) })));
    const last = pages.find((text) => text.includes(`Pane ${count} `));
    expect(last).toMatch(/Subtotal .* Discount \(10%\) .* VAT \(20%\) .* Total £/);
  },
);

test.each([
  ["GB", "A4"],
  ["US", "Letter"],
] as const)("a quote in %s is one %s page", async (region, paper) => {
  const quote = renderQuote({
    ...sources,
    settings: {
      ...sources.settings,
      pageOptions: createCountrySettings({ language: "en", region }).pageOptions,
    },
  });
  const { pages, width, height } = await print(quote);
  expect(quote).toMatchObject({ paper, fileName: "Quote-QUO-0003.pdf" });
  expect({ width: Math.round(width), height: Math.round(height) }).toEqual(PAPER_SIZES[paper]);
  expect(pages).toEqual([expect.stringContaining("Prepared for Maya Okafor 14 Orchard Lane")]);
});

test("the longest note is printed whole, after the totals", async () => {
  const { pages } = await print(renderInvoice(withInvoice({ note: "term ".repeat(2000) })));
  expect(pages[0]).toContain("Total £324.00 Note term");
  expect(pages.join(" ").match(/term/g)).toHaveLength(2000);
});

test("a sent invoice prints the address that it was sent to", async () => {
  const issuedTo = { ...sources.client, address: "1 Old Road" };
  const { pages } = await print(renderInvoice(withInvoice({ issuedTo })));
  expect(pages[0]).toContain("1 Old Road");
  expect(pages[0]).not.toContain("Orchard Lane");
});

test("the client's document language comes before the app's", async () => {
  const client = { ...sources.client, name: "ガラス工房 유리", documentLanguage: "ja" } as const;
  const { pages } = await print(renderInvoice({ ...sources, client }));
  expect(await printer.page.locator("html").getAttribute("lang")).toBe("ja");
  expect(pages[0]!.normalize("NFKC").replaceAll(" ", "")).toMatch(/ガラス工房유리.*2026年3月15日/);
});

test.each([
  ["en", "Invoice"],
  ["zh", "账单"],
  ["fr", "Facture"],
  // A PDF holds बिल in the order of its glyphs, the vowel sign first.
  ["hi", "बल"],
  ["id", "Faktur"],
  ["ja", "請求書"],
  ["ko", "청구서"],
  ["ms", "Invois"],
  ["es", "Factura"],
  ["vi", "Hóađơn"],
] as const)(
  "an invoice in %s is read back, with every script on its page",
  async (documentLanguage, title) => {
    const client = { ...sources.client, name: "Đức 玻璃 ガラス 유리 काम", documentLanguage };
    const { pages } = await print(renderInvoice({ ...sources, client }), `${documentLanguage}`);
    expect(pages).toHaveLength(1);
    const text = pages[0]!.normalize("NFKC").replaceAll(" ", "");
    for (const part of [title, "INV-0007", "Đức玻璃ガラス유리काम"]) expect(text).toContain(part);
    expect(text).toMatch(/324[.,]00/);
  },
);

test.each([HOSTILE_NAME, `"}</style></title><b>&amp;\\`])("%s stays text", async (text) => {
  const { pages } = await print(renderInvoice(filledWith(text)));
  expect(await printer.page.locator("b").count()).toBe(0);
  expect(await printer.page.locator(".name").allInnerTexts()).toEqual([text, text, text]);
  expect(await printer.page.title()).toBe(`Invoice ${text}`);
  expect(pages[0]).toContain(text.slice(-11));
});

test("unbroken text and the largest amounts stay inside the page", async () => {
  await printer.page.setContent(renderInvoice(filledWith("W".repeat(200))).html);
  const overflowing = await printer.page
    .locator("body, body *")
    .evaluateAll((all) =>
      all.filter((each) => each.scrollWidth > each.clientWidth + 1).map((each) => each.tagName),
    );
  expect(overflowing).toEqual([]);
});

test.each([
  ["INV-0007", "Invoice-INV-0007.pdf"],
  ["2026/03/0007", "Invoice-2026-03-0007.pdf"],
  ['../..\\:*?"<>|#%\u202E0007', "Invoice-0007.pdf"],
  ["請求 बिल-0007", "Invoice-請求-बिल-0007.pdf"],
  [`${"𠮷".repeat(56)}0007`, `${"𠮷".repeat(56)}0007.pdf`],
])("invoice %s is saved as %s", (number, fileName) => {
  expect(renderInvoice(withInvoice({ number })).fileName).toBe(fileName);
});

const LEDGER_DOCUMENTS = [
  ["final", renderInvoice, /324[.,]00/],
  ["receipt", renderReceipt, /405[.,]00/],
  ["credit-note", renderCreditNote, /81[.,]00/],
  ["statement", renderStatement, /324[.,]00/],
] as const;

test.each(LANGUAGES)(
  "each document of a ledger prints its amount in the client's language, %s",
  async (documentLanguage) => {
    const client = { ...sources.client, documentLanguage };
    for (const [name, render, amount] of LEDGER_DOCUMENTS) {
      const { pages } = await print(
        render({ ...ledgerSources, client }),
        `${documentLanguage}-${name}`,
      );
      expect(await printer.page.locator("html").getAttribute("lang")).toContain(documentLanguage);
      expect(pages[0]).toMatch(amount);
    }
  },
);

test.each([renderReceipt, renderCreditNote])(
  "the note of a ledger entry stays text",
  async (render) => {
    await printer.page.setContent(render(ledgerSources).html);
    expect(await printer.page.locator("aside p").innerText()).toBe(HOSTILE_NAME);
  },
);

const createSizes = (length: number) =>
  ({
    measure: "mm",
    rows: Array.from({ length }, (_, index) => ({
      sides: [(1000 + index) * 1e6, 900e6],
      pieces: 1,
    })),
  }) as const;

test("a line with 60 sizes starts on page 1, and runs on", async () => {
  const { pages } = await print(
    renderInvoice(withInvoice({ lines: [documentLine({ sizes: createSizes(60) })] })),
    "long-line",
  );
  expect(pages[0]).toMatch(/Toughened glass.*1000 × 900.*1020 × 900/);
  expect(pages.join(" ").match(/10\d\d × 900/g)).toHaveLength(60);
});

test.each([14, 18, 22, 26, 30, 34])(
  "the totals after %d sizes share a page with the last of them",
  async (count) => {
    const { pages } = await print(
      renderInvoice(withInvoice({ lines: [documentLine({ sizes: createSizes(count) })] })),
    );
    expect(pages.at(-1)).toMatch(new RegExp(`${999 + count} × 900.*Total £`));
  },
);

test("a description of 1,000 characters starts on page 1", async () => {
  const { pages } = await print(
    renderInvoice(withInvoice({ lines: [documentLine({ description: "W ".repeat(500) })] })),
  );
  expect(pages[0]).toContain("W W W");
});

test("the user's titles, terms and labels stay text", async () => {
  const text = `</style><b>"$t(x)" {{y}} $&`;
  const { settings } = sources;
  const { html } = renderInvoice({
    ...withInvoice({
      reference: text,
      extraFields: [{ label: text, value: text }],
      lines: [documentLine({ code: text })],
    }),
    settings: {
      ...settings,
      branding: {
        ...settings.branding,
        taxNumberLabel: text,
        registrations: [{ label: text, value: text }],
      },
      pageOptions: {
        ...settings.pageOptions,
        lineCodeLabel: text,
        titles: [{ language: "en", kind: "invoice", text }],
        terms: { ...settings.pageOptions.terms, invoice: text },
      },
    },
  });
  await printer.page.setContent(createPreview({ html, paper: "A4", fileName: "" }).html);
  expect(await printer.page.locator("b").count()).toBe(0);
  expect((await printer.page.locator("body").textContent())!.split(text)).toHaveLength(11);
});

test.each(["A4", "Letter"] as const)(
  "six photos with long captions fit on one last page of %s",
  async (paper) => {
    const photos = Array.from({ length: 6 }, (_, index) => ({
      fileName: `${index}.jpg`,
      caption: "A long caption. ".repeat(40),
    }));
    const jpeg = createCanvas(1200, 1600).toBuffer("image/jpeg").toString("base64");
    const settings = {
      ...sources.settings,
      pageOptions: { ...sources.settings.pageOptions, paper },
    };
    const { pages } = await print(
      renderInvoice(
        { ...withInvoice({ photos }), settings },
        new Map(photos.map(({ fileName }) => [fileName, jpeg])),
      ),
    );
    expect(pages).toEqual([expect.stringContaining("Total"), expect.stringContaining("Photos")]);
  },
);

test.each([4, 5, 6])(
  "the box to sign after %d lines shares its page with the total",
  async (count) => {
    const { pages } = await print(
      renderQuote({ ...sources, quote: { ...sources.quote, lines: paneLines(count) } }),
    );
    expect(pages.at(-1)).toMatch(/Total £.*Name, date and signature/);
  },
);
