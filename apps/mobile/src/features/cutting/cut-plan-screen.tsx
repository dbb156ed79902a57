import { countPieces } from "@panetally/contracts/cutting/problem";
import { calculateUsageCost } from "@panetally/contracts/stock/value";
import { cutPlanDetail, type CutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { loadCutPlanPage } from "@panetally/services/cutting/plan-page";
import { deleteCutPlan } from "@panetally/services/cutting/plans";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Column, Inline } from "@/components/ui/layout";
import { Found } from "@/components/ui/not-found";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Amount, Text } from "@/components/ui/text";
import { useRecordDeletion } from "@/components/ui/use-record-deletion";
import { useSharePdf } from "@/features/billing/use-share-pdf";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

import { FinishedPlan } from "./finished-plan";
import { PlanActions } from "./plan-actions";
import { PlanFigures } from "./plan-figures";
import { PlanLayouts } from "./plan-layouts";
import { usePlanSearch } from "./use-plan-search";

type PlanProps = { readonly detail: CutPlanDetail };

/** Once the plan is finished, each job shows the share that it bears. */
function JobRows({ detail: { cutLists, usages, material } }: PlanProps): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <Rows>
      {cutLists.map(({ jobId, jobTitle, pieces }) => {
        const usage = usages.find((each) => each.jobId === jobId);
        return (
          <Row
            details={[
              t("cutting.pieceCount", { count: countPieces(pieces) }),
              usage &&
                t("common.labelled", {
                  label: t("cutting.uses"),
                  value: format.quantityOf(usage.quantity, material.unit),
                }),
            ]}
            end={usage && <Amount value={calculateUsageCost(usage)} />}

            key={jobId}
            onPress={() => router.navigate(`/jobs/${jobId}`)}
            testID="plan-job"
            title={jobTitle}
          />
        );
      })}
    </Rows>
  );
}

function CutPlanPage({ detail }: PlanProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { material, cutLists, defect, isOutdated, supply } = detail;
  const controls = usePlanSearch(detail);
  const plan = { ...detail.plan, layouts: controls.layouts };
  const isFinished = plan.finishedAt !== null;
  const isSettled = controls.runningSearch === null && defect === null;
  const pdf = useSharePdf();
  const sharePlan = (): void => pdf.share({ loadPage: () => loadCutPlanPage(plan.id, localizer) });
  const askToShare = (): void =>
    confirm(
      {
        title: t("survey.needs.statuses.outdated"),
        message: t("cutting.outdatedHint"),
        action: t("cutting.print"),
      },
      sharePlan,
    );
  const askToDelete = useRecordDeletion({
    id: plan.id,
    title: t("cutting.deleteTitle"),
    message: t("cutting.deleteMessage"),
    action: deleteCutPlan(plan),
    done: t("cutting.deleted"),
    listRoute: cutLists[0] ? `/jobs/${cutLists[0].jobId}/cutting` : "/jobs",
  });
  return (
    <Screen
      actions={
        <>
          <IconButton
            disabled={!isSettled}
            icon="share"
            label={t("cutting.print")}
            onPress={isOutdated ? askToShare : sharePlan}
            testID="action-sharePdf"
          />
          {isFinished ? null : (
            <IconButton
              icon="delete"
              label={t("common.delete")}
              onPress={askToDelete}
              testID="action-delete"
            />
          )}
        </>
      }
      title={t("cutting.title")}
    >
      <Column gap={12}>
        <Inline>
          <Text aria-level={2} role="heading" style={styles.name} variant="title">
            {material.name}
          </Text>
          {isFinished ? (
            <Badge label={t("cutting.statuses.finished")} testID="plan-finished" tone="success" />
          ) : null}
        </Inline>
        {isOutdated ? (
          <Banner
            detail={t("cutting.outdatedHint")}
            message={t("survey.needs.statuses.outdated")}
            testID="plan-outdated"
            tone="warning"
          />
        ) : null}
        <JobRows detail={detail} />
        <PlanFigures plan={plan} supply={isSettled ? supply : null} />
        {isFinished ? null : <PlanActions controls={controls} detail={detail} />}
      </Column>
      {isFinished && material.stockSize ? <FinishedPlan detail={detail} /> : null}
      <PlanLayouts
        cutLists={cutLists}
        plan={plan}
        showsCuts={!isFinished && controls.runningSearch === null}
      />
      {pdf.overlays}
    </Screen>
  );
}

export function CutPlanScreen(): ReactNode {
  const queryResult = useQuery(cutPlanDetail, { id: useRouteId() });
  return (
    <Found backTo="/jobs" queryResult={queryResult}>
      {(detail) => <CutPlanPage detail={detail} key={detail.plan.id} />}
    </Found>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: "100%" } });
