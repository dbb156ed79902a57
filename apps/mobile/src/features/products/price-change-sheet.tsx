import { PriceChange } from "@panetally/contracts/products/inputs";
import {
  adjustPrice,
  PRICE_DIRECTIONS,
  type PriceAdjustment,
} from "@panetally/contracts/products/price-changes";
import { decodeOr } from "@panetally/contracts/validation";
import { describePriceChange } from "@panetally/i18n/product-text";
import { productPrices, type ProductPrice } from "@panetally/persistence/queries/products";
import { changePrices } from "@panetally/services/products/change-prices";
import { useState, type ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormSheet } from "@/components/form/form-sheet";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { useTypedNumber } from "@/components/form/use-typed-number";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Loaded } from "@/components/ui/loaded";
import { Row } from "@/components/ui/row";
import { Segments } from "@/components/ui/segments";
import { Figure } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { toast } from "@/lib/toast-queue";

type AdjustmentValues = Pick<PriceAdjustment, "direction"> & { readonly percent: string };

const INITIAL_VALUES: AdjustmentValues = { direction: "raise", percent: "" };
const INITIAL_ROW_COUNT = 3;
const SCOPES = ["found", "all"] as const;

type PricePreviewProps = {
  readonly form: Field<AdjustmentValues>;
  readonly products: ReadonlyArray<ProductPrice>;
};

function PricePreview({ form, products }: PricePreviewProps): ReactNode {
  const localizer = useLocalizer();
  const direction = useValue(form.at("direction"));
  const percent = useTypedNumber(form.at("percent"), "percent");
  const adjustment = decodeOr(PriceChange, { productIds: [], direction, percent }, null);
  return (
    <GrowingRows
      initialCount={INITIAL_ROW_COUNT}
      items={products}
      renderRow={({ id, name, unitPrice }) => (
        <Row
          end={
            <Figure variant="small">
              {adjustment === null
                ? localizer.format.money(unitPrice)
                : describePriceChange(unitPrice, adjustPrice(unitPrice, adjustment), localizer)}
            </Figure>
          }
          key={id}
          testID="price-change"
          title={name}
        />
      )}
    />
  );
}

type PriceChangeSheetProps = {
  /** The list's search, which is offered as the scope. */
  readonly search: string;
  readonly onClose: () => void;
};

export function PriceChangeSheet({ search, onClose }: PriceChangeSheetProps): ReactNode {
  const { t, format } = useLocalizer();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>("found");
  // The save changes exactly the products that the preview lists.
  const queryResult = useQuery(productPrices, { search: scope === "found" ? search : "" });
  const products = queryResult.data ?? [];
  const total = format.count(products.length);
  const form = useForm({
    initial: INITIAL_VALUES,
    schema: PriceChange,
    toInput: ({ direction }, number) => ({
      productIds: products.map(({ id }) => id),
      direction,
      percent: number("percent", "percent"),
    }),
    save: changePrices,
    onSaved: () => {
      onClose();
      toast(t("products.prices.changed", { total }));
    },
  });
  const title = t("products.prices.title");
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      saveLabel={t("products.prices.action", { total })}
      title={title}
    >
      {search.trim() === "" ? null : (
        <Segments
          choices={SCOPES.map((value) => ({ value, label: t(`products.prices.scopes.${value}`) }))}
          label={title}
          onChange={setScope}
          testID="field-scope"
          value={scope}
        />
      )}
      <SegmentsField
        choices={PRICE_DIRECTIONS.map((value) => ({
          value,
          label: t(`products.prices.directions.${value}`),
        }))}
        field={form.at("direction")}
        label={t("products.prices.direction")}
      />
      <NumberField
        autoFocus
        field={form.at("percent")}
        hint={t("products.prices.hint")}
        kind="percent"
        label={t("products.prices.percent")}
      />
      <Loaded queryResult={queryResult}>
        {(loaded) => <PricePreview form={form} products={loaded} />}
      </Loaded>
    </FormSheet>
  );
}
