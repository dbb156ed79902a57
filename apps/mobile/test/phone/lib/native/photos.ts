import { isAndroid } from "../platform";
import { cacheFile, fileAt } from "./files";
import { createManipulatorStandIn, type TestImage } from "./images";

/** A string is the content of a file that does not decode. */
export type PickedFile = (TestImage & { extension?: string; exif?: object }) | string;

type PickerOptions = { exif?: boolean };

type OpenPicker = {
  options: PickerOptions;
  /** On Android, the empty file that the library creates for the camera app to fill. */
  outputUri: string | null;
  resolve: (result: object) => void;
};

const serializeFile = (file: PickedFile) =>
  typeof file === "string" ? file : JSON.stringify(file);

/** Copies `files` into the picker's cache. No files means that the user cancelled. */
function createResult(files: PickedFile[], options: PickerOptions) {
  if (files.length === 0) return { canceled: true, assets: null };
  const assets = files.map((file) => {
    const { extension = "jpeg", exif = {} } = typeof file === "string" ? {} : file;
    const uri = cacheFile("ImagePicker", extension, serializeFile(file));
    return { uri, exif: options.exif ? exif : null };
  });
  return { canceled: false, assets };
}

/** The camera, the gallery and the image decoder. A picker stays open until a test finishes it. */
export function photosStandIn() {
  const { manipulate, ...manipulator } = createManipulatorStandIn();
  const openPickers: OpenPicker[] = [];
  const openPicker = (options: PickerOptions, outputUri: string | null) =>
    new Promise((resolve) => openPickers.push({ options, outputUri, resolve }));

  /** The camera app writes its output whether or not this app is still running. */
  function closeLastPicker([file]: PickedFile[]): OpenPicker {
    const picker = openPickers.pop()!;
    if (picker.outputUri && file) fileAt(picker.outputUri).write(serializeFile(file));
    return picker;
  }

  const permission = jest.fn().mockResolvedValue({ granted: true });
  const camera = jest.fn((options: PickerOptions) =>
    openPicker(options, isAndroid ? cacheFile("ImagePicker", "jpeg", "") : null),
  );
  const gallery = jest.fn((options: PickerOptions) => openPicker(options, null));
  const getPendingResultAsync = jest.fn().mockResolvedValue(null);

  return {
    ...manipulator,
    openPickers,
    permission,
    camera,
    gallery,

    finishPicker(...files: PickedFile[]) {
      const { options, outputUri, resolve } = closeLastPicker(files);
      if (outputUri) fileAt(outputUri).delete();
      resolve(createResult(files, options));
    },

    /** Expo saves a request only in `onHostDestroy`, which a kill skips, so nothing is pending. */
    finishAfterProcessKill(...files: PickedFile[]) {
      closeLastPicker(files);
    },

    finishAfterActivityDestroy(...files: PickedFile[]) {
      const { options } = closeLastPicker(files);
      if (files.length === 0) return;
      getPendingResultAsync.mockImplementationOnce(async () => createResult(files, options));
    },

    modules: {
      ExpoImageManipulator: { manipulate },
      ExponentImagePicker: {
        requestCameraPermissionsAsync: permission,
        launchCameraAsync: camera,
        launchImageLibraryAsync: gallery,
        ...(isAndroid && { getPendingResultAsync }),
      },
    },
  };
}
