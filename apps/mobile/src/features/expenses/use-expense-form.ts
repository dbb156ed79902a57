import type { Day } from "@panetally/contracts/days";
import { ExpenseInput } from "@panetally/contracts/expenses/inputs";
import type { Expense, ExpenseCategory } from "@panetally/contracts/expenses/records";
import type { Translate } from "@panetally/i18n/translator";
import type { ExpenseRow } from "@panetally/persistence/queries/expenses";
import { saveExpense } from "@panetally/services/expenses/expenses";

import { listDayQuestions } from "@/components/form/questions";
import { useForm, type Form } from "@/components/form/use-form";
import type { Receipt } from "@/features/expenses/receipt-field";
import type { PickedJob } from "@/features/job-form/job-field";
import { useEstimateQuestions } from "@/features/purchasing/use-estimate-questions";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast-queue";

type ExpenseValues = {
  readonly amount: string;
  readonly categoryId: ExpenseCategory | null;
  readonly date: Day | null;
  readonly jobId: PickedJob | null;
  readonly note: string;
  readonly tax: string;
  readonly supplier: string;
  readonly receipt: Receipt | null;
};

const getStoredReceipt = (
  { id, receiptDirectory, receiptFileName }: ExpenseRow,
  t: Translate,
): Receipt | null =>
  receiptFileName === null
    ? null
    : {
        id,
        directory: receiptDirectory,
        fileName: receiptFileName,
        label: t("expenses.receipt.title"),
      };

/** The form for `expense`, or without one for a new expense. */
export function useExpenseForm(
  expense: ExpenseRow | undefined,
  job: PickedJob | null,
): Form<ExpenseValues, Expense> {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;

  const today = useToday();

  const listEstimateQuestions = useEstimateQuestions();

  return useForm<ExpenseValues, ExpenseInput, Expense>({
    initial: {
      amount: numbers.toField(expense?.amount ?? null, "money"),
      categoryId: expense?.category ?? null,
      date: expense?.date ?? today,
      jobId: job && { id: job.id, title: job.title },
      note: expense?.note ?? "",
      tax: numbers.toField(expense?.tax || null, "money"),
      supplier: expense?.supplier ?? "",
      receipt: expense ? getStoredReceipt(expense, t) : null,
    },
    schema: ExpenseInput,
    toInput: ({ receipt, ...values }, readNumber) => ({
      ...values,
      id: expense?.id ?? null,
      amount: readNumber("amount", "money"),
      tax: readNumber("tax", "money") ?? 0,
      categoryId: values.categoryId?.id,
      jobId: values.jobId?.id ?? null,
      receiptJpeg: receipt && receipt.getJpeg?.(),
      replacesEstimate: undefined,
    }),
    listQuestions: async ({ date, jobId }, { categoryId }) => [
      ...(date === expense?.date ? [] : listDayQuestions(date, today, localizer)),
      ...(await listEstimateQuestions(categoryId?.isForMaterials ? jobId : null)),
    ],
    save: saveExpense,
    onSaved: () => {
      toast(t("common.saved"));
      goBack("/more/expenses");
    },
  });
}
