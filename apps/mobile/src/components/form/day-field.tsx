import type { Day } from "@panetally/contracts/days";
import type { Time } from "@panetally/contracts/times";
import type { ReactNode } from "react";

import { FieldFrame, type Labelled } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { testIdOf, useProblem, useValue } from "@/components/form/use-field";
import { SystemPicker, type SystemPickerProps } from "@/components/ui/system-picker";

type DayFieldProps = Labelled & {
  readonly field: Field<Day | null>;
  readonly optional?: boolean;
  readonly latest?: Day;
  readonly onChange?: (day: Day | null) => void;
};

function SystemPickerField({
  mode,
  field,
  label,
  hint,
  optional,
  latest,
  onChange,
}: DayFieldProps & Pick<SystemPickerProps, "mode">): ReactNode {
  const value = useValue(field);
  const invalid = useProblem(field) !== undefined;
  const change = (day: Day | null): void => {
    field.set(day);
    onChange?.(day);
  };
  return (
    <FieldFrame
      field={field}
      hint={hint}
      label={label}
      onClear={optional && value !== null ? () => change(null) : undefined}
    >
      <SystemPicker
        mode={mode}
        invalid={invalid}
        label={label}
        latest={latest}
        onChange={change}
        testID={testIdOf(field)}
        value={value}
      />
    </FieldFrame>
  );
}

export const DayField = (props: DayFieldProps): ReactNode => (
  <SystemPickerField mode="date" {...props} />
);

export const TimeField = (props: Labelled & { readonly field: Field<Time | null> }): ReactNode => (
  <SystemPickerField mode="time" optional {...props} />
);
