import { createErrorLog, type ErrorLog } from "@panetally/services/error-log/error-log";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { fileStore } from "@/lib/files";

export const errorLog: ErrorLog = createErrorLog({
  files: fileStore,
  clock: () => new Date(),
  heading: `Panetally ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`,
});
