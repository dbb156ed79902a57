import type { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import * as Effect from "effect/Effect";

import { getRecordOrFail, transact, type Action } from "../action";
import { folderApartFromFirst } from "./folders";

/**
 * Readies a new database to be restored into, in the place of a damaged one whose file and photos
 * are kept. `highestSeq` is what is still known of the numbers that the damaged one gave.
 */
export const prepareReplacement = (highestSeq: Settings["highestSeq"]): Action =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
      const device = yield* getRecordOrFail(transaction, "deviceState", SINGLETON_ID);
      const photoFolder = yield* folderApartFromFirst(device.photoFolder);
      yield* transaction.save("settings", [{ ...settings, highestSeq }]);
      yield* transaction.save("deviceState", [{ ...device, photoFolder }]);
    }),
  );
