import { useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RevealContext } from "@/components/form/field-frame";
import { FormActions, type FormActionsProps } from "@/components/form/form-actions";
import { useLeaveGuard } from "@/components/form/use-leave-guard";
import { Header, type HeaderProps } from "@/components/ui/screen";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "@/lib/keyboard";
import { usePalette } from "@/theme/palette";
import { GUTTER } from "@/theme/tokens";

type FormScreenProps = HeaderProps & FormActionsProps & { readonly children: ReactNode };

// Room under the focused field for its error or its suggestions.
const CLEARANCE = 72;

// Under an unbroken chain of flex columns, Chromium lays out every field again at each keystroke.
const UNSTRETCHED = Platform.select({
  web: {
    style: { flexDirection: "row" },
    contentContainerStyle: { alignSelf: "flex-start", flex: 1 },
  } as const,
});

/** Fields that scroll, with Save held above the keyboard. */
export function FormScreen({
  title,
  actions,
  children,
  ...formActions
}: FormScreenProps): ReactNode {
  const { screen, hairline } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  useLeaveGuard(formActions.form);

  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const reveal = (view: View): void => {
    if (content.current === null) return;
    view.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - CLEARANCE), animated: false }),
    );
  };

  return (
    <View style={styles.screen}>
      <Header actions={actions} title={title} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CLEARANCE}
        keyboardShouldPersistTaps="handled"
        ref={scroller}
        {...UNSTRETCHED}
      >
        <View collapsable={false} ref={content} style={styles.fields}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
        style={[
          styles.footer,
          { backgroundColor: screen, borderColor: hairline, paddingBottom: bottom + 12 },
        ]}
      >
        <FormActions {...formActions} />
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingBottom: 32, paddingHorizontal: GUTTER, paddingTop: 8 },
  footer: { borderTopWidth: 1, paddingHorizontal: GUTTER, paddingTop: 12 },
  screen: { flex: 1 },
});
