import { createSurveyLine, planSurveyChanges } from "@panetally/contracts/openings/quote-lines";
import { createBaseSettings } from "@panetally/contracts/settings/defaults";
import { expect, test, vi } from "vitest";

import {
  anId,
  anOpening,
  aProduct,
  aQuote,
} from "../../../../packages/persistence/test/lib/builders";
import { getLocalizer } from "../../../../packages/services/test/lib/localizer";
import { createDocumentValues } from "../../src/features/billing/editor/document-values";
import {
  applySurvey,
  setLineProduct,
  setLineUnit,
} from "../../src/features/billing/editor/product-lines";

// That module renders fields, and so imports React Native.
vi.mock("@/components/form/labelled-value-fields", () => ({ toLabelledValues: () => [] }));

const { numbers } = getLocalizer();
const settings = createBaseSettings("en");
const document = aQuote({ jobId: anId() });
const TERMS = { settings, document };
const product = aProduct({ minimum: 1500 });
const opening = anOpening({ jobId: document.jobId, label: "Hall", productId: product.id });
const [group] = planSurveyChanges([], { openings: [opening], products: [product] }).newGroups;
const values = createDocumentValues(
  { ...document, lines: [createSurveyLine(group!, TERMS, "")] },
  numbers,
);
const line = values.lines[0]!;

function updateTypedLine(changes: Partial<typeof opening>) {
  const survey = { openings: [{ ...opening, ...changes }], products: [product] };
  const typed = { ...values, lines: [{ ...line, quantity: "3" }] };
  return applySurvey(typed, survey, { settings, numbers, defaultDescription: "" })[0]!;
}

test("a typed quantity stays when an opening is only renamed", () => {
  expect(updateTypedLine({ label: "Hallway" }).quantity).toBe("3");
});

test("a typed quantity is calculated again when the sizes come to another", () => {
  expect(updateTypedLine({ pieces: 4 }).quantity).toBe("6");
});

test("a product's minimum applies again once the line is back in its unit", () => {
  expect(setLineUnit(setLineUnit(line, "piece", numbers), "m2", numbers).quantity).toBe("1.5");
});

test.each([
  ["the first line", 0, true],
  ["a later line", 1, false],
])(
  "a product that is chosen on %s of an opening (index %i) goes to the opening: %s",
  (_name, index, expected) => {
    const mirror = aProduct({ name: "Mirror" });
    const lines = setLineProduct([line, { ...line, key: 1 }], index, mirror, TERMS, numbers);
    expect(lines.map(({ sizes }) => sizes?.productId === mirror.id)).toEqual([expected, expected]);
  },
);
