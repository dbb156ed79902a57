import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/button";

type RecordActionsProps = {
  readonly editLabel: string;
  readonly editRoute: string;
  readonly deleteLabel: string;
  readonly onDelete: () => void;
};

/** Edit and delete, for the header of a record's screen. */
export function RecordActions({
  editLabel,
  editRoute,
  deleteLabel,
  onDelete,
}: RecordActionsProps): ReactNode {
  return (
    <>
      <IconButton
        icon="edit"
        label={editLabel}
        onPress={() => router.navigate(editRoute)}
        testID="action-edit"
      />
      <IconButton icon="delete" label={deleteLabel} onPress={onDelete} testID="action-delete" />
    </>
  );
}
