import { storedSize } from "@panetally/contracts/photos/size";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

import { renderOnWhite } from "@/lib/render-on-white";
import { takeBytes } from "@/lib/take-bytes";

export type EncodeOptions = { readonly longestSide?: number; readonly quality: number };

/** An upright JPEG made from the pixels alone, so that no GPS data comes with it. */
export async function encodePhoto(
  uri: string,
  { longestSide, quality }: EncodeOptions,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  let upright: ImageRef | undefined;
  let fitted: ImageRef | undefined;
  try {
    // Measured after decoding, since a picker may give the size before rotation, or none.
    upright = await context.renderAsync();
    fitted = await renderOnWhite(context, storedSize(upright, longestSide), uri);
    const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return await takeBytes(saved.uri);
  } finally {
    // A decoded photo holds tens of megabytes, which a batch cannot leave to the collector.
    for (const held of [context, upright, fitted]) held?.release();
  }
}
