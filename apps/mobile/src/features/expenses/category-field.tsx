import type { ExpenseCategory } from "@panetally/contracts/expenses/records";
import { shownCategoryName } from "@panetally/services/expenses/category-names";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { RecordSheet } from "@/components/ui/record-sheet";
import { CategorySheet } from "@/features/expenses/category-sheet";
import { useCategories } from "@/features/expenses/use-categories";
import { useLocalizer } from "@/hooks/use-localizer";

type CategoryFieldProps = { readonly field: Field<ExpenseCategory | null> };

function CategoryPicker({
  field,
  onClose,
}: CategoryFieldProps & { readonly onClose: () => void }): ReactNode {
  const { t } = useLocalizer();
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState(false);
  const categories = useCategories(search);
  const pick = ({ id, name }: ExpenseCategory): void => {
    field.set({ id, name });
    onClose();
  };
  return adding ? (
    <CategorySheet onClose={() => setAdding(false)} onSaved={pick} suggestedName={search} />
  ) : (
    <RecordSheet
      add={{ label: t("expenses.categories.new"), onPress: () => setAdding(true) }}
      chosenId={field.get()?.id ?? null}
      describe={({ name }) => ({ title: shownCategoryName(name, t) })}
      empty={{ icon: "tag", title: t("expenses.categories.empty") }}
      onClose={onClose}
      onPick={pick}
      onSearch={setSearch}
      reading={categories}
      search={search}
      title={t("expenses.category")}
    />
  );
}

export function CategoryField({ field }: CategoryFieldProps): ReactNode {
  const { t } = useLocalizer();
  const category = useValue(field);
  return (
    <PickerField
      field={field}
      label={t("expenses.category")}
      shown={category && shownCategoryName(category.name, t)}
    >
      {(close) => <CategoryPicker field={field} onClose={close} />}
    </PickerField>
  );
}
