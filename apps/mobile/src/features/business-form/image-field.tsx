import type { BrandingImages } from "@panetally/contracts/documents/inputs";
import * as Base64 from "effect/encoding/Base64";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldFrame } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { testIdOf, useValue } from "@/components/form/use-field";
import { Card, Rows } from "@/components/ui/card";
import { ProgressDialog } from "@/features/backup/progress-dialog";
import { PhotoSourceRow } from "@/features/photos/photo-source-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { dequeuePhotos, type QueuedPhoto } from "@/lib/photo-journal";
import { toast } from "@/lib/toast-queue";
import { tryEncodePhoto } from "@/lib/try-encode-photo";
import { palettes } from "@/theme/tokens";

// In pixels: over 300 dpi at the largest printed size. A screenshot of a payment code has much margin.
const LONGEST_SIDES: Readonly<Record<keyof BrandingImages, number>> = {
  logo: 800,
  seal: 700,
  paymentPicture: 1200,
};
// Sharp edges need more than a photo does.
const JPEG_QUALITY = 0.92;

type ImageFieldProps = {
  /** The base64 of a JPEG. */
  readonly field: Field<string | null>;
  readonly kind: keyof BrandingImages;
};

export function ImageField({ field, kind }: ImageFieldProps): ReactNode {
  const { t } = useLocalizer();
  const base64 = useValue(field);
  const [isEncoding, setIsEncoding] = useState(false);
  const label = t(`settings.images.${kind}`);

  const setImage = async (photos: ReadonlyArray<QueuedPhoto>): Promise<void> => {
    const [photo] = photos;
    if (photo === undefined) return;
    setIsEncoding(true);
    const jpeg = await tryEncodePhoto(photo.uri, {
      longestSide: LONGEST_SIDES[kind],
      quality: JPEG_QUALITY,
    });
    await dequeuePhotos(photos);
    setIsEncoding(false);
    if (jpeg === "diskFull") toast(t("errors.diskFull"), "danger");
    else if (jpeg === "unreadable") toast(t("settings.images.unreadable"), "danger");
    else field.set(Base64.encode(jpeg));
  };

  return (
    <View testID={testIdOf(field)}>
      <FieldFrame
        field={field}
        label={label}
        onClear={base64 === null ? undefined : () => field.set(null)}
      >
        {base64 === null ? (
          <Rows>
            <PhotoSourceRow
              isForBusiness
              jobId={null}
              onPicked={setImage}
              title={t("settings.images.add")}
            />
          </Rows>
        ) : (
          <Card style={styles.paper}>
            <Image
              accessibilityLabel={label}
              contentFit="contain"
              source={{ uri: `data:image/jpeg;base64,${base64}` }}
              style={styles.image}
            />
          </Card>
        )}
      </FieldFrame>
      {isEncoding ? <ProgressDialog work="addingPhoto" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { height: 64 },
  paper: { backgroundColor: palettes.light.screen },
});
