import { getOrderProgress, hasItems, redateOrder } from "@panetally/contracts/orders/progress";
import { orderDetail, type OrderDetail } from "@panetally/persistence/queries/order-detail";
import { createOrderMessage, loadOrderPage } from "@panetally/services/orders/order-documents";
import { refreshOrderSizes } from "@panetally/services/orders/refresh-order";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button, IconButton } from "@/components/ui/button";
import { Rows } from "@/components/ui/card";
import { Column, Inline, Shares } from "@/components/ui/layout";
import { Found } from "@/components/ui/not-found";
import { Notes } from "@/components/ui/notes";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSharePdf, type ShareRequest } from "@/features/billing/use-share-pdf";
import { RecipientSheet } from "@/features/contact/message-sheet";
import { OrderBadge } from "@/features/orders/order-badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import { useWrite } from "@/hooks/use-write";

import { DeliverySection } from "./delivery-section";
import { OrderItems } from "./order-items";
import { OrderMenu } from "./order-menu";
import { PlaceOrderSheet } from "./place-order-sheet";
import { ReceiveSheet } from "./receive-sheet";

type DetailProps = { readonly detail: OrderDetail };

function OrderFacts({ detail: { order, supplier, job } }: DetailProps): ReactNode {
  const { t, format } = useLocalizer();
  const isAwaited = order.status === "ordered" && order.expectedDay !== null;
  return (
    <Rows>
      {supplier === null ? null : (
        <Row
          icon="business"
          onPress={() => router.navigate(`/more/suppliers/${supplier.id}`)}
          testID="open-supplier"
          title={supplier.name}
        />
      )}
      {job === null ? null : (
        <Row
          icon="job"
          onPress={() => router.navigate(`/jobs/${job.id}`)}
          testID="open-job"
          title={job.title}
        />
      )}
      <Row
        details={[isAwaited && t("orders.orderedOn", { date: format.day(order.date) })]}
        icon="calendar"
        testID="order-day"
        title={
          isAwaited
            ? t("orders.expectedOn", { date: format.day(order.expectedDay) })
            : format.day(order.date)
        }
      />
    </Rows>
  );
}

function OutdatedNotice({ detail: { order, outdatedOpeningIds } }: DetailProps): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const isDraft = order.status === "draft";
  if (outdatedOpeningIds.size === 0) return null;
  return (
    <>
      <Banner
        detail={t(isDraft ? "orders.outdated.draftHint" : "orders.outdated.orderedHint")}
        message={t("orders.outdated.title")}
        testID="order-outdated"
        tone="warning"
      />
      {isDraft ? (
        <Button
          label={t("orders.outdated.update")}
          onPress={() =>
            write.run(refreshOrderSizes(order), { done: t("orders.outdated.updated") })
          }
          pending={write.pending}
          testID="action-updateOrder"
          variant="filled"
        />
      ) : null}
    </>
  );
}

function OrderPage({ detail }: DetailProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { business } = useSettings();
  const today = useToday();
  const pdf = useSharePdf();
  const [sheet, setSheet] = useState<"menu" | "message" | "place" | "receive" | null>(null);
  const closeSheet = (): void => setSheet(null);
  const { order, supplier, outdatedOpeningIds } = detail;
  const isDraft = order.status === "draft";

  // A draft with old sizes must not reach the supplier.
  const needsUpdate = isDraft && outdatedOpeningIds.size > 0;

  const shareRequest: ShareRequest = {
    loadPage: () => loadOrderPage(order.id, localizer),
    // A share sheet does not report whether anything was sent.
    onShared: isDraft ? () => setSheet("place") : undefined,
  };

  return (
    <Screen
      actions={
        <>
          {isDraft ? (
            <IconButton
              icon="edit"
              label={t("common.edit")}
              onPress={() => router.navigate(`/more/orders/${order.id}/edit`)}
              testID="action-edit"
            />
          ) : null}
          <IconButton
            icon="more"
            label={t("common.moreActions")}
            onPress={() => setSheet("menu")}
            testID="action-more"
          />
        </>
      }
      title={t("orders.one")}
    >
      <Column gap={12}>
        <Inline>
          <Text aria-level={2} role="heading" selectable testID="order-number" variant="title">
            {order.number}
          </Text>
          <OrderBadge order={{ ...order, progress: getOrderProgress(order) }} />
        </Inline>
        <OrderFacts detail={detail} />
        <OutdatedNotice detail={detail} />
        {order.status === "ordered" ? (
          <Button
            label={t("orders.delivery.receive")}
            onPress={() => setSheet("receive")}
            testID="action-receive"
            variant="filled"
          />
        ) : null}
        {hasItems(order) && !needsUpdate ? (
          <Column>
            <Shares gap={8} least={160}>
              <Button
                label={t("billing.sharePdf")}
                onPress={() => pdf.share(shareRequest)}
                pending={pdf.isPending}
                testID="action-sharePdf"
                variant={isDraft ? "filled" : "outline"}
              />
              <Button
                label={t("orders.sendText")}
                onPress={() => setSheet("message")}
                testID="action-shareText"
              />
            </Shares>
            {isDraft ? (
              <Button
                label={t("orders.markOrdered")}
                onPress={() => setSheet("place")}
                testID="action-markOrdered"
              />
            ) : null}
          </Column>
        ) : null}
        {hasItems(order) ? null : (
          <Banner message={t("orders.errors.noItems", { number: order.number })} />
        )}
      </Column>
      <DeliverySection detail={detail} />
      <OrderItems detail={detail} />
      <Notes text={order.note} />

      <OrderMenu
        detail={detail}
        isOpen={sheet === "menu"}
        onClose={closeSheet}
        onPreview={() => pdf.preview(shareRequest)}
        onReschedule={() => setSheet("place")}
      />
      {sheet === "message" ? (
        <RecipientSheet
          message={createOrderMessage(redateOrder(order, today), business.name, localizer)}
          onClose={closeSheet}
          recipient={supplier ?? { name: order.number, phone: null }}
        />
      ) : null}
      {sheet === "place" ? <PlaceOrderSheet detail={detail} onClose={closeSheet} /> : null}
      {sheet === "receive" ? <ReceiveSheet onClose={closeSheet} order={order} /> : null}
      {pdf.overlays}
    </Screen>
  );
}

export function OrderScreen(): ReactNode {
  const queryResult = useQuery(orderDetail, { id: useRouteId() });
  return (
    <Found backTo="/more/orders" queryResult={queryResult}>
      {(detail) => <OrderPage detail={detail} />}
    </Found>
  );
}
