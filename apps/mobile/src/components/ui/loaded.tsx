import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Spinner } from "@/components/ui/spinner";
import { useLocalizer } from "@/hooks/use-localizer";
import type { QueryResult } from "@/hooks/use-query";

type LoadedProps<Data> = {
  readonly queryResult: QueryResult<Data>;
  readonly children: (data: Data) => ReactNode;
};

/** Shows a read's loading and error states, then its data. */
export function Loaded<Data>({ queryResult, children }: LoadedProps<Data>): ReactNode {
  const { t } = useLocalizer();
  if (queryResult.failed) {
    return (
      <EmptyState
        action={{ label: t("common.tryAgain"), onPress: queryResult.retry }}
        icon="alert"
        message={t("common.readFailedHint")}
        testID="error"
        title={t("common.readFailed")}
      />
    );
  }
  if (queryResult.data !== undefined) return children(queryResult.data);
  return (
    <View style={styles.waiting}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { justifyContent: "center", minHeight: 56 } });
