import { toSearchText } from "@panetally/contracts/search";
import { recentExpenseDetails } from "@panetally/persistence/queries/expenses";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { Suggestions } from "@/features/purchasing/suggestions";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

const SUGGESTION_COUNT = 2;

/** Free text, with the latest suppliers that match it one tap away. */
export function SupplierField({ field }: { readonly field: Field<string> }): ReactNode {
  const { t } = useLocalizer();
  const typed = useValue(field);
  const suppliers = useQuery(recentExpenseDetails, null).data?.suppliers ?? [];
  const suggestions = suppliers
    .filter(
      (supplier) => supplier !== typed && toSearchText(supplier).includes(toSearchText(typed)),
    )
    .slice(0, SUGGESTION_COUNT);
  return (
    <TextField
      below={
        <Suggestions
          choices={suggestions.map((supplier) => ({ label: supplier, value: supplier }))}
          field={field}
        />
      }
      content="name"
      field={field}
      label={t("expenses.supplier")}
    />
  );
}
