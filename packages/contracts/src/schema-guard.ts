import { isObject } from "effect/Predicate";
import { isOptional, type AST } from "effect/SchemaAST";

type Guard = (value: unknown) => boolean;

/** The annotations from which a guard is built. */
type GuardAnnotations = {
  /** On a check: its condition. */
  readonly predicate?: (value: never) => boolean;
  /** On a schema that transforms its input: whether the transformation leaves `value` unchanged. */
  readonly isNormalized?: (value: never) => boolean;
};

const rejectValue: Guard = () => false;

function createStructureGuard(ast: AST): Guard {
  switch (ast._tag) {
    case "String":
      return (value) => typeof value === "string";
    case "Number":
      return (value) => typeof value === "number";
    case "Boolean":
      return (value) => typeof value === "boolean";
    case "Literal":
      return (value) => value === ast.literal;
    case "Union": {
      const [first, second] = ast.types;
      if (first !== undefined && second?._tag === "Null") {
        const guard = createSchemaGuard(first);
        return (value) => value === null || guard(value);
      }
      const literals = new Set<unknown>(
        ast.types.flatMap((member) => (member._tag === "Literal" ? [member.literal] : [])),
      );
      return (value) => literals.has(value);
    }
    case "Arrays": {
      if (ast.rest[0] === undefined || ast.elements.length > 0) return rejectValue;
      const guard = createSchemaGuard(ast.rest[0]);
      return (value) => Array.isArray(value) && value.every(guard);
    }
    case "Objects": {
      const fields = ast.propertySignatures.map(({ name, type }) => ({
        name,
        guard: createSchemaGuard(type),
        mayBeAbsent: isOptional(type),
      }));
      return (value) =>
        isObject(value) &&
        fields.every(
          ({ name, guard, mayBeAbsent }) => (mayBeAbsent && !(name in value)) || guard(value[name]),
        );
    }
    default:
      return rejectValue;
  }
}

/**
 * The guard accepts a value only if decoding it with `ast` would succeed and change none of its fields.
 * It calls the schema's own predicates, and rejects whatever it cannot decide. Without a JIT it is
 * several times as fast as decoding, so a restore decodes only the records that it rejects.
 */
export function createSchemaGuard(ast: AST): Guard {
  const checkAnnotations = (ast.checks ?? []).map(
    ({ annotations }) => (annotations ?? {}) as GuardAnnotations,
  );
  const predicates = checkAnnotations.map(({ predicate }) => predicate);
  if (ast.encoding !== undefined) {
    if (ast.encoding.length > 1) return rejectValue;
    const annotations = [(ast.annotations ?? {}) as GuardAnnotations, ...checkAnnotations];
    predicates.push(annotations.find(({ isNormalized }) => isNormalized)?.isNormalized);
  }
  return predicates.reduce<Guard>(
    (guard, predicate = rejectValue) =>
      (value) =>
        guard(value) && predicate(value as never),
    createStructureGuard(ast),
  );
}
