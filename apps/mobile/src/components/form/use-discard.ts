import type { Translate } from "@panetally/i18n/translator";

import { isChanged } from "@/components/form/form-state";
import type { FieldPlace } from "@/components/form/use-field";
import { confirm, type Question } from "@/components/ui/dialog";
import { useLocalizer } from "@/hooks/use-localizer";

export const createDiscardQuestion = (t: Translate): Question => ({
  title: t("common.discardTitle"),
  message: t("common.discardMessage"),
  action: t("common.discard"),
  dismiss: t("common.keepEditing"),
  variant: "danger",
});

/** Leaves a form, asking first if that would throw changes away. */
export function useDiscard(
  { state }: FieldPlace,
  hasOtherChanges = false,
): (leave: () => void) => void {
  const { t } = useLocalizer();
  return (leave) => {
    // A save that succeeds closes the form, and one that fails has to show its error there.
    if (state.get().isSaving) return;
    if (!isChanged(state.get()) && !hasOtherChanges) return leave();
    confirm(createDiscardQuestion(t), () => {
      state.set({ ...state.get(), isDiscarded: true });
      leave();
    });
  };
}
