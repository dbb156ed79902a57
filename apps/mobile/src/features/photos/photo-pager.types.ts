import type { PhotoRow } from "@panetally/persistence/queries/photos";
import type { ReactNode } from "react";

export type PhotoPagerProps = {
  readonly photos: ReadonlyArray<PhotoRow>;
  readonly shown: PhotoRow;
  readonly header: ReactNode;
  readonly footer: ReactNode;
  readonly onShow: (photo: PhotoRow) => void;
  readonly onClose: () => void;
};
