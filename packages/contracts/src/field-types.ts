import { isObject } from "effect/Predicate";
import { isOptional, type AST } from "effect/SchemaAST";

import { getFieldKind, type FieldKind } from "./field-kinds";

export type UnknownRecord = Readonly<Record<string, unknown>>;

type FieldShape =
  | FieldKind
  | { readonly kind: "enum"; readonly values: ReadonlyArray<unknown> }
  | { readonly kind: "list"; readonly item: FieldType }
  | { readonly kind: "struct"; readonly fields: FieldTypes };

/** A schema reduced to its structure and its field kinds. */
export type FieldType = FieldShape & {
  readonly ast: AST;
  readonly isNullable: boolean;
  /** Whether the key may be absent. */
  readonly isOptional: boolean;
};
export type FieldTypes = Readonly<Record<string, FieldType>>;

function getFieldShape(ast: AST, path: string): FieldShape {
  const fieldKind = getFieldKind(ast);
  if (fieldKind !== undefined) return fieldKind;
  if (ast._tag === "Boolean") return { kind: "enum", values: [false, true] };
  if (ast._tag === "Literal") return { kind: "enum", values: [ast.literal] };
  if (ast._tag === "Union" && ast.types.every((member) => member._tag === "Literal")) {
    return { kind: "enum", values: ast.types.map(({ literal }) => literal) };
  }
  if (ast._tag === "Arrays" && ast.elements.length === 0 && ast.rest[0] !== undefined) {
    return { kind: "list", item: getFieldType(ast.rest[0], path) };
  }
  return { kind: "struct", fields: getFieldTypes(ast, path) };
}

/** Throws if a string or a number in `ast` has no kind. `path` names `ast` in the error. */
export function getFieldType(ast: AST, path: string): FieldType {
  const isNullable =
    ast._tag === "Union" && ast.types.length === 2 && ast.types[1]?._tag === "Null";
  const valueAst = (isNullable && ast.types[0]) || ast;
  return { ...getFieldShape(valueAst, path), ast, isNullable, isOptional: isOptional(ast) };
}

/** `getFieldType` for each field of the struct `ast`. */
export function getFieldTypes(ast: AST, path = "record"): FieldTypes {
  if (ast._tag !== "Objects" || ast.indexSignatures.length > 0) {
    throw new Error(`Field ${path} has no kind. Declare its schema with withKind.`);
  }
  return Object.fromEntries(
    ast.propertySignatures.map(({ name, type }) => [
      name,
      getFieldType(type, `${path}.${String(name)}`),
    ]),
  );
}

/** `path` has the names of the enclosing structs' fields, and no list indexes. */
export type LeafField = { readonly path: ReadonlyArray<string>; readonly type: FieldType };

function flattenField({ path, type }: LeafField): ReadonlyArray<LeafField> {
  if (type.kind === "list") return flattenField({ path, type: type.item });
  return type.kind === "struct" ? listLeafFields(type.fields, path) : [{ path, type }];
}

/** The fields at every depth that are neither a struct nor a list. */
export const listLeafFields = (
  fields: FieldTypes,
  parentPath: ReadonlyArray<string> = [],
): ReadonlyArray<LeafField> =>
  Object.entries(fields).flatMap(([name, type]) =>
    flattenField({ path: [...parentPath, name], type }),
  );

export type Reference = { readonly path: ReadonlyArray<string>; readonly entity: string };

export const listReferences = (leafFields: ReadonlyArray<LeafField>): ReadonlyArray<Reference> =>
  leafFields.flatMap(({ path, type }) =>
    type.kind === "id" && path.at(-1) !== "id" ? [{ path, entity: type.entity }] : [],
  );

/** The non-null values at `path` in `value`: one for each item of an enclosing list. */
export function getLeafValues(
  value: unknown,
  path: ReadonlyArray<string>,
  depth = 0,
): ReadonlyArray<unknown> {
  if (value === null || value === undefined) return [];
  if (Array.isArray(value)) return value.flatMap((item) => getLeafValues(item, path, depth));
  const name = path[depth];
  if (name === undefined) return [value];
  return isObject(value) ? getLeafValues(value[name], path, depth + 1) : [];
}
