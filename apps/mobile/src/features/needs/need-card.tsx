import { listCutRows } from "@panetally/contracts/openings/cut-list";
import type { MaterialNeed } from "@panetally/contracts/openings/needs";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column, Divider, Split } from "@/components/ui/layout";
import { dotted } from "@/components/ui/row";
import { SumLine } from "@/components/ui/sum-line";
import { Amount, Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

const INITIAL_CUT_ROWS = 8;

function CutList({ pieces }: Pick<MaterialNeed, "pieces">): ReactNode {
  const { t, format } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = listCutRows(pieces);
  const shownRows = isExpanded ? rows : rows.slice(0, INITIAL_CUT_ROWS);
  return (
    <>
      <Divider />
      <Figure testID="sizes" variant="small">
        {shownRows.map((row) => dotted(format.sizeRow(row, row.measure), row.partName)).join("\n")}
      </Figure>
      {shownRows.length < rows.length ? (
        <Button
          label={t("common.showMore")}
          onPress={() => setIsExpanded(true)}
          testID="action-showMore"
          variant="plain"
        />
      ) : null}
    </>
  );
}

export function NeedCard({ need }: { readonly need: MaterialNeed }): ReactNode {
  const { t, format } = useLocalizer();
  const { material, totalQuantity, loggedQuantity, remainingQuantity, shortage, isMadeToSize } =
    need;
  const { plannedQuantity, unplannedQuantity } = need;
  const orderedQuantity = totalQuantity - plannedQuantity - unplannedQuantity;
  const comesFromStock = remainingQuantity > 0 && !isMadeToSize;
  const figures = [
    { name: "needed", quantity: totalQuantity, isShown: true },
    { name: "logged", quantity: loggedQuantity, isShown: loggedQuantity > 0 },
    { name: "planned", quantity: plannedQuantity, isShown: plannedQuantity > 0 },
    { name: "ordered", quantity: orderedQuantity, isShown: orderedQuantity > 0 },
    {
      name: "toOrder",
      quantity: remainingQuantity,
      isShown: isMadeToSize && remainingQuantity > 0,
    },
    { name: "stock", quantity: material.quantity, isShown: comesFromStock },
    { name: "shortage", quantity: shortage, isShown: shortage > 0 },
  ] as const;
  return (
    <Card testID="need">
      <Split end={<Amount testID="figure-needCost" value={need.cost} />}>
        <Text variant="strong">{material.name}</Text>
      </Split>
      <Column gap={4}>
        {figures
          .filter(({ isShown }) => isShown)
          .map(({ name, quantity }) => (
            <SumLine
              key={name}
              label={t(`survey.needs.figures.${name}`)}
              name={name}
              tone={name === "shortage" ? "warning" : undefined}
              value={format.quantityOf(quantity, material.unit)}
            />
          ))}
      </Column>
      {need.pieces.length > 0 ? <CutList pieces={need.pieces} /> : null}
    </Card>
  );
}
