import { categoryList, type CategoryRow } from "@panetally/persistence/queries/expenses";
import { findCategories } from "@panetally/services/expenses/category-names";

import { useLocalizer } from "@/hooks/use-localizer";
import type { PagedQueryResult } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";

/** The categories that a search finds, as a list of one page. */
export function useCategories(search: string): PagedQueryResult<CategoryRow> {
  const { t } = useLocalizer();
  const queryResult = useQuery(categoryList, null);
  return {
    ...queryResult,
    data: queryResult.data && findCategories(queryResult.data, search, t),
    loadedArgsKey: undefined,
    loadedSearch: search,
    hasMore: false,
    loadMore: () => {},
  };
}
