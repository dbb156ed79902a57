// Browsers implement Intl.PluralRules, so their build omits the polyfill.
export {};
