import { clientDetail } from "@panetally/persistence/queries/clients";
import type { ReactNode } from "react";

import { Found } from "@/components/ui/not-found";
import { ClientForm } from "@/features/clients/client-form";
import { useRead } from "@/hooks/use-read";
import { useRouteId } from "@/hooks/use-route-id";

export function EditClientScreen(): ReactNode {
  const reading = useRead(clientDetail, { id: useRouteId() });
  return (
    <Found backTo="/clients" reading={reading}>
      {({ client }) => <ClientForm client={client} />}
    </Found>
  );
}
