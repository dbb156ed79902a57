import type { JobId } from "@panetally/contracts/ids";
import type { JobNeeds } from "@panetally/contracts/openings/needs";
import type { QuotedLine } from "@panetally/contracts/openings/quote-choices";
import { describeInvalidCut } from "@panetally/i18n/opening-text";
import { quotedNeeds } from "@panetally/persistence/queries/needs";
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

function ProfitCard({
  form,
  needs,
}: Pick<ExpectedProfitProps, "form"> & { readonly needs: JobNeeds }): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;

  const taxable = usePicked(form, (values) => liveTotals(values, numbers)?.taxable);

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

/** The quote's price without tax, less what its openings need. It is in the editor alone, and on no page. */
export function ExpectedProfit({ form, jobId }: ExpectedProfitProps): ReactNode {
  // As a string, so that typing a price or a description reads nothing again.
  const linesJson = usePicked(form.at("lines"), (lines) =>
    JSON.stringify(
      lines.filter(({ sizes }) => sizes !== null).map(({ sizes, option }) => ({ sizes, option })),
    ),
  );
  const lines: ReadonlyArray<QuotedLine> = JSON.parse(linesJson);
  const { data: needs } = useQuery(quotedNeeds, { jobId, lines });
  return needs ? <ProfitCard form={form} needs={needs} /> : null;
}
