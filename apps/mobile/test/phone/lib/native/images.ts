import { decode, encode } from "fast-png";

import { isAndroid } from "../platform";
import { cacheFile, fileAt } from "./files";

type Size = { width: number; height: number };

/** A one-colour image. A file holds it as JSON, except for a PNG that the app or library encoded. */
export type TestImage = Size & {
  /** RGBA, 0 to 255. Opaque grey by default. */
  color?: number[];
};

const OPAQUE_GREY = [128, 128, 128, 255];
const PNG_FIRST_BYTE = 0x89;

function readImage(uri: string): Required<TestImage> {
  const file = fileAt(uri);
  if (file.bytesSync()[0] !== PNG_FIRST_BYTE) {
    return { color: OPAQUE_GREY, ...JSON.parse(file.textSync()) };
  }
  const { width, height, channels, data } = decode(file.bytesSync());
  return { width, height, color: [...data.slice(0, 3), channels === 4 ? data[3]! : 255] };
}

/** iOS renders wide-gamut images with 16 bits per sample. */
function encodePng({ width, height, color }: Required<TestImage>): Uint8Array {
  const samples = new Uint8Array(width * height * 4).map((_, index) => color[index % 4]!);
  if (isAndroid) return encode({ width, height, data: samples });
  const data = Uint16Array.from(samples, (sample) => sample * 257);
  return encode({ width, height, data, depth: 16 });
}

/** A JPEG encoder drops the alpha of premultiplied pixels, which puts them on black. */
function encodeJpeg({ width, height, color }: Required<TestImage>): string {
  const premultiplied = color.slice(0, 3).map((sample) => Math.round((sample * color[3]!) / 255));
  return JSON.stringify({ format: "jpeg", width, height, color: [...premultiplied, 255] });
}

/** The native half of expo-image-manipulator. Like the real one, it has no `extent`. */
export function createManipulatorStandIn() {
  const unreleased = new Set<object>();
  /** Awaited with the source image at each render, so that a test can stall an import. */
  const onRender = jest.fn(async (_image: TestImage) => {});
  const savedPngSizes: Size[] = [];

  function trackRelease<Value extends object>(value: Value) {
    unreleased.add(value);
    return Object.assign(value, { release: () => unreleased.delete(value) });
  }

  function createImageRef(image: Required<TestImage>) {
    const saveAsync = async ({ format }: { format: "jpeg" | "png" }) => {
      if (format === "png") savedPngSizes.push({ width: image.width, height: image.height });
      const content = format === "png" ? encodePng(image) : encodeJpeg(image);
      return { uri: cacheFile("ImageManipulator", format, content) };
    };
    return trackRelease({ ...image, saveAsync });
  }

  function manipulate(source: string | Required<TestImage>) {
    let targetSize: Size | undefined;
    return trackRelease({
      resize(size: Size) {
        targetSize = size;
        return this;
      },
      async renderAsync() {
        const image = typeof source === "string" ? readImage(source) : source;
        await onRender(image);
        return createImageRef({ ...image, ...targetSize });
      },
    });
  }

  return { unreleased, onRender, savedPngSizes, manipulate };
}
