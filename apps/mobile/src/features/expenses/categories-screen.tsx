import type { CategoryRow } from "@panetally/persistence/queries/expenses";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { useState, type ReactNode } from "react";

import { ListScreen } from "@/components/ui/list-screen";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { CategorySheet } from "@/features/expenses/category-sheet";
import { useCategories } from "@/features/expenses/use-categories";
import { useLocalizer } from "@/hooks/use-localizer";
import { useLocalStore, useStoreValue } from "@/hooks/use-store";
import { toast } from "@/lib/toast-queue";

export function CategoriesScreen(): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const search = useStoreValue(searchStore);
  const [opened, setOpened] = useState<CategoryRow | "new" | null>(null);
  const categories = useCategories(search);
  return (
    <>
      <ListScreen
        add={{ label: t("expenses.categories.new"), onPress: () => setOpened("new") }}
        empty={{
          icon: "tag",
          title: t("expenses.categories.empty"),
          message: t("expenses.categories.emptyHint"),
        }}
        header={<SearchField label={t("common.search")} store={searchStore} />}
        onShowAll={search === "" ? undefined : () => searchStore.set("")}
        queryResult={categories}
        renderRow={(category) => (
          <Row
            onPress={() => setOpened(category)}
            testID="row"
            title={formatCategoryName(category.name, t)}
            variant="record"
          />
        )}
        title={t("expenses.categories.title")}
      />
      {opened === null ? null : (
        <CategorySheet
          category={opened === "new" ? undefined : opened}
          onClose={() => setOpened(null)}
          onSaved={() => {
            setOpened(null);
            searchStore.set("");
            toast(t("common.saved"));
          }}
          suggestedName={search}
        />
      )}
    </>
  );
}
