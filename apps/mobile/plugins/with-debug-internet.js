const { join } = require("node:path");

const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const INTERNET = "android.permission.INTERNET";

/** The main manifest blocks the network. Debug builds get it back, to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, "app/src");
      for (const variant of ["debug", "debugOptimized"]) {
        const path = join(sources, variant, "AndroidManifest.xml");
        const xml = await readAndroidManifestAsync(path);
        AndroidConfig.Permissions.removePermissions(xml, [INTERNET]);
        xml.manifest["uses-permission"].push({
          $: { "android:name": INTERNET, "tools:node": "replace" },
        });
        await writeAndroidManifestAsync(path, xml);
      }
      return mod;
    },
  ]);
