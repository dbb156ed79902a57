import { useState, type ReactNode } from "react";

import { FieldFrame, type Labelled } from "@/components/form/field-frame";
import { testIdOf, useProblem, type FieldPlace } from "@/components/form/use-field";
import { PickerButton, type PickerButtonProps } from "@/components/ui/picker-button";

type PickerFieldProps = Labelled &
  Pick<PickerButtonProps, "shown" | "placeholder" | "disabled"> & {
    readonly field: FieldPlace;
    readonly onClear?: () => void;
    /** The sheet, drawn while the picker is open. */
    readonly children: (close: () => void) => ReactNode;
  };

export function PickerField({
  field,
  label,
  hint,
  onClear,
  children,
  ...button
}: PickerFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const invalid = useProblem(field) !== undefined;
  return (
    <FieldFrame field={field} hint={hint} label={label} onClear={onClear}>
      <PickerButton
        invalid={invalid}
        label={label}
        onPress={() => setOpen(true)}
        testID={testIdOf(field)}
        {...button}
      />
      {open ? children(() => setOpen(false)) : null}
    </FieldFrame>
  );
}
