import type { ReactNode } from "react";

import type { Labelled } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { testIdOf, useValue } from "@/components/form/use-field";
import { Rows } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";

export function SwitchField({
  field,
  label,
  hint,
}: Labelled & { readonly field: Field<boolean> }): ReactNode {
  const value = useValue(field);
  return (
    <Rows>
      <SwitchRow
        details={[hint]}
        onChange={(isOn) => field.set(isOn)}
        testID={testIdOf(field)}
        title={label}
        value={value}
      />
    </Rows>
  );
}
