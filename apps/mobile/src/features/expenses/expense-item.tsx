import type { ExpenseRow } from "@panetally/persistence/queries/expenses";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { LedgerRow } from "@/components/ui/ledger-row";
import { dotted } from "@/components/ui/row";
import { Amount, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

type ExpenseItemProps = {
  readonly expense: ExpenseRow;
  /** A job's own screen has no need to name the job. */
  readonly place: "list" | "job";
};

export function ExpenseItem({ expense, place }: ExpenseItemProps): ReactNode {
  const { t, format } = useLocalizer();
  const { id, date, amount, note, category, job, supplier, receiptFileName } = expense;
  return (
    <LedgerRow
      detail={dotted(format.day(date), supplier)}
      detailEnd={receiptFileName === null ? null : <Badge label={t("expenses.receipt.title")} />}
      onPress={() => router.navigate(`/more/expenses/${id}`)}
      testID="row"
      title={formatCategoryName(category.name, t)}
      titleEnd={<Amount value={amount} />}
    >
      {[place === "list" && job?.title, note].map((line, index) =>
        line ? (
          <Text key={index} numberOfLines={3} tone="neutral" variant="small">
            {line}
          </Text>
        ) : null,
      )}
    </LedgerRow>
  );
}
