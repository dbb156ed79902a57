import type { ExpoConfig } from "expo/config";

import { version } from "../../package.json";

const config: ExpoConfig = {
  name: "Panetally",
  slug: "panetally",
  scheme: "panetally",
  version,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.panetally" },
  android: { package: "app.panetally" },
  web: { output: "single" },
  plugins: ["expo-router"],
  experiments: { reactCompiler: true },
};

export default config;
