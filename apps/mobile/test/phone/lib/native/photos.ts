import { isAndroid } from "../platform";
import { cacheFile, fileAt } from "./files";

type Size = { width: number; height: number };

const CANCELLED = { canceled: true, assets: null };

/** A picker's answer. An image file here holds its size as JSON, and anything else will not decode. */
export const picked = (...images: Array<Size | string>) => ({
  canceled: false,
  assets: images.map((image) => ({
    uri: cacheFile(
      "ImagePicker",
      "heic",
      typeof image === "string" ? image : JSON.stringify(image),
    ),
  })),
});

/** The camera, the gallery and the image decoder. A picker is cancelled unless a test says otherwise. */
export function photosStandIn() {
  const unreleased = new Set<object>();
  function held<Value extends object>(value: Value) {
    unreleased.add(value);
    return Object.assign(value, { release: () => unreleased.delete(value) });
  }

  function manipulate(uri: string) {
    let resized: Size | undefined;
    return held({
      resize(size: Size) {
        resized = size;
        return this;
      },
      async renderAsync() {
        const { width, height } = resized ?? JSON.parse(fileAt(uri).textSync());
        const saveAsync = async ({ format }: { format: string }) => ({
          uri: cacheFile("ImageManipulator", format, JSON.stringify({ format, width, height })),
        });
        return held({ width, height, saveAsync });
      },
    });
  }

  const permission = jest.fn().mockResolvedValue({ granted: true });
  const camera = jest.fn().mockResolvedValue(CANCELLED);
  const gallery = jest.fn().mockResolvedValue(CANCELLED);
  const pending = jest.fn().mockResolvedValue(null);
  return {
    unreleased,
    permission,
    camera,
    gallery,
    pending,
    modules: {
      ExpoImageManipulator: { manipulate },
      ExponentImagePicker: {
        requestCameraPermissionsAsync: permission,
        launchCameraAsync: camera,
        launchImageLibraryAsync: gallery,
        ...(isAndroid && { getPendingResultAsync: pending }),
      },
    },
  };
}
