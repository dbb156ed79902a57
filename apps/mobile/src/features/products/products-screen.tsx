import type { Product } from "@panetally/contracts/products/records";
import { productList } from "@panetally/persistence/queries/products";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/button";
import { ListScreen } from "@/components/ui/list-screen";
import { dotted, Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { Amount, Text } from "@/components/ui/text";
import { ImportButton } from "@/features/imports/import-button";
import { useImportPicker } from "@/features/imports/use-import-picker";
import { PriceChangeSheet } from "@/features/products/price-change-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";

function ProductRow({ product }: { readonly product: Product }): ReactNode {
  const { t, format } = useLocalizer();
  const { id, name, code, unit, measure, step, minimum, recipe } = product;
  return (
    <Row
      details={[
        dotted(
          code,
          step !== null && t("products.stepSummary", { step: format.sides([step], measure) }),
          minimum > 0 &&
            t("products.minimumSummary", { minimum: format.quantityOf(minimum, unit) }),
          recipe.length > 0 && t("products.partCount", { count: recipe.length }),
        ),
      ]}
      end={
        <>
          <Amount value={product.unitPrice} variant="strong" />
          <Text tone="neutral" variant="caption">
            {t("products.perUnit", { unit: format.unit(unit) })}
          </Text>
        </>
      }
      mark={null}
      onPress={() => router.push(`/more/products/${id}`)}
      testID="row"
      title={name}
      variant="record"
    />
  );
}

export function ProductsScreen(): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const importPicker = useImportPicker("product");
  const products = usePagedQuery(productList, {}, { searchStore });
  const [isChangingPrices, setIsChangingPrices] = useState(false);

  return (
    <>
      <ListScreen
        actions={
          <>
            {products.data?.length ? (
              <IconButton
                icon="percent"
                label={t("products.prices.title")}
                onPress={() => setIsChangingPrices(true)}
                testID="action-changePrices"
              />
            ) : null}
            <ImportButton kind="product" onPress={() => importPicker.start()} />
          </>
        }
        add={{ label: t("products.add"), onPress: () => router.push("/more/products/new") }}
        empty={{ icon: "tag", title: t("products.empty"), message: t("products.emptyHint") }}
        header={
          <>
            {importPicker.status}
            <SearchField label={t("products.search")} store={searchStore} />
          </>
        }
        onShowAll={products.loadedSearch === "" ? undefined : () => searchStore.set("")}
        queryResult={products}
        renderRow={(product) => <ProductRow product={product} />}
        title={t("common.more.products")}
      />
      {isChangingPrices ? (
        <PriceChangeSheet
          onClose={() => setIsChangingPrices(false)}
          search={products.loadedSearch}
        />
      ) : null}
    </>
  );
}
