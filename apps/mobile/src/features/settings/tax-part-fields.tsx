import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { Shares } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";

type TaxPartFieldsProps = {
  readonly field: Field<{ readonly name: string; readonly percent: string }>;
};

/** The name and rate of one part of a tax. */
export function TaxPartFields({ field }: TaxPartFieldsProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Shares least={148}>
      <TextField content="code" field={field.at("name")} label={t("settings.business.taxName")} />
      <NumberField
        field={field.at("percent")}
        kind="percent"
        label={t("billing.editor.taxPercent")}
      />
    </Shares>
  );
}
