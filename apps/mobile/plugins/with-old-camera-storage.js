const { withAndroidManifest } = require("expo/config-plugins");

const ANDROID_9 = "28";

/** Up to Android 9, expo-image-picker refuses the camera without storage. Nothing else needs it. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest["uses-permission"]) {
      if (permission["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE") {
        permission["android:maxSdkVersion"] = ANDROID_9;
      }
    }
    return mod;
  });
