import { useState, type ReactNode } from "react";

import { Row, type RowProps } from "@/components/ui/row";

export type SettingSheetProps = { readonly title: string; readonly onClose: () => void };

type SettingRowProps = Pick<RowProps, "title" | "icon" | "testID"> & {
  readonly value: string;
  readonly children: (sheet: SettingSheetProps) => ReactNode;
};

/** Shows a setting's value, and opens the sheet that changes it. */
export function SettingRow({ value, children, ...row }: SettingRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row details={[value]} onPress={() => setOpen(true)} {...row} />
      {open ? children({ title: row.title, onClose: () => setOpen(false) }) : null}
    </>
  );
}
