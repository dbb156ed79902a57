import type { JobDetail } from "@panetally/persistence/queries/job-detail";
import { createClientLocalizer } from "@panetally/services/documents/sources";
import { setJobSignature } from "@panetally/services/jobs/set-job-status";
import { useState, type ReactNode } from "react";

import { confirm } from "@/components/ui/dialog";
import { Row } from "@/components/ui/row";
import { SigningOverlay } from "@/features/billing/signing/signing-overlay";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useWrite } from "@/hooks/use-write";
import { toast } from "@/lib/toast-queue";

type JobSignatureProps = Pick<JobDetail, "job" | "client">;

function JobSigning({
  job,
  client,
  onClose,
}: JobSignatureProps & { readonly onClose: () => void }): ReactNode {
  const { t } = useLocalizer();
  const localizer = createClientLocalizer({ client, settings: useSettings() });
  return (
    <SigningOverlay
      client={client}
      localizer={localizer}
      onClose={onClose}
      onSaved={() => {
        onClose();
        toast(t("signing.signed"));
      }}
      save={(signature) => setJobSignature({ id: job.id, signature })}
      saveLabel={localizer.t("signing.confirm")}
      statement={localizer.t("signing.jobStatement", { title: job.title })}
      title={localizer.t("document.completion")}
    />
  );
}

/** Takes the client's signature for the finished work, or shows who gave it. */
export function JobSignatureRow({ job, client }: JobSignatureProps): ReactNode {
  const { t, format } = useLocalizer();
  const write = useWrite();
  const [isSigning, setIsSigning] = useState(false);
  const { signature } = job;

  const offerRemoval = (): void =>
    confirm(
      {
        title: t("signing.removeTitle"),
        message: t("signing.removeMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      () => write.run(setJobSignature({ id: job.id, signature: null })),
    );

  return (
    <>
      {signature === null ? (
        <Row
          details={[t("signing.jobHint")]}
          icon="signature"
          onPress={() => setIsSigning(true)}
          testID="action-signJob"
          title={t("signing.jobAction")}
          variant="action"
        />
      ) : (
        <Row
          details={[
            t("document.signedBy", { name: signature.name, date: format.day(signature.day) }),
          ]}
          icon="signature"
          onPress={offerRemoval}
          testID="job-signature"
          title={t("document.completion")}
        />
      )}
      {isSigning ? (
        <JobSigning client={client} job={job} onClose={() => setIsSigning(false)} />
      ) : null}
    </>
  );
}
