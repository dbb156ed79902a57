import { SupplierInput } from "@panetally/contracts/suppliers/inputs";
import type { Supplier } from "@panetally/contracts/suppliers/records";
import { saveSupplier } from "@panetally/services/suppliers/suppliers";
import type { ReactNode } from "react";

import { ContactFields, contactValues } from "@/components/form/contact-fields";
import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { useLocalizer } from "@/hooks/use-localizer";

type SupplierSheetProps = {
  /** Without an id, what a new supplier starts with. */
  readonly supplier: Partial<Supplier>;
  readonly onSaved: (supplier: Supplier) => void;
  readonly onClose: () => void;
};

export function SupplierSheet({ supplier, onSaved, onClose }: SupplierSheetProps): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({
    initial: { ...contactValues(supplier), notes: supplier.notes ?? "" },
    schema: SupplierInput,
    toInput: (values) => ({ ...values, id: supplier.id ?? null }),
    save: saveSupplier,
    onSaved,
  });
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={t(supplier.id ? "orders.suppliers.edit" : "orders.suppliers.add")}
    >
      <TextField content="name" field={form.at("name")} label={t("clients.name")} />
      <ContactFields form={form} />
      <TextField content="lines" field={form.at("notes")} label={t("common.notes")} />
    </FormSheet>
  );
}
