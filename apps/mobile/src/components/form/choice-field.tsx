import type { ReactNode } from "react";

import { FieldFrame, type Labelled } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { testIdOf, useValue } from "@/components/form/use-field";
import { ChoiceSheet, type Choice } from "@/components/ui/choice-sheet";
import { Segments } from "@/components/ui/segments";

type ChoiceFieldProps<Value> = Labelled & {
  readonly field: Field<Value>;
  readonly choices: ReadonlyArray<Choice<NoInfer<Value>>>;
  readonly onChange?: (value: NoInfer<Value>) => void;
};

export function ChoiceField<Value extends string | number | null>({
  field,
  choices,
  onChange,
  ...labelled
}: ChoiceFieldProps<Value>): ReactNode {
  const value = useValue(field);
  return (
    <PickerField
      field={field}
      shown={choices.find((choice) => choice.value === value)?.label}
      {...labelled}
    >
      {(close) => (
        <ChoiceSheet
          choices={choices}
          onClose={close}
          onPick={(picked) => {
            field.set(picked);
            onChange?.(picked);
          }}
          title={labelled.label}
          value={value}
        />
      )}
    </PickerField>
  );
}

export function SegmentsField<Value extends string | number>({
  field,
  choices,
  onChange,
  ...labelled
}: ChoiceFieldProps<Value>): ReactNode {
  const value = useValue(field);
  return (
    <FieldFrame field={field} {...labelled}>
      <Segments
        choices={choices}
        label={labelled.label}
        onChange={(picked) => {
          field.set(picked);
          onChange?.(picked);
        }}
        testID={testIdOf(field)}
        value={value}
      />
    </FieldFrame>
  );
}
