/** HTML that is ready to use. Any plain string is text. */
export type Markup = { readonly html: string };

type Content = string | null | Markup | ReadonlyArray<Content>;

const ENTITIES: Readonly<Record<string, string>> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
};

/** For the text and the double-quoted attributes of HTML and XML. */
export const escapeMarkup = (text: string): string =>
  text.replace(/[&<>"]/g, (sign) => ENTITIES[sign] ?? sign);

const SIGNS = new Map(Object.entries(ENTITIES).map(([sign, entity]) => [entity, sign]));

export const unescapeMarkup = (text: string): string =>
  text.replace(/&\w+;/g, (entity) => SIGNS.get(entity) ?? entity);

const render = (content: Content): string => {
  if (content === null) return "";
  if (typeof content === "string") return escapeMarkup(content);
  return "html" in content ? content.html : content.map(render).join("");
};

/** A template that escapes every string put into it, so that none can be forgotten. */
export const markup = (
  tags: TemplateStringsArray,
  ...contents: ReadonlyArray<Content>
): Markup => ({
  html: tags.map((tag, index) => tag + render(contents[index] ?? null)).join(""),
});
