import { TITLE_KINDS, type TitleKind } from "@panetally/contracts/documents/constants";
import type { PageOptions } from "@panetally/contracts/documents/page-options";
import { LANGUAGES, type Language } from "@panetally/contracts/languages";
import { LANGUAGE_NAMES } from "@panetally/i18n/device-locale";
import { createSettingsLocalizer } from "@panetally/services/documents/sources";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { LANGUAGE_CHOICES } from "@/components/form/language-choices";
import { TextField } from "@/components/form/text-field";
import { useSought } from "@/components/form/use-field";
import { Section } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { Column } from "@/components/ui/layout";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type TitleValue = { readonly language: Language; readonly kind: TitleKind; readonly text: string };

/** One for each kind in each language. A blank one is the catalogue's. */
export const createTitleValues = ({ titles }: PageOptions): ReadonlyArray<TitleValue> =>
  LANGUAGES.flatMap((language) =>
    TITLE_KINDS.map((kind) => ({
      language,
      kind,
      text: titles.find((title) => title.language === language && title.kind === kind)?.text ?? "",
    })),
  );

type TitleFieldsProps = {
  readonly field: Field<ReadonlyArray<TitleValue>>;
  readonly language: Language;
  readonly onLanguageChange: (language: Language) => void;
};

/** The titles of one language at a time. */
export function TitleFields({ field, language, onLanguageChange }: TitleFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const pageLocalizer = createSettingsLocalizer(useSettings(), language);
  const [isChoosing, setIsChoosing] = useState(false);

  // A refused save can point at a title in another language.
  const sought = useSought(field);
  const showSoughtLanguage = useEffectEvent((path: string) =>
    onLanguageChange(field.get()[Number(path.split(".")[1])]?.language ?? language),
  );
  useEffect(() => {
    if (sought !== null) showSoughtLanguage(sought.path);
  }, [sought]);

  const firstIndex = LANGUAGES.indexOf(language) * TITLE_KINDS.length;
  return (
    <Section
      end={
        <Chip
          label={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosing(true)}
          opens
          testID="field-titleLanguage"
        />
      }
      title={t("settings.pages.titles")}
    >
      <Column gap={16} key={language}>
        {TITLE_KINDS.map((kind, index) => (
          <TextField
            field={field.at(firstIndex + index).at("text")}
            key={kind}
            label={
              kind === "taxInvoice" || kind === "acceptance"
                ? t(`settings.pages.${kind}`)
                : t(`document.${kind}`)
            }
            placeholder={kind === "taxInvoice" ? undefined : pageLocalizer.t(`document.${kind}`)}
            testID={`field-${kind}Title`}
          />
        ))}
      </Column>
      {isChoosing ? (
        <ChoiceSheet
          choices={LANGUAGE_CHOICES}
          onClose={() => setIsChoosing(false)}
          onPick={onLanguageChange}
          title={t("settings.language")}
          value={language}
        />
      ) : null}
    </Section>
  );
}
