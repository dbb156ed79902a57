import type { JobId, MaterialId } from "@panetally/contracts/ids";
import { UsageFormInput } from "@panetally/contracts/stock/inputs";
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
  /** Shown only for a stored usage. A new one takes its material's cost. */
  readonly unitCostAtUse: string;
};

const BLANK: TypedUsage = {
  materialId: null,
  quantity: "",
  sizes: null,
  note: "",
  unitCostAtUse: "0",
};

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
    (result: StockMoveResult): void => {
      toast(t(edited ? "common.saved" : "inventory.usage.logged"));
      alertIfLow(result);
      next();
    };
  const form = useForm<TypedUsage, UsageFormInput, StockMoveResult>({
    initial: edited
      ? {
          materialId: edited.materialId,
          quantity: numbers.toField(edited.quantity, "quantity"),
          sizes: edited.sizes,
          note: edited.note ?? "",
          unitCostAtUse: numbers.toField(edited.unitCostAtUse, "money"),
        }
      : BLANK,
    schema: UsageFormInput,
    toInput: (values, number) => ({
      ...values,
      jobId,
      quantity: number("quantity", "quantity"),
      unitCostAtUse: number("unitCostAtUse", "money"),
    }),
    save: (usage) => (edited ? updateUsage({ ...usage, id: edited.id }) : logUsage(usage)),
    onSaved: announceThen(onSaved),
  });
  return { form, saveAndAddAnother: () => form.submit(announceThen(() => form.reset(BLANK))) };
}
