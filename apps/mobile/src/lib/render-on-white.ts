import type { PixelSize } from "@panetally/contracts/photos/size";
import { blendOnWhite, hasTransparency } from "@panetally/contracts/photos/transparency";
import { File } from "expo-file-system";
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";
// Keep fast-png at 6.2.0: newer releases need a Latin-1 TextDecoder, which Expo does not have.
import { decode, encode } from "fast-png";

import { takeBytes } from "@/lib/take-bytes";

const OPAQUE_FORMAT = /\.(jpe?g|heic)$/i;

/** Checks a thumbnail, because decoding a full-size PNG in JavaScript takes seconds. */
async function isTransparent(image: ImageRef): Promise<boolean> {
  const context = ImageManipulator.manipulate(image);
  let thumbnail: ImageRef | undefined;
  try {
    // Android samples 2 × 2 pixels when it scales, so a larger step would skip pixels.
    for (const divisor of [2, 4, 8]) {
      context.resize({
        width: Math.ceil(image.width / divisor),
        height: Math.ceil(image.height / divisor),
      });
    }
    thumbnail = await context.renderAsync();
    const { uri } = await thumbnail.saveAsync({ format: SaveFormat.PNG });
    return hasTransparency(decode(await takeBytes(uri)));
  } finally {
    context.release();
    thumbnail?.release();
  }
}

async function flattenImage(image: ImageRef): Promise<ImageRef> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  const file = new File(uri);
  let context: ImageManipulatorContext | undefined;
  try {
    const png = decode(await file.bytes());
    const { width, height } = png;
    const opaque = { width, height, channels: png.channels - 1, data: blendOnWhite(png) };
    file.write(encode(opaque, { zlib: { level: 0 } }));
    context = ImageManipulator.manipulate(uri);
    return await context.renderAsync();
  } finally {
    context?.release();
    file.delete();
  }
}

/**
 * Renders `context` at `size` with white behind any transparency, which JPEG cannot store. The
 * library's `extent` action is web-only, so on a phone the pixels are blended in JavaScript.
 */
export async function renderOnWhite(
  context: ImageManipulatorContext,
  size: PixelSize,
  sourceUri: string,
): Promise<ImageRef> {
  const resized = await context.resize(size).renderAsync();
  if (OPAQUE_FORMAT.test(sourceUri) || !(await isTransparent(resized))) return resized;
  return flattenImage(resized).finally(() => resized.release());
}
