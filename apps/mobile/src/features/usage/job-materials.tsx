import { sumUsageCosts, type NamedUsage } from "@panetally/contracts/stock/usage";
import { jobUsages } from "@panetally/persistence/queries/usages";
import { useState, type ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { PricedRow } from "@/components/ui/ledger-row";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { Amount, Text } from "@/components/ui/text";
import { SizeRows } from "@/features/sizes/size-rows";
import { CostNotice, type CostedJob } from "@/features/usage/cost-notice";
import { NoCostBanner } from "@/features/usage/no-cost-banner";
import { UsageSheet } from "@/features/usage/usage-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type UsageRowProps = { readonly usage: NamedUsage; readonly onPress: () => void };

function UsageRow({ usage, onPress }: UsageRowProps): ReactNode {
  return (
    <PricedRow
      amount={usage}
      each={usage.unitCostAtUse}
      onPress={onPress}
      testID="usage"
      title={usage.name}
    >
      <SizeRows sizes={usage.sizes} />
      {usage.note ? (
        <Text tone="neutral" variant="caption">
          {usage.note}
        </Text>
      ) : null}
    </PricedRow>
  );
}

export function JobMaterials({ job }: { readonly job: CostedJob }): ReactNode {
  const { t } = useLocalizer();
  const queryResult = useQuery(jobUsages, { jobId: job.id });
  const [sheet, setSheet] = useState<{ readonly edited: NamedUsage | null }>();
  const total = sumUsageCosts(queryResult.data ?? []);
  return (
    <Section title={t("inventory.usage.section")}>
      <Loaded queryResult={queryResult}>
        {(usages) => (
          <Rows>
            {usages.map((usage) => (
              <UsageRow key={usage.id} onPress={() => setSheet({ edited: usage })} usage={usage} />
            ))}
            {usages.length > 0 ? (
              <Row
                end={<Amount testID="figure-materialsTotal" value={total} variant="strong" />}
                title={t("common.total")}
              />
            ) : null}
            <Row
              icon="add"
              onPress={() => setSheet({ edited: null })}
              testID="action-addUsage"
              title={t("inventory.usage.add")}
              variant="action"
            />
          </Rows>
        )}
      </Loaded>
      {queryResult.data?.map((usage) => (
        <NoCostBanner key={usage.id} usage={usage} />
      ))}
      <CostNotice job={job} materialsTotal={total} />
      {sheet ? (
        <UsageSheet edited={sheet.edited} jobId={job.id} onClose={() => setSheet(undefined)} />
      ) : null}
    </Section>
  );
}
