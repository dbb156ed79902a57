import { listImageIds } from "@panetally/contracts/documents/branding";
import type { BrandingImages } from "@panetally/contracts/documents/inputs";
import type { ImageId } from "@panetally/contracts/ids";
import { imagesById } from "@panetally/persistence/queries/letterheads";

import { useQuery, type QueryResult } from "@/hooks/use-query";
import { useSettings } from "@/hooks/use-settings";

export function useBrandingImages(): QueryResult<BrandingImages> {
  const { branding } = useSettings();
  const queryResult = useQuery(imagesById, { ids: listImageIds(branding) });
  const findBase64 = (id: ImageId | null) =>
    queryResult.data?.find((image) => image.id === id)?.base64 ?? null;
  return {
    ...queryResult,
    data: queryResult.data && {
      logo: findBase64(branding.logoId),
      seal: findBase64(branding.sealId),
      paymentPicture: findBase64(branding.paymentPictureId),
    },
  };
}
