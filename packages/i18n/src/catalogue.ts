import type { Language } from "@panetally/contracts/languages";

import type { english } from "./locales/en";

// As in the bundled plural rules, which give Vietnamese a `one` form.
type PluralForm<Code extends Language> = Code extends "es" | "fr"
  ? "one" | "many" | "other"
  : Code extends "en" | "hi" | "vi"
    ? "one" | "other"
    : "other";

type KeysFor<Key, Form extends string> = Key extends `${infer Stem}_${"one" | "other"}`
  ? `${Stem}_${Form}`
  : Key;

type Translated<Source, Form extends string> = Source extends string
  ? string
  : { readonly [Key in keyof Source as KeysFor<Key, Form>]: Translated<Source[Key], Form> };

type Some<Strings> = { readonly [Key in keyof Strings]?: Some<Strings[Key]> };

/** Every English key, with a count's keys in the language's own plural forms. */
export type Catalogue<Code extends Language> = Translated<typeof english, PluralForm<Code>>;

/** The strings that one part of the world words differently. */
export type Overlay<Code extends Language> = Some<Catalogue<Code>>;
