import { sumOffcuts } from "@panetally/contracts/cutting/offcuts";
import type { OffcutId } from "@panetally/contracts/ids";
import { type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { Dialog } from "@/components/ui/dialog";
import { GrowingRows } from "@/components/ui/growing-rows";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useStoreValue } from "@/hooks/use-store";
import { useToggledIds } from "@/hooks/use-toggled-ids";
import { type OffcutQuestion, offcutQuestionStore } from "@/lib/offcut-question";

function GoneOffcutsDialog({ failure, answer }: OffcutQuestion): ReactNode {
  const { t, format } = useLocalizer();
  const { material, quantity, offcuts } = failure;
  // With nothing left in stock, there is only one answer.
  const [goneIds, toggleGone] = useToggledIds<OffcutId>(
    quantity === 0 ? offcuts.map(({ id }) => id) : [],
  );
  const [isRefused, setIsRefused] = useState(false);
  const excess =
    sumOffcuts(offcuts.filter(({ id }) => !goneIds.includes(id))).offcutQuantity - quantity;
  return (
    <Dialog
      action={t("common.save")}
      message={t("cutting.gone.message", {
        name: material.name,
        quantity: format.quantityOf(quantity, material.unit),
      })}
      onClose={() => answer(null)}
      onConfirm={() => (excess > 0 ? setIsRefused(true) : answer(goneIds))}
      title={t("cutting.gone.title")}
    >
      {excess > 0 ? (
        <Banner
          message={t("cutting.gone.excess", { quantity: format.quantityOf(excess, material.unit) })}
          testID={isRefused ? "error" : "offcut-excess"}
          tone={isRefused ? "danger" : "neutral"}
        />
      ) : null}
      <GrowingRows
        initialCount={20}
        items={offcuts}
        renderRow={(offcut) => (
          <SwitchRow
            details={[
              format.sides(offcut.sides, offcut.measure),
              format.quantityOf(offcut.quantity, material.unit),
            ]}
            key={offcut.id}
            onChange={() => toggleGone(offcut.id)}
            testID="gone-offcut"
            title={offcut.code}
            value={goneIds.includes(offcut.id)}
          />
        )}
      />
    </Dialog>
  );
}

/** Asks on behalf of any write that would take a material below its offcuts. */
export function GoneOffcutsHost(): ReactNode {
  const question = useStoreValue(offcutQuestionStore);
  return question && <GoneOffcutsDialog key={question.failure.material.id} {...question} />;
}
