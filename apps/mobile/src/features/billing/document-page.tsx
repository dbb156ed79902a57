import type { DocumentView, LineView, PartyView } from "@panetally/services/documents/view";
import { Fragment, type ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Column, Divider, Shares, Split } from "@/components/ui/layout";
import { SumLine } from "@/components/ui/sum-line";
import { Figure, Text } from "@/components/ui/text";
import { textWidth } from "@/theme/typography";

type FactProps = {
  readonly label?: string;
  readonly value: string | null;
  readonly details?: PartyView["details"];
  readonly testID?: string;
};

function Fact({ label, value, details = [], testID }: FactProps): ReactNode {
  return (
    <Column gap={0}>
      {label ? (
        <Text tone="neutral" variant="caption">
          {label}
        </Text>
      ) : null}
      <Text selectable testID={testID}>
        {value}
      </Text>
      {details.length > 0 ? (
        <Text selectable tone="neutral" variant="small">
          {details.join("\n")}
        </Text>
      ) : null}
    </Column>
  );
}

function PricedLine({ line }: { readonly line: LineView }): ReactNode {
  return (
    <Column gap={0}>
      <Fact details={line.sizes} value={line.description} />
      <Split
        end={<Figure>{line.amount}</Figure>}
        least={Math.max(96, textWidth(line.unitPrice.length, "small"))}
      >
        <Figure tone="neutral" variant="small">{`${line.quantity} × ${line.unitPrice}`}</Figure>
      </Split>
    </Column>
  );
}

/** A quote or an invoice as a page to read, with what its PDF says. */
export function DocumentPage({ view }: { readonly view: DocumentView }): ReactNode {
  return (
    <Card>
      {view.from.name ? (
        <>
          <Fact details={view.from.details} value={view.from.name} />
          <Divider />
        </>
      ) : null}
      <Fact details={view.to.details} label={view.toLabel} value={view.to.name} />
      <Shares least={136}>
        {view.dates.map(({ key, label, value }) => (
          <Fact key={key} label={label} testID={`figure-${key}`} value={value} />
        ))}
      </Shares>
      <Divider />
      {view.lines.map((line) => (
        <Fragment key={line.id}>
          <PricedLine line={line} />
          <Divider />
        </Fragment>
      ))}
      <Column gap={4}>
        {view.breakdown.map(({ key, label, value }) => (
          <SumLine key={key} label={label} name={key} value={value} />
        ))}
        <SumLine label={view.total.label} name="total" value={view.total.value} variant="result" />
      </Column>
      {view.remarks.map(({ key, label, value }) => (
        <Fact key={key} label={label} value={value} />
      ))}
    </Card>
  );
}
