import type { ReactNode } from "react";

import { FormActions, type FormActionsProps } from "@/components/form/form-actions";
import { useDiscard } from "@/components/form/use-discard";
import { useChanged } from "@/components/form/use-field";
import { Sheet, type SheetProps } from "@/components/ui/sheet";

type FormSheetProps = FormActionsProps & Pick<SheetProps, "title" | "onClose" | "children">;

export function FormSheet({ title, onClose, children, ...actions }: FormSheetProps): ReactNode {
  const changed = useChanged(actions.form);
  const discard = useDiscard(actions.form);
  return (
    <Sheet onClose={() => discard(onClose)} swipeToClose={!changed} title={title}>
      {children}
      <FormActions {...actions} />
    </Sheet>
  );
}
