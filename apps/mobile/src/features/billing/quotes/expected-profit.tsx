import type { JobId } from "@panetally/contracts/ids";
import { describeInvalidCut } from "@panetally/i18n/opening-text";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { SumLine } from "@/components/ui/sum-line";
import { Text } from "@/components/ui/text";
import type { DocumentValues } from "@/features/billing/editor/document-values";
import { liveTotals, shownAmount } from "@/features/billing/editor/live-totals";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type ExpectedProfitProps = { readonly form: Field<DocumentValues>; readonly jobId: JobId };

/** The quote's price without tax, less what its openings need. It is in the editor alone, and on no page. */
export function ExpectedProfit({ form, jobId }: ExpectedProfitProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const { data: needs } = useQuery(jobNeeds, { jobId });
  const taxable = usePicked(form, (values) => liveTotals(values, numbers)?.taxable);
  if (!needs) return null;
  const [invalidPiece] = needs.invalidPieces;
  if (invalidPiece !== undefined)
    return (
      <Banner
        message={describeInvalidCut(invalidPiece, invalidPiece.materialName, localizer)}
        testID="error"
        tone="danger"
      />
    );
  if (needs.cost === 0) return null;

  const profit = taxable === undefined ? undefined : taxable - needs.cost;
  return (
    <Card testID="expected-profit">
      <Column gap={4}>
        <Text tone="neutral" variant="caption">
          {t("survey.needs.private")}
        </Text>
        <SumLine
          label={t("survey.needs.cost")}
          name="expectedCost"
          note={needs.isCostIncomplete ? t("survey.needs.incompleteCost") : undefined}
          value={format.money(needs.cost)}
        />
        <SumLine
          label={t("survey.needs.profit")}
          name="expectedProfit"
          tone={profit !== undefined && profit < 0 ? "danger" : undefined}
          value={shownAmount(profit, localizer)}
        />
      </Column>
    </Card>
  );
}
