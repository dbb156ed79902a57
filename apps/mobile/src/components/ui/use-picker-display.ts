import { isDay } from "@panetally/contracts/days";

import { useLocalizer } from "@/hooks/use-localizer";

import type { IconName } from "./icon";

type PickerDisplay = {
  readonly icon: IconName;
  readonly placeholder: string;
  readonly shown: string | null;
};

/** What a closed picker shows. A browser's date input can give a `value` that is not a valid day. */
export function usePickerDisplay(mode: "date" | "time", value: string | null): PickerDisplay {
  const { t, format } = useLocalizer();
  if (mode === "time")
    return { icon: "clock", placeholder: t("common.anyTime"), shown: value && format.time(value) };
  const shown = value !== null && isDay(value) ? format.day(value) : value;
  return { icon: "calendar", placeholder: t("common.noDate"), shown };
}
