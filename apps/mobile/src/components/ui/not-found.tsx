import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useSkipDeletedRoute } from "@/hooks/use-deleted-routes";
import { useLocalizer } from "@/hooks/use-localizer";
import type { QueryResult } from "@/hooks/use-query";
import { goBack } from "@/lib/go-back";

export function NotFound({ backTo = "/dashboard" }: { readonly backTo?: string }): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        action={{ label: t("common.goBack"), onPress: () => goBack(backTo), variant: "filled" }}
        icon="search"
        message={t("common.notFoundHint")}
        title={t("common.notFound")}
      />
    </Screen>
  );
}

type FoundProps<Data> = {
  readonly queryResult: QueryResult<Data | null>;
  readonly backTo: string;
  readonly children: (data: Data) => ReactNode;
};

/** The screen of one record, or "not found" for an id that does not exist. */
export function Found<Data>({ queryResult, backTo, children }: FoundProps<Data>): ReactNode {
  const isDeleted = useSkipDeletedRoute(backTo);
  if (isDeleted) return null;
  return (
    <Loaded queryResult={queryResult}>
      {(data) => (data === null ? <NotFound backTo={backTo} /> : children(data))}
    </Loaded>
  );
}
