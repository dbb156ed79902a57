import { isDay } from "@panetally/contracts/days";
import { getReminderDate, REMINDER_TIMES } from "@panetally/contracts/visits/reminders";
import { useState, type ReactNode } from "react";

import { ChoiceField } from "@/components/form/choice-field";
import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Banner } from "@/components/ui/banner";
import { useLocalizer } from "@/hooks/use-localizer";
import { useNotifyPermission } from "@/hooks/use-notify-permission";
import { openNotifySettings } from "@/lib/notify";

import type { VisitValues } from "./use-visit-form";

export function ReminderField({ form }: { readonly form: Field<VisitValues> }): ReactNode {
  const { t, format } = useLocalizer();
  const { firstDay, startTime, reminder } = useValue(form);
  const [permission, requestPermission] = useNotifyPermission({
    id: "visits",
    name: t("visits.title"),
  });
  const isAllowed = reminder === null || permission === null || permission === "granted";
  const date =
    firstDay !== null && isDay(firstDay)
      ? getReminderDate({ firstDay, startTime, reminder })
      : null;
  const [openedAt] = useState(() => new Date());
  return (
    <>
      <ChoiceField
        choices={[
          { value: null, label: t("visits.reminders.none") },
          {
            value: "sameDay",
            label:
              startTime === null
                ? t("visits.reminders.sameDay", { time: format.time(REMINDER_TIMES.sameDay) })
                : t("visits.reminders.hourBefore"),
          },
          {
            value: "dayBefore",
            label: t("visits.reminders.dayBefore", { time: format.time(REMINDER_TIMES.dayBefore) }),
          },
        ]}
        field={form.at("reminder")}
        hint={date !== null && date <= openedAt ? t("visits.reminders.passed") : undefined}
        label={t("visits.reminder")}
        onChange={(picked) => picked !== null && requestPermission()}
      />
      {isAllowed ? null : (
        <Banner
          message={t("visits.reminders.blocked")}
          onPress={permission === "askable" ? requestPermission : (openNotifySettings ?? undefined)}
          testID="reminder-blocked"
          tone="warning"
        />
      )}
    </>
  );
}
