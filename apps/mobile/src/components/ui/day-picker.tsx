import { localDay, localNoon, type Day } from "@panetally/contracts/days";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { PickerButton } from "@/components/ui/picker-button";
import { Sheet } from "@/components/ui/sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useIsScreenFocused } from "@/hooks/use-screen-focus";
import { useToday } from "@/hooks/use-today";
import { usePalette } from "@/theme/palette";

export type DayPickerProps = {
  readonly label: string;
  readonly value: Day | null;
  readonly onChange: (day: Day | null) => void;
  readonly latest?: Day;
  readonly invalid?: boolean;
  readonly testID?: string;
};

export function DayPicker({
  label,
  value,
  onChange,
  latest,
  ...button
}: DayPickerProps): ReactNode {
  const { t, format, locale } = useLocalizer();
  const { scheme, ink } = usePalette();
  const today = useToday();
  const [marked, setMarked] = useState<Day | null>(null);
  const maximumDate = latest === undefined ? undefined : localNoon(latest);

  const isFocused = useIsScreenFocused();
  useEffect(() => {
    // Android's dialog belongs to the activity, not the screen. `dismiss` rejects without an activity.
    if (Platform.OS === "android" && !isFocused)
      DateTimePickerAndroid.dismiss("date").catch(() => undefined);
  }, [isFocused]);

  const open = (): void => {
    if (Platform.OS === "ios") return setMarked(value ?? today);
    DateTimePickerAndroid.open({
      mode: "date",
      value: localNoon(value ?? today),
      maximumDate,
      onValueChange: (_, date) => onChange(localDay(date)),
    });
  };

  return (
    <>
      <PickerButton
        icon="calendar"
        label={label}
        onPress={open}
        placeholder={t("common.noDate")}
        shown={value && format.day(value)}
        {...button}
      />
      {marked === null ? null : (
        <Sheet onClose={() => setMarked(null)} title={label}>
          <DateTimePicker
            accentColor={ink.info}
            display="inline"
            locale={locale}
            maximumDate={maximumDate}
            mode="date"
            onValueChange={(_, date) => setMarked(localDay(date))}
            style={styles.calendar}
            themeVariant={scheme}
            value={localNoon(marked)}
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

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
