import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormActions, type FormActionsProps } from "@/components/form/form-actions";
import { useDiscard } from "@/components/form/use-discard";
import { useIsUnsaved } from "@/components/form/use-field";
import { useBrowserBackGuard } from "@/components/form/use-leave-guard";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { usePalette } from "@/theme/palette";
import { GUTTER } from "@/theme/tokens";

type FormSheetProps = FormActionsProps &
  Pick<SheetProps, "title" | "onClose" | "children"> & {
    /** Stays in sight. The sheet is then tall, and its fields scroll between this and the save button. */
    readonly header?: ReactNode;
  };

export function FormSheet({
  title,
  onClose,
  header,
  children,
  ...actions
}: FormSheetProps): ReactNode {
  const isUnsaved = useIsUnsaved(actions.form);
  const discard = useDiscard(actions.form);
  useBrowserBackGuard(actions.form);
  const { bottom } = useSafeAreaInsets();
  const { hairline } = usePalette();
  const sheet = { onClose: () => discard(onClose), swipeToClose: !isUnsaved, title };
  if (header === undefined) {
    return (
      <Sheet {...sheet}>
        {children}
        <FormActions {...actions} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet} variant="list">
      <View style={styles.header}>{header}</View>
      <ScrollView contentContainerStyle={styles.fields} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
      <View style={[styles.footer, { borderColor: hairline, paddingBottom: bottom + 12 }]}>
        <FormActions {...actions} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12, paddingBottom: 12, paddingHorizontal: GUTTER },
  footer: { borderTopWidth: 1, paddingHorizontal: GUTTER, paddingTop: 12 },
  header: { paddingBottom: 8, paddingHorizontal: GUTTER },
});
