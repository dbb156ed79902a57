import type { Money } from "@panetally/contracts/numbers";
import type { ReactNode } from "react";

import { Row, type RowProps } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import type { Ink } from "@/theme/palette";

type AmountRowProps = Pick<RowProps, "title" | "details" | "onPress"> & {
  /** The figure's test id is `figure-<name>`. */
  readonly name: string;
  readonly amount: Money;
  readonly isTotal?: boolean;
  readonly tone?: Ink;
};

export function AmountRow({ name, amount, isTotal, tone, ...row }: AmountRowProps): ReactNode {
  return (
    <Row
      end={
        <Amount
          testID={`figure-${name}`}
          tone={tone}
          value={amount}
          variant={isTotal ? "strong" : "body"}
        />
      }
      variant={isTotal ? "record" : "plain"}
      {...row}
    />
  );
}
