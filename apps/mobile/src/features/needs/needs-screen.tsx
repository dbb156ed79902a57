import type { Job } from "@panetally/contracts/jobs/records";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import {
  isCuttableNeed,
  listStockNeeds,
  listUnplannedNeeds,
  type JobNeeds,
} from "@panetally/contracts/openings/needs";
import { describeInvalidCut } from "@panetally/i18n/opening-text";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { Screen } from "@/components/ui/screen";
import { SumLine } from "@/components/ui/sum-line";
import { Text } from "@/components/ui/text";
import { LogNeedsButton } from "@/features/needs/log-needs-button";
import { NeedCard } from "@/features/needs/need-card";
import { OrderGlassButton } from "@/features/orders/order-glass-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

const MAX_INVALID_BANNERS = 3;

type NeedsListProps = { readonly job: Job; readonly needs: JobNeeds };

function NeedsWarnings({ job, needs }: NeedsListProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const outdatedNames = needs.materials
    .filter(({ isOutdated }) => isOutdated)
    .map(({ material }) => material.name);
  return (
    <>
      {needs.invalidPieces.slice(0, MAX_INVALID_BANNERS).map((piece, index) => (
        <Banner
          key={index}
          message={describeInvalidCut(piece, piece.materialName, localizer)}
          onPress={() => router.navigate(`/jobs/${job.id}/survey`)}
          testID="error"
          tone="danger"
        />
      ))}
      {outdatedNames.length > 0 && OPEN_STATUSES.includes(job.status) ? (
        <Banner
          detail={t("survey.needs.outdatedHint", { names: format.list(outdatedNames) })}
          message={t("survey.needs.statuses.outdated")}
          testID="needs-outdated"
          tone="warning"
        />
      ) : null}
    </>
  );
}

function NeedsList({ job, needs }: NeedsListProps): ReactNode {
  const { t, format } = useLocalizer();
  const stockNeeds = listStockNeeds(needs);
  const isBlocked =
    needs.invalidPieces.length > 0 || stockNeeds.some(({ shortage }) => shortage > 0);
  const isPlanningFirst = stockNeeds.some(isCuttableNeed);
  return (
    <Column gap={12}>
      <Text tone="neutral">{job.title}</Text>
      <NeedsWarnings job={job} needs={needs} />
      <SumLine
        label={t("survey.needs.cost")}
        name="expectedCost"
        note={needs.isCostIncomplete ? t("survey.needs.incompleteCost") : undefined}
        value={format.money(needs.cost)}
        variant="result"
      />
      {listUnplannedNeeds(needs).length > 0 ? (
        <Button
          icon="cut"
          label={t("cutting.plan")}
          onPress={() => router.navigate(`/jobs/${job.id}/cutting`)}
          testID="action-planCutting"
          variant={isPlanningFirst ? "filled" : "outline"}
        />
      ) : null}
      {stockNeeds.length > 0 ? (
        <LogNeedsButton
          isBlocked={isBlocked}
          variant={isBlocked || isPlanningFirst ? "outline" : "filled"}
          jobId={job.id}
          stockNeeds={stockNeeds}
        />
      ) : null}
      {OPEN_STATUSES.includes(job.status) ? (
        <OrderGlassButton
          jobId={job.id}
          variant={isBlocked && !isPlanningFirst ? "filled" : "outline"}
        />
      ) : null}
      {needs.materials.map((need) => (
        <NeedCard key={need.material.id} need={need} />
      ))}
    </Column>
  );
}

function NeedsPage({ job }: { readonly job: Job }): ReactNode {
  const { t } = useLocalizer();
  const queryResult = useQuery(jobNeeds, { jobId: job.id });
  return (
    <Screen title={t("survey.needs.title")}>
      <Loaded queryResult={queryResult}>
        {(needs) =>
          needs !== null && needs.materials.length + needs.invalidPieces.length > 0 ? (
            <NeedsList job={job} needs={needs} />
          ) : (
            <EmptyState
              action={{
                label: t("survey.measure"),
                onPress: () => router.navigate(`/jobs/${job.id}/survey`),
                testID: "action-addOpening",
                variant: "filled",
              }}
              icon="stock"
              message={t("survey.needs.emptyHint")}
              title={t("survey.needs.empty")}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function NeedsScreen(): ReactNode {
  const queryResult = useQuery(jobDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {({ job }) => <NeedsPage job={job} />}
    </Found>
  );
}
