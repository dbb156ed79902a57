import type { ReactNode } from "react";

import { Split } from "@/components/ui/layout";
import { Figure, FittedFigure, Text } from "@/components/ui/text";
import type { Ink } from "@/theme/palette";

type SumLineProps = {
  readonly label: string;
  readonly value: string;
  readonly note?: string;
  /** The figure's test id is `figure-<name>`. */
  readonly name?: string;
  readonly variant?: "part" | "result";
  readonly tone?: Ink;
};

/** One line of a sum: a part, or what the parts come to. */
export function SumLine({
  label,
  value,
  note,
  name,
  variant = "part",
  tone,
}: SumLineProps): ReactNode {
  const result = variant === "result";
  const figure = { children: value, testID: name && `figure-${name}`, tone };
  return (
    <Split end={result ? <FittedFigure variant="heading" {...figure} /> : <Figure {...figure} />}>
      <Text tone={result ? "default" : "neutral"} variant={result ? "strong" : "body"}>
        {label}
      </Text>
      {note ? (
        <Text tone="neutral" variant="caption">
          {note}
        </Text>
      ) : null}
    </Split>
  );
}
