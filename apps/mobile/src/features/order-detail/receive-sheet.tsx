import { sumOf } from "@panetally/contracts/numbers";
import { calculateDeliveryExpenses, estimateGlassCost } from "@panetally/contracts/orders/costs";
import { DeliveryInput } from "@panetally/contracts/orders/inputs";
import type { Order } from "@panetally/contracts/orders/records";
import { getStockItemName } from "@panetally/i18n/order-text";
import { receiveOrder } from "@panetally/services/orders/receive-order";
import { useState, type ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import { FormSheet } from "@/components/form/form-sheet";
import { valueAt, type Field } from "@/components/form/form-state";
import { MoreFields } from "@/components/form/more-fields";
import { NumberField } from "@/components/form/number-field";
import { listDayQuestions } from "@/components/form/questions";
import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { parseOrZero } from "@/components/form/use-typed-number";
import { GrowingRows } from "@/components/ui/growing-rows";
import { SumLine } from "@/components/ui/sum-line";
import { StockItemFields } from "@/features/orders/stock-item-fields";
import { TaxPercentField } from "@/features/purchasing/tax-percent-field";
import { useEstimateQuestions } from "@/features/purchasing/use-estimate-questions";
import { useInitialPurchaseTax, useTaxPercents } from "@/features/purchasing/use-tax-percents";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import { toast } from "@/lib/toast-queue";

import { DeliveredGlassFields } from "./delivered-glass-fields";
import {
  createDeliveryValues,
  listOutstandingItems,
  toDeliveredItems,
  type DeliveryValues,
  type OutstandingItems,
} from "./delivery-values";

type PreviewProps = {
  readonly order: Order;
  readonly outstanding: OutstandingItems;
  readonly form: Field<DeliveryValues>;
};

/** The delivery as it is typed so far. A number that cannot be read counts as 0. */
function useTypedDelivery({
  form,
  outstanding,
}: PreviewProps): ReturnType<typeof toDeliveredItems> {
  const { numbers } = useLocalizer();
  const values = useValue(form);
  return toDeliveredItems(values, outstanding, (path, kind) => {
    const text = String(valueAt(values, path));
    return text.trim() === "" ? null : parseOrZero(text, kind, numbers);
  });
}

function GlassCostField(props: PreviewProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const { glass } = useTypedDelivery(props);
  const estimate = estimateGlassCost(props.order.glass, glass);
  const count = sumOf(glass.map(({ pieces }) => pieces));
  const getHintKey = () => {
    if (estimate === 0) return "noPriceHint";
    const hasUnpricedPieces = glass.some(
      ({ itemIndex, pieces }) => pieces > 0 && props.order.glass[itemIndex]?.unitCost === null,
    );
    return hasUnpricedPieces ? "partPricedHint" : "estimateHint";
  };
  return (
    <NumberField
      field={props.form.at("glassCost")}
      hint={t(`orders.delivery.${getHintKey()}`)}
      kind="money"
      label={t("orders.delivery.glassCost", { pieces: t("orders.pieceCount", { count }) })}
      placeholder={numbers.toField(estimate, "money")}
    />
  );
}

function ExpenseTotal(props: PreviewProps): ReactNode {
  const { t, format } = useLocalizer();
  const { glass, stock } = calculateDeliveryExpenses(props.order, useTypedDelivery(props));
  return (
    <SumLine
      label={t("inventory.adjust.expense")}
      name="expense"
      value={format.money(glass.amount + stock.amount)}
    />
  );
}

type ReceiveSheetProps = { readonly order: Order; readonly onClose: () => void };

export function ReceiveSheet({ order, onClose }: ReceiveSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const today = useToday();
  const listEstimateQuestions = useEstimateQuestions();
  const taxPercent = useInitialPurchaseTax();
  const hasTaxRates = useTaxPercents().length > 0;
  // The form's values refer to these items by index.
  const [outstanding] = useState(() => listOutstandingItems(order));
  const form = useForm({
    initial: createDeliveryValues(outstanding, { date: today, taxPercent }, numbers),
    schema: DeliveryInput,
    toInput: (values, readNumber) => ({
      ...toDeliveredItems(values, outstanding, readNumber),
      orderId: order.id,
      date: values.date,
      replacesEstimate: undefined,
    }),
    listQuestions: async ({ date }) => [
      ...listDayQuestions(date, today, localizer),
      ...(await listEstimateQuestions(order.jobId)),
    ],
    save: receiveOrder,
    onSaved: () => {
      onClose();
      toast(t("orders.delivery.done"));
    },
  });
  const preview = { order, outstanding, form };

  return (
    <FormSheet
      footer={<ExpenseTotal {...preview} />}
      form={form}
      onClose={onClose}
      title={t("orders.delivery.receive")}
    >
      {outstanding.glass.length === 0 ? null : (
        <>
          <DeliveredGlassFields field={form.at("glass")} sizes={outstanding.glass} />
          <GlassCostField {...preview} />
        </>
      )}
      {outstanding.stock.length === 0 ? null : (
        <GrowingRows
          initialCount={20}
          items={[...outstanding.stock.entries()]}
          renderRow={([index, { item }]) => (
            <StockItemFields
              key={index}
              name={getStockItemName(item, localizer)}
              quantityField={form.at("stock").at(index).at("quantity")}
              unit={item.unit}
              unitCostField={form.at("stock").at(index).at("unitCost")}
            />
          )}
        />
      )}
      <MoreFields isExpanded={hasTaxRates} label={t("orders.delivery.taxAndDate")}>
        <TaxPercentField field={form.at("taxPercent")} />
        <DayField field={form.at("date")} label={t("expenses.date")} latest={today} />
      </MoreFields>
    </FormSheet>
  );
}
