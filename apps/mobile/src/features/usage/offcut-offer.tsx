import {
  createTypedPieces,
  listCuttableOpenings,
  listCuttablePieces,
} from "@panetally/contracts/cutting/pieces";
import { listFittingOffcuts } from "@panetally/contracts/cutting/problem";
import type { JobId } from "@panetally/contracts/ids";
import { MAX_LABEL_LENGTH, type Sizes } from "@panetally/contracts/stock/records";
import { type CutMaterial, getSizesUnit } from "@panetally/contracts/stock/whole-stock";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { materialOffcuts } from "@panetally/persistence/queries/offcuts";
import { createCutPlan } from "@panetally/services/cutting/plans";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { SizesSheet } from "@/features/sizes/sizes-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";

type OffcutOfferProps = {
  readonly jobId: JobId;
  readonly material: CutMaterial;
  readonly sizes: Sizes | null;
  /** Read when the offer is taken. It becomes the label of the typed pieces. */
  readonly getNote: () => string;
  /** Called instead of saving a usage. */
  readonly onPlanned: () => void;
  /** Without it, the usage takes no sizes, and the offer asks for its own. */
  readonly onMeasure?: () => void;
};

/** Offers to cut the typed sizes by a plan, which takes an offcut that fits and keeps what is left of it. */
export function OffcutOffer({
  jobId,
  material,
  sizes: usageSizes,
  getNote,
  onPlanned,
  onMeasure,
}: OffcutOfferProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const [ownSizes, setOwnSizes] = useState<Sizes | null>(null);
  const [isMeasuring, setIsMeasuring] = useState(false);
  const sizes = usageSizes ?? ownSizes;
  const { id: materialId, stockSize } = material;
  const { data: offcuts = [], current } = useQuery(materialOffcuts, { materialId });
  const needs = useQuery(jobNeeds, { jobId }).data;
  if (!current || offcuts.length === 0 || needs === undefined) return null;
  if (isMeasuring) {
    return (
      <SizesSheet
        onClose={() => setIsMeasuring(false)}
        onEntered={(entered) => {
          setIsMeasuring(false);
          setOwnSizes(entered);
        }}
        sizes={ownSizes}
        unit={getSizesUnit(material)}
      />
    );
  }
  const startMeasuring = onMeasure ?? (() => setIsMeasuring(true));
  if (sizes === null) {
    return (
      <Banner
        detail={t("cutting.offer.measure")}
        icon="cut"
        message={t("cutting.offcuts.count", { count: offcuts.length })}
        onPress={startMeasuring}
        testID="action-findOffcut"
      />
    );
  }

  const [match] = sizes.rows.flatMap(({ sides }) =>
    listFittingOffcuts(stockSize, offcuts, { sides, measure: sizes.measure })
      .slice(0, 1)
      .map(({ code }) => ({ code, size: format.sides(sides, sizes.measure) })),
  );
  if (match === undefined)
    return (
      <Banner
        icon="cut"
        detail={stockSize.sides.length === 2 ? t("cutting.offcuts.noFitHint") : undefined}
        message={t("cutting.offer.none")}
        onPress={startMeasuring}
        testID="offcut-answer"
      />
    );
  const planCutting = (): void => {
    const neededPieces = [...listCuttablePieces(needs, materialId), ...listCuttableOpenings(needs)];
    const label = getNote().trim().slice(0, MAX_LABEL_LENGTH) || null;
    const pieces = createTypedPieces(sizes, neededPieces, stockSize).map((piece) => ({
      ...piece,
      label: piece.label ?? label,
    }));
    const lists = [{ jobId, pieces }];
    write.run(createCutPlan({ materialId, lists, mergedPlanIds: [] }), {
      onDone: ({ id }) => {
        onPlanned();
        router.navigate(`/cut-plans/${id}`);
      },
    });
  };
  return (
    <Banner
      detail={t("cutting.offer.use")}
      icon="cut"
      message={t("cutting.offcuts.fits", match)}
      onPress={planCutting}
      testID="action-useOffcut"
      tone="success"
    />
  );
}
