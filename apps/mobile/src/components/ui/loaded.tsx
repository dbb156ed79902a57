import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Spinner } from "@/components/ui/spinner";
import { openRecoveryScreen, useIsDamaged } from "@/hooks/use-is-damaged";
import { useLocalizer } from "@/hooks/use-localizer";
import type { QueryResult } from "@/hooks/use-query";

type LoadedProps<Data> = {
  readonly queryResult: QueryResult<Data>;
  readonly children: (data: Data) => ReactNode;
};

function ReadFailure({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { t } = useLocalizer();
  const content = useIsDamaged()
    ? {
        title: t("recovery.damaged"),
        message: t("recovery.damagedHint"),
        action: { label: t("recovery.open"), onPress: openRecoveryScreen },
      }
    : {
        title: t("common.readFailed"),
        message: t("common.readFailedHint"),
        action: { label: t("common.tryAgain"), onPress: onRetry },
      };
  return <EmptyState icon="alert" testID="error" {...content} />;
}

/** Shows a read's loading and error states, then its data. */
export function Loaded<Data>({ queryResult, children }: LoadedProps<Data>): ReactNode {
  if (queryResult.failed) return <ReadFailure onRetry={queryResult.retry} />;
  if (queryResult.data !== undefined) return children(queryResult.data);
  return (
    <View style={styles.waiting}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { justifyContent: "center", minHeight: 56 } });
