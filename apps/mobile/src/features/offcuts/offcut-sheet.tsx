import { OffcutInput } from "@panetally/contracts/cutting/inputs";
import { isLargerThanStock } from "@panetally/contracts/cutting/offcuts";
import type { Offcut } from "@panetally/contracts/cutting/records";
import type { CutMaterial } from "@panetally/contracts/stock/whole-stock";
import { describeOffcut } from "@panetally/i18n/cutting-text";
import { discardOffcut, saveOffcut } from "@panetally/services/cutting/offcuts";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { createSaveQuestion } from "@/components/form/questions";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { useLowStockAlert } from "@/features/inventory/use-low-stock-alert";
import { MeasureField, SideFields, useSizeInputs } from "@/features/sizes/side-fields";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import { toast } from "@/lib/toast-queue";

type OffcutSheetProps = {
  readonly material: CutMaterial;
  /** Null for a new one. */
  readonly offcut: Offcut | null;
  readonly onClose: () => void;
};

function DiscardButton({
  material,
  offcut,
  onClose,
}: OffcutSheetProps & { readonly offcut: Offcut }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const write = useWrite();
  const alertIfLow = useLowStockAlert();
  const label = t("cutting.offcuts.discard");
  const askToDiscard = (): void =>
    confirm(
      {
        title: describeOffcut(offcut, localizer),
        message: t("cutting.offcuts.discardMessage", {
          quantity: format.quantityOf(offcut.quantity, material.unit),
        }),
        action: label,
        variant: "danger",
      },
      () =>
        write.run(discardOffcut(offcut), {
          onDone: (result) => {
            alertIfLow(result);
            onClose();
          },
        }),
    );
  return (
    <Button
      icon="delete"
      label={label}
      onPress={askToDiscard}
      testID="action-delete"
      variant="danger"
    />
  );
}

export function OffcutSheet({ material, offcut, onClose }: OffcutSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const alertIfLow = useLowStockAlert();
  const { stockSize } = material;
  const storedMeasure = (offcut ?? stockSize).measure;
  const form = useForm({
    initial: {
      measure: storedMeasure,
      sides: stockSize.sides.map((_, index) =>
        numbers.sideToField(offcut?.sides[index] ?? null, storedMeasure),
      ) as ReadonlyArray<string>,
    },
    schema: OffcutInput,
    toInput: ({ measure, sides }, readNumber) => ({
      id: offcut?.id ?? null,
      materialId: material.id,
      measure,
      sides: sides.map((_, index) => readNumber(`sides.${index}`, { side: measure })),
    }),
    listQuestions: (size) =>
      isLargerThanStock(size, stockSize)
        ? [
            createSaveQuestion(
              t("survey.checkSize"),
              t("cutting.offcuts.tooLarge", {
                size: format.sides(stockSize.sides, stockSize.measure),
              }),
              localizer,
            ),
          ]
        : [],
    save: saveOffcut,
    onSaved: (saved) => {
      toast(offcut ? t("common.saved") : t("cutting.offcuts.added", { code: saved.offcut.code }));
      alertIfLow(saved);
      onClose();
    },
  });
  const measure = useValue(form.at("measure"));
  const inputs = useSizeInputs(form.at("sides"), stockSize.sides.length);
  return (
    <FormSheet
      footer={offcut && <DiscardButton material={material} offcut={offcut} onClose={onClose} />}
      form={form}
      onClose={onClose}
      title={offcut ? `${t("cutting.offcuts.one")} ${offcut.code}` : t("cutting.offcuts.add")}
    >
      <MeasureField field={form.at("measure")} />
      <SideFields inputs={inputs} measure={measure} />
      <Text tone="neutral" variant="caption">
        {t("cutting.offcuts.hint")}
      </Text>
    </FormSheet>
  );
}
