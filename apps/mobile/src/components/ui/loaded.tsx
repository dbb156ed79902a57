import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Spinner } from "@/components/ui/spinner";
import { useLocalizer } from "@/hooks/use-localizer";
import type { Reading } from "@/hooks/use-read";

type LoadedProps<Data> = {
  readonly reading: Reading<Data>;
  readonly children: (data: Data) => ReactNode;
};

/** Shows a read's loading and error states, then its data. */
export function Loaded<Data>({ reading, children }: LoadedProps<Data>): ReactNode {
  const { t } = useLocalizer();
  if (reading.failed) {
    return (
      <EmptyState
        action={{ label: t("common.tryAgain"), onPress: reading.retry }}
        icon="alert"
        message={t("common.readFailedHint")}
        testID="error"
        title={t("common.readFailed")}
      />
    );
  }
  if (reading.data !== undefined) return children(reading.data);
  return (
    <View style={styles.waiting}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { justifyContent: "center", minHeight: 56 } });
