import type { Language } from "@panetally/contracts/languages";

import type { Catalogue, Overlay } from "./catalogue";
import { english } from "./locales/en";

/** Each is a function, so that a language's strings are built only once it is used. */
export const CATALOGUES: { readonly [Code in Language]?: () => Catalogue<Code> } = {
  en: () => english,
};

/** Laid over a language's catalogue on devices in the Americas. */
export const AMERICAS_OVERLAYS: { readonly [Code in Language]?: () => Overlay<Code> } = {};
