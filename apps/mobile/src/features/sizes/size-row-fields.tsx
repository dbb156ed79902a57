import type { Measure } from "@panetally/contracts/stock/records";
import { useRef, useState, useImperativeHandle, type ReactNode, type Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { IconButton } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { FractionKeys } from "@/features/sizes/fraction-keys";
import { CellError, CellInput, TableRow } from "@/features/sizes/size-table";
import type { TypedRow } from "@/features/sizes/typed-sizes";
import { useLocalizer } from "@/hooks/use-localizer";
import { minimum } from "@/theme/tokens";

export type SideNames = readonly ["width", "height"] | readonly ["length"];
export type RowHandle = { readonly focus: () => void };

type SizeRowFieldsProps = {
  readonly row: Field<TypedRow>;
  readonly sideNames: SideNames;
  readonly measure: Measure;
  readonly position: number;
  /** Only the row last typed in has the fraction keys. */
  readonly isActive: boolean;
  readonly ref: Ref<RowHandle>;
  readonly onFocus: () => void;
  readonly onNextRow: () => void;
  readonly onRemove: () => void;
};

export function SizeRowFields({
  row,
  sideNames,
  measure,
  position,
  isActive,
  ref,
  onFocus,
  onNextRow,
  onRemove,
}: SizeRowFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const sides = row.at("sides");
  const label = usePicked(row, (typed) => typed.label);
  const [activeSide, setActiveSide] = useState(0);
  const firstSideRef = useRef<TextInput>(null);
  const secondSideRef = useRef<TextInput>(null);
  const piecesRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => firstSideRef.current?.focus() }));
  const focusNextInput = (sideIndex: number): void =>
    (sideIndex < sideNames.length - 1 ? secondSideRef : piecesRef).current?.focus();

  return (
    <Column gap={4}>
      {label === undefined ? null : (
        <Text tone="neutral" variant="caption">
          {label}
        </Text>
      )}
      <View style={styles.line}>
        <View style={styles.cells}>
          <TableRow>
            {sideNames.map((name, index) => (
              <CellInput
                autoFocus={index === 0 && sides.at(0).get() === ""}
                field={sides.at(index)}
                inputRef={index === 0 ? firstSideRef : secondSideRef}
                key={name}
                name={name}
                onFocus={() => {
                  setActiveSide(index);
                  onFocus();
                }}
                onNext={() => focusNextInput(index)}
              />
            ))}
            <CellInput
              field={row.at("pieces")}
              inputRef={piecesRef}
              name="pieces"
              onNext={onNextRow}
            />
          </TableRow>
        </View>
        <IconButton
          icon="delete"
          label={t("inventory.sizes.remove", { position })}
          onPress={onRemove}
          testID="action-removeSize"
          tone="neutral"
        />
      </View>
      {sideNames.map((name, index) => (
        <CellError field={sides.at(index)} key={name} measure={measure} name={name} />
      ))}
      <CellError field={row.at("pieces")} measure={measure} name="pieces" />
      {isActive && measure === "in" ? (
        <FractionKeys
          label={t(`inventory.sizes.fractionOf.${sideNames[activeSide] ?? "length"}`)}
          side={sides.at(activeSide)}
        />
      ) : null}
    </Column>
  );
}

const REMOVE_OVERHANG = 12;

/** What the remove button takes of a row's width. */
export const REMOVE_BUTTON_WIDTH: number = minimum.touch - REMOVE_OVERHANG;

const styles = StyleSheet.create({
  cells: { flex: 1 },
  line: { alignItems: "center", flexDirection: "row", marginEnd: -REMOVE_OVERHANG },
});
