import { StockSizeInput } from "@panetally/contracts/cutting/inputs";
import type { Material, Measure } from "@panetally/contracts/stock/records";
import { getUnitShape } from "@panetally/contracts/stock/whole-stock";
import { lastMeasure } from "@panetally/persistence/queries/usages";
import { removeStockSize, saveStockSize } from "@panetally/services/cutting/stock-size";
import type { ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { SwitchField } from "@/components/form/switch-field";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { MeasureField, SideFields, useSizeInputs } from "@/features/sizes/side-fields";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";

import {
  updateDefaults,
  createStockSizeValues,
  needsWholeQuantity,
  parseStockSizeValues,
} from "./stock-size-values";

const SHAPES = ["sheet", "bar"] as const;

type StockSizeSheetProps = { readonly material: Material; readonly onClose: () => void };

function RemoveButton({ material, onClose }: StockSizeSheetProps): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const label = t("cutting.stockSize.remove");
  const askToRemove = (): void =>
    confirm(
      {
        title: label,
        message: t("cutting.stockSize.removeMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      () => write.run(removeStockSize(material), { onDone: onClose }),
    );
  return (
    <Button label={label} onPress={askToRemove} testID="action-removeStockSize" variant="plain" />
  );
}

function StockSizeForm({
  material,
  defaultMeasure,
  onClose,
}: StockSizeSheetProps & { readonly defaultMeasure: Measure }): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const isNew = material.stockSize === null;
  const form = useForm({
    initial: createStockSizeValues(material, defaultMeasure, numbers),
    schema: StockSizeInput,
    toInput: (values, readNumber) => parseStockSizeValues(material, values, readNumber),
    save: saveStockSize,
    onSaved: onClose,
  });
  const shape = useValue(form.at("shape"));
  const measure = useValue(form.at("measure"));
  const sideCount = shape === "sheet" ? 2 : 1;
  const sizeInputs = useSizeInputs(form.at("sides"), sideCount);
  const offcutInputs = useSizeInputs(form.at("minimumOffcut"), sideCount).map((input) => ({
    ...input,
    testID: "field-minimumOffcut",
  }));
  const applyDefaults = (): void =>
    form.set(updateDefaults(form.get(), { shape, measure }, numbers));
  const createInput = (name: "kerf" | "trim" | "minimumStrip") => ({
    field: form.at(name),
    label: t(`cutting.stockSize.${name}`),
    hint: t(`cutting.stockSize.hints.${name}`),
    placeholder: "0",
  });

  return (
    <FormSheet
      form={form}
      header={
        <Text tone="neutral" variant="small">
          {isNew ? t("cutting.stockSize.hint") : material.name}
        </Text>
      }
      onClose={onClose}
      title={t("cutting.stockSize.title")}
    >
      {isNew && getUnitShape(material.unit) === null ? (
        <SegmentsField
          choices={SHAPES.map((value) => ({ value, label: format.unit(value) }))}
          field={form.at("shape")}
          label={t("cutting.stockSize.boughtAs")}
          onChange={applyDefaults}
        />
      ) : null}
      <MeasureField field={form.at("measure")} onChange={applyDefaults} />
      <SideFields inputs={sizeInputs} measure={measure} />
      {needsWholeQuantity(material.unit) ? (
        <NumberField
          field={form.at("wholeQuantity")}
          kind="quantity"
          label={t(`cutting.stockSize.wholeQuantity.${shape}`)}
          unit={format.unit(material.unit)}
        />
      ) : null}
      <SideFields inputs={[createInput("kerf"), createInput("trim")]} measure={measure} />
      {shape === "sheet" ? (
        <>
          <SideFields inputs={[createInput("minimumStrip")]} measure={measure} />
          <SwitchField
            field={form.at("canRotate")}
            hint={t("cutting.stockSize.hints.canRotate")}
            label={t("cutting.stockSize.canRotate")}
          />
        </>
      ) : null}
      <Section title={t("cutting.stockSize.minimumOffcut")}>
        <SideFields inputs={offcutInputs} measure={measure} />
      </Section>
      {isNew ? null : <RemoveButton material={material} onClose={onClose} />}
    </FormSheet>
  );
}

export function StockSizeSheet(props: StockSizeSheetProps): ReactNode {
  const { data, failed } = useQuery(lastMeasure, null);
  return data || failed ? <StockSizeForm defaultMeasure={data ?? "mm"} {...props} /> : null;
}
