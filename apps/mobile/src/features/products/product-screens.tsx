import { productDetail } from "@panetally/persistence/queries/products";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Found } from "@/components/ui/not-found";
import { useBlankProduct } from "@/features/product-form/use-blank-product";
import { ProductActions } from "@/features/products/product-actions";
import { ProductEditor } from "@/features/products/product-editor";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

function BlankProductEditor(): ReactNode {
  const { t } = useLocalizer();
  const product = useBlankProduct();
  return product ? <ProductEditor product={product} title={t("products.add")} /> : null;
}

function CopiedProductEditor({ sourceId }: { readonly sourceId: string }): ReactNode {
  const { t } = useLocalizer();
  return (
    <Found backTo="/more/products" queryResult={useQuery(productDetail, { id: sourceId })}>
      {({ product }) => (
        <ProductEditor
          product={{ ...product, id: null, name: t("products.copyName", { name: product.name }) }}
          title={t("products.add")}
        />
      )}
    </Found>
  );
}

export function NewProductScreen(): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  return sourceId === undefined ? (
    <BlankProductEditor />
  ) : (
    <CopiedProductEditor sourceId={sourceId} />
  );
}

export function EditProductScreen(): ReactNode {
  const { t } = useLocalizer();
  const id = useRouteId();
  return (
    <Found backTo="/more/products" queryResult={useQuery(productDetail, { id })}>
      {(detail) => (
        <ProductEditor
          actions={<ProductActions {...detail} />}
          key={detail.product.id}
          product={detail.product}
          title={t("products.one")}
        />
      )}
    </Found>
  );
}
