import type { Job } from "@panetally/contracts/jobs/records";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import { sumUsageCosts, type NamedUsage } from "@panetally/contracts/stock/usage";
import { cuttingSummary } from "@panetally/persistence/queries/job-cutting";
import { jobUsages } from "@panetally/persistence/queries/usages";
import { useState, type ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { PricedRow } from "@/components/ui/ledger-row";
import { Loaded } from "@/components/ui/loaded";
import { dotted, Row } from "@/components/ui/row";
import { Amount, Text } from "@/components/ui/text";
import { SizeRows } from "@/features/sizes/size-rows";
import { CostNotice } from "@/features/usage/cost-notice";
import { NoCostBanner } from "@/features/usage/no-cost-banner";
import { UsageSheet } from "@/features/usage/usage-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

import { CuttingRow } from "./cutting-row";

type UsageRowProps = { readonly usage: NamedUsage; readonly onPress: () => void };

function UsageRow({ usage, onPress }: UsageRowProps): ReactNode {
  const { t } = useLocalizer();
  const caption = dotted(usage.cutPlanId && t("cutting.title"), usage.note);
  return (
    <PricedRow
      amount={usage}
      each={usage.unitCostAtUse}
      onPress={onPress}
      testID="usage"
      title={usage.name}
    >
      <SizeRows sizes={usage.sizes} />
      {caption ? (
        <Text tone="neutral" variant="caption">
          {caption}
        </Text>
      ) : null}
    </PricedRow>
  );
}

export function JobMaterials({ job }: { readonly job: Job }): ReactNode {
  const { t } = useLocalizer();
  const queryResult = useQuery(jobUsages, { jobId: job.id });
  const [sheet, setSheet] = useState<{ readonly edited: NamedUsage | null }>();
  const cutting = useQuery(cuttingSummary, { jobId: job.id }).data;
  const canCut = cutting?.hasCutMaterial && OPEN_STATUSES.includes(job.status);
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
            {cutting && (canCut || cutting.planCount > 0) ? (
              <CuttingRow jobId={job.id} summary={cutting} />
            ) : null}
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
