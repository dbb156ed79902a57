import type { ReactNode } from "react";

import { TextField, type TextFieldProps } from "@/components/form/text-field";
import { useProblem } from "@/components/form/use-field";
import type { TypedKind } from "@/components/form/use-form";
import { Chip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

type NumberFieldProps = Omit<TextFieldProps, "content" | "below"> & {
  readonly kind: TypedKind;
  /** Shown inside the field. Money and percentages have their own. */
  readonly unit?: string;
};

/** Text that could be two numbers is not guessed at: each reading is offered for a tap. */
export function Readings({ field, kind }: Pick<NumberFieldProps, "field" | "kind">): ReactNode {
  const { numbers } = useLocalizer();
  const readings = useProblem(field)?.readings ?? [];
  const texts = readings.map((reading) =>
    typeof kind === "string"
      ? numbers.toField(reading, kind)
      : numbers.sideToField(reading, kind.side),
  );
  if (texts.length === 0) return null;
  return (
    <Inline>
      {texts.map((text) => (
        <Chip key={text} label={text} onPress={() => field.set(text)} testID="reading" />
      ))}
    </Inline>
  );
}

export function NumberField({ kind, unit, ...props }: NumberFieldProps): ReactNode {
  const { numbers, currency } = useLocalizer();
  const sign = unit ?? (kind === "money" ? currency.symbol : kind === "percent" && "%");
  return (
    <TextField
      below={<Readings field={props.field} kind={kind} />}
      end={
        sign ? (
          <Text aria-hidden tone="neutral" variant="small">
            {sign}
          </Text>
        ) : null
      }
      inputMode={typeof kind === "string" && numbers.decimals(kind) === 0 ? "numeric" : "decimal"}
      selectTextOnFocus
      {...props}
    />
  );
}
