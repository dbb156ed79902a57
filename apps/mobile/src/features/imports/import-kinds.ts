export const IMPORT_LIST_ROUTES = {
  client: "/clients",
  material: "/inventory",
  product: "/more/products",
} as const;

export const IMPORT_TITLE_KEYS = {
  client: "import.titles.client",
  material: "import.titles.material",
  product: "products.import.title",
} as const;

export const IMPORT_HINT_KEYS = {
  client: "import.hints.client",
  material: "import.hints.material",
  product: "products.import.hint",
} as const;
