import { MAX_EXTRA_FIELDS } from "@panetally/contracts/documents/constants";
import { isTaxCharged } from "@panetally/contracts/settings/tax-settings";
import { useState, type ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import type { Field } from "@/components/form/form-state";
import { AddLabelledValue, LabelledValueFields } from "@/components/form/labelled-value-fields";
import { MoreFields } from "@/components/form/more-fields";
import { TextField } from "@/components/form/text-field";
import { usePicked } from "@/components/form/use-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

import type { DocumentValues } from "./document-values";
import { PhotosField } from "./photos-field";

type ExtrasFieldsProps = {
  readonly form: Field<DocumentValues>;
  readonly jobId: string | undefined;
};

/** The fields that the settings ask for are visible, and the others are collapsed into one row. */
export function ExtrasFields({ form, jobId }: ExtrasFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const settings = useSettings();
  const { isWorkDateShown } = settings.pageOptions;
  // `workDate` is prefilled, and only a tax invoice needs it checked.
  const isWorkDateVisible = isWorkDateShown && isTaxCharged(settings);
  const isInUse = usePicked(
    form,
    ({ reference, photos, workDate }) =>
      reference !== "" || photos.length > 0 || (workDate !== null && !isWorkDateShown),
  );
  // Emptying a field must not hide it.
  const [wasInUse, setWasInUse] = useState(isInUse);
  if (isInUse && !wasInUse) setWasInUse(true);
  const workDateField = (
    <DayField field={form.at("workDate")} label={t("document.workDate")} optional />
  );
  return (
    <>
      {isWorkDateVisible ? workDateField : null}
      <LabelledValueFields field={form.at("extraFields")} />
      <MoreFields
        isExpanded={wasInUse}
        label={t("billing.editor.moreDetails")}
        testID="action-moreDetails"
      >
        <AddLabelledValue
          field={form.at("extraFields")}
          label={t("billing.editor.addField")}
          limit={MAX_EXTRA_FIELDS}
        />
        {isWorkDateVisible ? null : workDateField}
        <TextField field={form.at("reference")} label={t("billing.editor.reference")} />
        <PhotosField field={form.at("photos")} jobId={jobId} />
      </MoreFields>
    </>
  );
}
