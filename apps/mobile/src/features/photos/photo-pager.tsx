import type { PhotoRow } from "@panetally/persistence/queries/photos";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import ImageViewing from "react-native-image-viewing";

import { useAddresses } from "@/features/photos/use-addresses";
import { palettes } from "@/theme/tokens";

export type PhotoPagerProps = {
  readonly photos: ReadonlyArray<PhotoRow>;
  readonly shown: PhotoRow;
  readonly header: ReactNode;
  readonly footer: ReactNode;
  readonly onShow: (photo: PhotoRow) => void;
  readonly onClose: () => void;
};

/** Full-screen photos, to swipe through and zoom. */
export function PhotoPager({
  photos,
  shown,
  header,
  footer,
  onShow,
  onClose,
}: PhotoPagerProps): ReactNode {
  const uris = useAddresses(photos);
  // The viewer starts afresh whenever it is given another index.
  const [first] = useState(photos.indexOf(shown));
  return (
    <>
      <StatusBar style="light" />
      <ImageViewing
        backgroundColor={palettes.dark.screen}
        FooterComponent={() => footer}
        HeaderComponent={() => header}
        imageIndex={first}
        images={uris.map((uri) => ({ uri }))}
        onImageIndexChange={(index) => onShow(photos[index] ?? shown)}
        onRequestClose={onClose}
        visible={uris.length > 0}
      />
    </>
  );
}
