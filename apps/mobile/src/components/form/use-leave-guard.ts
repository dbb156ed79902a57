import { useNavigation } from "expo-router";
import { usePreventRemove, useRoute } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";

import { useDiscard } from "@/components/form/use-discard";
import { useIsUnsaved, type FieldPlace } from "@/components/form/use-field";
import { isRouteDeleted } from "@/hooks/use-deleted-routes";
import { holdBrowserBack } from "@/lib/browser-back";

/** Guards an unsaved form against a browser's Back button, which bypasses screens and overlays. */
export function useBrowserBackGuard(form: FieldPlace, hasOtherChanges = false): void {
  const isUnsaved = useIsUnsaved(form) || hasOtherChanges;
  const discard = useEffectEvent(useDiscard(form, hasOtherChanges));
  useEffect(
    () => (isUnsaved ? holdBrowserBack((leave) => discard(leave)) : undefined),
    [isUnsaved],
  );
}

/** Guards an unsaved form's screen against every way back. `hasOtherChanges` is for unsaved work outside the form. */
export function useLeaveGuard(form: FieldPlace, { hasOtherChanges = false } = {}): void {
  const navigation = useNavigation();
  const route = useRoute();
  const discard = useDiscard(form, hasOtherChanges);
  usePreventRemove(useIsUnsaved(form) || hasOtherChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isRouteDeleted(route.key)) leave();
    else discard(leave);
  });
  useBrowserBackGuard(form, hasOtherChanges);
}
