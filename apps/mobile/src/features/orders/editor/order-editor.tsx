import { calculateOrderCost } from "@panetally/contracts/orders/costs";
import { OrderInput } from "@panetally/contracts/orders/inputs";
import type { GlassItem } from "@panetally/contracts/orders/records";
import { describeInvalidCut } from "@panetally/i18n/opening-text";
import type { OrderEditorData } from "@panetally/persistence/queries/order-editor";
import { saveOrder } from "@panetally/services/orders/orders";
import { useState, type ReactNode } from "react";

import { FormScreen } from "@/components/form/form-screen";
import { valueAt, type Field } from "@/components/form/form-state";
import { TextField } from "@/components/form/text-field";
import { usePicked } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { parseOrZero } from "@/components/form/use-typed-number";
import { Banner } from "@/components/ui/banner";
import { SumLine } from "@/components/ui/sum-line";
import { Text } from "@/components/ui/text";
import { SupplierPickerField } from "@/features/orders/supplier-picker-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useShowSaved } from "@/hooks/use-show-saved";

import { GlassFields } from "./glass-fields";
import {
  createOrderValues,
  listOfferedGlass,
  toOrderItems,
  type OrderValues,
} from "./order-values";
import { StockFields } from "./stock-fields";

const MAX_NAMED_PIECES = 5;

function InvalidPiecesBanner({ proposal }: Pick<OrderEditorData, "proposal">): ReactNode {
  const localizer = useLocalizer();
  const { invalidPieces } = proposal;
  if (invalidPieces.length === 0) return null;
  return (
    <Banner
      detail={invalidPieces
        .slice(0, MAX_NAMED_PIECES)
        .map((piece) => describeInvalidCut(piece, piece.materialName, localizer))
        .join("\n")}
      message={localizer.t("orders.invalidPieces", { count: invalidPieces.length })}
      testID="invalid-pieces"
      tone="warning"
    />
  );
}

type ExpectedCostProps = {
  readonly form: Field<OrderValues>;
  readonly offeredGlass: ReadonlyArray<GlassItem>;
};

function ExpectedCost({ form, offeredGlass }: ExpectedCostProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const cost = usePicked(form, (values) =>
    calculateOrderCost(
      toOrderItems(values, offeredGlass, (path, kind) =>
        parseOrZero(String(valueAt(values, path)), kind, numbers),
      ),
    ),
  );
  if (cost === 0) return null;
  return <SumLine label={t("orders.expectedCost")} name="total" value={format.money(cost)} />;
}

export function OrderEditor({ data }: { readonly data: OrderEditorData }): ReactNode {
  const { t, numbers } = useLocalizer();
  const { order, job } = data;
  const showSaved = useShowSaved(order !== null);
  // The form's values refer to these sizes by index.
  const [offeredGlass] = useState(() => listOfferedGlass(data));
  const form = useForm({
    initial: createOrderValues(data, numbers),
    schema: OrderInput,
    toInput: (values, readNumber) => ({
      ...toOrderItems(values, offeredGlass, readNumber),
      id: order?.id ?? null,
      jobId: job?.id ?? null,
      supplierId: values.supplierId?.id ?? null,
      newSupplierName: values.supplierId?.name ?? null,
      note: values.note,
    }),
    save: saveOrder,
    onSaved: ({ id }) => showSaved(`/more/orders/${id}`),
  });

  return (
    <FormScreen
      footer={<ExpectedCost form={form} offeredGlass={offeredGlass} />}
      form={form}
      title={order?.number ?? t("orders.add")}
    >
      {job === null ? null : <Text variant="strong">{job.title}</Text>}
      <InvalidPiecesBanner proposal={data.proposal} />
      <SupplierPickerField field={form.at("supplierId")} />
      {offeredGlass.map((item, index) => (
        <GlassFields field={form.at("glass").at(index)} item={item} key={index} />
      ))}
      <StockFields form={form} />
      <TextField
        content="lines"
        field={form.at("note")}
        hint={t("orders.noteHint")}
        label={t("common.note")}
      />
    </FormScreen>
  );
}
