import { NO_EXTRAS } from "@panetally/contracts/documents/defaults";
import type { DocumentExtras } from "@panetally/contracts/documents/extras";
import type { Settings } from "@panetally/contracts/settings/records";

import { toLabelledValues, type LabelledValue } from "@/components/form/labelled-value-fields";

export type ExtrasValues = Pick<DocumentExtras, "workDate" | "photos"> & {
  readonly extraFields: ReadonlyArray<LabelledValue>;
  readonly reference: string;
};

export const createBlankExtras = ({ pageOptions }: Settings): DocumentExtras => ({
  ...NO_EXTRAS,
  extraFields: pageOptions.fieldLabels.map((label) => ({ label, value: null })),
});

export const createExtrasValues = ({
  workDate,
  extraFields,
  reference,
  photos,
}: DocumentExtras): ExtrasValues => ({
  workDate,
  extraFields: toLabelledValues(extraFields),
  reference: reference ?? "",
  photos,
});
