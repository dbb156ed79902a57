import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { ActionSheet } from "@/components/ui/action-sheet";
import type { DocumentValues, LineValues } from "@/features/billing/editor/document-values";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type LineMenuProps = {
  readonly form: Field<DocumentValues>;
  readonly field: Field<LineValues>;
  readonly title: string;
  readonly allowsOptions: boolean;
  readonly onDuplicate: () => void;
  readonly onClose: () => void;
};

/** The rarer things that can be done with a line. */
export function LineMenu({
  form,
  field,
  allowsOptions,
  onDuplicate,
  ...sheet
}: LineMenuProps): ReactNode {
  const { t } = useLocalizer();
  const line = useValue(field);
  const { lineCodeLabel } = useSettings().pageOptions;
  const toggleOwnTax = (): void => {
    const { taxPercent, taxParts } = form.get();
    field.set({ ...line, hasOwnTax: !line.hasOwnTax, lineTaxPercent: taxPercent, taxParts });
  };
  return (
    <ActionSheet
      actions={[
        {
          icon: "copy",
          title: t("billing.editor.duplicate"),
          onPress: onDuplicate,
          testID: "action-duplicateLine",
        },
        {
          icon: "percent",
          title: t(line.hasOwnTax ? "billing.editor.useCommonTax" : "billing.editor.useOwnTax"),
          onPress: toggleOwnTax,
          testID: "action-lineTax",
        },
        line.code === null &&
          lineCodeLabel === null && {
            icon: "number",
            title: t("billing.editor.addCode"),
            onPress: () => field.at("code").set(""),
            testID: "action-lineCode",
          },
        allowsOptions && {
          icon: "tag",
          title: t(
            line.option === null ? "billing.editor.makeOptional" : "billing.editor.makeRequired",
          ),
          details: [line.option === null && t("billing.editor.optionalHint")],
          onPress: () => field.at("option").set(line.option === null ? "offered" : null),
          testID: "action-optionalLine",
        },
      ]}
      {...sheet}
    />
  );
}
