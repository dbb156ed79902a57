import type { MaterialId } from "@panetally/contracts/ids";
import type { Material } from "@panetally/contracts/stock/records";
import { materialChoices } from "@panetally/persistence/queries/stock";
import { bringBackMaterial } from "@panetally/services/stock/materials";
import { useState, type ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { Rows } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import { Column } from "@/components/ui/layout";
import { RecordOptions, RecordSheet, type PickerOptionsProps } from "@/components/ui/record-sheet";
import { Row } from "@/components/ui/row";
import { Figure } from "@/components/ui/text";
import { MaterialFields, useNewMaterialForm } from "@/features/inventory/material-fields";
import { StockBadge } from "@/features/inventory/stock-badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useQuery } from "@/hooks/use-query";
import { useLocalStore } from "@/hooks/use-store";
import { useWrite } from "@/hooks/use-write";

type PickProps = { readonly onPick: (material: Material) => void };
type PickSheetProps = PickProps & {
  /** The unit that a new material starts with. */
  readonly newUnit?: string;
  readonly onClose: () => void;
};

const SHORTLIST = { limit: 4, offset: 0 };

function InStock({ material }: { readonly material: Material }): ReactNode {
  const { format } = useLocalizer();
  return (
    <>
      <Figure tone="neutral" variant="small">
        {format.quantityOf(material.quantity, material.unit)}
      </Figure>
      <StockBadge material={material} />
    </>
  );
}

function NewMaterialSheet({
  name,
  newUnit,
  onPick,
  onClose,
}: PickSheetProps & { readonly name: string }): ReactNode {
  const { t } = useLocalizer();
  const form = useNewMaterialForm(name, onPick, newUnit);
  return (
    <FormSheet form={form} onClose={onClose} title={t("inventory.newMaterial")}>
      <MaterialFields form={form} />
    </FormSheet>
  );
}

function MaterialOptions({ onPick, ...props }: PickerOptionsProps<Material>): ReactNode {
  const { t } = useLocalizer();
  const write = useWrite();
  const pickMaterial = (material: Material): void => {
    if (material.archivedAt === null) return onPick(material);
    confirm(
      {
        title: t("inventory.archive.bringBackTitle", { name: material.name }),
        action: t("inventory.archive.bringBack"),
      },
      () => write.run(bringBackMaterial(material), { onDone: () => onPick(material) }),
    );
  };

  const queryResult = usePagedQuery(materialChoices, {}, { searchStore: props.searchStore });
  return (
    <RecordOptions
      describe={(material) => ({ title: material.name, end: <InStock material={material} /> })}
      empty={{ icon: "stock", title: t("inventory.empty") }}
      onPick={pickMaterial}
      queryResult={queryResult}
      {...props}
    />
  );
}

function MaterialPicker({
  chosenId,
  newUnit,
  onPick,
  onClose,
}: PickSheetProps & { readonly chosenId: MaterialId | null }): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const [adding, setAdding] = useState(false);
  if (adding)
    return (
      <NewMaterialSheet
        name={searchStore.get()}
        newUnit={newUnit}
        onClose={() => setAdding(false)}
        onPick={onPick}
      />
    );
  return (
    <RecordSheet
      add={{ label: t("inventory.newMaterial"), onPress: () => setAdding(true) }}
      onClose={onClose}
      searchStore={searchStore}
      title={t("inventory.material")}
    >
      <MaterialOptions chosenId={chosenId} onPick={onPick} searchStore={searchStore} />
    </RecordSheet>
  );
}

/** The top of the picker, one tap nearer. */
function Shortlist({ onPick }: PickProps): ReactNode {
  const { data: materials = [] } = useQuery(materialChoices, SHORTLIST);
  return materials.length === 0 ? null : (
    <Rows>
      {materials.map((material) => (
        <Row
          end={<InStock material={material} />}
          key={material.id}
          mark={null}
          onPress={() => onPick(material)}
          testID="recent-material"
          title={material.name}
        />
      ))}
    </Rows>
  );
}

type MaterialFieldProps = PickProps & {
  readonly field: Field<MaterialId | null>;
  readonly name: string | undefined;
};

export function MaterialPickerField({
  field,
  name,
  hint,
  newUnit,
  onPick,
}: MaterialFieldProps & Pick<PickSheetProps, "newUnit"> & { readonly hint?: string }): ReactNode {
  const { t } = useLocalizer();
  const chosenId = useValue(field);
  return (
    <PickerField
      field={field}
      hint={hint}
      label={t("inventory.material")}
      placeholder={t("inventory.search")}
      shown={name}
    >
      {(close) => (
        <MaterialPicker
          chosenId={chosenId}
          newUnit={newUnit}
          onClose={close}
          onPick={(material) => {
            close();
            onPick(material);
          }}
        />
      )}
    </PickerField>
  );
}

/** The picker, with the recent materials below it until one is chosen. */
export function MaterialField(props: MaterialFieldProps): ReactNode {
  const chosenId = useValue(props.field);
  return (
    <Column>
      <MaterialPickerField {...props} />
      {chosenId === null ? <Shortlist onPick={props.onPick} /> : null}
    </Column>
  );
}
