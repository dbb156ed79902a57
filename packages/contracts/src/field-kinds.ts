import type * as Schema from "effect/Schema";
import type { AST } from "effect/SchemaAST";

export type NumberKind =
  | { readonly kind: "integer" }
  /** Minor units, which a change of the currency's decimals rescales. */
  | { readonly kind: "money" }
  /** A decimal number, stored as an integer after multiplication by `scale`. */
  | { readonly kind: "quantity"; readonly scale: number };

/** What a stored value means. Backups, reference checks and currency conversion derive from it. */
export type FieldKind =
  | NumberKind
  | { readonly kind: "text" }
  | { readonly kind: "day" }
  | { readonly kind: "timestamp" }
  | { readonly kind: "language" }
  /** The name of a file in the photo directory. */
  | { readonly kind: "file" }
  /** The primary key in a field named `id`, and a reference in any other field. */
  | { readonly kind: "id"; readonly entity: string }
  /** A number whose kind depends on the sibling field `discriminator`. */
  | {
      readonly kind: "variant";
      readonly discriminator: string;
      readonly cases: Readonly<Record<string, NumberKind>>;
    }
  /** A list of two-field structs, which a backup holds as a JSON object. */
  | { readonly kind: "dictionary"; readonly keyField: string; readonly valueField: string };

export const withKind = <Field extends Schema.Top>(
  schema: Field,
  fieldKind: FieldKind,
): Field["Rebuild"] => schema.annotate({ fieldKind });

/** Effect stores an annotation on the last check of a schema that has checks. The latest one wins. */
export function getFieldKind(ast: AST): FieldKind | undefined {
  const kinds = [ast, ...(ast.checks ?? [])].flatMap(
    ({ annotations }) => annotations?.fieldKind ?? [],
  );
  return kinds.at(-1) as FieldKind | undefined;
}
