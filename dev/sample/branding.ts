import type { Image } from "@panetally/contracts/documents/branding";
import type { ImageId } from "@panetally/contracts/ids";
import type { Settings } from "@panetally/contracts/settings/records";

import { encodePng } from "./photos";

const ACCENT = [15, 118, 110];

/** Four panes. It is a PNG, which a page shows as readily as a JPEG. */
export function createSampleLogo(id: ImageId): Image {
  const png = encodePng((x, y) => {
    const isFrame = x % 228 < 24 || y % 228 < 24;
    if (x >= 480) return [255, 255, 255];
    return isFrame ? ACCENT : [204, 236, 240];
  });
  return { id, base64: Buffer.from(png).toString("base64") };
}

export const addSampleBranding = (settings: Settings, logoId: ImageId): Settings => ({
  ...settings,
  branding: {
    ...settings.branding,
    logoId,
    accentColor: "#0f766e",
    registrations: [{ label: "License no.", value: "C-17 000000" }],
  },
  pageOptions: {
    ...settings.pageOptions,
    terms: {
      ...settings.pageOptions.terms,
      quote: "Glass is cut to size, and cannot be returned once it is ordered.",
      invoice: "Our fitting is guaranteed for five years.",
    },
  },
});

/** A looping line whose shape depends on `seed`. */
export function drawSignature(seed: number): string {
  const points = Array.from({ length: 120 }, (_, index) => {
    const angle = index / (2.4 + (seed % 5) / 10);
    const height = 70 - index / 3 + 14 * Math.sin(index / 7 + seed);
    return `${Math.round(90 + index * 3.4 + 26 * Math.cos(angle))} ${Math.round(140 + height * Math.sin(angle))}`;
  });
  return `M${points.join("L")}`;
}
