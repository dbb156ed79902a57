import { Fragment, type ReactElement, type ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";
import type { PagedQueryResult } from "@/hooks/use-paged-query";

type PagedRowsProps<Item> = {
  readonly queryResult: PagedQueryResult<Item>;
  readonly renderRow: (item: Item) => ReactElement;
  /** Rows after the records, such as a total or "Add". */
  readonly children?: ReactNode;
};

/** A card of records inside a longer page, which grows on request. */
export function PagedRows<Item extends { readonly id: string }>({
  queryResult,
  renderRow,
  children,
}: PagedRowsProps<Item>): ReactNode {
  const { t } = useLocalizer();
  return (
    <Loaded queryResult={queryResult}>
      {(items) => (
        <Rows>
          {items.map((item) => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
          {queryResult.hasMore ? (
            <Row
              icon="down"
              onPress={queryResult.loadMore}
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
