import { useEffect, useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";

import { FieldFrame, type Labelled } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { testIdOf, useProblem, useSought } from "@/components/form/use-field";
import { Input, type InputProps } from "@/components/ui/input";

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  lines: { multiline: true },
  code: { autoCapitalize: "characters", autoCorrect: false },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
} as const satisfies Record<string, Partial<InputProps>>;

export type TextFieldProps = Labelled &
  Omit<InputProps, "valueStore" | "invalid"> & {
    readonly field: Field<string>;
    readonly content?: keyof typeof KEYBOARDS;
    readonly below?: ReactNode;
  };

/** Text is checked on blur and on save, never rewritten, which would break composed input. */
export function TextField({
  field,
  label,
  hint,
  content = "text",
  below,
  onBlur,
  onChangeText,
  ...input
}: TextFieldProps): ReactNode {
  const problem = useProblem(field);
  const sought = useSought(field);
  const entry = useRef<TextInput>(null);
  useEffect(() => {
    if (sought) entry.current?.focus();
  }, [sought]);

  return (
    <FieldFrame below={below} field={field} hint={hint} label={label}>
      <Input
        aria-label={label}
        autoComplete="off"
        invalid={problem !== undefined}
        onBlur={() => {
          field.validate();
          onBlur?.();
        }}
        onChangeText={(text) => {
          field.set(text);
          onChangeText?.(text);
        }}
        ref={entry}
        testID={testIdOf(field)}
        valueStore={{ get: field.get, subscribe: field.state.subscribe }}
        {...KEYBOARDS[content]}
        {...input}
      />
    </FieldFrame>
  );
}
