import type { LineInput } from "@panetally/contracts/billing/inputs";
import { MAX_LINES } from "@panetally/contracts/billing/records";
import type { JobId } from "@panetally/contracts/ids";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { confirm } from "@/components/ui/dialog";
import {
  isUntouched,
  lineValues,
  type LineValues,
} from "@/features/billing/editor/document-values";
import { LineCard } from "@/features/billing/editor/line-card";
import { MaterialsUsedButton } from "@/features/usage/materials-used-button";
import { useLocalizer } from "@/hooks/use-localizer";
import { toast } from "@/lib/toast-queue";

const MOST_OPEN = 6;

export type LinesEditorProps = {
  readonly field: Field<ReadonlyArray<LineValues>>;
  /** The job whose materials can be added as lines. */
  readonly materialsOf?: JobId;
  /** Shown under the first line's price. */
  readonly priceHint?: string;
};

export function LinesEditor({ field, materialsOf, priceHint }: LinesEditorProps): ReactNode {
  const { t, format, numbers } = useLocalizer();
  // Follows the keys alone, so that typing in a line does not draw the list again.
  const keys = JSON.parse(
    usePicked(field, (lines) => JSON.stringify(lines.map(({ key }) => key))),
  ) as Array<number>;
  const [lastAdded, setLastAdded] = useState<ReadonlyArray<LineValues>>([]);
  const [materialLines, setMaterialLines] = useState<ReadonlyArray<LineValues>>([]);
  const nextKey = Math.max(0, ...keys, ...lastAdded.map(({ key }) => key)) + 1;
  const [focusedKey, setFocusedKey] = useState<number | null>(null);
  const resting = keys.length > MOST_OPEN ? "folded" : "open";

  const append = (
    kept: ReadonlyArray<LineValues>,
    added: ReadonlyArray<Partial<LineInput>>,
  ): ReadonlyArray<LineValues> => {
    if (kept.length + added.length > MAX_LINES) {
      toast(t("billing.editor.lineLimit", { limit: format.count(MAX_LINES) }), "danger");
      return [];
    }
    const lines = added.map((line, index) => lineValues(line, nextKey + index, numbers));
    setLastAdded(lines);
    field.set([...kept, ...lines]);
    return lines;
  };

  // Added again, as with another markup, they take the place of those that were left as they came.
  const addMaterials = (added: ReadonlyArray<LineInput>): void => {
    const kept = field.get().filter((line) => !isUntouched(line) && !materialLines.includes(line));
    setMaterialLines([...materialLines, ...append(kept, added)]);
  };

  const remove = (line: LineValues, name: string): void => {
    const drop = (): void => field.set(field.get().filter(({ key }) => key !== line.key));
    if (isUntouched(line)) return drop();
    confirm(
      {
        title: t("billing.editor.removeTitle", { description: line.description.trim() || name }),
        action: t("billing.editor.remove"),
        variant: "danger",
      },
      drop,
    );
  };

  return (
    <Section title={t("billing.editor.lines")}>
      {keys.map((key, index) => (
        <LineCard
          field={field.at(index)}
          key={key}
          onRemove={remove}
          position={index + 1}
          priceHint={key === 0 ? priceHint : undefined}
          start={key === focusedKey ? "focused" : resting}
        />
      ))}
      <Button
        icon="add"
        label={t("billing.editor.addLine")}
        onPress={() => {
          setFocusedKey(nextKey);
          append(field.get(), [{}]);
        }}
        testID="action-addLine"
      />
      {materialsOf ? <MaterialsUsedButton jobId={materialsOf} onAdd={addMaterials} /> : null}
    </Section>
  );
}
