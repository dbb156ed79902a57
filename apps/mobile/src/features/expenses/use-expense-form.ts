import type { Day } from "@panetally/contracts/days";
import { ExpenseInput } from "@panetally/contracts/expenses/inputs";
import type { Expense, ExpenseCategory } from "@panetally/contracts/expenses/records";
import { isEstimateUnconfirmed } from "@panetally/contracts/jobs/costs";
import type { Translate } from "@panetally/i18n/translator";
import type { ExpenseRow } from "@panetally/persistence/queries/expenses";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { saveExpense } from "@panetally/services/expenses/expenses";

import { listDayQuestions, type InputQuestion } from "@/components/form/questions";
import { useForm, type Form } from "@/components/form/use-form";
import type { Receipt } from "@/features/expenses/receipt-field";
import type { PickedJob } from "@/features/job-form/job-field";
import { useDatabase } from "@/hooks/use-database";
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
  const { t, format, numbers } = localizer;
  const { read } = useDatabase();
  const today = useToday();

  const listEstimateQuestions = async ({
    jobId,
    categoryId,
  }: ExpenseValues): Promise<ReadonlyArray<InputQuestion<ExpenseInput>>> => {
    if (jobId === null || !categoryId?.isForMaterials) return [];
    // If the database cannot be read, the save that follows reports it.
    const detail = await read(jobDetail, { id: jobId.id }).catch(() => null);
    if (detail === null || !isEstimateUnconfirmed(detail.job)) return [];
    return [
      {
        title: t("expenses.estimate.title"),
        message: t("expenses.estimate.message", { amount: format.money(detail.job.estimatedCost) }),
        action: t("expenses.estimate.replace"),
        dismiss: null,
        changes: { replacesEstimate: true },
        alternative: { label: t("expenses.estimate.keep"), changes: { replacesEstimate: false } },
      },
    ];
  };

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
    listQuestions: async ({ date }, values) => [
      ...(date === expense?.date ? [] : listDayQuestions(date, today, localizer)),
      ...(await listEstimateQuestions(values)),
    ],
    save: saveExpense,
    onSaved: () => {
      toast(t("common.saved"));
      goBack("/more/expenses");
    },
  });
}
