import { CaptionInput } from "@panetally/contracts/photos/inputs";
import type { PhotoRow } from "@panetally/persistence/queries/photos";
import { captionPhoto } from "@panetally/services/photos/photos";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { PhotoImage } from "@/features/photos/photo-image";
import { useLocalizer } from "@/hooks/use-localizer";

type CaptionSheetProps = { readonly photo: PhotoRow; readonly onClose: () => void };

export function CaptionSheet({ photo, onClose }: CaptionSheetProps): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({
    initial: { caption: photo.caption ?? "" },
    schema: CaptionInput,
    toInput: ({ caption }) => ({ id: photo.id, caption }),
    save: captionPhoto,
    onSaved: onClose,
  });
  const title = t(photo.caption === null ? "photos.addCaption" : "photos.editCaption");
  return (
    <FormSheet form={form} onClose={onClose} title={title}>
      <PhotoImage photo={photo} variant="strip" />
      <TextField content="lines" field={form.at("caption")} label={t("photos.caption")} />
    </FormSheet>
  );
}
