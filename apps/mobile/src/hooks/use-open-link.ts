import { openURL } from "expo-linking";

import { toast } from "@/lib/toast-queue";

import { useLocalizer } from "./use-localizer";

/** Hands a link to another app, and says so when the device has none for it. */
export function useOpenLink(): (link: string) => void {
  const { t } = useLocalizer();
  return (link) => void openURL(link).catch(() => toast(t("clients.noApp"), "danger"));
}
