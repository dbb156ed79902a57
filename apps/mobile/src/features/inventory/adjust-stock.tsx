import type { Quantity } from "@panetally/contracts/numbers";
import {
  DIRECTIONS,
  FIXED_DIRECTION,
  signed,
  StockChange,
  type Direction,
} from "@panetally/contracts/stock/inputs";
import {
  ADJUSTMENT_REASONS,
  type AdjustmentReason,
  type Material,
} from "@panetally/contracts/stock/records";
import { adjustStock } from "@panetally/services/stock/adjust-stock";
import { useState, type ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { usePicked, useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Shares } from "@/components/ui/layout";
import { StockForecast, withoutShortage } from "@/features/inventory/stock-forecast";
import { useLowStockAlert } from "@/features/inventory/use-low-stock-alert";
import { useLocalizer } from "@/hooks/use-localizer";
import { toast } from "@/lib/toast-queue";

type TypedChange = {
  readonly reason: AdjustmentReason;
  readonly direction: Direction;
  readonly delta: string;
  readonly unitCost: string;
  readonly note: string;
};

const directionOf = ({ reason, direction }: TypedChange): Direction =>
  FIXED_DIRECTION[reason] ?? direction;

type AdjustStockSheetProps = {
  readonly material: Material;
  /** Makes the sheet a purchase, of this much to start with. */
  readonly toBuy?: Quantity;
  readonly onClose: () => void;
};

export function AdjustStockSheet({ material, toBuy, onClose }: AdjustStockSheetProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const alertIfLow = useLowStockAlert();
  const initial: TypedChange = {
    reason: "purchase",
    direction: "add",
    delta: numbers.toField(toBuy ?? null, "quantity"),
    unitCost: numbers.toField(material.unitCost, "money"),
    note: "",
  };
  const form = useForm({
    initial,
    schema: StockChange,
    toInput: (values, number) => ({
      ...values,
      materialId: material.id,
      direction: directionOf(values),
      delta: number("delta", "quantity"),
      unitCost: values.reason === "purchase" ? number("unitCost", "money") : null,
    }),
    save: adjustStock,
    onSaved: (news) => {
      if (toBuy === undefined) toast(t("inventory.adjust.done"));
      alertIfLow(news);
      onClose();
    },
  });
  const reason = useValue(form.at("reason"));
  const direction = usePicked(form, directionOf);
  const delta = signed({ direction, delta: useTypedNumber(form.at("delta"), "quantity") });
  const inStock = format.quantityOf(material.quantity, material.unit);

  return (
    <FormSheet
      form={withoutShortage(form)}
      onClose={onClose}
      title={t(toBuy === undefined ? "inventory.adjust.title" : "inventory.adjust.recordPurchase")}
    >
      {toBuy === undefined ? (
        <SegmentsField
          choices={ADJUSTMENT_REASONS.map((value) => ({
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
      <Shares>
        <NumberField
          autoFocus
          field={form.at("delta")}
          kind="quantity"
          label={t("inventory.quantityIn", { unit: format.unit(material.unit) })}
          start={<Icon name={direction === "add" ? "add" : "minus"} size={16} />}
        />
        {reason === "purchase" ? (
          <NumberField field={form.at("unitCost")} kind="money" label={t("inventory.unitCost")} />
        ) : null}
      </Shares>
      <TextField content="lines" field={form.at("note")} label={t("common.note")} />
      <StockForecast
        delta={delta}
        first={{ name: "stockNow", label: t("inventory.adjust.now"), value: inStock }}
        material={material}
      />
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
