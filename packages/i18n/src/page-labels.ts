import type { Language } from "@panetally/contracts/languages";

import { isInAmericas } from "./regions";
import { AMERICAS_OVERLAYS, CATALOGUES } from "./registry";

export type Label = { readonly key: string; readonly text: string };

/** The catalogue keys that a page prints. A key that ends in a dot stands for those directly under it. */
const PRINTED_KEYS = [
  "billing.invoices.statuses.cancelled",
  "common.labelled",
  "document.",
  "payments.amount",
  "payments.method",
  "payments.methods.",
  "payments.reasons.",
  "units.",
  "units.measure.",
  "units.quantity.",
];

type Tree = { readonly [key: string]: Tree | string | undefined };

function listEntries(catalogue: Tree, key: string): ReadonlyArray<readonly [string, string]> {
  const node = key
    .split(".")
    .filter(Boolean)
    .reduce<Tree[string]>(
      (parent, name) => (typeof parent === "object" ? parent[name] : undefined),
      catalogue,
    );
  if (typeof node === "string") return [[key, node]];
  return Object.entries(node ?? {}).flatMap(([name, text]) =>
    typeof text === "string" ? [[key + name, text] as const] : [],
  );
}

/** `replacements` are by catalogue key. */
export function listPageLabels(
  language: Language,
  region: string | null,
  replacements: Readonly<Record<string, string>> = {},
): ReadonlyArray<Label> {
  const overlay = isInAmericas(region) ? AMERICAS_OVERLAYS[language]?.() : undefined;
  const entries = [CATALOGUES[language](), overlay ?? {}].flatMap((catalogue) =>
    PRINTED_KEYS.flatMap((key) => listEntries(catalogue, key)),
  );
  return Object.entries({ ...Object.fromEntries(entries), ...replacements }).map(([key, text]) => ({
    key,
    text,
  }));
}
