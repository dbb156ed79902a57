import type { Day } from "@panetally/contracts/days";
import { ExpenseInput } from "@panetally/contracts/expenses/inputs";
import type { ExpenseCategory } from "@panetally/contracts/expenses/records";
import type { ExpenseRow } from "@panetally/persistence/queries/expenses";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { deleteExpense, saveExpense } from "@panetally/services/expenses/expenses";
import type { ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import { FormScreen } from "@/components/form/form-screen";
import { NumberField } from "@/components/form/number-field";
import { listDayQuestions } from "@/components/form/questions";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { IconButton } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { CategoryField } from "@/features/expenses/category-field";
import { JobField, type PickedJob } from "@/features/job-form/job-field";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { useWrite } from "@/hooks/use-write";
import { goBack } from "@/lib/go-back";
import { matchRecordRoutes } from "@/lib/obsolete-routes";
import { toast } from "@/lib/toast-queue";

type Values = {
  readonly amount: string;
  readonly categoryId: ExpenseCategory | null;
  readonly date: Day | null;
  readonly jobId: PickedJob | null;
  readonly note: string;
};

type DeleteExpenseProps = { readonly expense: ExpenseRow; readonly onDone: () => void };

function DeleteExpense({
  expense: { id, amount, category, date },
  onDone,
}: DeleteExpenseProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const ask = (): void =>
    confirm(
      {
        title: t("expenses.deleteTitle"),
        message: t("expenses.deleteMessage", {
          amount: format.money(amount),
          category: formatCategoryName(category.name, t),
          date: format.day(date),
        }),
        action: t("common.delete"),
        variant: "danger",
      },
      () => write.run(deleteExpense({ id }), { done: t("expenses.deleted"), onDone }),
    );
  return (
    <IconButton icon="delete" label={t("common.delete")} onPress={ask} testID="action-delete" />
  );
}

type ExpenseFormProps = {
  /** Left out for a new expense. */
  readonly expense?: ExpenseRow;
  readonly job: PickedJob | null;
};

export function ExpenseForm({ expense, job }: ExpenseFormProps): ReactNode {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const today = useToday();
  const initial: Values = {
    amount: expense ? numbers.toField(expense.amount, "money") : "",
    categoryId: expense?.category ?? null,
    date: expense?.date ?? today,
    jobId: job && { id: job.id, title: job.title },
    note: expense?.note ?? "",
  };
  const form = useForm({
    initial,
    schema: ExpenseInput,
    toInput: (values, number) => ({
      ...values,
      id: expense?.id ?? null,
      amount: number("amount", "money"),
      categoryId: values.categoryId?.id,
      jobId: values.jobId?.id ?? null,
    }),
    listQuestions: ({ date }) =>
      date === expense?.date ? [] : listDayQuestions(date, today, localizer),
    save: saveExpense,
    onSaved: () => {
      toast(t("common.saved"));
      goBack("/more/expenses");
    },
  });
  const leaveDeleted = useLeaveDeleted();
  const closeDeleted = ({ id }: ExpenseRow): void => {
    // Edits to an expense that is gone are not worth a question.
    form.reset(form.get());
    leaveDeleted(matchRecordRoutes(id), "/more/expenses");
  };

  return (
    <FormScreen
      actions={expense && <DeleteExpense expense={expense} onDone={() => closeDeleted(expense)} />}
      form={form}
      title={t(expense ? "expenses.edit" : "expenses.add")}
    >
      <NumberField
        autoFocus={!expense}
        field={form.at("amount")}
        kind="money"
        label={t("expenses.amount")}
      />
      <CategoryField field={form.at("categoryId")} />
      <DayField field={form.at("date")} label={t("expenses.date")} />
      <JobField field={form.at("jobId")} />
      <TextField content="lines" field={form.at("note")} label={t("common.note")} />
    </FormScreen>
  );
}
