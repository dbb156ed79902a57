import type { LineInput } from "@panetally/contracts/billing/inputs";
import { MAX_LINES } from "@panetally/contracts/billing/records";
import type { JobId } from "@panetally/contracts/ids";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { Button } from "@/components/ui/button";
import { Rows, Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import {
  createLineValues,
  isUntouched,
  type DocumentValues,
  type LineValues,
} from "@/features/billing/editor/document-values";
import { LineCard } from "@/features/billing/editor/line-card";
import { LineRow } from "@/features/billing/editor/line-row";
import { MaterialsUsedButton } from "@/features/usage/materials-used-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { toast } from "@/lib/toast-queue";

export type LinesEditorProps = {
  readonly form: Field<DocumentValues>;
  /** Whether a line can be made optional. */
  readonly allowsOptions?: boolean;
  /** The job whose materials can be added as lines. */
  readonly materialsOf?: JobId;
  /** Shown under the first line's price. */
  readonly priceHint?: string;
};

export function LinesEditor({
  form,
  allowsOptions = false,
  materialsOf,
  priceHint,
}: LinesEditorProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  const field = form.at("lines");
  // Follows the keys alone, so that typing in a line does not draw the list again.
  const keys = JSON.parse(
    usePicked(field, (lines) => JSON.stringify(lines.map(({ key }) => key))),
  ) as Array<number>;
  // A line that was written from openings may wait for its price.
  const [openKey, setOpenKey] = useState(
    () => field.get().find(({ sizes, unitPrice }) => sizes !== null && unitPrice === "")?.key ?? -1,
  );
  const [addedKey, setAddedKey] = useState(-1);
  const [materialLines, setMaterialLines] = useState<ReadonlyArray<LineValues>>([]);
  const nextKey = Math.max(0, openKey, addedKey, ...keys) + 1;

  /** Returns false, and changes nothing, if there would be too many lines. */
  const trySetLines = (lines: ReadonlyArray<LineValues>): boolean => {
    const isWithinLimit = lines.length <= MAX_LINES;
    if (isWithinLimit) field.set(lines);
    else toast(t("billing.editor.lineLimit", { limit: format.count(MAX_LINES) }), "danger");
    return isWithinLimit;
  };

  const addLine = (): void => {
    if (!trySetLines([...field.get(), createLineValues({}, nextKey, numbers)])) return;
    setOpenKey(nextKey);
    setAddedKey(nextKey);
  };

  const openLine = (key: number): void => {
    setOpenKey(key);
    setAddedKey(-1);
  };

  const duplicateLine = (key: number): void => {
    const lines = field
      .get()
      .flatMap((line) => (line.key === key ? [line, { ...line, key: nextKey }] : [line]));
    if (trySetLines(lines)) openLine(nextKey);
  };

  const moveLine = (index: number, offset: number): void => {
    const lines = [...field.get()];
    lines.splice(index + offset, 0, ...lines.splice(index, 1));
    field.set(lines);
  };

  // Added again, as with another markup, they take the place of those that were left as they came.
  const addMaterials = (inputs: ReadonlyArray<LineInput>): void => {
    const kept = field.get().filter((line) => !isUntouched(line) && !materialLines.includes(line));
    const added = inputs.map((line, index) => createLineValues(line, nextKey + index, numbers));
    if (trySetLines([...kept, ...added])) setMaterialLines(added);
  };

  const removeLine = (index: number, name: string): void => {
    const line = field.at(index).get();
    const dropLine = (): void => field.set(field.get().filter(({ key }) => key !== line.key));
    if (isUntouched(line)) return dropLine();
    confirm(
      {
        title: t("billing.editor.removeTitle", { description: line.description.trim() || name }),
        action: t("billing.editor.remove"),
        variant: "danger",
      },
      dropLine,
    );
  };

  const renderLine = (key: number, index: number): ReactNode =>
    key === openKey || keys.length === 1 ? (
      <LineCard
        allowsOptions={allowsOptions}
        autoFocus={key === addedKey}
        form={form}
        index={index}
        key={key}
        lineCount={keys.length}
        onDuplicate={() => duplicateLine(key)}
        onMove={(offset) => moveLine(index, offset)}
        onRemove={(name) => removeLine(index, name)}
        priceHint={key === 0 ? priceHint : undefined}
      />
    ) : (
      <LineRow field={field.at(index)} index={index} key={key} onOpen={openLine} />
    );

  return (
    <Section title={t("billing.editor.lines")}>
      {keys.length > 0 ? <Rows>{keys.map(renderLine)}</Rows> : null}
      <Button
        icon="add"
        label={t("billing.editor.addLine")}
        onPress={addLine}
        testID="action-addLine"
      />
      {materialsOf ? <MaterialsUsedButton jobId={materialsOf} onAdd={addMaterials} /> : null}
    </Section>
  );
}
