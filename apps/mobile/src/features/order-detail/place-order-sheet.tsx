import { addDays } from "@panetally/contracts/days";
import { OrderPlacement } from "@panetally/contracts/orders/inputs";
import type { OrderDetail } from "@panetally/persistence/queries/order-detail";
import type { SupplierChoice } from "@panetally/persistence/queries/order-editor";
import { placeOrder } from "@panetally/services/orders/order-status";
import type { ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import { FormSheet } from "@/components/form/form-sheet";
import { listDayQuestions } from "@/components/form/questions";
import { useForm } from "@/components/form/use-form";
import { SupplierPickerField } from "@/features/orders/supplier-picker-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";

const DEFAULT_LEAD_DAYS = 7;

type PlacementValues = {
  readonly expectedDay: string | null;
  readonly supplierId: SupplierChoice | null;
};

type PlaceOrderSheetProps = { readonly detail: OrderDetail; readonly onClose: () => void };

/** Marks a draft as ordered, or changes the day and the supplier of an order that is awaited. */
export function PlaceOrderSheet({
  detail: { order, supplier },
  onClose,
}: PlaceOrderSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const today = useToday();
  const isDraft = order.status === "draft";
  const initial: PlacementValues = {
    expectedDay: order.expectedDay ?? addDays(today, DEFAULT_LEAD_DAYS),
    supplierId: supplier && { id: supplier.id, name: supplier.name },
  };
  const form = useForm({
    initial,
    schema: OrderPlacement,
    toInput: ({ expectedDay, supplierId }) => ({
      id: order.id,
      expectedDay,
      supplierId: supplierId?.id ?? null,
    }),
    listQuestions: ({ expectedDay }) => listDayQuestions(expectedDay, today, localizer),
    save: placeOrder,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      saveLabel={isDraft ? t("orders.markOrdered") : undefined}
      title={order.number}
    >
      <DayField field={form.at("expectedDay")} label={t("orders.expectedDay")} />
      <SupplierPickerField field={form.at("supplierId")} />
    </FormSheet>
  );
}
