import type { NumberFields } from "@panetally/i18n/number-fields";
import type { NumberKind } from "@panetally/i18n/typed-numbers";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { useLocalizer } from "@/hooks/use-localizer";

/** Returns 0 if `text` is blank, negative or cannot be read. */
export function parseOrZero(text: string, kind: NumberKind, numbers: NumberFields): number {
  const parsed = numbers.parse(text, kind);
  return parsed.ok ? Math.max(parsed.value ?? 0, 0) : 0;
}

/** A field's number as it is typed, for a preview. */
export function useTypedNumber(field: Field<string>, kind: NumberKind): number {
  return parseOrZero(useValue(field), kind, useLocalizer().numbers);
}
