import {
  createContext,
  Fragment,
  use,
  type Context,
  type ReactElement,
  type ReactNode,
} from "react";

import { Divider } from "@/components/ui/layout";

/** Content for `ListSlot`. It bypasses the list's props, so a change does not re-render the list. */
export const ListSlotContext: Context<ReactNode> = createContext<ReactNode>(null);

export function ListSlot(): ReactNode {
  return use(ListSlotContext);
}

type RowRenderer<Row> = { readonly renderRow: (row: Row) => ReactElement };

/** A component, so that `renderRow` is memoized for each row. */
function LeadingRow<Row>({ row, renderRow }: RowRenderer<Row> & { readonly row: Row }): ReactNode {
  return <>{renderRow(row)}</>;
}

type LeadingRowsProps<Row> = RowRenderer<Row> & {
  readonly rows: ReadonlyArray<Row>;
  readonly rowLimit: number;
};

/** The first `rowLimit` of `rows` as plain views. Keyed by index, so that new rows reuse the views. */
export function LeadingRows<Row>({ rows, rowLimit, renderRow }: LeadingRowsProps<Row>): ReactNode {
  return rows.slice(0, rowLimit).map((row, index) => (
    <Fragment key={index}>
      <LeadingRow renderRow={renderRow} row={row} />
      {index < rows.length - 1 ? <Divider /> : null}
    </Fragment>
  ));
}
