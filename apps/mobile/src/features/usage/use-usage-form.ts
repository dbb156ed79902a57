import type { JobId, MaterialId } from "@panetally/contracts/ids";
import { NewUsage } from "@panetally/contracts/stock/inputs";
import type { MaterialUsage, Sizes } from "@panetally/contracts/stock/records";
import type { StockMoveResult } from "@panetally/services/stock/move-stock";
import { logUsage, updateUsage } from "@panetally/services/stock/usages";

import { useForm, type Form } from "@/components/form/use-form";
import { useLowStockAlert } from "@/features/inventory/use-low-stock-alert";
import { useLocalizer } from "@/hooks/use-localizer";
import { toast } from "@/lib/toast-queue";

type TypedUsage = {
  readonly materialId: MaterialId | null;
  readonly quantity: string;
  readonly sizes: Sizes | null;
  readonly note: string;
};

const BLANK: TypedUsage = { materialId: null, quantity: "", sizes: null, note: "" };

type UsageForm = {
  readonly form: Form<TypedUsage, StockMoveResult>;
  readonly saveAndAddAnother: () => void;
};

/** The form for a new usage, or for the one that is `edited`. */
export function useUsageForm(
  jobId: JobId,
  edited: MaterialUsage | null,
  onSaved: () => void,
): UsageForm {
  const { t, numbers } = useLocalizer();
  const alertIfLow = useLowStockAlert();
  const announceThen =
    (next: () => void) =>
    (news: StockMoveResult): void => {
      toast(t(edited ? "common.saved" : "inventory.usage.logged"));
      alertIfLow(news);
      next();
    };
  const form = useForm<TypedUsage, NewUsage, StockMoveResult>({
    initial: edited
      ? {
          materialId: edited.materialId,
          quantity: numbers.toField(edited.quantity, "quantity"),
          sizes: edited.sizes,
          note: edited.note ?? "",
        }
      : BLANK,
    schema: NewUsage,
    toInput: (values, number) => ({ ...values, jobId, quantity: number("quantity", "quantity") }),
    save: (usage) => (edited ? updateUsage({ ...usage, id: edited.id }) : logUsage(usage)),
    onSaved: announceThen(onSaved),
  });
  return { form, saveAndAddAnother: () => form.submit(announceThen(() => form.reset(BLANK))) };
}
