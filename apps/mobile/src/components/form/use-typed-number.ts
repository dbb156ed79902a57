import type { NumberKind } from "@panetally/i18n/typed-numbers";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { useLocalizer } from "@/hooks/use-localizer";

/** A field's number as it is typed, for a preview: 0 while it is blank or cannot be read. */
export function useTypedNumber(field: Field<string>, kind: NumberKind): number {
  const typed = useLocalizer().numbers.parse(useValue(field), kind);
  return typed.ok ? Math.max(typed.value ?? 0, 0) : 0;
}
