import { expect, test } from "vitest";

import { deleteQuote, saveQuote, setQuoteStatus } from "../../src/billing/quotes";
import { withJob } from "../lib/billing";
import { onEachRepository } from "../lib/suites";

onEachRepository("a quote", (open) => {
  test("is the job's only one, even when it is saved twice at once", async () => {
    const { run, list, newQuote } = await withJob(open());
    await Promise.all([run(newQuote()), run(newQuote())]);
    expect(await list("quote")).toMatchObject([{ number: "QUO-0001", status: "draft" }]);
  });

  test("is accepted from draft, and only a new total makes it a draft again", async () => {
    const { run, newQuote } = await withJob(open());
    const quote = await run(newQuote());
    await run(setQuoteStatus({ id: quote.id, status: "accepted" }));
    expect(await run(saveQuote({ ...quote, note: "Frosted" }))).toMatchObject({
      status: "accepted",
    });
    expect(await run(saveQuote({ ...quote, taxPercent: 8000 }))).toMatchObject({ status: "draft" });
  });

  test.each(["accepted", "declined"] as const)("being %s leaves the job alone", async (status) => {
    const { run, snapshot, newQuote } = await withJob(open());
    const { id } = await run(newQuote());
    await run(setQuoteStatus({ id, status }));
    expect(await snapshot()).toMatchObject({ quote: [{ status }], job: [{ status: "pending" }] });
  });

  test("needs a line to be sent, and its number is not used again", async () => {
    const { run, refusal, newQuote } = await withJob(open());
    const { id } = await run(newQuote({ lines: [] }));
    expect(await refusal(setQuoteStatus({ id, status: "sent" }))).toMatchObject({
      _tag: "NoLines",
    });
    await run(deleteQuote({ id }));
    expect(await run(newQuote())).toMatchObject({ number: "QUO-0002" });
  });
});
