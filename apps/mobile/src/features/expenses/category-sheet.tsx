import { CategoryInput } from "@panetally/contracts/expenses/inputs";
import type { ExpenseCategory } from "@panetally/contracts/expenses/records";
import type { CategoryRow } from "@panetally/persistence/queries/expenses";
import { deleteCategory, saveCategory } from "@panetally/services/expenses/categories";
import { formatCategoryName } from "@panetally/services/expenses/category-names";
import { useState, type ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";

type DeleteCategoryProps = { readonly category: CategoryRow; readonly onDone: () => void };

function DeleteCategory({ category: { id, name, inUse }, onDone }: DeleteCategoryProps): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const [refused, setRefused] = useState(false);
  if (refused) return <Banner message={t("errors.categoryInUse")} testID="error" tone="danger" />;

  const ask = (): void => {
    if (inUse) return setRefused(true);
    confirm(
      {
        title: t("expenses.categories.deleteTitle", { name: formatCategoryName(name, t) }),
        action: t("common.delete"),
        variant: "danger",
      },
      () => write.run(deleteCategory({ id }), { done: t("expenses.categories.deleted"), onDone }),
    );
  };
  return (
    <Button
      icon="delete"
      label={t("common.delete")}
      onPress={ask}
      testID="action-delete"
      variant="danger"
    />
  );
}

type CategorySheetProps = {
  /** Left out for a new category. */
  readonly category?: CategoryRow;
  readonly suggestedName?: string;
  readonly onSaved: (category: ExpenseCategory) => void;
  readonly onClose: () => void;
};

export function CategorySheet({
  category,
  suggestedName = "",
  onSaved,
  onClose,
}: CategorySheetProps): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({
    initial: { name: category ? formatCategoryName(category.name, t) : suggestedName },
    schema: CategoryInput,
    toInput: ({ name }) => ({ id: category?.id ?? null, name }),
    save: (input: CategoryInput) => saveCategory(input, t),
    onSaved,
  });
  return (
    <FormSheet
      footer={category && <DeleteCategory category={category} onDone={onClose} />}
      form={form}
      onClose={onClose}
      title={t(category ? "expenses.categories.edit" : "expenses.categories.new")}
    >
      <TextField
        field={form.at("name")}
        label={t("expenses.categories.name")}
        onSubmitEditing={() => form.submit()}
      />
    </FormSheet>
  );
}
