import type { NativeStackNavigationOptions } from "expo-router";

/** Phones draw their own header. */
export const drawHeader: NativeStackNavigationOptions["header"] = undefined;
