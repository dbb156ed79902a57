import type { ReactNode } from "react";

import { FormActions, type FormActionsProps } from "@/components/form/form-actions";
import { useDiscard } from "@/components/form/use-discard";
import { useIsUnsaved } from "@/components/form/use-field";
import { useBrowserBackGuard } from "@/components/form/use-leave-guard";
import { Sheet, type SheetProps } from "@/components/ui/sheet";

type FormSheetProps = FormActionsProps & Pick<SheetProps, "title" | "onClose" | "children">;

export function FormSheet({ title, onClose, children, ...actions }: FormSheetProps): ReactNode {
  const isUnsaved = useIsUnsaved(actions.form);
  const discard = useDiscard(actions.form);
  useBrowserBackGuard(actions.form);
  return (
    <Sheet onClose={() => discard(onClose)} swipeToClose={!isUnsaved} title={title}>
      {children}
      <FormActions {...actions} />
    </Sheet>
  );
}
