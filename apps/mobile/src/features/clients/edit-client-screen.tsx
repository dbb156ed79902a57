import { clientDetail } from "@panetally/persistence/queries/clients";
import type { ReactNode } from "react";

import { Found } from "@/components/ui/not-found";
import { ClientForm } from "@/features/client-form/client-form";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

export function EditClientScreen(): ReactNode {
  const queryResult = useQuery(clientDetail, { id: useRouteId() });
  return (
    <Found backTo="/clients" queryResult={queryResult}>
      {({ client }) => <ClientForm client={client} />}
    </Found>
  );
}
