import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Translate } from "@panetally/i18n/translator";
import type { Action } from "@panetally/services/action";
import type { DocumentView } from "@panetally/services/documents/view";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { confirm, type Question } from "@/components/ui/dialog";
import { Column, Inline } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { FittedFigure, Text } from "@/components/ui/text";
import { DocumentPage } from "@/features/billing/document-page";
import { useLeaveDeleted } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import type { RouteMatcher } from "@/lib/obsolete-routes";

import { PreviewRow } from "./share-pdf-button";

type Deletion = {
  readonly label: string;
  readonly action: Action;
  readonly showsDocument: RouteMatcher;
  readonly nextRoute: string;
  /** Overrides parts of the usual question. */
  readonly question?: Partial<Question>;
};

export const createDeleteQuestion = (number: string, t: Translate): Question => ({
  title: t("billing.deleteTitle", { number }),
  message: t("billing.deleteMessage"),
  action: t("common.delete"),
  variant: "danger",
});

type DocumentScreenProps = {
  readonly document: Quote | Invoice;
  readonly view: DocumentView;
  readonly client: Client;
  readonly job: Job | null;
  readonly status: ReactNode;
  /** Shown under the total. */
  readonly totalNote?: string | null;
  /** Null while the document is locked, as is `deletion`. */
  readonly edit: { readonly label: string; readonly route: string } | null;
  readonly deletion: Deletion | null;
  readonly moreActions: ReadonlyArray<SheetAction | false>;
  /** Shown under the page. */
  readonly footer: ReactNode;
  /** What can be done with it now. */
  readonly children: ReactNode;
};

export function DocumentScreen({
  document,
  view,
  client,
  job,
  status,
  totalNote,
  edit,
  deletion,
  moreActions,
  footer,
  children,
}: DocumentScreenProps): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const leaveDeleted = useLeaveDeleted();
  const { number } = view;

  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const offerDeletion = ({ action, showsDocument, nextRoute, question }: Deletion): void =>
    confirm({ ...createDeleteQuestion(number, t), ...question }, () =>
      write.run(action, {
        done: t("billing.deleted", { number }),
        onDone: () => leaveDeleted(showsDocument, nextRoute),
      }),
    );

  return (
    <Screen
      actions={
        <>
          {edit ? (
            <IconButton
              icon="edit"
              label={edit.label}
              onPress={() => router.navigate(edit.route)}
              testID="action-edit"
            />
          ) : null}
          {deletion ? (
            <IconButton
              icon="delete"
              label={deletion.label}
              onPress={() => offerDeletion(deletion)}
              testID="action-delete"
            />
          ) : null}
          {moreActions.some(Boolean) ? (
            <IconButton
              icon="more"
              label={t("common.moreActions")}
              onPress={() => setIsMenuOpen(true)}
              testID="action-more"
            />
          ) : null}
        </>
      }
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
          {totalNote ? <Text variant="strong">{totalNote}</Text> : null}
        </Column>
        <Column>{children}</Column>
      </Column>
      <Column>
        <PreviewRow document={document} />
        <DocumentPage view={view} />
      </Column>
      {footer}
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
      {isMenuOpen ? (
        <ActionSheet actions={moreActions} onClose={() => setIsMenuOpen(false)} title={number} />
      ) : null}
    </Screen>
  );
}
