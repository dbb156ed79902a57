import type * as Phone from "./system-look";

export const applySystemLook: typeof Phone.applySystemLook = ({ language }, palette) => {
  const page = document.documentElement;
  page.lang = language === "zh" ? "zh-Hans" : language;
  page.style.colorScheme = palette.scheme;
  page.style.backgroundColor = palette.screen;
};
