import { localDay, localNoon, type Day } from "@panetally/contracts/days";
import { createLocalDate, getLocalTime, type Time } from "@panetally/contracts/times";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { useLocalizer } from "@/hooks/use-localizer";
import { useIsScreenFocused } from "@/hooks/use-screen-focus";
import { useToday } from "@/hooks/use-today";
import { usePalette } from "@/theme/palette";

import { Button } from "./button";
import { PickerButton } from "./picker-button";
import { Sheet } from "./sheet";
import { usePickerDisplay } from "./use-picker-display";

export type SystemPickerProps = {
  readonly mode: "date" | "time";
  readonly label: string;
  /** A `Day` or a `Time`, according to `mode`. */
  readonly value: string | null;
  readonly onChange: (value: string | null) => void;
  readonly latest?: Day;
  readonly invalid?: boolean;
  readonly testID?: string;
};

const DEFAULT_TIME = "09:00";
// No clock changes on this day, so it has every time.
const TIME_PICKER_DAY = "2026-01-15";

const CONVERTERS = {
  date: { toDate: (day: Day) => localNoon(day), fromDate: (date: Date) => localDay(date) },
  time: {
    toDate: (time: Time) => createLocalDate(TIME_PICKER_DAY, time),
    fromDate: (date: Date) => getLocalTime(date),
  },
};

/** Picks a day or a time with the system's own control. */
export function SystemPicker({
  mode,
  label,
  value,
  onChange,
  latest,
  ...button
}: SystemPickerProps): ReactNode {
  const { t, locale } = useLocalizer();
  const { scheme, ink } = usePalette();
  const today = useToday();
  const display = usePickerDisplay(mode, value);
  const [marked, setMarked] = useState<string | null>(null);
  const { toDate, fromDate } = CONVERTERS[mode];
  const maximumDate = latest === undefined ? undefined : localNoon(latest);
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    // Android's dialog belongs to the activity, not the screen. `dismiss` rejects without an activity.
    if (Platform.OS === "android" && !isFocused)
      DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [isFocused, mode]);

  const openPicker = (): void => {
    const initialValue = value ?? (mode === "date" ? today : DEFAULT_TIME);
    if (Platform.OS === "ios") return setMarked(initialValue);
    DateTimePickerAndroid.open({
      mode,
      value: toDate(initialValue),
      maximumDate,
      onValueChange: (_, date) => onChange(fromDate(date)),
    });
  };

  return (
    <>
      <PickerButton label={label} onPress={openPicker} {...display} {...button} />
      {marked === null ? null : (
        <Sheet onClose={() => setMarked(null)} title={label}>
          <DateTimePicker
            accentColor={ink.info}
            display={mode === "date" ? "inline" : "spinner"}
            locale={locale}
            maximumDate={maximumDate}
            mode={mode}
            onValueChange={(_, date) => setMarked(fromDate(date))}
            style={styles.picker}
            themeVariant={scheme}
            value={toDate(marked)}
          />
          <Button
            label={t("common.done")}
            onPress={() => {
              onChange(marked);
              setMarked(null);
            }}
            testID="confirm"
            variant="filled"
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
