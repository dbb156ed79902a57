import { PAPERS, TERMS_KINDS } from "@panetally/contracts/documents/constants";
import type { BrandingImages } from "@panetally/contracts/documents/inputs";
import {
  PageOptionsInput,
  toPageOptions,
  type PageOptions,
} from "@panetally/contracts/documents/page-options";
import { decodeOr } from "@panetally/contracts/validation";
import { renderSpecimen } from "@panetally/services/documents/specimen";
import { updatePageOptions } from "@panetally/services/settings/update-settings";
import * as Record from "effect/Record";
import { useState, type ReactNode } from "react";

import { SegmentsField } from "@/components/form/choice-field";
import { FormScreen } from "@/components/form/form-screen";
import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { Section } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/loaded";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useShowSaved } from "@/hooks/use-show-saved";
import { useToday } from "@/hooks/use-today";

import { LivePreview } from "./live-preview";
import { createTitleValues, TitleFields } from "./title-fields";
import { useBrandingImages } from "./use-branding-images";

const SWITCHES = [
  "isAmountInWordsShown",
  "isWorkDateShown",
  "isTaxBaseShown",
  "isSignatureBoxShown",
  "isSealBesideName",
] as const;

const createValues = (options: PageOptions) => ({
  ...options,
  terms: Record.map(options.terms, (text) => text ?? ""),
  titles: createTitleValues(options),
  lineCodeLabel: options.lineCodeLabel ?? "",
  fieldLabels: options.fieldLabels.join("\n"),
});

const createInput = (values: ReturnType<typeof createValues>) => ({
  ...values,
  fieldLabels: values.fieldLabels.split("\n").filter((label) => label.trim() !== ""),
});

function PageOptionsForm({ images }: { readonly images: BrandingImages }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const settings = useSettings();
  const today = useToday();
  const showSaved = useShowSaved(true);
  const [language, setLanguage] = useState(localizer.language);
  const { pageOptions } = settings;
  const form = useForm({
    initial: createValues(pageOptions),
    schema: PageOptionsInput,
    toInput: createInput,
    getFieldPath: (inputPath) => inputPath.replace(/^fieldLabels\..*/, "fieldLabels"),
    save: updatePageOptions,
    onSaved: () => showSaved("/more/settings"),
  });

  return (
    <FormScreen form={form} title={t("settings.pages.title")}>
      <LivePreview
        form={form}
        render={(values) =>
          renderSpecimen({
            settings: {
              ...settings,
              pageOptions: toPageOptions(
                decodeOr(PageOptionsInput, createInput(values), pageOptions),
              ),
            },
            images,
            language,
            today,
          })
        }
      />
      <Section title={t("document.terms")}>
        <Column gap={16}>
          {TERMS_KINDS.map((kind) => (
            <TextField
              content="lines"
              field={form.at("terms").at(kind)}
              key={kind}
              label={t(`settings.pages.terms.${kind}`)}
              testID={`field-${kind}Terms`}
            />
          ))}
        </Column>
      </Section>
      <TitleFields field={form.at("titles")} language={language} onLanguageChange={setLanguage} />
      <Section title={t("settings.pages.options")}>
        {SWITCHES.map((name) => (
          <SwitchField
            field={form.at(name)}
            key={name}
            label={t(`settings.pages.switches.${name}`)}
          />
        ))}
      </Section>
      <TextField
        field={form.at("lineCodeLabel")}
        hint={t("settings.pages.lineCodeHint")}
        label={t("settings.pages.lineCode")}
      />
      <TextField
        content="lines"
        field={form.at("fieldLabels")}
        hint={t("settings.pages.fieldLabelsHint")}
        label={t("settings.pages.fieldLabels")}
      />
      <SegmentsField
        choices={PAPERS.map((value) => ({ value, label: value }))}
        field={form.at("paper")}
        label={t("settings.pages.paper")}
      />
    </FormScreen>
  );
}

export function PageOptionsScreen(): ReactNode {
  return (
    <Loaded queryResult={useBrandingImages()}>
      {(images) => <PageOptionsForm images={images} />}
    </Loaded>
  );
}
