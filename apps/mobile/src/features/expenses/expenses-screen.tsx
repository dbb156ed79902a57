import type { Month } from "@panetally/contracts/days";
import type { ExpenseCategoryId } from "@panetally/contracts/ids";
import { expenseList, expenseMonths, expenseTotal } from "@panetally/persistence/queries/expenses";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/button";
import { FilterChip } from "@/components/ui/chip";
import { Inline } from "@/components/ui/layout";
import { ListScreen } from "@/components/ui/list-screen";
import { Loaded } from "@/components/ui/loaded";
import { Tiles } from "@/components/ui/tile";
import { ExpenseItem } from "@/features/expenses/expense-item";
import { useCategories } from "@/features/expenses/use-categories";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";

type Filter = { readonly categoryId: ExpenseCategoryId | null; readonly month: Month | null };

const EVERYTHING: Filter = { categoryId: null, month: null };

export function ExpensesScreen(): ReactNode {
  const { t, format } = useLocalizer();
  const categories = useCategories("").data ?? [];
  const months = useQuery(expenseMonths, null).data ?? [];
  const [filter, setFilter] = useState(EVERYTHING);
  const { categoryId, month } = filter;
  const expenses = usePagedQuery(expenseList, filter);
  const total = useQuery(expenseTotal, filter);

  // A deleted category or an emptied month has no chip any more, so it must stop filtering.
  if (categoryId !== null && !categories.some(({ id }) => id === categoryId)) {
    setFilter({ ...filter, categoryId: null });
  } else if (month !== null && !months.includes(month)) {
    setFilter({ ...filter, month: null });
  }

  return (
    <ListScreen
      actions={
        <IconButton
          icon="tag"
          label={t("expenses.categories.title")}
          onPress={() => router.navigate("/more/expenses/categories")}
          testID="action-categories"
        />
      }
      add={{ label: t("expenses.add"), onPress: () => router.navigate("/more/expenses/new") }}
      empty={{ icon: "expense", title: t("expenses.empty"), message: t("expenses.emptyHint") }}
      header={
        <>
          {months.length === 0 ? null : (
            <>
              <Loaded queryResult={total}>
                {(sum) => (
                  <Tiles
                    tiles={[{ name: "total", label: t("common.total"), value: format.money(sum) }]}
                  />
                )}
              </Loaded>
              <Inline>
                <FilterChip
                  choices={categories.map(({ id, name }) => ({
                    value: id,
                    label: formatCategoryName(name, t),
                  }))}
                  label={t("expenses.category")}
                  onChange={(chosen) => setFilter({ ...filter, categoryId: chosen })}
                  testID="filter-category"
                  value={categoryId}
                />
                <FilterChip
                  choices={months.map((value) => ({ value, label: format.month(value) }))}
                  label={t("expenses.month")}
                  onChange={(chosen) => setFilter({ ...filter, month: chosen })}
                  testID="filter-month"
                  value={month}
                />
              </Inline>
            </>
          )}
        </>
      }
      onShowAll={categoryId || month ? () => setFilter(EVERYTHING) : undefined}
      queryResult={expenses}
      renderRow={(expense) => <ExpenseItem expense={expense} place="list" />}
      title={t("common.more.expenses")}
    />
  );
}
