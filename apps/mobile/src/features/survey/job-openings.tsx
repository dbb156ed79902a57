import type { Quote } from "@panetally/contracts/billing/records";
import type { Job } from "@panetally/contracts/jobs/records";
import { OPEN_STATUSES } from "@panetally/contracts/jobs/status";
import { sumOpeningAreas } from "@panetally/contracts/openings/area";
import {
  hasQuotedOpenings,
  isSurveyQuoted,
  type Survey,
} from "@panetally/contracts/openings/quote-lines";
import { jobSurvey } from "@panetally/persistence/queries/openings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Rows, Section } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Loaded } from "@/components/ui/loaded";
import { Press } from "@/components/ui/press";
import { dotted, Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { getQuoteOpeningsRoute } from "@/features/billing/quotes/survey-route";
import { OpeningDrawing } from "@/features/drawings/opening-drawing";
import { NeedsRow } from "@/features/needs/needs-row";
import { OrderGlassButton } from "@/features/orders/order-glass-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { GUTTER } from "@/theme/tokens";

const MAX_THUMBNAILS = 5;

type JobOpeningsProps = { readonly job: Job; readonly quote: Quote | null };

function SurveySummary({
  openings,
  onPress,
}: Pick<Survey, "openings"> & { readonly onPress: () => void }): ReactNode {
  const { t, format } = useLocalizer();
  const { quantity, unit } = sumOpeningAreas(openings);
  return (
    <Press onPress={onPress} style={styles.summary} testID="open-survey">
      <View style={styles.content}>
        <Text variant="strong">
          {dotted(t("survey.count", { count: openings.length }), format.quantityOf(quantity, unit))}
        </Text>
        <View style={styles.thumbnails}>
          {openings.slice(0, MAX_THUMBNAILS).map(({ id, style, width, height }) => (
            <OpeningDrawing key={id} opening={{ style, width, height }} />
          ))}
        </View>
      </View>
      <Icon name="forward" size={16} tone="neutral" />
    </Press>
  );
}

function SurveyRows({
  job,
  quote,
  survey,
}: JobOpeningsProps & { readonly survey: Survey }): ReactNode {
  const { t } = useLocalizer();
  const { openings, products } = survey;
  const lines = quote?.lines ?? [];
  const openSurvey = (): void => router.navigate(`/jobs/${job.id}/survey`);
  const needsQuoting = OPEN_STATUSES.includes(job.status) && !isSurveyQuoted(lines, survey);
  const isOutdated = hasQuotedOpenings(lines);
  return (
    <Rows>
      {openings.length > 0 ? <SurveySummary onPress={openSurvey} openings={openings} /> : null}
      {needsQuoting ? (
        <Row
          details={[isOutdated && t("survey.quoteOutdated")]}
          icon={isOutdated ? "alert" : "quote"}
          onPress={() => router.navigate(getQuoteOpeningsRoute(job.id))}
          testID="action-quoteOpenings"
          title={t(isOutdated ? "survey.updateQuote" : "survey.quote")}
          tone={isOutdated ? "warning" : undefined}
          variant="action"
        />
      ) : null}
      {products.some(({ recipe }) => recipe.length > 0) ? <NeedsRow job={job} /> : null}
      <Row
        icon={openings.length > 0 ? "add" : "sizes"}
        onPress={openSurvey}
        testID="action-addOpening"
        title={t(openings.length > 0 ? "survey.add" : "survey.measure")}
        variant="action"
      />
    </Rows>
  );
}

export function JobOpenings({ job, quote }: JobOpeningsProps): ReactNode {
  const { t } = useLocalizer();
  const queryResult = useQuery(jobSurvey, { jobId: job.id });
  const hasOpenings = (queryResult.data?.openings.length ?? 0) > 0;
  const isJobOpen = OPEN_STATUSES.includes(job.status);
  if (!isJobOpen && !hasOpenings && !queryResult.failed) return null;
  return (
    <Section title={t("survey.openings")}>
      <Loaded queryResult={queryResult}>
        {(survey) => <SurveyRows job={job} quote={quote} survey={survey} />}
      </Loaded>
      {hasOpenings && isJobOpen ? <OrderGlassButton jobId={job.id} /> : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 8 },
  summary: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  thumbnails: { flexDirection: "row", gap: 8 },
});
