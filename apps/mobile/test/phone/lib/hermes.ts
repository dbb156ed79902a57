import { isAndroid } from "./platform";

const MISSING: ReadonlyArray<readonly [object, ...string[]]> = [
  [Array.prototype, "toSorted"],
  [globalThis, "CompressionStream", "DecompressionStream", "MessageChannel"],
  [Intl, "DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  ...(isAndroid ? [] : [[Intl.NumberFormat.prototype, "formatToParts"] as const]),
];

/** Takes away what Node has and a phone's engine lacks, so that using it fails here too. */
export function narrowToHermes() {
  for (const [owner, ...names] of MISSING) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
}
