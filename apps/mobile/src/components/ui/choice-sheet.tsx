import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Row, type RowProps } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";

export type Choice<Value> = {
  readonly value: Value;
  readonly label: string;
};

type OptionProps = Pick<RowProps, "title" | "details" | "end" | "onPress"> & {
  readonly value: string | number | null;
  readonly chosen: boolean;
};

export function Option({ value, chosen, ...row }: OptionProps): ReactNode {
  return (
    <Row
      aria-checked={chosen}
      mark={chosen ? <Icon name="tick" /> : null}
      role="radio"
      testID={`option-${value ?? "none"}`}
      variant={chosen ? "record" : "plain"}
      {...row}
    />
  );
}

type ChoiceSheetProps<Value> = {
  readonly title: string;
  readonly choices: ReadonlyArray<Choice<Value>>;
  readonly value: Value | null;
  readonly onPick: (value: Value) => void;
  readonly onClose: () => void;
};

export function ChoiceSheet<Value extends string | number | null>({
  title,
  choices,
  value,
  onPick,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet onClose={onClose} title={title} variant="rows">
      <View aria-label={title} role="radiogroup">
        {choices.map((choice) => (
          <Option
            chosen={choice.value === value}
            key={String(choice.value)}
            onPress={() => {
              onClose();
              onPick(choice.value);
            }}
            title={choice.label}
            value={choice.value}
          />
        ))}
      </View>
    </Sheet>
  );
}
