import type { Line } from "@panetally/contracts/billing/records";
import { formatSizeView, listSizeViews } from "@panetally/services/documents/size-views";
import type { ReactNode } from "react";

import { Figure } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

const MAX_SHOWN_ROWS = 12;

type SizeRowsProps = Pick<Line, "sizes"> & {
  /** With a unit, each row also has the size that is charged. */
  readonly chargedUnit?: string | null;
};

export function SizeRows({ sizes, chargedUnit = null }: SizeRowsProps): ReactNode {
  const localizer = useLocalizer();
  if (sizes === null) return null;
  const shownSizes = { ...sizes, rows: sizes.rows.slice(0, MAX_SHOWN_ROWS) };
  const hiddenCount = sizes.rows.length - shownSizes.rows.length;
  const texts = listSizeViews(shownSizes, chargedUnit, localizer).map(formatSizeView);
  if (hiddenCount > 0)
    texts.push(localizer.t("survey.sizes.more", { number: localizer.format.count(hiddenCount) }));
  return (
    <Figure testID="sizes" tone="neutral" variant="caption">
      {texts.join("\n")}
    </Figure>
  );
}
