import type { NamedUsage } from "@panetally/contracts/stock/usage";
import { updateUsage } from "@panetally/services/stock/usages";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

/** Offers the material's current cost for a usage that was logged before it had one. */
export function NoCostBanner({ usage }: { readonly usage: NamedUsage }): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const { name, unitCostAtUse, materialUnitCost } = usage;
  if (unitCostAtUse > 0 || materialUnitCost === 0) return null;
  return (
    <Banner
      detail={t("inventory.usage.takeCost", { cost: format.money(materialUnitCost) })}
      message={t("inventory.usage.noCost", { name })}
      onPress={() =>
        write.run(updateUsage({ ...usage, unitCostAtUse: materialUnitCost }), {
          done: t("common.saved"),
        })
      }
      testID="action-takeMaterialCost"
    />
  );
}
