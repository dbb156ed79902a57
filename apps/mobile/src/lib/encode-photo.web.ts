import { storedSize } from "@panetally/contracts/photos/size";

import type * as Phone from "./encode-photo";

export type { EncodeOptions } from "./encode-photo";

/**
 * Uses the browser's own scaler. The web build of expo-image-manipulator resamples in JavaScript
 * and encodes a full-size PNG first, which blocks the page for seconds on a camera's photo.
 */
export const encodePhoto: typeof Phone.encodePhoto = async (uri, { longestSide, quality }) => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const { width, height } = storedSize(image, longestSide);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (context === null) throw new Error(`no 2D context for a canvas of ${width} × ${height}`);
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, width, height);

  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
  return new Uint8Array(await jpeg.arrayBuffer());
};
