import { join } from "node:path";

import { createCanvas, loadImage } from "@napi-rs/canvas";
import jsQR from "jsqr";
import type { Browser, Page } from "playwright-core";
import { extractText, getDocumentProxy, renderPageAsImage } from "unpdf";
import { afterAll, beforeAll } from "vitest";

import { launchChromium } from "../../../../test/lib/chromium";
import { PAGE_MARGIN, PAPER_SIZES } from "../../src/documents/paper";
import type { Printable } from "../../src/documents/printable";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../../../.cache/pdf");
const PIXELS_PER_POINT = 96 / 72;

// pdf.js needs this method to draw, and Node 20 lacks it.
ArrayBuffer.prototype.transferToFixedLength ??= function (byteLength: number) {
  const bytes = new Uint8Array(byteLength);
  bytes.set(new Uint8Array(this).subarray(0, byteLength));
  return bytes.buffer;
};

/** Starts Chromium for the test file. `page` is as wide as A4 between its margins. */
export function createPrinter() {
  let browser: Browser;
  const printer = {
    page: undefined as unknown as Page,
    /** With `name`, the PDF is kept in `.cache/pdf`. `pages` has the text of each page. */
    async print({ html }: Printable, name?: string) {
      await printer.page.setContent(html);
      const path = name && join(OUTPUT_DIRECTORY, `${name}.pdf`);
      const bytes = await printer.page.pdf({ path, preferCSSPageSize: true });
      const pdf = await getDocumentProxy(new Uint8Array(bytes));
      const { text } = await extractText(pdf);
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
      return { pages: text.map((pageText) => pageText.replace(/\s+/g, " ")), width, height, bytes };
    },
  };

  beforeAll(async () => {
    browser = await launchChromium();
    const width = Math.round((PAPER_SIZES.A4.width - 2 * PAGE_MARGIN) * PIXELS_PER_POINT);
    printer.page = await browser.newPage({ viewport: { width, height: 1000 }, offline: true });
  });
  afterAll(() => browser.close());
  return printer;
}

/** Rasterizes the PDF's first page at 216 dpi, and decodes the QR code on it with jsQR. */
export async function scanQrCode(pdfBytes: Uint8Array) {
  const png = await renderPageAsImage(new Uint8Array(pdfBytes), 1, {
    scale: 3,
    canvasImport: () => import("@napi-rs/canvas"),
  });
  const image = await loadImage(Buffer.from(png));
  const context = createCanvas(image.width, image.height).getContext("2d");
  context.drawImage(image, 0, 0);
  const code = jsQR(
    context.getImageData(0, 0, image.width, image.height).data,
    image.width,
    image.height,
    { inversionAttempts: "dontInvert" },
  );
  return code && Buffer.from(code.binaryData).toString("utf8");
}
