import { reportYears } from "@panetally/persistence/queries/reports";
import type { ReactNode } from "react";

import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type YearSheetProps = {
  readonly thisYear: number;
  readonly value: number;
  readonly onPick: (year: number) => void;
  readonly onClose: () => void;
};

export function YearSheet({ thisYear, ...sheet }: YearSheetProps): ReactNode {
  const { t, format } = useLocalizer();
  const { data: years = [thisYear], current } = useQuery(reportYears, { thisYear });
  return current ? (
    <ChoiceSheet
      choices={years.map((value) => ({ value, label: format.year(value) }))}
      title={t("reports.year")}
      {...sheet}
    />
  ) : null;
}
