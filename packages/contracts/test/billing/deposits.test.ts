import { expect, test } from "vitest";

import { aLine, aQuote } from "../../../persistence/test/lib/builders";
import { createDepositPricing } from "../../src/billing/deposits";

test.each([
  [["7610", "7610"], "7610"],
  [["7610", "7007"], null],
  [["7610", null], null],
])("a deposit on lines with the codes %j has the code %s", (codes, expected) => {
  const quote = aQuote({ jobId: "job", lines: codes.map((code) => aLine({ code })) });
  expect(createDepositPricing(quote, 10_00, "Deposit").lines).toMatchObject([{ code: expected }]);
});
