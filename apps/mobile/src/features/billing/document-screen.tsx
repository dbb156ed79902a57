import type { Client } from "@panetally/contracts/clients/records";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Action } from "@panetally/services/action";
import type { DocumentView } from "@panetally/services/documents/view";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Column, Inline } from "@/components/ui/layout";
import { RecordActions } from "@/components/ui/record-actions";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { FittedFigure, Text } from "@/components/ui/text";
import { DocumentPage } from "@/features/billing/document-page";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import type { RouteMatcher } from "@/lib/obsolete-routes";

type Changes = {
  readonly editLabel: string;
  readonly editRoute: string;
  readonly deleteLabel: string;
  readonly deletion: Action;
  readonly showsDocument: RouteMatcher;
  readonly afterDeletion: string;
};

type DocumentScreenProps = {
  readonly view: DocumentView;
  readonly client: Client;
  readonly job: Job | null;
  readonly status: ReactNode;
  /** Null while the document is locked. */
  readonly changes: Changes | null;
  /** What can be done with it now. */
  readonly children: ReactNode;
};

export function DocumentScreen({
  view,
  client,
  job,
  status,
  changes,
  children,
}: DocumentScreenProps): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const leaveDeleted = useLeaveDeleted();
  const { number } = view;

  const remove = ({ deletion, showsDocument, afterDeletion }: Changes): void =>
    confirm(
      {
        title: t("billing.deleteTitle", { number }),
        message: t("billing.deleteMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      () =>
        write.run(deletion, {
          done: t("billing.deleted", { number }),
          onDone: () => leaveDeleted(showsDocument, afterDeletion),
        }),
    );

  return (
    <Screen
      actions={changes && <RecordActions {...changes} onDelete={() => remove(changes)} />}
      title={view.title}
    >
      <Column gap={16}>
        <Column gap={0}>
          <Inline testID="status">
            <Text selectable tone="neutral">
              {number}
            </Text>
            {status}
          </Inline>
          <FittedFigure variant="title">{view.total.value}</FittedFigure>
        </Column>
        <Column>{children}</Column>
      </Column>
      <DocumentPage view={view} />
      <Rows>
        {job ? (
          <Row
            details={[job.siteAddress]}
            icon="job"
            onPress={() => router.navigate(`/jobs/${job.id}`)}
            testID="open-job"
            title={job.title}
          />
        ) : null}
        <Row
          icon="client"
          onPress={() => router.navigate(`/clients/${client.id}`)}
          testID="open-client"
          title={client.name}
        />
      </Rows>
    </Screen>
  );
}
