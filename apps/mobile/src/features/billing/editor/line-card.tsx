import type { Product } from "@panetally/contracts/products/records";
import type { LineSuggestion } from "@panetally/persistence/queries/line-suggestions";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { TaxField } from "@/components/form/tax-field";
import { TextField } from "@/components/form/text-field";
import { usePicked, useValue } from "@/components/form/use-field";
import { IconButton } from "@/components/ui/button";
import { Column, Split } from "@/components/ui/layout";
import { dotted } from "@/components/ui/row";
import { FittedFigure, Text } from "@/components/ui/text";
import type { DocumentValues } from "@/features/billing/editor/document-values";
import { LineMenu } from "@/features/billing/editor/line-menu";
import { LineQuantity } from "@/features/billing/editor/line-quantity";
import { LineSuggestions } from "@/features/billing/editor/line-suggestions";
import { hasTypedTax, liveLineAmount, shownAmount } from "@/features/billing/editor/live-totals";
import {
  getPriceTerms,
  setLineProduct,
  setLineUnit,
} from "@/features/billing/editor/product-lines";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type LineCardProps = {
  readonly form: Field<DocumentValues>;
  readonly index: number;
  readonly lineCount: number;
  readonly autoFocus: boolean;
  readonly allowsOptions: boolean;
  readonly priceHint?: string;
  readonly onMove: (offset: -1 | 1) => void;
  readonly onDuplicate: () => void;
  readonly onRemove: (name: string) => void;
};

function LineCodeField({
  field,
  label,
}: {
  readonly field: Field<string | null>;
  readonly label: string;
}): ReactNode {
  const textField = { ...field, get: () => field.get() ?? "" } as Field<string>;
  return <TextField content="code" field={textField} label={label} />;
}

/** The one line that is being edited. */
export function LineCard({
  form,
  index,
  lineCount,
  autoFocus,
  allowsOptions,
  priceHint,
  onMove,
  onDuplicate,
  onRemove,
}: LineCardProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const field = form.at("lines").at(index);
  const line = useValue(field);
  const settings = useSettings();
  const { lineCodeLabel } = settings.pageOptions;
  const isTaxIncluded = usePicked(
    form,
    (values) => values.pricesIncludeTax && hasTypedTax(values, numbers),
  );
  const [isSuggesting, setIsSuggesting] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // Not on blur, which would take a suggestion away from under the tap that picks it.
  const stopSuggesting = (): void => setIsSuggesting(false);
  const applySuggestion = ({ description, code, unit, unitPrice }: LineSuggestion): void => {
    field.set({
      ...setLineUnit(field.get(), unit, numbers),
      description,
      code: code ?? field.get().code,
      unitPrice: numbers.toField(unitPrice, "money"),
    });
    stopSuggesting();
  };
  const applyProduct = (product: Product): void => {
    const values = form.get();
    form
      .at("lines")
      .set(
        setLineProduct(
          values.lines,
          index,
          product,
          getPriceTerms(values, settings, numbers),
          numbers,
        ),
      );
    stopSuggesting();
  };
  const position = format.count(index + 1);
  const name = t("billing.editor.line", { position });
  return (
    <Column gap={12} style={styles.card}>
      <View style={styles.header}>
        <Text style={styles.name} tone="neutral" variant="small">
          {dotted(name, line.option !== null && t(`billing.editor.optionStates.${line.option}`))}
        </Text>
        {index > 0 ? (
          <IconButton
            icon="moveUp"
            label={t("billing.editor.moveUp")}
            onPress={() => onMove(-1)}
            testID="action-moveLineUp"
            tone="neutral"
          />
        ) : null}
        {index < lineCount - 1 ? (
          <IconButton
            icon="moveDown"
            label={t("billing.editor.moveDown")}
            onPress={() => onMove(1)}
            testID="action-moveLineDown"
            tone="neutral"
          />
        ) : null}
        <IconButton
          icon="more"
          label={t("common.moreActions")}
          onPress={() => setIsMenuOpen(true)}
          testID="action-more"
          tone="neutral"
        />
        <IconButton
          icon="delete"
          label={t("billing.editor.removeLine", { position })}
          onPress={() => onRemove(name)}
          testID="action-removeLine"
          tone="neutral"
        />
      </View>
      <TextField
        autoFocus={autoFocus}
        below={
          isSuggesting ? (
            <LineSuggestions
              description={field.at("description")}
              onPick={applySuggestion}
              onPickProduct={applyProduct}
              pricesIncludeTax={isTaxIncluded}
            />
          ) : null
        }
        content="lines"
        field={field.at("description")}
        label={t("document.description")}
        onChangeText={(text) => setIsSuggesting(text.trim() !== "" && field.get().unitPrice === "")}
      />
      <LineQuantity field={field} isQuote={allowsOptions} />
      <NumberField
        field={field.at("unitPrice")}
        hint={priceHint}
        kind="money"
        label={t(isTaxIncluded ? "document.unitPriceWithTax" : "document.unitPrice")}
        onChangeText={stopSuggesting}
      />
      {line.code !== null || lineCodeLabel !== null ? (
        <LineCodeField field={field.at("code")} label={lineCodeLabel ?? t("document.code")} />
      ) : null}
      {line.hasOwnTax ? (
        <TaxField
          label={t("billing.editor.lineTax")}
          parts={field.at("taxParts")}
          percent={field.at("lineTaxPercent")}
        />
      ) : null}
      <Split
        end={
          <FittedFigure beside={36} testID="figure-lineAmount" variant="strong">
            {shownAmount(liveLineAmount(line, numbers), localizer)}
          </FittedFigure>
        }
        least={56}
      >
        <Text tone="neutral">{t(isTaxIncluded ? "payments.amount" : "document.amount")}</Text>
      </Split>
      {isMenuOpen ? (
        <LineMenu
          allowsOptions={allowsOptions}
          field={field}
          form={form}
          onClose={() => setIsMenuOpen(false)}
          onPickProduct={applyProduct}
          onDuplicate={onDuplicate}
          title={name}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, paddingTop: 4 },
  header: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginBottom: -12,
    marginEnd: -12,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
