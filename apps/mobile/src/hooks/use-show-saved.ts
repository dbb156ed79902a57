import { router } from "expo-router";

import { useLocalizer } from "@/hooks/use-localizer";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast-queue";

/** Leaves a saved form: an edit goes back, and a new record's screen takes the form's place. */
export function useShowSaved(wasEdit: boolean): (route: string) => void {
  const { t } = useLocalizer();
  return (route) => {
    if (!wasEdit) return router.replace(route);
    toast(t("common.saved"));
    goBack(route);
  };
}
