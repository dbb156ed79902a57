import { NamedTaxInput } from "@panetally/contracts/settings/inputs";
import { isSameTax, MAX_TAX_PARTS } from "@panetally/contracts/tax/rates";
import type { Tax } from "@panetally/contracts/tax/records";
import { describeTax } from "@panetally/i18n/tax-text";
import { deleteNamedTax, saveNamedTax } from "@panetally/services/settings/named-taxes";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { SwitchField } from "@/components/form/switch-field";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { confirm } from "@/components/ui/dialog";
import { Inline } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useWrite } from "@/hooks/use-write";

import { TaxPartFields } from "./tax-part-fields";

const BLANK_PART = { name: "", percent: "" };

type TaxSheetProps = {
  /** The position in `Settings.taxes`, or null for a new tax. */
  readonly index: number | null;
  readonly onClose: () => void;
};

export function TaxSheet({ index, onClose }: TaxSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const { taxes, defaultTaxParts } = useSettings();
  const write = useWrite();
  const stored = index === null ? null : (taxes[index] ?? null);
  const form = useForm({
    initial: {
      parts: stored?.map(({ name, percent }) => ({
        name: name ?? "",
        percent: numbers.toField(percent, "percent"),
      })) ?? [BLANK_PART],
      isDefault: taxes.length === 0 || isSameTax(stored, defaultTaxParts),
    },
    schema: NamedTaxInput,
    toInput: ({ parts, isDefault }, readNumber) => ({
      index,
      isDefault,
      parts: parts.map(({ name }, partIndex) => ({
        name,
        percent: readNumber(`parts.${partIndex}.percent`, "percent"),
      })),
    }),
    save: saveNamedTax,
    onSaved: onClose,
  });
  const partsField = form.at("parts");
  const parts = useValue(partsField);

  const offerDeletion = (tax: Tax, taxIndex: number): void =>
    confirm(
      {
        title: t("settings.taxes.deleteTitle", { name: describeTax(tax, null, localizer) }),
        message: t("settings.taxes.deleteMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      () => write.run(deleteNamedTax({ index: taxIndex }), { onDone: onClose }),
    );

  return (
    <FormSheet
      footer={
        stored !== null && index !== null ? (
          <Button
            icon="delete"
            label={t("common.delete")}
            onPress={() => offerDeletion(stored, index)}
            testID="action-delete"
            variant="danger"
          />
        ) : null
      }
      form={form}
      onClose={onClose}
      title={t(index === null ? "settings.taxes.add" : "settings.taxes.edit")}
    >
      {parts.map((_, partIndex) => (
        <TaxPartFields field={partsField.at(partIndex)} key={partIndex} />
      ))}
      <Inline>
        {parts.length < MAX_TAX_PARTS ? (
          <Chip
            label={t("settings.taxes.addPart")}
            onPress={() => partsField.set([...parts, BLANK_PART])}
            testID="action-addPart"
          />
        ) : null}
        {parts.length > 1 ? (
          <Chip
            label={t("settings.taxes.removePart")}
            onPress={() => partsField.set(parts.slice(0, -1))}
            testID="action-removePart"
          />
        ) : null}
      </Inline>
      <SwitchField field={form.at("isDefault")} label={t("settings.taxes.isDefault")} />
    </FormSheet>
  );
}
