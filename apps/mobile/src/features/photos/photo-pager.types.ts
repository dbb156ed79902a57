import type { ReactNode } from "react";

import type { ShownPhoto } from "@/features/photos/shown-photo";

export type PhotoPagerProps = {
  readonly photos: ReadonlyArray<ShownPhoto>;
  readonly shown: ShownPhoto;
  readonly header: ReactNode;
  readonly footer: ReactNode;
  readonly onShow?: (photo: ShownPhoto) => void;
  readonly onClose: () => void;
};
