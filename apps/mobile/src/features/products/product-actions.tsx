import type { ProductDetail } from "@panetally/persistence/queries/products";
import { deleteProduct } from "@panetally/services/products/products";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/button";
import { useRecordDeletion } from "@/components/ui/use-record-deletion";
import { useLocalizer } from "@/hooks/use-localizer";

/** Duplicate and delete, for the editor's header. */
export function ProductActions({ product: { id, name }, openingCount }: ProductDetail): ReactNode {
  const { t } = useLocalizer();

  const askToDelete = useRecordDeletion({
    id,
    title: t("inventory.deleteTitle", { name }),
    message:
      openingCount === 0
        ? t("products.deleteMessage")
        : t("products.deleteInUse", { count: openingCount }),
    action: deleteProduct({ id }),
    done: t("products.deleted"),
    listRoute: "/more/products",
  });

  return (
    <>
      <IconButton
        icon="copy"
        label={t("billing.editor.duplicate")}
        onPress={() => router.replace({ pathname: "/more/products/new", params: { sourceId: id } })}
        testID="action-duplicate"
      />
      <IconButton
        icon="delete"
        label={t("common.delete")}
        onPress={askToDelete}
        testID="action-delete"
      />
    </>
  );
}
