import type { JobId } from "@panetally/contracts/ids";
import type { Quantity } from "@panetally/contracts/numbers";
import { getSideCount } from "@panetally/contracts/stock/sizes";
import { forecastUsage, type NamedUsage } from "@panetally/contracts/stock/usage";
import { isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import { materialDetail } from "@panetally/persistence/queries/stock";
import { deleteUsage } from "@panetally/services/stock/usages";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Column, Shares } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { AdjustStockSheet } from "@/features/inventory/adjust-stock";
import { StockForecast, withoutShortage } from "@/features/inventory/stock-forecast";
import { applySizes } from "@/features/sizes/apply-sizes";
import { QuantityField } from "@/features/sizes/quantity-field";
import { SizeRows } from "@/features/sizes/size-rows";
import { SizesSheet } from "@/features/sizes/sizes-sheet";
import { MaterialField } from "@/features/usage/material-field";
import { useUsageForm } from "@/features/usage/use-usage-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";

import { OffcutOffer } from "./offcut-offer";

type DeleteUsageButtonProps = { readonly usage: NamedUsage; readonly onDone: () => void };

function DeleteUsageButton({ usage, onDone }: DeleteUsageButtonProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const ask = (): void =>
    confirm(
      {
        title: t("inventory.usage.deleteTitle", { name: usage.name }),
        message: t("inventory.usage.deleteMessage", {
          quantity: format.quantityOf(usage.quantity, usage.unit),
        }),
        action: t("common.delete"),
        variant: "danger",
      },
      () => write.run(deleteUsage(usage), { done: t("inventory.usage.returned"), onDone }),
    );
  return (
    <Button
      icon="delete"
      label={t("common.delete")}
      onPress={ask}
      testID="action-delete"
      variant="danger"
    />
  );
}

type UsageSheetProps = {
  readonly jobId: JobId;
  /** Null for a new usage. */
  readonly edited: NamedUsage | null;
  readonly onClose: () => void;
};

export function UsageSheet({ jobId, edited, onClose }: UsageSheetProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const { form, saveAndAddAnother } = useUsageForm(jobId, edited, onClose);
  const [toBuy, setToBuy] = useState<Quantity | null>(null);

  const [isMeasuring, setIsMeasuring] = useState(false);

  const materialId = useValue(form.at("materialId"));
  const { data } = useQuery(materialDetail, { id: materialId ?? "" });
  const material = data?.id === materialId ? data : null;
  const unit = (material ?? edited)?.unit ?? null;

  const measured = { quantity: form.at("quantity"), sizes: form.at("sizes") };
  const sizes = useValue(measured.sizes);
  const quantity = useTypedNumber(measured.quantity, "quantity");
  const unitCostAtUse = useTypedNumber(form.at("unitCostAtUse"), "money");
  const forecast =
    material && forecastUsage(material, quantity, edited && { ...edited, unitCostAtUse });

  // A plan's usage goes by undoing the plan, which also puts its sheets and offcuts back.
  const otherAction = edited ? (
    edited.cutPlanId === null && <DeleteUsageButton onDone={onClose} usage={edited} />
  ) : (
    <Button
      label={t("inventory.usage.saveAndAdd")}
      onPress={saveAndAddAnother}
      testID="action-saveAndAdd"
    />
  );

  return (
    <>
      <FormSheet
        footer={
          forecast?.short ? (
            <Button
              icon="add"
              label={t("inventory.adjust.recordPurchase")}
              onPress={() => setToBuy(forecast.short)}
              testID="action-recordPurchase"
            />
          ) : (
            materialId && otherAction
          )
        }
        form={material ? withoutShortage(form) : form}
        onClose={onClose}
        title={edited?.name ?? t("inventory.usage.add")}
      >
        {edited ? null : (
          <MaterialField
            field={form.at("materialId")}
            name={material?.name}
            onPick={(picked) => {
              form.at("materialId").set(picked.id);
              // A quantity is valid only in its unit. Sizes that fit the new unit fill the quantity in again.
              if (picked.unit !== unit) measured.quantity.set("");
              if (getSideCount(picked.unit) === null) measured.sizes.set(null);
              applySizes({ ...measured, unit: picked.unit }, numbers);
            }}
          />
        )}
        {materialId === null ? null : (
          <Column gap={4}>
            <Shares>
              <QuantityField
                // Mounted afresh for each material, so that the number pad is up once one is picked.
                autoFocus={!edited && material !== null}
                key={edited ? edited.id : material?.id}
                label={
                  unit === null
                    ? t("inventory.quantity")
                    : t("inventory.quantityIn", { unit: format.unit(unit) })
                }
                field={measured.quantity}
                onChangeText={() => {
                  if (measured.sizes.get() !== null) measured.sizes.set(null);
                }}
                onMeasure={getSideCount(unit) === null ? undefined : () => setIsMeasuring(true)}
              />
              <TextField content="lines" field={form.at("note")} label={t("common.note")} />
            </Shares>
            <SizeRows sizes={sizes} />
            {sizes === null && getSideCount(unit) !== null ? (
              <Text tone="neutral" variant="caption">
                {t("inventory.sizes.hint")}
              </Text>
            ) : null}
          </Column>
        )}
        {material && isCutMaterial(material) && !edited ? (
          <OffcutOffer
            getNote={form.at("note").get}
            jobId={jobId}
            key={material.id}
            material={material}
            onMeasure={getSideCount(unit) === null ? undefined : () => setIsMeasuring(true)}
            onPlanned={onClose}
            sizes={sizes}
          />
        ) : null}
        {edited?.cutPlanId ? (
          <Banner
            icon="cut"
            message={t("cutting.fromPlan")}
            onPress={() => {
              onClose();
              router.navigate(`/cut-plans/${edited.cutPlanId}`);
            }}
            testID="open-cutPlan"
          />
        ) : null}
        {edited ? (
          <NumberField
            field={form.at("unitCostAtUse")}
            kind="money"
            label={t("inventory.unitCost")}
          />
        ) : null}
        {material && forecast ? (
          <StockForecast
            delta={forecast.delta}
            lines={[
              {
                name: "usageCost",
                label: t("inventory.usage.cost"),
                value: format.money(forecast.cost),
              },
            ]}
            material={material}
          />
        ) : null}
      </FormSheet>
      {isMeasuring ? (
        <SizesSheet
          onClose={() => setIsMeasuring(false)}
          onEntered={(entered) => {
            setIsMeasuring(false);
            measured.sizes.set(entered);
            applySizes({ ...measured, unit }, numbers);
            measured.quantity.validate();
          }}
          sizes={sizes}
          unit={unit}
        />
      ) : null}
      {material && toBuy !== null ? (
        <AdjustStockSheet material={material} onClose={() => setToBuy(null)} toBuy={toBuy} />
      ) : null}
    </>
  );
}
