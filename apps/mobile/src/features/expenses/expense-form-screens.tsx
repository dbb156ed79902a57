import { expenseDetail } from "@panetally/persistence/queries/expenses";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { ExpenseForm } from "@/features/expenses/expense-form";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

export function NewExpenseScreen(): ReactNode {
  const { jobId = "" } = useLocalSearchParams<{ jobId?: string }>();
  const queryResult = useQuery(jobDetail, { id: jobId });
  return (
    <Loaded queryResult={queryResult}>
      {(detail) => <ExpenseForm job={detail?.job ?? null} />}
    </Loaded>
  );
}

export function EditExpenseScreen(): ReactNode {
  const queryResult = useQuery(expenseDetail, { id: useRouteId() });
  return (
    <Found backTo="/more/expenses" queryResult={queryResult}>
      {(expense) => <ExpenseForm expense={expense} job={expense.job} />}
    </Found>
  );
}
