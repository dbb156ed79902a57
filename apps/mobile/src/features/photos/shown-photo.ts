import type { PhotoRow } from "@panetally/persistence/queries/photos";

/** A stored photo, or at `uri` one that is picked and not saved yet. */
export type ShownPhoto = { readonly id: string } & (
  | Pick<PhotoRow, "directory" | "fileName">
  | { readonly uri: string }
) &
  (Pick<PhotoRow, "caption" | "takenAt"> | { readonly label: string });
