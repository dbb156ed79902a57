import type { Supplier } from "@panetally/contracts/suppliers/records";
import { orderList } from "@panetally/persistence/queries/orders";
import { supplierDetail } from "@panetally/persistence/queries/suppliers";
import { deleteSupplier } from "@panetally/services/suppliers/suppliers";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button, IconButton } from "@/components/ui/button";
import { Rows, Section } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Found } from "@/components/ui/not-found";
import { Notes } from "@/components/ui/notes";
import { PagedRows } from "@/components/ui/paged-rows";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useRecordDeletion } from "@/components/ui/use-record-deletion";
import { ContactButtons } from "@/features/contact/contact-actions";
import { RecipientSheet } from "@/features/contact/message-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenLink } from "@/hooks/use-open-link";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";
import { useToday } from "@/hooks/use-today";
import { createMailLink } from "@/lib/contact-links";

import { OrderRow } from "./order-row";
import { SupplierSheet } from "./supplier-sheet";

type SupplierProps = { readonly supplier: Supplier };

function SupplierContact({ supplier }: SupplierProps): ReactNode {
  const { t } = useLocalizer();
  const openLink = useOpenLink();
  const { name, phone, email, address } = supplier;
  const greeting = { title: name, text: t("orders.suppliers.greeting") };
  return (
    <Rows>
      {phone === null ? null : <Row icon="phone" title={phone} />}
      {address === null ? null : <Row icon="place" title={address} />}
      {email === null ? null : (
        <Row
          aria-label={t("clients.write", { email })}
          icon="email"
          onPress={() => openLink(createMailLink(email))}
          testID="action-email"
          title={email}
        />
      )}
      <ContactButtons
        address={address}
        phone={phone}
        renderMessageSheet={(onClose) => (
          <RecipientSheet message={greeting} onClose={onClose} recipient={supplier} />
        )}
      />
    </Rows>
  );
}

function SupplierOrders({ supplier }: SupplierProps): ReactNode {
  const { t } = useLocalizer();
  const queryResult = usePagedQuery(orderList, { supplierId: supplier.id, today: useToday() });
  if (queryResult.data?.length === 0) return null;
  return (
    <Section title={t("orders.title")}>
      <PagedRows
        queryResult={queryResult}
        renderRow={(order) => <OrderRow key={order.id} omitted="supplier" order={order} />}
      />
    </Section>
  );
}

function SupplierPage({ supplier }: SupplierProps): ReactNode {
  const { t } = useLocalizer();

  const [isEditing, setIsEditing] = useState(false);
  const { id, name } = supplier;

  const askToDelete = useRecordDeletion({
    id,
    title: t("inventory.deleteTitle", { name }),
    message: t("orders.suppliers.deleteMessage"),
    action: deleteSupplier({ id }),
    done: t("orders.suppliers.deleted"),
    listRoute: "/more/suppliers",
  });

  return (
    <Screen
      actions={
        <>
          <IconButton
            icon="edit"
            label={t("orders.suppliers.edit")}
            onPress={() => setIsEditing(true)}
            testID="action-edit"
          />
          <IconButton
            icon="delete"
            label={t("common.delete")}
            onPress={askToDelete}
            testID="action-delete"
          />
        </>
      }
      title={t("expenses.supplier")}
    >
      <Column gap={12}>
        <Text aria-level={2} role="heading" selectable variant="title">
          {name}
        </Text>
        <SupplierContact supplier={supplier} />
        <Button
          label={t("orders.add")}
          onPress={() => router.navigate(`/more/orders/new?supplierId=${id}`)}
          testID="action-addOrder"
          variant="filled"
        />
      </Column>
      <Notes text={supplier.notes} />
      <SupplierOrders supplier={supplier} />
      {isEditing ? (
        <SupplierSheet
          onClose={() => setIsEditing(false)}
          onSaved={() => setIsEditing(false)}
          supplier={supplier}
        />
      ) : null}
    </Screen>
  );
}

export function SupplierScreen(): ReactNode {
  const queryResult = useQuery(supplierDetail, { id: useRouteId() });
  return (
    <Found backTo="/more/suppliers" queryResult={queryResult}>
      {(supplier) => <SupplierPage supplier={supplier} />}
    </Found>
  );
}
