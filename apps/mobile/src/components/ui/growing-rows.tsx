import { useState, type ReactElement, type ReactNode } from "react";

import { useLocalizer } from "@/hooks/use-localizer";

import { Rows } from "./card";
import { Row } from "./row";
import { Figure } from "./text";

type GrowingRowsProps<Item> = {
  readonly items: ReadonlyArray<Item>;
  /** How many rows show at first. */
  readonly initialCount: number;
  /** Returns an element with a key. */
  readonly renderRow: (item: Item) => ReactElement;
};

const ROWS_PER_TAP = 50;

/** A card of rows that are already loaded, but may be too many to draw at once. */
export function GrowingRows<Item>({
  items,
  initialCount,
  renderRow,
}: GrowingRowsProps<Item>): ReactNode {
  const { t, format } = useLocalizer();
  const [shownCount, setShownCount] = useState(initialCount);
  return (
    <Rows>
      {items.slice(0, shownCount).map((item) => renderRow(item))}
      {items.length > shownCount ? (
        <Row
          end={<Figure tone="neutral">{format.count(items.length - shownCount)}</Figure>}
          icon="down"
          onPress={() => setShownCount(shownCount + ROWS_PER_TAP)}
          testID="action-showMore"
          title={t("common.showMore")}
          variant="action"
        />
      ) : null}
    </Rows>
  );
}
