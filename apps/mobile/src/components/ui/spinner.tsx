import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useLocalizer } from "@/hooks/use-localizer";
import { useInk, type Ink } from "@/theme/palette";

// Most reads and writes end sooner than this, and then nothing flashes.
const DELAY_MS = 400;

export function Spinner({ tone = "neutral" }: { readonly tone?: Ink }): ReactNode {
  const { t } = useLocalizer();
  const color = useInk(tone);
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return shown ? <ActivityIndicator aria-label={t("common.loading")} color={color} /> : null;
}
