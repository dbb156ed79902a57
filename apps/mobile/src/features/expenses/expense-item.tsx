import type { ExpenseRow } from "@panetally/persistence/queries/expenses";
import { shownCategoryName } from "@panetally/services/expenses/category-names";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

type ExpenseItemProps = {
  readonly expense: ExpenseRow;
  /** A job's own screen has no need to name the job. */
  readonly place: "list" | "job";
};

/** A note can run to pages, and a row shows how it starts. */
const opening = (note: string): string =>
  note.replace(/\s+/g, " ").replace(/^(.{39} ?\S).{2,}/u, "$1…");

export function ExpenseItem({ expense, place }: ExpenseItemProps): ReactNode {
  const { t, format } = useLocalizer();
  const { id, date, amount, note, category, job } = expense;
  return (
    <Row
      details={[format.day(date), place === "list" && job?.title, note && opening(note)]}
      end={<Amount value={amount} />}
      onPress={() => router.navigate(`/more/expenses/${id}`)}
      testID="row"
      title={shownCategoryName(category.name, t)}
      variant="record"
    />
  );
}
