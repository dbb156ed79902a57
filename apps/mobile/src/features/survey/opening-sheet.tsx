import type { Size } from "@panetally/contracts/openings/drawing";
import type { Opening } from "@panetally/contracts/openings/records";
import { describeStyle, getOpeningName } from "@panetally/i18n/opening-text";
import { toDrawnOpening } from "@panetally/services/documents/opening-svg";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Field } from "@/components/form/form-state";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { confirm } from "@/components/ui/dialog";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { OpeningDrawing } from "@/features/drawings/opening-drawing";
import { JobPhotos } from "@/features/photos/job-photos";
import { useLocalizer } from "@/hooks/use-localizer";

const DRAWING_BOX: Size = { width: 150, height: 100 };

type OpeningSheetProps = {
  readonly opening: Opening;
  /** It is saved as it is typed, like the rest of the row. */
  readonly note: Field<string>;
  readonly isLeftOut: Field<boolean>;
  readonly onDelete: () => void;
  readonly onClose: () => void;
};

export function OpeningSheet({
  opening,
  note,
  isLeftOut,
  onDelete,
  onClose,
}: OpeningSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { id, jobId, width, height, measure, style } = opening;
  const drawing = toDrawnOpening({ sides: [width, height], style }, measure, localizer);
  const isExcluded = useValue(isLeftOut);
  const name = getOpeningName(opening, localizer);
  const confirmDeletion = (): void =>
    confirm(
      {
        title: t("survey.deleteTitle", { name }),
        message: t("survey.deleteMessage"),
        action: t("common.delete"),
        variant: "danger",
      },
      onDelete,
    );
  return (
    <Sheet onClose={onClose} title={name}>
      <Column style={styles.drawing}>
        {drawing && <OpeningDrawing box={DRAWING_BOX} opening={drawing} scale={1.9} />}
        <Text tone="neutral" variant="small">
          {describeStyle(style, localizer)}
        </Text>
      </Column>
      {isExcluded ? (
        <Banner
          detail={t("survey.include")}
          message={t("survey.leftOut")}
          onPress={() => isLeftOut.set(false)}
          testID="action-includeOpening"
        />
      ) : null}
      <TextField content="lines" field={note} label={t("common.note")} />
      <JobPhotos jobId={jobId} openingId={id} />
      <Button
        icon="delete"
        label={t("common.delete")}
        onPress={confirmDeletion}
        testID="action-delete"
        variant="danger"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ drawing: { alignItems: "center" } });
