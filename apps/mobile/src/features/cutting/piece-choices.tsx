import { listPlanPieces } from "@panetally/contracts/cutting/plans";
import { countPieces } from "@panetally/contracts/cutting/problem";
import type { PieceGroup } from "@panetally/contracts/cutting/selection";
import { describePiece } from "@panetally/i18n/cutting-text";
import type { Localizer } from "@panetally/i18n/localizer";
import type { ReactNode } from "react";

import { GrowingRows } from "@/components/ui/growing-rows";
import { dotted } from "@/components/ui/row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLocalizer } from "@/hooks/use-localizer";

function getGroupTitle({ kind, lists }: PieceGroup, localizer: Localizer): string {
  const [piece] = listPlanPieces(lists);
  if (kind === "opening" && piece) return describePiece(piece, localizer);
  if (kind === "ownJob") return localizer.t("cutting.ownPieces");
  return localizer.format.list(lists.map(({ jobTitle }) => jobTitle));
}

type PieceChoicesProps = {
  readonly groups: ReadonlyArray<PieceGroup>;
  readonly includedGroups: ReadonlyArray<PieceGroup>;
  readonly onToggle: (id: string) => void;
};

export function PieceChoices({ groups, includedGroups, onToggle }: PieceChoicesProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  if (groups.length === 0) return null;
  return (
    <GrowingRows
      initialCount={12}
      items={groups}
      renderRow={(group) => (
        <SwitchRow
          details={[
            format.list(group.lists.map(({ clientName }) => clientName)),
            dotted(
              t("cutting.pieceCount", { count: countPieces(listPlanPieces(group.lists)) }),
              group.kind === "otherOpenings" && t("cutting.wholeOpenings"),
              group.kind === "plan" && t("cutting.alreadyPlanned"),
            ),
          ]}
          key={group.id}
          onChange={() => onToggle(group.id)}
          testID={`include-${group.kind}`}
          title={getGroupTitle(group, localizer)}
          value={includedGroups.includes(group)}
        />
      )}
    />
  );
}
