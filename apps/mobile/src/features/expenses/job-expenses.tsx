import type { JobId } from "@panetally/contracts/ids";
import { expenseList } from "@panetally/persistence/queries/expenses";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/card";
import { PagedRows } from "@/components/ui/paged-rows";
import { Row } from "@/components/ui/row";
import { ExpenseItem } from "@/features/expenses/expense-item";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";

export function JobExpenses({ jobId }: { readonly jobId: JobId }): ReactNode {
  const { t } = useLocalizer();
  const expenses = usePagedQuery(expenseList, { jobId });
  return (
    <Section title={t("common.more.expenses")}>
      <PagedRows
        queryResult={expenses}
        renderRow={(expense) => <ExpenseItem expense={expense} place="job" />}
      >
        <Row
          icon="add"
          onPress={() => router.navigate(`/more/expenses/new?jobId=${jobId}`)}
          testID="action-addExpense"
          title={t("expenses.add")}
          variant="action"
        />
      </PagedRows>
    </Section>
  );
}
