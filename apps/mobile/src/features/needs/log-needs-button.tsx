import type { JobId } from "@panetally/contracts/ids";
import type { MaterialNeed } from "@panetally/contracts/openings/needs";
import { logNeeds } from "@panetally/services/openings/log-needs";
import { useState, type ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { Figure } from "@/components/ui/text";
import { useLowStockAlert } from "@/features/inventory/use-low-stock-alert";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

type LogNeedsButtonProps = Pick<ButtonProps, "variant"> & {
  readonly jobId: JobId;
  readonly stockNeeds: ReadonlyArray<MaterialNeed>;
  /** Whether a shortage or an invalid piece stands in the way. The service then says which. */
  readonly isBlocked: boolean;
};

export function LogNeedsButton({
  jobId,
  stockNeeds,
  isBlocked,
  variant,
}: LogNeedsButtonProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const alertLowStock = useLowStockAlert();
  const [isConfirming, setIsConfirming] = useState(false);
  const logUsages = (): void => {
    setIsConfirming(false);
    write.run(logNeeds({ jobId }), {
      done: t("survey.needs.logged"),
      onDone: (results) => results.forEach(alertLowStock),
    });
  };
  return (
    <>
      <Button
        label={t("survey.needs.log")}
        onPress={isBlocked ? logUsages : () => setIsConfirming(true)}
        pending={write.pending}
        testID="action-logNeeds"
        variant={variant}
      />
      {isConfirming ? (
        <Dialog
          action={t("survey.needs.log")}
          onClose={() => setIsConfirming(false)}
          onConfirm={logUsages}
          title={t("survey.needs.logTitle")}
        >
          <Rows>
            {stockNeeds.map(({ material, remainingQuantity }) => (
              <Row
                end={
                  <Figure tone="neutral">
                    {format.quantityOf(remainingQuantity, material.unit)}
                  </Figure>
                }
                key={material.id}
                title={material.name}
              />
            ))}
          </Rows>
        </Dialog>
      ) : null}
    </>
  );
}
