import { useSyncExternalStore, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Backdrop } from "@/components/ui/backdrop";
import { Button } from "@/components/ui/button";
import { Column, Shares } from "@/components/ui/layout";
import { Overlay } from "@/components/ui/overlay";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { createCell } from "@/lib/cell";
import { usePalette } from "@/theme/palette";
import { GUTTER, radii } from "@/theme/tokens";

export type Question = {
  readonly title: string;
  readonly message?: string;
  /** The confirming button's words. */
  readonly action: string;
  readonly dismiss?: string;
  readonly variant?: "filled" | "danger";
};

type DialogProps = Question & {
  readonly onConfirm: () => void;
  readonly onClose: () => void;
  readonly children?: ReactNode;
};

export function Dialog({
  title,
  message,
  action,
  dismiss,
  variant = "filled",
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useLocalizer();
  const { card } = usePalette();
  return (
    <Overlay label={title} onDismiss={onClose}>
      <Backdrop onPress={onClose} />
      <View style={styles.centre}>
        <View style={[styles.dialog, { backgroundColor: card }]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
            tabIndex={0}
          >
            <Column>
              <Text aria-level={2} role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text tone="neutral">{message}</Text> : null}
            </Column>
            {children}
          </ScrollView>
          <View style={styles.answers}>
            <Shares gap={8} least={140}>
              <Button label={dismiss ?? t("common.cancel")} onPress={onClose} testID="cancel" />
              <Button label={action} onPress={onConfirm} testID="confirm" variant={variant} />
            </Shares>
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const asked = createCell<(Question & { readonly onConfirm: () => void }) | null>(null);

/** Asks before something is done. */
export const confirm = (question: Question, onConfirm: () => void): void =>
  asked.set({ ...question, onConfirm });

export function ConfirmationHost(): ReactNode {
  const question = useSyncExternalStore(asked.subscribe, asked.get);
  if (question === null) return null;
  const close = (): void => asked.set(null);
  return (
    <Dialog
      {...question}
      onClose={close}
      onConfirm={() => {
        close();
        question.onConfirm();
      }}
    />
  );
}

const styles = StyleSheet.create({
  answers: { paddingBottom: 20, paddingHorizontal: 20 },
  centre: {
    alignItems: "center",
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: GUTTER,
    paddingVertical: 64,
    pointerEvents: "box-none",
  },
  content: { gap: 20, padding: 20 },
  dialog: { borderRadius: radii.sheet, flexShrink: 1, maxWidth: 400, width: "100%" },
});
