import { getReturnedQuantity } from "@panetally/contracts/cutting/replacements";
import { localDay } from "@panetally/contracts/days";
import type { MaterialUsageId } from "@panetally/contracts/ids";
import type { CutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { finishCutPlan } from "@panetally/services/cutting/finish-plan";
import { type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { GrowingRows } from "@/components/ui/growing-rows";
import { dotted } from "@/components/ui/row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLowStockAlert } from "@/features/inventory/use-low-stock-alert";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToggledIds } from "@/hooks/use-toggled-ids";
import { useWrite } from "@/hooks/use-write";

type FinishButtonProps = Pick<ButtonProps, "variant"> & { readonly detail: CutPlanDetail };

export function FinishButton({
  detail: { plan, material, cutLists, supply, isOutdated },
  variant,
}: FinishButtonProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const alertIfLow = useLowStockAlert();
  const [isConfirming, setIsConfirming] = useState(false);
  const [keptUsageIds, toggleKept] = useToggledIds<MaterialUsageId>();
  const replacements = supply?.replacements ?? [];
  const finishPlan = (): void => {
    setIsConfirming(false);
    write.run(finishCutPlan({ id: plan.id, keptUsageIds }), {
      done: t("survey.needs.logged"),
      onDone: alertIfLow,
    });
  };
  return (
    <>
      <Button
        icon="tick"
        label={t("cutting.finish.action")}
        onPress={() => setIsConfirming(true)}
        pending={write.pending}
        testID="action-finishCutting"
        variant={variant}
      />
      {isConfirming ? (
        <Dialog
          action={t("cutting.finish.action")}
          message={t("cutting.finish.message")}
          onClose={() => setIsConfirming(false)}
          onConfirm={finishPlan}
          title={t("cutting.finish.title")}
        >
          {isOutdated ? <Banner message={t("cutting.outdatedHint")} tone="warning" /> : null}
          {replacements.length > 0 ? (
            <Section title={t("cutting.finish.replaces")}>
              <GrowingRows
                initialCount={10}
                items={replacements}
                renderRow={(replacement) => {
                  const { id, jobId, usedAt, note } = replacement.usage;
                  const jobTitle = cutLists.find((list) => list.jobId === jobId)?.jobTitle;
                  return (
                    <SwitchRow
                      details={[dotted(format.day(localDay(new Date(usedAt))), jobTitle, note)]}
                      key={id}
                      onChange={() => toggleKept(id)}
                      testID="replaced-usage"
                      title={format.quantityOf(getReturnedQuantity(replacement), material.unit)}
                      value={!keptUsageIds.includes(id)}
                    />
                  );
                }}
              />
            </Section>
          ) : null}
        </Dialog>
      ) : null}
    </>
  );
}
