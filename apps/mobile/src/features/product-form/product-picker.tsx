import type { Product } from "@panetally/contracts/products/records";
import { describePrice } from "@panetally/i18n/product-text";
import { productList } from "@panetally/persistence/queries/products";
import { useState, type ReactNode } from "react";

import { RecordOptions, RecordSheet, type PickerOptionsProps } from "@/components/ui/record-sheet";
import { dotted, Row } from "@/components/ui/row";
import { ProductSheet } from "@/features/product-form/product-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";

function ProductOptions(props: PickerOptionsProps<Product>): ReactNode {
  const localizer = useLocalizer();
  const queryResult = usePagedQuery(productList, {}, { searchStore: props.searchStore });
  return (
    <RecordOptions
      describe={(product) => ({
        title: product.name,
        details: [dotted(describePrice(product, localizer), product.code)],
      })}
      empty={{ icon: "tag", title: localizer.t("products.empty") }}
      queryResult={queryResult}
      {...props}
    />
  );
}

type ProductPickerProps = {
  readonly chosenId: string | null;
  /** Offers "No product" while one is chosen. */
  readonly allowsNone?: boolean;
  readonly onPick: (product: Product | null) => void;
  /** Also called after a pick. */
  readonly onClose: () => void;
};

export function ProductPicker({
  chosenId,
  allowsNone = false,
  onPick,
  onClose,
}: ProductPickerProps): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const [isAdding, setIsAdding] = useState(false);
  const pickProduct = (product: Product | null): void => {
    onClose();
    onPick(product);
  };

  if (isAdding)
    return (
      <ProductSheet
        initial={{ name: searchStore.get() }}
        onClose={() => setIsAdding(false)}
        onSaved={pickProduct}
      />
    );
  return (
    <RecordSheet
      add={{ label: t("products.add"), onPress: () => setIsAdding(true) }}
      onClose={onClose}
      searchStore={searchStore}
      title={t("products.one")}
    >
      {allowsNone && chosenId !== null ? (
        <Row
          icon="close"
          onPress={() => pickProduct(null)}
          testID="option-none"
          title={t("products.none")}
          variant="action"
        />
      ) : null}
      <ProductOptions chosenId={chosenId} onPick={pickProduct} searchStore={searchStore} />
    </RecordSheet>
  );
}
