import { toRecutPiece } from "@panetally/contracts/cutting/pieces";
import { describeOffcut, describePiece } from "@panetally/i18n/cutting-text";
import type { CutPlanDetail } from "@panetally/persistence/queries/cut-plans";
import { createCutPlan } from "@panetally/services/cutting/plans";
import { undoCutPlan } from "@panetally/services/cutting/undo-plan";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Shares } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

type FinishedPlanProps = { readonly detail: CutPlanDetail };

/** A tap on a piece makes a new plan for one more of it. */
function RecutSheet({
  detail: { plan, cutLists },
  onClose,
}: FinishedPlanProps & { readonly onClose: () => void }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const write = useWrite();
  const rows = cutLists.flatMap(({ jobId, jobTitle, pieces }) =>
    pieces.map((piece) => ({ jobId, jobTitle, piece })),
  );
  const planRecut = ({ jobId, piece }: (typeof rows)[number]): void =>
    write.run(
      createCutPlan({
        materialId: plan.materialId,
        lists: [{ jobId, pieces: [toRecutPiece(piece)] }],
        mergedPlanIds: [],
      }),
      {
        onDone: ({ id }) => {
          onClose();
          router.push(`/cut-plans/${id}`);
        },
      },
    );
  return (
    <Sheet onClose={onClose} title={t("cutting.recut")}>
      <Text tone="neutral" variant="small">
        {t("cutting.recutHint")}
      </Text>
      <GrowingRows
        initialCount={20}
        items={[...rows.entries()]}
        renderRow={([index, row]) => (
          <Row
            details={[cutLists.length > 1 && row.jobTitle]}
            key={index}
            onPress={() => planRecut(row)}
            testID="recut-piece"
            title={describePiece(row.piece, localizer)}
          />
        )}
      />
    </Sheet>
  );
}

export function FinishedPlan({ detail }: FinishedPlanProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const write = useWrite();
  const [isRecutting, setIsRecutting] = useState(false);
  const { plan } = detail;
  const askToUndo = (): void =>
    confirm(
      {
        title: t("cutting.undo"),
        message: t("cutting.undoMessage"),
        action: t("cutting.undo"),
        dismiss: t("common.notNow"),
        variant: "danger",
      },
      () => write.run(undoCutPlan(plan)),
    );
  return (
    <>
      {plan.newOffcuts.length > 0 ? (
        <Section title={t("cutting.writeCodes")}>
          <GrowingRows
            initialCount={12}
            items={plan.newOffcuts}
            renderRow={(offcut) => (
              <Row
                key={offcut.id}
                testID="new-offcut"
                title={describeOffcut(offcut, localizer)}
                variant="record"
              />
            )}
          />
        </Section>
      ) : null}
      <Shares gap={8} least={160}>
        <Button
          icon="cut"
          label={t("cutting.recut")}
          onPress={() => setIsRecutting(true)}
          testID="action-recut"
        />
        <Button
          icon="undo"
          label={t("cutting.undo")}
          onPress={askToUndo}
          testID="action-undoCutting"
        />
      </Shares>
      {isRecutting ? <RecutSheet detail={detail} onClose={() => setIsRecutting(false)} /> : null}
    </>
  );
}
