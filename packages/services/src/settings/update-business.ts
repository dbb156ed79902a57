import { listImageIds, type Branding } from "@panetally/contracts/documents/branding";
import { BusinessInput, type BrandingImages } from "@panetally/contracts/documents/inputs";
import type { ImageId } from "@panetally/contracts/ids";
import type { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, service, type Service } from "../action";
import { applyFirstDetails } from "../billing/freeze-details";
import { newId } from "../environment";
import { amendSettings } from "./update-settings";

/** An image that is already stored keeps its id, so that it is stored once. */
const storeImage = Effect.fnUntraced(function* (transaction: Transaction, base64: string | null) {
  if (base64 === null) return null;
  const [stored] = yield* transaction.list("image", { base64 });
  if (stored !== undefined) return stored.id;
  const id = yield* newId<ImageId>();
  yield* transaction.save("image", [{ id, base64 }]);
  return id;
});

const storeImages = (transaction: Transaction, { logo, seal, paymentPicture }: BrandingImages) =>
  Effect.all({
    logoId: storeImage(transaction, logo),
    sealId: storeImage(transaction, seal),
    paymentPictureId: storeImage(transaction, paymentPicture),
  });

/** Deletes the images of `previous` that neither `current` nor an issued document shows. */
const deleteUnusedImages = Effect.fnUntraced(function* (
  transaction: Transaction,
  previous: Branding,
  current: Branding,
) {
  const letterheads = yield* transaction.list("letterhead", {});
  const usedIds = new Set(
    [current, ...letterheads.map(({ branding }) => branding)].flatMap(listImageIds),
  );
  for (const id of listImageIds(previous)) {
    if (!usedIds.has(id)) yield* transaction.delete("image", { id });
  }
});

export const updateBusiness: Service<BusinessInput, Settings> = service(
  BusinessInput,
  function* ({ branding, images, ...business }, transaction) {
    const stored = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const imageIds = images && (yield* storeImages(transaction, images));
    const settings = yield* amendSettings(transaction, {
      business,
      branding: { ...stored.branding, ...branding, ...imageIds },
    });
    if (stored.business.name === null && business.name !== null)
      yield* applyFirstDetails(transaction, settings);
    if (images !== undefined)
      yield* deleteUnusedImages(transaction, stored.branding, settings.branding);
    return settings;
  },
);
