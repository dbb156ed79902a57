import { expect, test } from "vitest";

import { deleteNamedTax, saveNamedTax } from "../../src/settings/named-taxes";
import { openJobBilling } from "../lib/job-billing";

const GST = [
  { name: "CGST", percent: 9000 },
  { name: "SGST", percent: 9000 },
];

async function openWithDefaultTax() {
  const billing = await openJobBilling();
  await billing.run(saveNamedTax({ index: null, parts: GST, isDefault: true }));
  return { ...billing, readSettings: () => billing.get("settings", "only") };
}

test("the default tax sets the default percent", async () => {
  const { readSettings } = await openWithDefaultTax();
  expect(await readSettings()).toMatchObject({
    taxes: [GST],
    defaultTaxParts: GST,
    defaultTaxPercent: 18_000,
  });
});

test("a document keeps a tax that is deleted", async () => {
  const { run, writeQuote, readJob } = await openWithDefaultTax();
  await writeQuote(100_00, { taxParts: GST });
  await run(deleteNamedTax({ index: 0 }));
  expect((await readJob()).quote).toMatchObject({
    taxParts: GST,
    taxPercent: 18_000,
    total: 118_00,
  });
});

test.each([
  ["taken", GST],
  ["partsOver100", GST.map((part) => ({ ...part, percent: 60_000 }))],
  ["tooMany", [...GST, ...GST]],
  ["required", [{ name: " ", percent: 5000 }]],
])("a tax is refused as %s", async (code, parts) => {
  const { run } = await openWithDefaultTax();
  await expect(run(saveNamedTax({ index: null, parts, isDefault: false }))).rejects.toMatchObject({
    validationIssues: [{ code }],
  });
});
