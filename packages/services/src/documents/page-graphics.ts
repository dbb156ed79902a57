import { SIGNATURE_BOX, SIGNATURE_STROKE_WIDTH } from "@panetally/contracts/documents/signature";
import type { CodedCurrency } from "@panetally/contracts/settings/records";
import type { Localizer } from "@panetally/i18n/localizer";
import { encode } from "uqr";

import { markup, type Markup } from "./markup";
import type { PageView } from "./page-view";
import { createPaymentPayload } from "./payment-payloads";

/** The base64 of each JPEG that a page shows, by image id or by photo file name. One that is missing is left out. */
export type PageImages = ReadonlyMap<string, string>;

export type PageContext = {
  readonly localizer: Localizer;
  readonly currency: CodedCurrency;
  readonly images: PageImages;
};

export function renderImage(
  className: string,
  key: string | null,
  { images }: Pick<PageContext, "images">,
): Markup | null {
  const base64 = images.get(key ?? "");
  return base64 === undefined
    ? null
    : markup`<img class="${className}" alt="" src="data:image/jpeg;base64,${base64}">`;
}

const SCHEME_NAMES = { upi: "UPI", vietQr: "VietQR", epc: "SEPA" } as const;
// The margin that a scanner needs, in modules.
const QUIET_ZONE = 4;
// A long payload has more modules, and so gets a larger code.
const MIN_MODULE_POINTS = 2;
const MIN_CODE_POINTS = 104;

function renderQrCode(payload: string): Markup {
  const { data, size } = encode(payload, { ecc: "M", border: QUIET_ZONE });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("");
  const side = `${Math.max(MIN_CODE_POINTS, size * MIN_MODULE_POINTS)}pt`;
  return markup`<svg width="${side}" height="${side}" viewBox="0 0 ${String(size)} ${String(size)}"><path d="${path}"/></svg>`;
}

export function renderPaymentCode(
  { setup, amountToPay = 0, number }: PageView,
  context: PageContext,
): Markup | null {
  const { paymentCode, paymentPictureId } = setup.branding;
  const { scheme } = paymentCode;
  if (scheme === null || amountToPay <= 0) return null;
  const { t, format } = context.localizer;
  const caption = markup`<p>${t("document.scanToPay", { amount: format.money(amountToPay) })}</p>`;
  if (scheme === "picture") {
    const picture = renderImage("payment-picture", paymentPictureId, context);
    return (
      picture &&
      markup`<figure class="payment-code">${picture}<figcaption>${caption}</figcaption></figure>`
    );
  }
  const request = {
    amount: amountToPay,
    currency: context.currency,
    businessName: setup.business.name,
    reference: number,
  };
  const payload = createPaymentPayload(paymentCode, request);
  if (payload === null) return null;

  return markup`<figure class="payment-code">${renderQrCode(payload)}<figcaption>${caption}<p class="detail">${SCHEME_NAMES[scheme]}</p><p class="detail">${paymentCode.account}</p></figcaption></figure>`;
}

function renderClientSignature(
  { heading, signature }: NonNullable<PageView["signOff"]>,
  { t, format }: Localizer,
): Markup {
  const viewBox = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;
  const strokes =
    signature &&
    markup`<svg viewBox="${viewBox}"><path d="${signature.path}" stroke-width="${String(SIGNATURE_STROKE_WIDTH)}"/></svg>`;
  const caption =
    signature === null
      ? t("document.signHere")
      : t("document.signedBy", { name: signature.name, date: format.day(signature.day) });
  return markup`<section class="client-signature"><h2>${heading}</h2><div class="pad">${strokes}</div><p class="detail">${caption}</p></section>`;
}

/** The business's seal, unless it stands beside the name, and the client's signature. */
export function renderSignatures(
  { setup, signOff }: PageView,
  context: PageContext,
): Markup | null {
  const image = setup.pageOptions.isSealBesideName
    ? null
    : renderImage("seal", setup.branding.sealId, context);
  const seal =
    image && markup`<section>${image}<p class="detail">${setup.business.name}</p></section>`;
  const signature =
    signOff === undefined ? null : renderClientSignature(signOff, context.localizer);
  return (seal ?? signature) && markup`<div class="signatures">${seal}${signature}</div>`;
}

// A longer caption would push the last row of photos onto another page.
const MAX_CAPTION_LENGTH = 140;

function shortenCaption(caption: string): string {
  const characters = Array.from(caption.replace(/\s+/g, " "));
  return (
    characters.slice(0, MAX_CAPTION_LENGTH).join("") +
    (characters.length > MAX_CAPTION_LENGTH ? "…" : "")
  );
}

export function renderPhotoPage({ photos = [] }: PageView, context: PageContext): Markup | null {
  const figures = photos.flatMap(({ fileName, caption }) => {
    const image = renderImage("photo", fileName, context);
    return image === null
      ? []
      : [
          markup`<figure>${image}<figcaption class="detail">${caption && shortenCaption(caption)}</figcaption></figure>`,
        ];
  });
  if (figures.length === 0) return null;
  const layout = figures.length > 2 ? "photos grid" : "photos";
  return markup`<section class="photo-page"><h2>${context.localizer.t("document.photos")}</h2><div class="${layout}">${figures}</div></section>`;
}
