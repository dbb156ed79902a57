import type { ReactNode } from "react";

import { Row, type RowProps } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";

export type SheetAction = Pick<RowProps, "title" | "details" | "icon" | "tone"> & {
  readonly testID: string;
  readonly onPress: () => void;
  /** The action replaces the menu with another sheet, so `onClose` is not called. */
  readonly opensSheet?: boolean;
};

type ActionSheetProps = {
  readonly title: string;
  /** An item that is false is left out. */
  readonly actions: ReadonlyArray<SheetAction | false>;
  readonly onClose: () => void;
};

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet onClose={onClose} title={title} variant="rows">
      {actions
        .filter((action) => action !== false)
        .map(({ opensSheet, ...action }) => (
          <Row
            key={action.testID}
            variant="action"
            {...action}
            onPress={() => {
              if (!opensSheet) onClose();
              action.onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
