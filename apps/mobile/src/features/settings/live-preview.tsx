import { createPreview } from "@panetally/services/documents/preview";
import type { Printable } from "@panetally/services/documents/printable";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { Rows } from "@/components/ui/card";
import { PageFrame } from "@/components/ui/page-frame";
import { Row } from "@/components/ui/row";
import { PreviewOverlay } from "@/features/billing/preview-overlay";
import { useLocalizer } from "@/hooks/use-localizer";

// A web view reloads for each new page, which is too slow for every keystroke.
const REFRESH_DELAY_MS = 300;

function useDebouncedValue<Value>(field: Field<Value>): Value {
  const [value, setValue] = useState(field.get);
  const { state, get } = field;
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = state.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => setValue(get), REFRESH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [state, get]);
  return value;
}

type LivePreviewProps<Values> = {
  readonly form: Field<Values>;
  readonly render: (values: Values) => Printable;
};

/** The top of a page as the form's values would print it, and a row that opens all of it. */
export function LivePreview<Values>({ form, render }: LivePreviewProps<Values>): ReactNode {
  const { t } = useLocalizer();
  const printable = render(useDebouncedValue(form));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Rows>
        <View pointerEvents="none" style={styles.page}>
          <PageFrame label={t("billing.preview")} preview={createPreview(printable)} />
        </View>
        <Row
          icon="preview"
          onPress={() => setIsOpen(true)}
          testID="action-preview"
          title={t("settings.wholePage")}
        />
      </Rows>
      {isOpen ? <PreviewOverlay onClose={() => setIsOpen(false)} printable={printable} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ page: { aspectRatio: 1.6 } });
