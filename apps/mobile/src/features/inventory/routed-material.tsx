import { materialDetail, type MaterialDetail } from "@panetally/persistence/queries/stock";
import type { ComponentType, ReactNode } from "react";

import { Found } from "@/components/ui/not-found";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

export type MaterialProps = { readonly material: MaterialDetail };

/** Shows a page for the material that the address names. */
export function RoutedMaterial({
  page: Page,
}: {
  readonly page: ComponentType<MaterialProps>;
}): ReactNode {
  const id = useRouteId();
  return (
    <Found backTo="/inventory" queryResult={useQuery(materialDetail, { id })}>
      {(material) => <Page material={material} />}
    </Found>
  );
}
