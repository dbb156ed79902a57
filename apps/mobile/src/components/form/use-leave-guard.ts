import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffectEvent, useLayoutEffect } from "react";

import { useDiscard } from "@/components/form/use-discard";
import { useChanged, type FieldPlace } from "@/components/form/use-field";
import { holdBrowserBack } from "@/lib/browser-back";

/** Asks before any way back takes a changed form's screen away. */
export function useLeaveGuard(form: FieldPlace): void {
  const navigation = useNavigation();
  const changed = useChanged(form);
  const discard = useDiscard(form);
  usePreventRemove(changed, ({ data }) => discard(() => navigation.dispatch(data.action)));

  const ask = useEffectEvent(discard);
  useLayoutEffect(() => (changed ? holdBrowserBack((leave) => ask(leave)) : undefined), [changed]);
}
