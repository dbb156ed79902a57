import { suggestVisitKind } from "@panetally/contracts/visits/kinds";
import type { Visit } from "@panetally/contracts/visits/records";
import { formatVisitTiming } from "@panetally/i18n/visit-text";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import { jobVisits } from "@panetally/persistence/queries/visits";
import { useState, type ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useToday } from "@/hooks/use-today";

import { VisitMenu } from "./visit-menu";
import { VisitSheet } from "./visit-sheet";

export function JobVisits({
  detail: { job, client, stage },
}: {
  readonly detail: JobDetail;
}): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const queryResult = useQuery(jobVisits, { jobId: job.id });
  const [isAdding, setIsAdding] = useState(false);
  const [openVisit, setOpenVisit] = useState<Visit | null>(null);
  const canAdd = job.status !== "cancelled";
  if (!canAdd && !queryResult.data?.length) return null;

  return (
    <Section title={t("visits.title")}>
      <Loaded queryResult={queryResult}>
        {(visits) => (
          <Rows>
            {visits.map((visit) => (
              <Row
                details={[formatVisitTiming(visit, localizer), visit.note]}
                icon={visit.reminder === null ? "calendar" : "bell"}
                key={visit.id}
                onPress={() => setOpenVisit(visit)}
                testID="visit"
                title={t(`visits.kinds.${visit.kind}`)}
              />
            ))}
            {canAdd ? (
              <Row
                icon="add"
                onPress={() => setIsAdding(true)}
                testID="action-addVisit"
                title={t("visits.add")}
                variant="action"
              />
            ) : null}
          </Rows>
        )}
      </Loaded>
      {isAdding ? (
        <VisitSheet
          job={job}
          onClose={() => setIsAdding(false)}
          visit={{ kind: suggestVisitKind({ ...job, stage }), firstDay: today }}
        />
      ) : null}
      {openVisit ? (
        <VisitMenu client={client} job={job} onClose={() => setOpenVisit(null)} visit={openVisit} />
      ) : null}
    </Section>
  );
}
