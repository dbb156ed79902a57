import { Fragment, type ReactElement, type ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";
import type { PagedReading } from "@/hooks/use-paged-read";

type PagedRowsProps<Item> = {
  readonly reading: PagedReading<Item>;
  readonly renderRow: (item: Item) => ReactElement;
  /** Rows after the records, such as a total or "Add". */
  readonly children?: ReactNode;
};

/** A card of records inside a longer page, which grows on request. */
export function PagedRows<Item extends { readonly id: string }>({
  reading,
  renderRow,
  children,
}: PagedRowsProps<Item>): ReactNode {
  const { t } = useLocalizer();
  return (
    <Loaded reading={reading}>
      {(items) => (
        <Rows>
          {items.map((item) => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
          {reading.hasMore ? (
            <Row
              icon="down"
              onPress={reading.loadMore}
              title={t("common.showMore")}
              variant="action"
            />
          ) : null}
          {children}
        </Rows>
      )}
    </Loaded>
  );
}
