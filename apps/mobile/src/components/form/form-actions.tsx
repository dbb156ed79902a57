import { describeFailure } from "@panetally/i18n/failure-text";
import type { ReactNode } from "react";

import type { Form } from "@/components/form/use-form";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";

export type FormActionsProps = {
  readonly form: Pick<Form<unknown>, "path" | "state" | "pending" | "failure"> & {
    readonly submit: () => void;
  };
  readonly saveLabel?: string;
  /** Kept in sight with the Save button: a total, or a second button. */
  readonly footer?: ReactNode;
};

export function FormActions({ form, saveLabel, footer }: FormActionsProps): ReactNode {
  const localizer = useLocalizer();
  return (
    <Column>
      {form.failure ? (
        <Banner message={describeFailure(form.failure, localizer)} testID="error" tone="danger" />
      ) : null}
      {footer}
      <Button
        label={saveLabel ?? localizer.t("common.save")}
        onPress={() => form.submit()}
        pending={form.pending}
        testID="save"
        variant="filled"
      />
    </Column>
  );
}
