import { useEffect, useEffectEvent } from "react";

import { confirm } from "@/components/ui/dialog";
import { hasVisibleOverlay } from "@/components/ui/overlay";
import { openRecoveryScreen, useIsDamaged } from "@/hooks/use-is-damaged";
import { useLocalizer } from "@/hooks/use-localizer";

/** Offers recovery once, when damage is found. An open sheet or dialog reports the damage itself. */
export function useDamagePrompt(): void {
  const { t } = useLocalizer();
  const isDamaged = useIsDamaged();
  const showPrompt = useEffectEvent(() =>
    confirm(
      {
        title: t("recovery.damaged"),
        message: t("recovery.damagedHint"),
        action: t("recovery.open"),
        dismiss: t("common.notNow"),
      },
      openRecoveryScreen,
    ),
  );
  useEffect(() => {
    if (isDamaged && !hasVisibleOverlay()) showPrompt();
  }, [isDamaged]);
}
