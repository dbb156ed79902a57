import { languageTag } from "@panetally/i18n/localizer";

import type * as Phone from "./system-look";

export const applySystemLook: typeof Phone.applySystemLook = ({ language }, palette) => {
  const page = document.documentElement;
  page.lang = languageTag(language);
  page.style.colorScheme = palette.scheme;
  page.style.backgroundColor = palette.screen;
};
