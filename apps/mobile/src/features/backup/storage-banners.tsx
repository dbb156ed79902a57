import { backupState } from "@panetally/persistence/queries/backup";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { describePendingParts } from "@/features/backup/describe-parts";
import { useRestore } from "@/features/backup/use-restore";
import { useDatabase } from "@/hooks/use-database";
import { openRecoveryScreen, useIsDamaged } from "@/hooks/use-is-damaged";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

export function DamageBanner(): ReactNode {
  const { t } = useLocalizer();
  if (!useIsDamaged()) return null;
  return (
    <Banner
      message={t("recovery.damaged")}
      onPress={openRecoveryScreen}
      testID="damage-banner"
      tone="danger"
    />
  );
}

function AddPartsBanner({ parts }: { readonly parts: ReadonlyArray<number> }): ReactNode {
  const localizer = useLocalizer();
  const restore = useRestore(useDatabase());
  return (
    <>
      <Banner
        icon="photo"
        message={describePendingParts(parts, localizer)}
        onPress={restore.start}
        testID="action-addParts"
      />
      {restore.status}
    </>
  );
}

export function PendingPartsBanner(): ReactNode {
  const parts = useQuery(backupState, null).data?.pendingParts ?? [];
  return parts.length === 0 ? null : <AddPartsBanner parts={parts} />;
}
