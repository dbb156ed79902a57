import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Measure } from "@panetally/contracts/stock/records";
import * as Effect from "effect/Effect";

import { getRecordOrFail, transact, type Service } from "../action";

export const rememberMeasure: Service<Measure> = (lastMeasure) =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const device = yield* getRecordOrFail(transaction, "deviceState", SINGLETON_ID);
      if (device.lastMeasure !== lastMeasure) {
        yield* transaction.save("deviceState", [{ ...device, lastMeasure }]);
      }
    }),
  );
