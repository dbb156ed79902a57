import { categoryList, type CategoryRow } from "@panetally/persistence/queries/expenses";
import { findCategories } from "@panetally/services/expenses/category-names";

import { useLocalizer } from "@/hooks/use-localizer";
import type { PagedReading } from "@/hooks/use-paged-read";
import { useRead } from "@/hooks/use-read";

/** The categories that a search finds, as a list of one page. */
export function useCategories(search: string): PagedReading<CategoryRow> {
  const { t } = useLocalizer();
  const reading = useRead(categoryList, null);
  return {
    ...reading,
    data: reading.data && findCategories(reading.data, search, t),
    answers: search,
    hasMore: false,
    loadMore: () => {},
  };
}
