import storage from "@react-native-async-storage/async-storage/jest/async-storage-mock";

import { isAndroid } from "../platform";

const resolves = (value?: unknown) => jest.fn().mockResolvedValue(value);

export const emit = (event: string, body?: object) =>
  require("react-native").DeviceEventEmitter.emit(event, body);

const EMITTER = { addListener() {}, removeListeners() {} };

/** The phone's own settings and dialogs. */
export function systemStandIn() {
  void storage.clear();
  const locale = { languageTag: "en-US", languageCode: "en", regionCode: "US" };
  const look = { device: "light", forced: "unspecified" };
  const getColorScheme = () => (look.forced === "unspecified" ? look.device : look.forced);
  // Both systems change their look on the main thread, and report it afterwards.
  const changeLook = (change: Partial<typeof look>) =>
    queueMicrotask(() => {
      const before = getColorScheme();
      Object.assign(look, change);
      if (getColorScheme() !== before) emit("appearanceChanged", { colorScheme: getColorScheme() });
    });

  const calls = {
    dateDialog: resolves({ action: "dismissedAction" }),
    dismissDateDialog: resolves(false),
    timeDialog: resolves({ action: "dismissedAction" }),
    hideSplash: jest.fn(),
    keepAwake: resolves(),
    allowSleep: resolves(),
    leaveApp: jest.fn(),
    paintWindow: resolves(),
    reload: resolves(),
    shareText: resolves({ action: "sharedAction" }),
    vibrate: resolves(),
  };

  return {
    ...calls,
    locale,
    look,
    changeLook,
    storage,
    modules: {
      ExpoAsset: { downloadAsync: async (url: string) => url },
      ExpoCrypto: { randomUUID: () => crypto.randomUUID() },
      ExpoCryptoAES: { EncryptionKey: Object, SealedData: Object },
      ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: resolves() },
      ExpoFontUtils: { renderToImageAsync: resolves({ uri: "icon.png", width: 24, height: 24 }) },
      ExpoHaptics: { notificationAsync: calls.vibrate },
      ExpoKeepAwake: { activate: calls.keepAwake, deactivate: calls.allowSleep },
      ExpoLinking: { getLinkingURL: () => null },
      ExpoLocalization: { getLocales: () => [locale] },
      ExpoSplashScreen: { preventAutoHideAsync: resolves(true), hide: calls.hideSplash },
      ExpoSystemUI: { setBackgroundColorAsync: calls.paintWindow },
      ExponentConstants: { executionEnvironment: "bare", manifest: { scheme: "panetally" } },
    },
    turboModules: {
      Appearance: {
        ...EMITTER,
        getColorScheme,
        setColorScheme: (forced: string) => changeLook({ forced }),
      },
      ImageLoader: { getSizeWithHeaders: resolves({ width: 1200, height: 1600 }) },
      RNCWebViewModule: {
        isFileUploadSupported: resolves(true),
        shouldStartLoadWithLockIdentifier() {},
      },
      KeyboardController: {
        ...EMITTER,
        getConstants: () => ({ keyboardBorderRadius: 0 }),
        preload() {},
        setInputMode() {},
        setDefaultMode() {},
        viewPositionInWindow: resolves({ x: 0, y: 0 }),
      },
      ...(isAndroid
        ? {
            DeviceEventManager: { invokeDefaultBackPressHandler: calls.leaveApp },
            RNCDatePicker: { open: calls.dateDialog, dismiss: calls.dismissDateDialog },
            RNCTimePicker: { open: calls.timeDialog, dismiss: resolves(false) },
            RNCMaterialDatePicker: {},
            RNCMaterialTimePicker: {},
            ShareModule: {
              share: ({ title, message }) => calls.shareText({ subject: title, message }),
            },
          }
        : {
            KeyboardObserver: EMITTER,
            ActionSheetManager: {
              showShareActionSheetWithOptions: ({ subject, message }, fail, succeed) =>
                calls.shareText({ subject, message }).then(succeed, fail),
            },
          }),
    },
  };
}
