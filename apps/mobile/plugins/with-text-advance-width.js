const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const ANDROID_15 = "35";

/**
 * React Native sizes a text view by glyph advances, but from Android 15 a TextView breaks lines by
 * glyph bounds. An overhanging glyph then wraps the last word onto a line that has no height.
 * An item on the theme reaches every TextView subclass, including text inputs.
 */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = assignStylesValue(mod.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:useBoundsForWidth",
      value: "false",
      targetApi: ANDROID_15,
    });
    return mod;
  });
