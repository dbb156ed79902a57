import { NewCutPlan } from "@panetally/contracts/cutting/inputs";
import {
  createSelection,
  listPieceGroups,
  type PlanSubject,
} from "@panetally/contracts/cutting/selection";
import type { MaterialId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Sizes } from "@panetally/contracts/stock/records";
import { getSizesUnit, isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import { describeUncuttable } from "@panetally/i18n/cutting-text";
import { planChoices } from "@panetally/persistence/queries/plan-choices";
import { materialDetail } from "@panetally/persistence/queries/stock";
import { createCutPlan } from "@panetally/services/cutting/plans";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { useForm } from "@/components/form/use-form";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { StockSizeSheet } from "@/features/inventory/stock-size-sheet";
import { SizeRows } from "@/features/sizes/size-rows";
import { SizesSheet } from "@/features/sizes/sizes-sheet";
import { MaterialField } from "@/features/usage/material-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useToggledIds } from "@/hooks/use-toggled-ids";

import { PieceChoices } from "./piece-choices";

export type PlanRequest = {
  readonly subject: PlanSubject;
  /** With null, the sheet asks for one. */
  readonly materialId: MaterialId | null;
};

type NewPlanSheetProps = PlanRequest & { readonly job: Job; readonly onClose: () => void };

export function NewPlanSheet({
  job,
  subject,
  materialId: givenId,
  onClose,
}: NewPlanSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [materialId, setMaterialId] = useState(givenId);
  const [typedSizes, setTypedSizes] = useState<Sizes | null>(null);
  const [toggledIds, toggleGroup] = useToggledIds<string>();
  const [openSheet, setOpenSheet] = useState<"stockSize" | "sizes" | null>(null);
  const { data: detail } = useQuery(materialDetail, { id: materialId ?? "" });
  const { data: choices, current } = useQuery(planChoices, {
    jobId: job.id,
    materialId: materialId ?? "",
    subject,
  });
  const picked = detail?.id === materialId ? detail : null;
  const material = picked && isCutMaterial(picked) ? picked : null;

  const groups =
    material && choices && current ? listPieceGroups(job, material, choices, subject) : [];
  const includedGroups = groups.filter(
    ({ id, isDefault }) => isDefault !== toggledIds.includes(id),
  );
  const selection =
    material &&
    createSelection({
      jobId: job.id,
      material,
      offcuts: choices?.offcuts ?? [],
      includedGroups,
      excludedGroups: groups.filter((group) => !includedGroups.includes(group)),
      typedSizes,
    });
  const form = useForm({
    initial: { materialId: givenId, typedSizes },
    schema: NewCutPlan,
    toInput: () => selection?.input ?? { materialId, lists: [], mergedPlanIds: [] },
    save: createCutPlan,
    onSaved: ({ id }) => {
      onClose();
      router.navigate(`/cut-plans/${id}`);
    },
  });
  const isOwn = ({ kind }: (typeof groups)[number]) => kind === "ownJob" || kind === "opening";
  const otherGroups = groups.filter((group) => !isOwn(group));

  return (
    <>
      <FormSheet
        form={form}
        onClose={onClose}
        saveLabel={
          selection?.pieceCount
            ? t("cutting.planPieces", { count: selection.pieceCount })
            : t("cutting.plan")
        }
        title={givenId === null ? t("cutting.plan") : (picked?.name ?? t("cutting.plan"))}
      >
        {givenId === null ? (
          <MaterialField
            field={form.at("materialId")}
            name={picked?.name}
            onPick={({ id }) => {
              form.at("materialId").set(id);
              setMaterialId(id);
              setTypedSizes(null);
            }}
          />
        ) : null}
        {picked && !material ? (
          <Banner
            detail={t("cutting.stockSize.hint")}
            message={t("cutting.errors.noStockSize")}
            onPress={() => setOpenSheet("stockSize")}
            testID="action-stockSize"
            tone="info"
          />
        ) : null}
        <PieceChoices
          groups={groups.filter(isOwn)}
          includedGroups={includedGroups}
          onToggle={toggleGroup}
        />
        <SizeRows sizes={typedSizes} />
        {material ? (
          <Button
            icon="sizes"
            label={t("cutting.typeSizes")}
            onPress={() => setOpenSheet("sizes")}
            testID="action-sizes"
          />
        ) : null}
        {otherGroups.length > 0 ? (
          <Section title={t("cutting.together")}>
            <PieceChoices
              groups={otherGroups}
              includedGroups={includedGroups}
              onToggle={toggleGroup}
            />
            <Text tone="neutral" variant="caption">
              {t("cutting.togetherHint")}
            </Text>
          </Section>
        ) : null}
        {selection?.uncuttablePieces.length ? (
          <Banner
            detail={t("cutting.leftOut")}
            message={describeUncuttable(selection.uncuttablePieces, localizer)}
            onPress={() => setOpenSheet("stockSize")}
            testID="uncuttable-pieces"
            tone="warning"
          />
        ) : null}
      </FormSheet>
      {picked && openSheet === "stockSize" ? (
        <StockSizeSheet material={picked} onClose={() => setOpenSheet(null)} />
      ) : null}
      {material && openSheet === "sizes" ? (
        <SizesSheet
          onClose={() => setOpenSheet(null)}
          onEntered={(sizes) => {
            setOpenSheet(null);
            setTypedSizes(sizes);
            form.at("typedSizes").set(sizes);
          }}
          sizes={typedSizes}
          unit={getSizesUnit(material)}
        />
      ) : null}
    </>
  );
}
