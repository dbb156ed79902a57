/// <reference lib="es2024.arraybuffer" />
import type { Page } from "playwright-core";
import { renderPageAsImage } from "unpdf";

const PIXELS_PER_POINT = 2;

// pdf.js needs this method to draw, and Node 20 lacks it.
ArrayBuffer.prototype.transferToFixedLength ??= function (byteLength: number) {
  const bytes = new Uint8Array(byteLength);
  bytes.set(new Uint8Array(this).subarray(0, byteLength));
  return bytes.buffer;
};

/** Prints the document that the app in `appPage` has just shared, and returns the PDF's first page as a PNG. */
export async function renderSharedPdf(appPage: Page): Promise<Uint8Array> {
  const html = await appPage.locator("#print-frame").getAttribute("srcdoc");
  const printPage = await appPage.context().newPage();
  await printPage.setContent(html ?? "");
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  const png = await renderPageAsImage(new Uint8Array(pdf), 1, {
    scale: PIXELS_PER_POINT,
    canvasImport: () => import("@napi-rs/canvas"),
  });
  return new Uint8Array(png);
}
