import type { ExpenseCategory } from "@panetally/contracts/expenses/records";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { RecordOptions, RecordSheet, type PickerOptionsProps } from "@/components/ui/record-sheet";
import { CategorySheet } from "@/features/expenses/category-sheet";
import { useCategories } from "@/features/expenses/use-categories";
import { useLocalizer } from "@/hooks/use-localizer";
import { useLocalStore, useStoreValue } from "@/hooks/use-store";

type CategoryFieldProps = { readonly field: Field<ExpenseCategory | null> };

function CategoryOptions(props: PickerOptionsProps<ExpenseCategory>): ReactNode {
  const { t } = useLocalizer();
  const categories = useCategories(useStoreValue(props.searchStore));
  return (
    <RecordOptions
      describe={({ name }) => ({ title: formatCategoryName(name, t) })}
      empty={{ icon: "tag", title: t("expenses.categories.empty") }}
      queryResult={categories}
      {...props}
    />
  );
}

function CategoryPicker({
  field,
  onClose,
}: CategoryFieldProps & { readonly onClose: () => void }): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const [adding, setAdding] = useState(false);
  const pick = (category: ExpenseCategory): void => {
    const { id, name, isForMaterials } = category;
    field.set({ id, name, isForMaterials });
    onClose();
  };
  return adding ? (
    <CategorySheet
      onClose={() => setAdding(false)}
      onSaved={pick}
      suggestedName={searchStore.get()}
    />
  ) : (
    <RecordSheet
      add={{ label: t("expenses.categories.new"), onPress: () => setAdding(true) }}
      onClose={onClose}
      searchStore={searchStore}
      title={t("expenses.category")}
    >
      <CategoryOptions chosenId={field.get()?.id ?? null} onPick={pick} searchStore={searchStore} />
    </RecordSheet>
  );
}

export function CategoryField({ field }: CategoryFieldProps): ReactNode {
  const { t } = useLocalizer();
  const category = useValue(field);
  return (
    <PickerField
      field={field}
      label={t("expenses.category")}
      shown={category && formatCategoryName(category.name, t)}
    >
      {(close) => <CategoryPicker field={field} onClose={close} />}
    </PickerField>
  );
}
