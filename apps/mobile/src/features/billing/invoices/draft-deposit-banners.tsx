import { isAdvance, isIssued } from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { deleteInvoice } from "@panetally/services/billing/invoices";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { confirm } from "@/components/ui/dialog";
import { createDeleteQuestion } from "@/features/billing/document-screen";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

/** Names each deposit that is still a draft, which a final invoice does not deduct, and offers to delete it. */
export function DraftDepositBanners({
  invoices,
}: {
  readonly invoices: ReadonlyArray<Invoice>;
}): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();

  const offerDeletion = ({ id, number }: Invoice): void =>
    confirm(createDeleteQuestion(number, t), () =>
      write.run(deleteInvoice({ id }), { done: t("billing.deleted", { number }) }),
    );
  return invoices
    .filter((invoice) => isAdvance(invoice) && !isIssued(invoice))
    .map((deposit) => (
      <Banner
        detail={t("billing.deposit.draftHint")}
        key={deposit.id}
        message={t("billing.deposit.draft", { number: deposit.number })}
        onPress={() => offerDeletion(deposit)}
        testID="action-deleteDraftDeposit"
        tone="warning"
      />
    ));
}
