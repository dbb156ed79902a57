import type { Supplier } from "@panetally/contracts/suppliers/records";
import type { SupplierChoice } from "@panetally/persistence/queries/order-editor";
import { supplierList } from "@panetally/persistence/queries/suppliers";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { RecordOptions, RecordSheet, type PickerOptionsProps } from "@/components/ui/record-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";

import { SupplierSheet } from "./supplier-sheet";

function SupplierOptions(props: PickerOptionsProps<Supplier>): ReactNode {
  const { t } = useLocalizer();
  const queryResult = usePagedQuery(supplierList, {}, { searchStore: props.searchStore });
  return (
    <RecordOptions
      describe={({ name, phone, email }) => ({ title: name, details: [phone ?? email] })}
      empty={{ icon: "business", title: t("orders.suppliers.empty") }}
      queryResult={queryResult}
      {...props}
    />
  );
}

type SupplierPickerProps = Omit<PickerOptionsProps<Supplier>, "searchStore"> & {
  readonly onClose: () => void;
};

function SupplierPicker({ onClose, ...options }: SupplierPickerProps): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding)
    return (
      <SupplierSheet
        onClose={() => setIsAdding(false)}
        onSaved={options.onPick}
        supplier={{ name: searchStore.get() }}
      />
    );
  return (
    <RecordSheet
      add={{ label: t("orders.suppliers.add"), onPress: () => setIsAdding(true) }}
      onClose={onClose}
      searchStore={searchStore}
      title={t("expenses.supplier")}
    >
      <SupplierOptions searchStore={searchStore} {...options} />
    </RecordSheet>
  );
}

type SupplierPickerFieldProps = { readonly field: Field<SupplierChoice | null> };

export function SupplierPickerField({ field }: SupplierPickerFieldProps): ReactNode {
  const { t } = useLocalizer();
  const chosen = useValue(field);
  return (
    <PickerField
      field={field}
      label={t("expenses.supplier")}
      onClear={chosen === null ? undefined : () => field.set(null)}
      shown={chosen?.name}
    >
      {(close) => (
        <SupplierPicker
          chosenId={chosen?.id ?? null}
          onClose={close}
          onPick={({ id, name }) => {
            field.set({ id, name });
            close();
          }}
        />
      )}
    </PickerField>
  );
}
