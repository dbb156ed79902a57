import type { ReactNode } from "react";

import { FormScreen } from "@/components/form/form-screen";
import { MaterialFields, useNewMaterialForm } from "@/features/inventory/material-fields";
import { useLocalizer } from "@/hooks/use-localizer";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast-queue";

export function NewMaterialScreen(): ReactNode {
  const { t } = useLocalizer();
  const form = useNewMaterialForm("", () => {
    toast(t("inventory.added"));
    goBack("/inventory");
  });
  return (
    <FormScreen form={form} title={t("inventory.newMaterial")}>
      <MaterialFields form={form} />
    </FormScreen>
  );
}
