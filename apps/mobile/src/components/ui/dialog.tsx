import { useState, useSyncExternalStore, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Backdrop } from "@/components/ui/backdrop";
import { Button } from "@/components/ui/button";
import { Column, Shares } from "@/components/ui/layout";
import { Overlay } from "@/components/ui/overlay";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { createStore } from "@/lib/store";
import { HEADER_HEIGHT } from "@/theme/header-height";
import { usePalette } from "@/theme/palette";
import { GUTTER, radii } from "@/theme/tokens";

export type Question = {
  readonly title: string;
  readonly message?: string;
  /** The confirming button's words. */
  readonly action: string;
  /** The label of the cancelling button. Null omits that button. */
  readonly dismiss?: string | null;
  /** A third answer, above the other two. */
  readonly alternative?: { readonly label: string; readonly onPress: () => void };
  readonly variant?: "filled" | "danger";
};

type DialogProps = Question & {
  readonly onConfirm: () => void;
  readonly onClose: () => void;
  readonly children?: ReactNode;
};

/** Centres a dialog in the safe area, below the header, where a toast may be. */
export function DialogArea({ children }: { readonly children: ReactNode }): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingBottom: bottom + GUTTER,
    paddingLeft: left + GUTTER,
    paddingRight: right + GUTTER,
    paddingTop: top + HEADER_HEIGHT,
  };
  return <View style={[styles.centre, padding]}>{children}</View>;
}

export function Dialog({
  title,
  message,
  action,
  dismiss,
  alternative,
  variant = "filled",
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useLocalizer();
  const { card, hairline } = usePalette();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;
  return (
    <Overlay label={title} onDismiss={onClose}>
      <Backdrop onPress={onClose} />
      <DialogArea>
        <View style={[styles.dialog, { backgroundColor: card, borderColor: hairline }]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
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
          <Column style={[styles.answers, isScrollable && { borderColor: hairline }]}>
            {alternative ? (
              <Button
                label={alternative.label}
                onPress={() => {
                  onClose();
                  alternative.onPress();
                }}
                testID="alternative"
              />
            ) : null}
            <Shares gap={8} least={140}>
              {dismiss === null ? null : (
                <Button label={dismiss ?? t("common.cancel")} onPress={onClose} testID="cancel" />
              )}
              <Button label={action} onPress={onConfirm} testID="confirm" variant={variant} />
            </Shares>
          </Column>
        </View>
      </DialogArea>
    </Overlay>
  );
}

const asked = createStore<(Question & { readonly onConfirm: () => void }) | null>(null);

/** Asks before something is done. */
export const confirm = (question: Question, onConfirm: () => void): void =>
  asked.set({ ...question, onConfirm });

export const closeConfirmation = (): void => asked.set(null);

export function ConfirmationHost(): ReactNode {
  const question = useSyncExternalStore(asked.subscribe, asked.get);
  if (question === null) return null;
  return (
    <Dialog
      {...question}
      onClose={closeConfirmation}
      onConfirm={() => {
        closeConfirmation();
        question.onConfirm();
      }}
    />
  );
}

const styles = StyleSheet.create({
  answers: { borderColor: "transparent", borderTopWidth: 1, padding: 20, paddingTop: 12 },
  centre: {
    alignItems: "center",
    flex: 1,
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  content: { gap: 20, padding: 20, paddingBottom: 8 },
  dialog: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: 400,
    width: "100%",
  },
});
