import { DEFAULT_STYLE } from "@panetally/contracts/openings/styles";
import type { Charging, Measure, Sizes } from "@panetally/contracts/stock/records";
import { SizesInput } from "@panetally/contracts/stock/size-inputs";
import { getSideCount, sumRows } from "@panetally/contracts/stock/sizes";
import { lastMeasure } from "@panetally/persistence/queries/usages";
import { rememberMeasure } from "@panetally/services/stock/remember-measure";
import type { ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormSheet } from "@/components/form/form-sheet";
import type { Field } from "@/components/form/form-state";
import { usePicked, useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { Text } from "@/components/ui/text";
import { SizeRowList } from "@/features/sizes/size-row-list";
import { MeasureBar } from "@/features/sizes/size-table";
import {
  BLANK_ROW,
  DEFAULT_PIECES,
  getBasisUnit,
  getRowSideCount,
  isBlankRow,
  listCompleteRows,
  PRICE_BASES,
  toTypedRows,
  type TypedSizes,
} from "@/features/sizes/typed-sizes";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useWrite } from "@/hooks/use-write";
import { allowNextTap } from "@/lib/double-tap";

type SizesSheetProps = {
  readonly sizes: Sizes | null;
  /** With null, the sheet asks for one. */
  readonly unit: string | null;
  readonly charging?: Charging;
  readonly hint?: string;
  readonly onEntered: (sizes: Sizes, unit: string) => void;
  readonly onClose: () => void;
};

type RunningTotalProps = Pick<SizesSheetProps, "charging"> & {
  readonly form: Field<TypedSizes>;
  readonly unit: string;
  readonly sideCount: 1 | 2;
};

function RunningTotal({ form, unit, sideCount, charging }: RunningTotalProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const typed = useValue(form);
  const total = sumRows(listCompleteRows(typed, sideCount, numbers), unit, charging);
  return (
    <MeasureBar
      caption={t(charging === undefined ? "common.total" : "survey.sizes.charged")}
      measure={typed.measure}
      onChange={(measure) => form.at("measure").set(measure)}
      total={format.quantityOf(total, unit)}
    />
  );
}

function SizesForm({
  sizes,
  unit: givenUnit,
  charging,
  hint,
  defaultMeasure,
  onEntered,
  onClose,
}: SizesSheetProps & { readonly defaultMeasure: Measure }): ReactNode {
  const { t, numbers } = useLocalizer();
  const write = useWrite();
  const getUnit = ({ basis, measure }: TypedSizes): string =>
    givenUnit ?? getBasisUnit(basis, measure);
  const form = useForm<TypedSizes, Pick<Sizes, "measure" | "rows">>({
    initial: {
      measure: sizes?.measure ?? defaultMeasure,
      basis: sizes === null ? "area" : "piece",
      rows: sizes === null ? [BLANK_ROW] : toTypedRows(sizes, numbers),
    },
    schema: SizesInput,
    toInput: (typed, readNumber) => {
      const { measure } = typed;
      // A last row that was added and never used is no reason to refuse the rest.
      const rows = typed.rows.filter(
        (row, index) => index === 0 || index < typed.rows.length - 1 || !isBlankRow(row),
      );
      const sideIndexes = [0, 1].slice(0, getRowSideCount(getUnit(typed), sizes));
      // A row with two sides counts towards a length only if it has a style.
      const needsStyle = getSideCount(getUnit(typed)) === 1 && sideIndexes.length === 2;
      return {
        measure,
        rows: rows.map((row, index) => ({
          ...(needsStyle && { style: DEFAULT_STYLE }),
          ...row,
          sides: sideIndexes.map((side) =>
            readNumber(`rows.${index}.sides.${side}`, { side: measure }),
          ),
          pieces: readNumber(`rows.${index}.pieces`, "whole") ?? DEFAULT_PIECES,
        })),
      };
    },
    save: null,
    onSaved: (entered, typed) => {
      write.run(rememberMeasure(entered.measure));
      allowNextTap();
      onEntered({ ...sizes, ...entered, ...(charging && { charging }) }, getUnit(typed));
    },
  });
  const measure = useValue(form.at("measure"));
  const unit = usePicked(form, getUnit);
  const sideCount = getRowSideCount(unit, sizes);

  return (
    <FormSheet
      form={form}
      header={<RunningTotal charging={charging} form={form} sideCount={sideCount} unit={unit} />}
      onClose={onClose}
      saveLabel={t("inventory.sizes.use")}
      title={t("inventory.sizes.title")}
    >
      {hint === undefined ? null : (
        <Text tone="neutral" variant="caption">
          {hint}
        </Text>
      )}
      {givenUnit === null ? (
        <SegmentsField
          choices={PRICE_BASES.map((value) => ({ value, label: t(`survey.sizes.bases.${value}`) }))}
          field={form.at("basis")}
          label={t("survey.sizes.pricedBy")}
        />
      ) : null}
      <SizeRowList measure={measure} rows={form.at("rows")} sideCount={sideCount} />
    </FormSheet>
  );
}

export function SizesSheet(props: SizesSheetProps): ReactNode {
  const { data, failed } = useQuery(lastMeasure, null);
  return data || failed ? <SizesForm defaultMeasure={data ?? "mm"} {...props} /> : null;
}
