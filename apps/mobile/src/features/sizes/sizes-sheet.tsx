import { MEASURES, SizeRow, type Measure, type Sizes } from "@panetally/contracts/stock/records";
import { SizesInput } from "@panetally/contracts/stock/size-inputs";
import { calculateQuantity, getSideCount } from "@panetally/contracts/stock/sizes";
import { check } from "@panetally/contracts/validation";
import type { NumberFields } from "@panetally/i18n/number-fields";
import type { TypedNumber } from "@panetally/i18n/typed-numbers";
import { lastMeasure } from "@panetally/persistence/queries/usages";
import { rememberMeasure } from "@panetally/services/stock/remember-measure";
import type { ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormSheet } from "@/components/form/form-sheet";
import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { Split } from "@/components/ui/layout";
import { Figure, Text } from "@/components/ui/text";
import type { TypedRow } from "@/features/sizes/size-row-fields";
import { SizeRowList } from "@/features/sizes/size-row-list";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";
import { allowNextTap } from "@/lib/double-tap";

type TypedSizes = { readonly measure: Measure; readonly rows: ReadonlyArray<TypedRow> };

type SizesSheetProps = {
  readonly field: Field<Sizes | null>;
  readonly unit: string | null;
  readonly onEntered: (sizes: Sizes) => void;
  readonly onClose: () => void;
};

const typedFrom = ({ measure, rows }: Sizes, numbers: NumberFields): TypedSizes => ({
  measure,
  rows: rows.map(({ sides, pieces }) => ({
    sides: sides.map((side) => numbers.sideToField(side, measure)),
    pieces: numbers.toField(pieces, "whole"),
  })),
});

const numberIn = (typed: TypedNumber): number | null => (typed.ok ? typed.value : null);

/** The running total leaves out a row that is still being typed. */
const finishedRows = ({ measure, rows }: TypedSizes, numbers: NumberFields): Sizes => ({
  measure,
  rows: rows.flatMap(({ sides, pieces }) => {
    const row = check(SizeRow, {
      sides: sides.map((side) => numberIn(numbers.parseSide(side, measure))),
      pieces: numberIn(numbers.parse(pieces, "whole")),
    });
    return row.ok ? [row.value] : [];
  }),
});

function SizesForm({
  field,
  unit,
  usualMeasure,
  onEntered,
  onClose,
}: SizesSheetProps & { readonly usualMeasure: Measure }): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const write = useWrite();
  const earlier = useValue(field);
  const blankRow = { sides: getSideCount(unit) === 2 ? ["", ""] : [""], pieces: "1" };
  const form = useForm<TypedSizes, Pick<Sizes, "measure" | "rows">>({
    initial: earlier ? typedFrom(earlier, numbers) : { measure: usualMeasure, rows: [blankRow] },
    schema: SizesInput,
    toInput: ({ measure, rows }, number) => {
      // A last row that was added and never used is no reason to refuse the rest.
      const spare = rows.length > 1 && rows.at(-1)?.sides.every((side) => side === "");
      return {
        measure,
        rows: (spare ? rows.slice(0, -1) : rows).map(({ sides }, row) => ({
          sides: sides.map((_, side) => number(`rows.${row}.sides.${side}`, { side: measure })),
          pieces: number(`rows.${row}.pieces`, "whole"),
        })),
      };
    },
    save: null,
    onSaved: (sizes) => {
      write.run(rememberMeasure(sizes.measure));
      allowNextTap();
      onEntered(sizes);
    },
  });
  const typed = useValue(form);
  const total = calculateQuantity(finishedRows(typed, numbers), unit) ?? 0;

  return (
    <FormSheet
      footer={
        <Split
          end={
            <Figure aria-live="polite" testID="figure-sizesTotal" variant="title">
              {format.quantityOf(total, unit)}
            </Figure>
          }
        >
          <Text variant="strong">{t("common.total")}</Text>
        </Split>
      }
      form={form}
      onClose={onClose}
      saveLabel={t("inventory.sizes.use")}
      title={t("inventory.sizes.title")}
    >
      <SegmentsField
        choices={MEASURES.map((value) => ({ value, label: t(`units.measure.${value}`) }))}
        field={form.at("measure")}
        label={t("inventory.sizes.measure")}
      />
      <SizeRowList blankRow={blankRow} measure={typed.measure} rows={form.at("rows")} />
    </FormSheet>
  );
}

export function SizesSheet(props: SizesSheetProps): ReactNode {
  const { data, failed } = useQuery(lastMeasure, null);
  return data || failed ? <SizesForm usualMeasure={data ?? "mm"} {...props} /> : null;
}
