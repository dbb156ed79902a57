import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import type { TextInput } from "react-native";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Column } from "@/components/ui/layout";
import { FractionKeys } from "@/features/sizes/fraction-keys";
import { CellError, CellInput, ColumnHeadings, TableRow } from "@/features/sizes/size-table";
import type { OpeningValues } from "@/features/survey/opening-values";
import { useLocalizer } from "@/hooks/use-localizer";

const COLUMNS = ["label", "width", "height", "pieces"] as const;

export type EntryCellsHandle = { readonly focus: (name: "label" | "width") => void };

type EntryCellsProps = {
  readonly form: Field<OpeningValues>;
  readonly autoFocus: boolean;
  readonly ref: Ref<EntryCellsHandle>;
  readonly onCellBlur: () => void;
  readonly onNextRow: () => void;
};

/** The same four inputs serve every row, so the keyboard stays up from one row to the next. */
export function EntryCells({
  form,
  autoFocus,
  ref,
  onCellBlur,
  onNextRow,
}: EntryCellsProps): ReactNode {
  const { t } = useLocalizer();
  const measure = useValue(form.at("measure"));
  const [activeSide, setActiveSide] = useState<"width" | "height">("width");
  const labelRef = useRef<TextInput>(null);
  const widthRef = useRef<TextInput>(null);
  const heightRef = useRef<TextInput>(null);
  const piecesRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    focus: (name) => (name === "label" ? labelRef : widthRef).current?.focus(),
  }));
  return (
    <Column gap={4}>
      <ColumnHeadings names={COLUMNS} />
      <TableRow>
        <CellInput
          autoFocus={autoFocus}
          field={form.at("label")}
          inputRef={labelRef}
          name="label"
          onFocus={() => setActiveSide("width")}
          onBlur={onCellBlur}
          onNext={() => widthRef.current?.focus()}
        />
        <CellInput
          field={form.at("width")}
          inputRef={widthRef}
          name="width"
          onFocus={() => setActiveSide("width")}
          onBlur={onCellBlur}
          onNext={() => heightRef.current?.focus()}
        />
        <CellInput
          field={form.at("height")}
          inputRef={heightRef}
          name="height"
          onFocus={() => setActiveSide("height")}
          onBlur={onCellBlur}
          onNext={() => piecesRef.current?.focus()}
        />
        <CellInput
          field={form.at("pieces")}
          inputRef={piecesRef}
          name="pieces"
          onBlur={onCellBlur}
          onNext={onNextRow}
        />
      </TableRow>
      {COLUMNS.map((name) => (
        <CellError field={form.at(name)} key={name} measure={measure} name={name} />
      ))}
      {measure === "in" ? (
        <FractionKeys
          label={t(`inventory.sizes.fractionOf.${activeSide}`)}
          side={form.at(activeSide)}
        />
      ) : null}
    </Column>
  );
}
