import { isDay, type Day } from "@panetally/contracts/days";
import { isClash, type VisitTiming } from "@panetally/contracts/visits/schedule";
import { formatVisitTiming } from "@panetally/i18n/visit-text";
import { visitsInPeriod } from "@panetally/persistence/queries/visits";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Banner } from "@/components/ui/banner";
import { dotted } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

import type { VisitValues } from "./use-visit-form";

const MAX_LISTED = 3;

function Clashes({
  booking,
}: {
  readonly booking: VisitTiming & { readonly jobId: string | null };
}): ReactNode {
  const localizer = useLocalizer();
  const { data: visits = [] } = useQuery(visitsInPeriod, {
    from: booking.firstDay,
    to: booking.lastDay,
  });
  const clashes = visits.filter((visit) => isClash(booking, visit)).slice(0, MAX_LISTED);
  if (clashes.length === 0) return null;
  return (
    <Banner
      detail={clashes
        .map((visit) => dotted(visit.title, formatVisitTiming(visit, localizer)))
        .join("\n")}
      message={localizer.t("visits.clashHint")}
      testID="clash"
      tone="warning"
    />
  );
}

const isValidDay = (day: Day | null): day is Day => day !== null && isDay(day);

/** Names the visits that overlap the one in `form`. It does not stop the save. */
export function ClashBanner({ form }: { readonly form: Field<VisitValues> }): ReactNode {
  const { jobId, firstDay, lastDay, startTime, durationMinutes } = useValue(form);
  if (!isValidDay(firstDay)) return null;
  const days = { firstDay, lastDay: isValidDay(lastDay) ? lastDay : firstDay };
  return <Clashes booking={{ ...days, startTime, durationMinutes, jobId: jobId?.id ?? null }} />;
}
