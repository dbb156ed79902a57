import { listFittingOffcuts } from "@panetally/contracts/cutting/problem";
import type { Offcut } from "@panetally/contracts/cutting/records";
import type { Measure } from "@panetally/contracts/stock/records";
import { type CutMaterial, isCutMaterial } from "@panetally/contracts/stock/whole-stock";
import { describeOffcut } from "@panetally/i18n/cutting-text";
import { materialOffcuts } from "@panetally/persistence/queries/offcuts";
import { type ReactNode, useState } from "react";

import { createFields } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Column } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { NotFound } from "@/components/ui/not-found";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { type MaterialProps, RoutedMaterial } from "@/features/inventory/routed-material";
import { MeasureField, SideFields, useSizeInputs } from "@/features/sizes/side-fields";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

import { OffcutSheet } from "./offcut-sheet";

type SoughtSize = { readonly measure: Measure; readonly sides: ReadonlyArray<string> };

type OffcutListProps = {
  readonly material: CutMaterial;
  readonly offcuts: ReadonlyArray<Offcut>;
  readonly onOpen: (offcut: Offcut) => void;
};

/** All the offcuts, the largest first, or once a size is typed, those that it fits in. */
function OffcutList({ material, offcuts, onOpen }: OffcutListProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const { stockSize } = material;
  const [form] = useState(() =>
    createFields<SoughtSize>(
      { measure: stockSize.measure, sides: stockSize.sides.map(() => "") },
      () => [],
    ),
  );
  const { measure, sides: texts } = useValue(form);
  const inputs = useSizeInputs(form.at("sides"), stockSize.sides.length);
  const sides = texts.flatMap((text) => {
    const typed = numbers.parseSide(text, measure);
    return typed.ok && typed.value !== null && typed.value > 0 ? [typed.value] : [];
  });
  const isSearching = sides.length === texts.length;
  const shown = isSearching
    ? listFittingOffcuts(stockSize, offcuts, { sides, measure })
    : [...offcuts].sort((left, right) => right.quantity - left.quantity);
  return (
    <>
      <Section title={t("cutting.offcuts.find")}>
        <SideFields inputs={inputs} measure={measure} />
        <MeasureField field={form.at("measure")} />
        {isSearching ? (
          <Banner
            message={
              shown[0]
                ? t("cutting.offcuts.fits", {
                    code: shown[0].code,
                    size: format.sides(sides, measure),
                  })
                : t("cutting.offcuts.noFit", { size: format.sides(sides, measure) })
            }
            detail={
              shown.length === 0 && stockSize.sides.length === 2
                ? t("cutting.offcuts.noFitHint")
                : undefined
            }
            testID="offcut-answer"
            tone={shown.length > 0 ? "success" : "warning"}
          />
        ) : null}
      </Section>
      {shown.length === 0 ? null : (
        <GrowingRows
          initialCount={20}
          items={shown}
          renderRow={(offcut) => (
            <Row
              key={offcut.id}
              onPress={() => onOpen(offcut)}
              testID="offcut"
              title={describeOffcut(offcut, localizer)}
              variant="record"
            />
          )}
        />
      )}
    </>
  );
}

function OffcutsPage({ material }: MaterialProps): ReactNode {
  const { t } = useLocalizer();
  const queryResult = useQuery(materialOffcuts, { materialId: material.id });
  const [sheet, setSheet] = useState<{ readonly offcut: Offcut | null }>();
  if (!isCutMaterial(material)) return <NotFound backTo="/inventory" />;
  return (
    <Screen title={t("backup.counted.offcut")}>
      <Column>
        <Text variant="strong">{material.name}</Text>
        <Button
          icon="add"
          label={t("cutting.offcuts.add")}
          onPress={() => setSheet({ offcut: null })}
          testID="add"
        />
      </Column>
      <Loaded queryResult={queryResult}>
        {(offcuts) =>
          offcuts.length === 0 ? (
            <EmptyState
              icon="cut"
              message={t("cutting.offcuts.emptyHint")}
              title={t("cutting.offcuts.empty")}
            />
          ) : (
            <OffcutList
              material={material}
              offcuts={offcuts}
              onOpen={(offcut) => setSheet({ offcut })}
            />
          )
        }
      </Loaded>
      {sheet ? (
        <OffcutSheet
          material={material}
          offcut={sheet.offcut}
          onClose={() => setSheet(undefined)}
        />
      ) : null}
    </Screen>
  );
}

export function OffcutsScreen(): ReactNode {
  return <RoutedMaterial page={OffcutsPage} />;
}
