import { applyProduct } from "@panetally/contracts/openings/product-choice";
import type { Product } from "@panetally/contracts/products/records";
import { describeStyle } from "@panetally/i18n/opening-text";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Icon } from "@/components/ui/icon";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { OpeningDrawing } from "@/features/drawings/opening-drawing";
import { getTypicalSize, StylePicker } from "@/features/drawings/style-field";
import { ProductPicker } from "@/features/product-form/product-picker";
import type { OpeningValues } from "@/features/survey/opening-values";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";
import { usePalette } from "@/theme/palette";
import { minimum, radii } from "@/theme/tokens";

export function StyleButton({ form }: { readonly form: Field<OpeningValues> }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { quiet } = usePalette();
  const style = useValue(form.at("style"));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Press
        aria-label={t("common.labelled", {
          label: t("survey.style"),
          value: describeStyle(style, localizer),
        })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: quiet }]}
        testID="field-style"
      >
        <OpeningDrawing opening={{ style, ...getTypicalSize(style) }} scale={0.85} />
        <Icon name="down" size={16} tone="neutral" />
      </Press>
      {isOpen ? (
        <StylePicker
          onClose={() => setIsOpen(false)}
          onPick={(picked) => form.at("style").set(picked)}
          value={style}
        />
      ) : null}
    </>
  );
}

type ProductButtonProps = {
  readonly form: Field<OpeningValues>;
  /** Those of the stored openings. */
  readonly products: ReadonlyArray<Product>;
  readonly onPicked: (product: Product) => void;
};

export function ProductButton({ form, products, onPicked }: ProductButtonProps): ReactNode {
  const { t } = useLocalizer();
  const { quiet } = usePalette();
  const productId = useValue(form.at("productId"));
  const [isOpen, setIsOpen] = useState(false);
  const [lastPicked, setLastPicked] = useState<Product | null>(null);
  const product =
    [lastPicked, ...products].find((candidate) => candidate?.id === productId) ?? null;

  const pickProduct = (picked: Product | null): void => {
    setLastPicked(picked);
    form.set(applyProduct(form.get(), picked, product));
    if (picked !== null) onPicked(picked);
  };
  const label = t("survey.product");
  return (
    <>
      <Press
        aria-label={product === null ? label : t("common.labelled", { label, value: product.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, styles.product, { backgroundColor: quiet, flexBasis: textRoom(96) }]}
        testID="field-productId"
      >
        <Text
          style={styles.name}
          tone={product === null ? "neutral" : "default"}
          variant="captionStrong"
        >
          {product?.name ?? label}
        </Text>
        <Icon name="down" size={16} tone="neutral" />
      </Press>
      {isOpen ? (
        <ProductPicker
          allowsNone
          chosenId={productId}
          onClose={() => setIsOpen(false)}
          onPick={pickProduct}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.control,
    flexDirection: "row",
    gap: 4,
    minHeight: minimum.touch,
    paddingHorizontal: 8,
  },
  name: { flex: 1 },
  product: { flexGrow: 1, minWidth: 0, paddingStart: 12 },
});
