import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { Chip } from "@/components/ui/chip";
import type { Choice } from "@/components/ui/choice-sheet";
import { Inline } from "@/components/ui/layout";

type SuggestionsProps = {
  readonly field: Field<string>;
  readonly choices: ReadonlyArray<Choice<string>>;
};

/** Chips that each fill `field` with their value. */
export function Suggestions({ field, choices }: SuggestionsProps): ReactNode {
  if (choices.length === 0) return null;
  return (
    <Inline>
      {choices.map(({ label, value }) => (
        <Chip key={label} label={label} onPress={() => field.set(value)} testID="suggestion" />
      ))}
    </Inline>
  );
}
