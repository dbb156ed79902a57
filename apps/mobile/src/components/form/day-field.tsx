import type { Day } from "@panetally/contracts/days";
import type { ReactNode } from "react";

import { FieldFrame, type Labelled } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { testIdOf, useProblem, useValue } from "@/components/form/use-field";
import { DayPicker } from "@/components/ui/day-picker";

type DayFieldProps = Labelled & {
  readonly field: Field<Day | null>;
  readonly optional?: boolean;
  readonly latest?: Day;
  readonly onChange?: (day: Day | null) => void;
};

export function DayField({
  field,
  label,
  hint,
  optional,
  latest,
  onChange,
}: DayFieldProps): ReactNode {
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
      <DayPicker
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
