import type { PartyView } from "@panetally/services/documents/page-view";
import { formatSizeView } from "@panetally/services/documents/size-views";
import type { DocumentView, LineView } from "@panetally/services/documents/view";
import { Fragment, type ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Column, Divider, Shares, Split } from "@/components/ui/layout";
import { Figure, Text } from "@/components/ui/text";
import { SumRows } from "@/features/billing/sum-rows";
import { useLocalizer } from "@/hooks/use-localizer";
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
      <Fact
        details={[line.code, ...line.sizes.map(formatSizeView), line.tax].filter(
          (detail) => detail !== null,
        )}
        value={line.description}
      />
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
  const { t, format } = useLocalizer();
  const signature = view.signOff?.signature;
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
        {[...view.facts, ...(view.references ?? [])].map(({ key, label, value }) => (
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
        <SumRows rows={[...view.breakdown, view.total, ...view.afterTotal]} />
      </Column>
      {view.options.length > 0 ? (
        <Column gap={12} testID="options">
          <Divider />
          <Text tone="neutral" variant="label">
            {t("document.options")}
          </Text>
          {view.options.map((line) => (
            <PricedLine key={line.id} line={line} />
          ))}
        </Column>
      ) : null}
      {view.remarks.map(({ key, label, value }) => (
        <Fact key={key} label={label} value={value} />
      ))}
      {signature ? (
        <Fact
          label={view.signOff?.heading}
          testID="signed-by"
          value={t("document.signedBy", { name: signature.name, date: format.day(signature.day) })}
        />
      ) : null}
    </Card>
  );
}
