import type { ExpoConfig } from "expo/config";

import { description, version } from "../../package.json";
import colors from "./assets/mark-colors.json";
import prompts from "./assets/permission-prompts.json";

const APP_ID = "app.panetally";

// Where a system's name for a language differs from the app's.
const IOS_TAGS: Readonly<Record<string, string>> = { zh: "zh-Hans" };
const ANDROID_TAGS: Readonly<Record<string, string>> = { zh: "zh-CN", id: "in" };

const iosLocales = Object.fromEntries(
  Object.entries(prompts).map(([language, { camera, photos, contacts }]) => [
    IOS_TAGS[language] ?? language,
    {
      ios: {
        NSCameraUsageDescription: camera,
        NSPhotoLibraryUsageDescription: photos,
        NSContactsUsageDescription: contacts,
      },
    },
  ]),
);

const supportedLocales = {
  ios: Object.keys(iosLocales),
  android: Object.keys(prompts).map((language) => ANDROID_TAGS[language] ?? language),
};

const config: ExpoConfig = {
  name: "Panetally",
  slug: "panetally",
  scheme: "panetally",
  description,
  version,
  icon: "./assets/icon.png",
  primaryColor: colors.light.ink,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  locales: iosLocales,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: colors.icon.ground,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
    blockedPermissions: [
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // A plugin listed earlier has the last word, so these stand before the ones that they amend.
    "./plugins/with-build-number",
    "./plugins/with-debug-internet",
    "./plugins/with-ios-source-map",
    "./plugins/with-old-camera-storage",
    "./plugins/with-text-advance-width",
    "./plugins/without-push",
    // An app built with the iOS 27 SDK aborts at launch unless it adopts the UIScene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales }],
    [
      "expo-image-picker",
      {
        cameraPermission: prompts.en.camera,
        photosPermission: prompts.en.photos,
        microphonePermission: false,
      },
    ],
    ["expo-contacts", { contactsPermission: prompts.en.contacts }],
    ["expo-notifications", { icon: "./assets/notification-icon.png" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 128,
        backgroundColor: colors.light.ground,
        dark: { image: "./assets/splash-dark.png", backgroundColor: colors.dark.ground },
      },
    ],
    [
      "@react-native-community/datetimepicker",
      {
        android: {
          datePicker: { colorAccent: { light: colors.light.ink, dark: colors.dark.ink } },
        },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
