import type { DocumentInput } from "@panetally/contracts/billing/inputs";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import type { Localizer } from "@panetally/i18n/localizer";
import type { Action } from "@panetally/services/action";
import { commitEditorDraft } from "@panetally/services/billing/editor-drafts";
import { useState } from "react";

import {
  createSaveQuestion,
  listDayQuestions,
  type InputQuestion,
} from "@/components/form/questions";
import { useForm, type Form, type FormOptions } from "@/components/form/use-form";
import {
  getDocumentFieldPath,
  type DocumentValues,
} from "@/features/billing/editor/document-values";
import {
  restoreDraft,
  useAutosave,
  type DraftKey,
  type RestoredDraft,
} from "@/features/billing/editor/editor-draft";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";

type DocumentFormOptions<Values, Input, Saved> = Omit<
  FormOptions<Values, Input, Saved>,
  "listQuestions"
> & {
  readonly save: (input: Input) => Action<Saved>;
  readonly listQuestions?: (input: NoInfer<Input>) => ReadonlyArray<InputQuestion>;
  /** Changes the values that the form opens with, after any stored draft. The result counts as unsaved. */
  readonly prefill?: (values: NoInfer<Values>) => NoInfer<Values>;
  readonly draftKey: DraftKey;
  /** The stored draft for `draftKey`, if the app was closed with this editor open. */
  readonly draftJson: string | null;
};

export type DocumentForm<Values = DocumentValues, Saved = unknown> = Form<Values, Saved> & {
  /** The stored draft that the form opened with. */
  readonly restoredDraft: RestoredDraft<Values> | null;
};

function listDiscountQuestions(
  input: DocumentInput,
  localizer: Localizer,
): ReadonlyArray<InputQuestion> {
  const { t, format } = localizer;
  const { subtotal } = calculateTotals(input);
  if (input.discountType !== "fixed" || input.discountValue <= subtotal) return [];
  const message = t("billing.editor.excessDiscount", {
    discount: format.money(input.discountValue),
    subtotal: format.money(subtotal),
  });
  return [createSaveQuestion(t("common.checkAmount"), message, localizer)];
}

/** `useForm` for a quote or an invoice. Its unsaved values outlive the app being killed. */
export function useDocumentForm<Values extends DocumentValues, Input extends DocumentInput, Saved>({
  draftKey,
  draftJson,
  prefill,
  ...options
}: DocumentFormOptions<Values, Input, Saved>): DocumentForm<Values, Saved> {
  const localizer = useLocalizer();
  const today = useToday();
  const [restoredDraft] = useState(() => restoreDraft(draftJson, options.initial));
  const [unsavedValues] = useState(
    () => prefill?.(restoredDraft?.values ?? options.initial) ?? restoredDraft?.values,
  );
  const form = useForm<Values, Input, Saved>({
    ...options,
    restored: unsavedValues,
    getFieldPath: getDocumentFieldPath,
    listQuestions: (input) => [
      ...(options.listQuestions?.(input) ?? []),
      ...listDiscountQuestions(input, localizer),
      ...(input.issueDate === options.initial.issueDate
        ? []
        : listDayQuestions(input.issueDate, today, localizer)),
    ],
    save: (input) => commitEditorDraft(draftKey.id, options.save(input)),
  });
  useAutosave(form.state, draftKey, draftJson !== null);
  return { ...form, restoredDraft };
}
