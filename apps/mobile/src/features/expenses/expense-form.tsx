import {
  recentExpenseDetails,
  type ExpenseDetail,
  type ExpenseRow,
} from "@panetally/persistence/queries/expenses";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { deleteExpense } from "@panetally/services/expenses/expenses";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import { FormScreen } from "@/components/form/form-screen";
import type { Field } from "@/components/form/form-state";
import { MoreFields } from "@/components/form/more-fields";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { dotted } from "@/components/ui/row";
import { CategoryField } from "@/features/expenses/category-field";
import { ExpenseTaxField } from "@/features/expenses/expense-tax-field";
import { ReceiptField } from "@/features/expenses/receipt-field";
import { useExpenseForm } from "@/features/expenses/use-expense-form";
import { JobField, type PickedJob } from "@/features/job-form/job-field";
import { SupplierField } from "@/features/purchasing/supplier-field";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";
import { matchRecordRoutes } from "@/lib/obsolete-routes";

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

type ExpenseSourceProps = {
  readonly expense?: ExpenseDetail;
  readonly jobField: Field<PickedJob | null>;
};

/** The job of an expense that a delivery or a purchase made cannot be changed. */
function ExpenseSource({ expense, jobField }: ExpenseSourceProps): ReactNode {
  const { t } = useLocalizer();
  if (expense?.order) {
    const { id, number } = expense.order;
    return (
      <Banner
        detail={dotted(expense.job?.title, t("orders.expenseHint"))}
        icon="order"
        message={t("orders.expenseSource", { number })}
        onPress={() => router.navigate(`/more/orders/${id}`)}
        testID="open-order"
      />
    );
  }
  if (expense?.purchaseId)
    return (
      <Banner
        detail={t("expenses.fromPurchaseHint")}
        icon="stock"
        message={t("expenses.fromPurchase")}
      />
    );
  return <JobField field={jobField} />;
}

type ExpenseFormProps = {
  /** Left out for a new expense. */
  readonly expense?: ExpenseDetail;
  readonly job: PickedJob | null;
};

export function ExpenseForm({ expense, job }: ExpenseFormProps): ReactNode {
  const { t } = useLocalizer();
  const form = useExpenseForm(expense, job);
  const usesDetails = useQuery(recentExpenseDetails, null).data?.hasDetails;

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
      <ExpenseSource expense={expense} jobField={form.at("jobId")} />
      <TextField content="lines" field={form.at("note")} label={t("common.note")} />
      <MoreFields
        isExpanded={Boolean(
          usesDetails || expense?.tax || expense?.supplier || expense?.receiptFileName,
        )}
        label={t("expenses.details")}
      >
        <ExpenseTaxField amountField={form.at("amount")} field={form.at("tax")} />
        <SupplierField field={form.at("supplier")} />
        <ReceiptField field={form.at("receipt")} />
      </MoreFields>
    </FormScreen>
  );
}
