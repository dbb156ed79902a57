import * as Schema from "effect/Schema";
import { expect, test } from "vitest";

import { createRecordCodec } from "../src/backup/record-codec";
import { ENTITIES, ENTITY_DEFINITIONS } from "../src/entities";
import { getFieldTypes, listLeafFields, listReferences } from "../src/field-types";
import { JobId, LineId } from "../src/ids";
import { Money, Quantity } from "../src/number-schemas";
import { hasMoneyFields } from "../src/settings/face-value";

test.each([
  ["a number", Schema.Number],
  ["a string", Schema.String],
  ["a nullable number", Schema.NullOr(Schema.Number)],
  ["a number in a list of structs", Schema.Array(Schema.Struct({ amount: Schema.Number }))],
])("%s without a kind cannot be an entity's field", (_description, field) => {
  expect(() => getFieldTypes(Schema.Struct({ field }).ast)).toThrow(/record\.field\S* has no kind/);
});

test.each(ENTITIES)("%s references only entities that are defined before it", (entity) => {
  const targets = listReferences(ENTITY_DEFINITIONS[entity].leafFields).map(
    (reference) => reference.entity,
  );
  expect(ENTITIES.slice(0, ENTITIES.indexOf(entity))).toEqual(expect.arrayContaining(targets));
});

test("a field's kind, not its name, decides how a backup writes it", () => {
  const codec = createRecordCodec(Schema.Struct({ quantity: Money, unitPrice: Quantity }));
  expect(codec.encode({ quantity: 1250, unitPrice: 1250 })).toEqual({
    quantity: 1250,
    unitPrice: 1.25,
  });
});

test("a nested reference is found under any field name", () => {
  const schema = Schema.Struct({
    items: Schema.Array(Schema.Struct({ id: LineId, source: Schema.NullOr(JobId) })),
  });
  expect(listReferences(listLeafFields(getFieldTypes(schema.ast)))).toEqual([
    { path: ["items", "source"], entity: "job" },
  ]);
});

test.each([
  ["quote", true],
  ["materialUsage", true],
  ["client", false],
] as const)("hasMoneyFields(%s) is %s", (entity, expected) => {
  expect(hasMoneyFields(entity)).toBe(expected);
});
