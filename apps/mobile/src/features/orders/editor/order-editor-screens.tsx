import {
  newOrderData,
  storedOrderData,
  type NewOrderSource,
} from "@panetally/persistence/queries/order-editor";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/loaded";
import { Found } from "@/components/ui/not-found";
import { useQuery } from "@/hooks/use-query";
import { useRouteId } from "@/hooks/use-route-id";

import { OrderEditor } from "./order-editor";

export function NewOrderScreen(): ReactNode {
  const { jobId, materialId, supplierId, cutPlanId, cuttingJobId } =
    useLocalSearchParams<NewOrderSource>();
  const queryResult = useQuery(newOrderData, {
    jobId,
    materialId,
    supplierId,
    cutPlanId,
    cuttingJobId,
  });
  return <Loaded queryResult={queryResult}>{(data) => <OrderEditor data={data} />}</Loaded>;
}

export function EditOrderScreen(): ReactNode {
  const queryResult = useQuery(storedOrderData, { id: useRouteId() });
  return (
    <Found backTo="/more/orders" queryResult={queryResult}>
      {(data) => <OrderEditor data={data} />}
    </Found>
  );
}
