import type { Settings } from "@panetally/contracts/settings/records";
import { deviceLanguage } from "@panetally/i18n/device-locale";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";

export type Appearance = Pick<Settings, "language" | "theme">;

// A copy of two settings, for the frames drawn before the database opens, or when it cannot.
const KEY = "panetally.appearance";

export async function recallAppearance(): Promise<Appearance> {
  const saved = await AsyncStorage.getItem(KEY).catch(() => null);
  return saved === null
    ? { language: deviceLanguage(getLocales()), theme: "system" }
    : (JSON.parse(saved) as Appearance);
}

export function rememberAppearance(appearance: Appearance): void {
  // The settings themselves are safe in the database, so a failed copy loses nothing.
  AsyncStorage.setItem(KEY, JSON.stringify(appearance)).catch(() => {});
}
