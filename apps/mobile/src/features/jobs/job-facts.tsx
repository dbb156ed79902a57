import { getSiteAddress } from "@panetally/contracts/jobs/site";
import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import { setJobStatus } from "@panetally/services/jobs/set-job-status";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { Column } from "@/components/ui/layout";
import { dotted, Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { ContactActions } from "@/features/contact/contact-actions";
import { JobBadge } from "@/features/job-form/job-badge";
import { statusChoices } from "@/features/job-form/job-choices";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

/** What the job is, for whom, where and when. */
export function JobFacts({ job, client }: Pick<JobDetail, "job" | "client">): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const address = getSiteAddress(job, client);
  const [choosing, setChoosing] = useState(false);
  return (
    <Column gap={12}>
      <Column gap={0}>
        <Text selectable variant="title">
          {job.title}
        </Text>
        <Text tone="neutral">
          {dotted(t(`jobs.types.${job.type}`), job.scheduledDate && format.day(job.scheduledDate))}
        </Text>
      </Column>
      <Rows>
        <Row
          icon="client"
          onPress={() => router.navigate(`/clients/${client.id}`)}
          testID="open-client"
          title={client.name}
        />
        {job.siteAddress ? <Row icon="place" title={job.siteAddress} /> : null}
        {(client.phone ?? client.email ?? address) ? (
          <ContactActions address={address} client={client} />
        ) : null}
        <Row
          end={<JobBadge status={job.status} />}
          icon="clock"
          onPress={() => setChoosing(true)}
          testID="field-status"
          title={t("jobs.status")}
        />
      </Rows>
      {choosing ? (
        <ChoiceSheet
          choices={statusChoices(t)}
          onClose={() => setChoosing(false)}
          onPick={(status) => write.run(setJobStatus({ id: job.id, status }))}
          title={t("jobs.status")}
          value={job.status}
        />
      ) : null}
    </Column>
  );
}
