import { MEASURES, type Measure } from "@panetally/contracts/stock/records";
import { describeProblem } from "@panetally/i18n/problem-text";
import { useEffect, type ReactNode, type RefObject } from "react";
import { StyleSheet, View, type TextInput, type ViewStyle } from "react-native";

import type { Field } from "@/components/form/form-state";
import { Readings } from "@/components/form/number-field";
import { useProblem, useSought } from "@/components/form/use-field";
import type { TypedKind } from "@/components/form/use-form";
import { Input, type InputProps } from "@/components/ui/input";
import { Column, Split } from "@/components/ui/layout";
import { Segments } from "@/components/ui/segments";
import { Figure, Text } from "@/components/ui/text";
import { DEFAULT_PIECES } from "@/features/sizes/typed-sizes";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";

type ColumnName = "label" | "width" | "height" | "length" | "pieces";

const COLUMN_WIDTHS: Readonly<Record<ColumnName, { minimum: number; flexGrow: number }>> = {
  label: { minimum: 70, flexGrow: 4 },
  width: { minimum: 74, flexGrow: 1 },
  height: { minimum: 74, flexGrow: 1 },
  length: { minimum: 74, flexGrow: 1 },
  pieces: { minimum: 54, flexGrow: 0.2 },
};

/** Headings and inputs share it, so their columns line up and wrap together at a large text size. */
function getColumnStyle(name: ColumnName): ViewStyle {
  const { minimum, flexGrow } = COLUMN_WIDTHS[name];
  return { flexBasis: textRoom(minimum), flexGrow, minWidth: 0 };
}

export function TableRow({ children }: { readonly children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

function useColumnLabel(): (name: ColumnName) => string {
  const { t } = useLocalizer();
  return (name) => {
    if (name === "label") return t("survey.label");
    return name === "pieces" ? t("survey.piecesColumn") : t(`inventory.sizes.${name}`);
  };
}

/** At a large text size the cells wrap onto several lines, and one row of headings would not stand above them. */
const areCellsLabelled = (): boolean => textRoom(1) > 1;

function ColumnLabel({ name }: { readonly name: ColumnName }): ReactNode {
  const getLabel = useColumnLabel();
  return (
    <Text aria-hidden tone="neutral" variant="caption">
      {getLabel(name)}
    </Text>
  );
}

export function ColumnHeadings({
  names,
}: {
  readonly names: ReadonlyArray<ColumnName>;
}): ReactNode {
  if (areCellsLabelled()) return null;
  return (
    <View style={styles.row}>
      {names.map((name) => (
        <View key={name} style={getColumnStyle(name)}>
          <ColumnLabel name={name} />
        </View>
      ))}
    </View>
  );
}

type CellInputProps = Pick<InputProps, "autoFocus" | "onFocus" | "onBlur"> & {
  readonly name: ColumnName;
  readonly field: Field<string>;
  readonly inputRef: RefObject<TextInput | null>;
  /** For the keyboard's Next key. */
  readonly onNext: () => void;
};

/** A cell is too narrow for its error, which `CellError` shows under the row. */
export function CellInput({
  name,
  field,
  inputRef,
  onNext,
  onBlur,
  ...input
}: CellInputProps): ReactNode {
  const getLabel = useColumnLabel();
  const isInvalid = useProblem(field) !== undefined;
  const sought = useSought(field);
  const numberPad = name === "pieces" ? "numeric" : "decimal";
  useEffect(() => {
    if (sought) inputRef.current?.focus();
  }, [sought, inputRef]);
  return (
    <View style={getColumnStyle(name)}>
      {areCellsLabelled() ? <ColumnLabel name={name} /> : null}
      <Input
        aria-label={getLabel(name)}
        autoComplete="off"
        autoCorrect={false}
        inputMode={name === "label" ? undefined : numberPad}
        invalid={isInvalid}
        isNarrow
        onBlur={() => {
          field.validate();
          onBlur?.();
        }}
        onChangeText={(text) => field.set(text)}
        onSubmitEditing={onNext}
        placeholder={name === "pieces" ? String(DEFAULT_PIECES) : undefined}
        ref={inputRef}
        // On iOS this also adds a Next button above a number pad.
        returnKeyType="next"
        selectTextOnFocus={name !== "label"}
        submitBehavior="submit"
        testID={`field-${name}`}
        valueStore={{ get: field.get, subscribe: field.state.subscribe }}
        {...input}
      />
    </View>
  );
}

type CellErrorProps = {
  readonly name: ColumnName;
  readonly field: Field<string>;
  readonly measure: Measure;
};

export function CellError({ name, field, measure }: CellErrorProps): ReactNode {
  const localizer = useLocalizer();
  const getLabel = useColumnLabel();
  const problem = useProblem(field);
  if (problem === undefined) return null;
  const kind: TypedKind = name === "pieces" ? "whole" : { side: measure };
  return (
    <Column gap={4}>
      <View style={styles.row}>
        <Text tone="danger" variant="label">
          {localizer.t("common.labelled", { label: getLabel(name), value: "" }).trim()}
        </Text>
        <Text
          aria-live="polite"
          role="alert"
          style={styles.message}
          testID="error"
          tone="danger"
          variant="small"
        >
          {describeProblem(problem, localizer)}
        </Text>
      </View>
      <Readings field={field} kind={kind} />
    </Column>
  );
}

type MeasureBarProps = {
  readonly measure: Measure;
  readonly onChange: (measure: Measure) => void;
  readonly total: string;
  /** Under the total. */
  readonly caption: string;
};

/** Stays above a table of sizes while its rows scroll. */
export function MeasureBar({ measure, onChange, total, caption }: MeasureBarProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Split
      end={
        <View style={styles.total}>
          <Figure aria-live="polite" testID="figure-sizesTotal" variant="heading">
            {total}
          </Figure>
          <Text testID="sizes-caption" tone="neutral" variant="caption">
            {caption}
          </Text>
        </View>
      }
      least={140}
    >
      <Segments
        choices={MEASURES.map((value) => ({ value, label: t(`units.measure.${value}`) }))}
        label={t("inventory.sizes.measure")}
        onChange={onChange}
        testID="field-measure"
        value={measure}
      />
    </Split>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
  row: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: 4 },
  total: { alignItems: "flex-end", maxWidth: "100%", minWidth: 112 },
});
