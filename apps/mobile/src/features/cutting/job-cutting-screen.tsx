import { listCuttableOpenings } from "@panetally/contracts/cutting/pieces";
import { countPieces } from "@panetally/contracts/cutting/problem";
import { localDay } from "@panetally/contracts/days";
import type { Job } from "@panetally/contracts/jobs/records";
import { listUnplannedNeeds } from "@panetally/contracts/openings/needs";
import {
  jobCutting,
  type JobCutting,
  type JobPlan,
} from "@panetally/persistence/queries/job-cutting";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Rows, Section } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { dotted, Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

import { NewPlanSheet, type PlanRequest } from "./new-plan-sheet";

const STATUS_TONES = { outdated: "warning", unfinished: "info", finished: "success" } as const;

function PlanRow({ plan }: { readonly plan: JobPlan }): ReactNode {
  const { t, format } = useLocalizer();
  const progress = plan.finishedAt === null ? "unfinished" : "finished";
  const status = plan.isOutdated ? "outdated" : progress;
  return (
    <Row
      details={[
        dotted(
          t("cutting.pieceCount", { count: plan.pieceCount }),
          format.day(localDay(new Date(plan.finishedAt ?? plan.createdAt))),
        ),
      ]}
      end={
        <Badge
          label={t(
            status === "outdated" ? "survey.needs.statuses.outdated" : `cutting.statuses.${status}`,
          )}
          tone={STATUS_TONES[status]}
        />
      }
      onPress={() => router.navigate(`/cut-plans/${plan.id}`)}
      testID="cut-plan"
      title={plan.materialName}
      variant="record"
    />
  );
}

type CuttingListsProps = {
  readonly cutting: JobCutting;
  readonly onPlan: (request: PlanRequest) => void;
};

function CuttingLists({ cutting: { needs, plans }, onPlan }: CuttingListsProps): ReactNode {
  const { t } = useLocalizer();

  const openingCount = countPieces(listCuttableOpenings(needs));
  return (
    <>
      <Section title={t("cutting.toPlan")}>
        <Rows>
          {listUnplannedNeeds(needs).map(({ material, pieces }) => (
            <Row
              details={[t("cutting.pieceCount", { count: countPieces(pieces) })]}
              key={material.id}
              onPress={() => onPlan({ subject: "recipes", materialId: material.id })}
              testID="unplanned-material"
              title={material.name}
              variant="record"
            />
          ))}
          {openingCount > 0 ? (
            <Row
              details={[t("cutting.pieceCount", { count: openingCount })]}
              onPress={() => onPlan({ subject: "openings", materialId: null })}
              testID="unplanned-openings"
              title={t("cutting.wholeOpenings")}
              variant="record"
            />
          ) : null}
          <Row
            icon="add"
            onPress={() => onPlan({ subject: "typed", materialId: null })}
            testID="action-typeSizes"
            title={t("cutting.typeSizes")}
            variant="action"
          />
        </Rows>
        {plans.length === 0 ? (
          <Text tone="neutral" variant="small">
            {t("cutting.hint")}
          </Text>
        ) : null}
      </Section>
      {plans.length === 0 ? null : (
        <Section title={t("backup.counted.cutPlan")}>
          <Rows>
            {plans.map((plan) => (
              <PlanRow key={plan.id} plan={plan} />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}

function JobCuttingPage({ job }: { readonly job: Job }): ReactNode {
  const { t } = useLocalizer();
  const queryResult = useQuery(jobCutting, { jobId: job.id });
  const [request, setRequest] = useState<PlanRequest | null>(null);
  const needsOrder = queryResult.data?.plans.some(({ orderCount }) => orderCount > 0);
  return (
    <Screen title={t("cutting.section")}>
      <Text tone="neutral">{job.title}</Text>
      <Loaded queryResult={queryResult}>
        {(cutting) => <CuttingLists cutting={cutting} onPlan={setRequest} />}
      </Loaded>
      {needsOrder ? (
        <Button
          icon="order"
          label={t("orders.orderMaterials")}
          onPress={() => router.navigate(`/more/orders/new?cuttingJobId=${job.id}`)}
          testID="action-orderStock"
        />
      ) : null}
      {request ? <NewPlanSheet job={job} onClose={() => setRequest(null)} {...request} /> : null}
    </Screen>
  );
}

export function JobCuttingScreen(): ReactNode {
  const queryResult = useQuery(jobDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {({ job }) => <JobCuttingPage job={job} />}
    </Found>
  );
}
