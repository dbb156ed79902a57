import { signed, StockChange } from "@panetally/contracts/stock/inputs";

import { service, type Service } from "../action";
import { amendMaterial } from "./materials";
import { moveStock, type StockMoveResult } from "./move-stock";

export const adjustStock: Service<StockChange, StockMoveResult> = service(
  StockChange,
  function* ({ direction, delta, unitCost, ...change }, transaction) {
    if (unitCost !== null) yield* amendMaterial(transaction, change.materialId, { unitCost });
    return yield* moveStock(transaction, {
      ...change,
      jobId: null,
      delta: signed({ direction, delta }),
    });
  },
);
