/** A catalogue as pairs of dotted key and text. */
export const flatten = (strings: object, prefix = ""): Array<[string, string]> =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
