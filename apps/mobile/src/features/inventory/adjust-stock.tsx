import type { Quantity } from "@panetally/contracts/numbers";
import { DIRECTIONS } from "@panetally/contracts/stock/inputs";
import { ADJUSTMENT_REASONS } from "@panetally/contracts/stock/records";
import { getStockShape, isWholeUnit } from "@panetally/contracts/stock/whole-stock";
import type { MaterialDetail } from "@panetally/persistence/queries/stock";
import { useState, type ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { usePicked, useValue } from "@/components/form/use-field";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Shares } from "@/components/ui/layout";
import { AdjustmentForecast } from "@/features/inventory/adjustment-forecast";
import { PurchaseFields } from "@/features/inventory/purchase-fields";
import { withoutShortage } from "@/features/inventory/stock-forecast";
import {
  getDirection,
  getSuggestedPrice,
  useAdjustmentForm,
  type AdjustmentMode,
} from "@/features/inventory/use-adjustment-form";
import { useLowStockAlert } from "@/features/inventory/use-low-stock-alert";
import { useLocalizer } from "@/hooks/use-localizer";
import { toast } from "@/lib/toast-queue";

const MODES: ReadonlyArray<AdjustmentMode> = [...ADJUSTMENT_REASONS, "recount"];

type AdjustStockSheetProps = {
  readonly material: MaterialDetail;
  /** Makes the sheet a purchase, of this much to start with. */
  readonly toBuy?: Quantity;
  readonly onClose: () => void;
};

export function AdjustStockSheet({ material, toBuy, onClose }: AdjustStockSheetProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const alertIfLow = useLowStockAlert();
  const form = useAdjustmentForm(material, toBuy ?? null, (result) => {
    if (toBuy === undefined) toast(t("inventory.adjust.done"));
    alertIfLow(result);
    onClose();
  });

  const reason = useValue(form.at("reason"));
  const direction = usePicked(form, getDirection);
  const shape = material.stockSize && getStockShape(material.stockSize);
  const isByWhole = useValue(form.at("basis")) === "whole";
  const unit = format.unit(shape && isByWhole ? shape : material.unit);

  return (
    <FormSheet
      form={withoutShortage(form)}
      onClose={onClose}
      title={t(toBuy === undefined ? "inventory.adjust.title" : "inventory.adjust.recordPurchase")}
    >
      {toBuy === undefined ? (
        <SegmentsField
          choices={MODES.map((value) => ({
            value,
            label: t(`inventory.reason.${value}`),
          }))}
          field={form.at("reason")}
          hint={t(`inventory.adjust.hint.${reason}`)}
          label={t("inventory.adjust.reason")}
        />
      ) : null}
      {reason === "correction" ? (
        <SegmentsField
          choices={DIRECTIONS.map((value) => ({ value, label: t(`inventory.adjust.${value}`) }))}
          field={form.at("direction")}
          label={t("inventory.adjust.direction")}
        />
      ) : null}
      {shape && !isWholeUnit(material.unit) ? (
        <SegmentsField
          choices={[
            { value: "whole", label: format.unit(shape) },
            { value: "unit", label: format.unit(material.unit) },
          ]}
          field={form.at("basis")}
          label={t("inventory.unit")}
          onChange={(basis) =>
            form.at("unitCost").set(numbers.toField(getSuggestedPrice(material, basis), "money"))
          }
        />
      ) : null}
      <Shares>
        {reason === "recount" ? (
          <NumberField
            autoFocus
            field={form.at("quantity")}
            hint={isByWhole && material.offcutCount > 0 ? t("cutting.countHint") : undefined}
            key="quantity"
            kind="quantity"
            label={t("inventory.adjust.counted", { unit })}
          />
        ) : (
          <NumberField
            autoFocus
            field={form.at("delta")}
            kind="quantity"
            label={t("inventory.quantityIn", { unit })}
            start={<Icon name={direction === "add" ? "add" : "minus"} size={16} />}
          />
        )}
        {reason === "purchase" ? (
          <NumberField
            field={form.at("unitCost")}
            kind="money"
            label={t("inventory.adjust.price")}
          />
        ) : null}
      </Shares>
      <TextField content="lines" field={form.at("note")} label={t("common.note")} />

      <AdjustmentForecast form={form} material={material} />
      {reason === "purchase" ? <PurchaseFields form={form} /> : null}
    </FormSheet>
  );
}

export function AdjustStockButton({
  material,
  variant,
}: Pick<AdjustStockSheetProps, "material"> & Pick<ButtonProps, "variant">): ReactNode {
  const { t } = useLocalizer();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t("inventory.adjust.title")}
        onPress={() => setOpen(true)}
        testID="action-adjustStock"
        variant={variant}
      />
      {open ? <AdjustStockSheet material={material} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
