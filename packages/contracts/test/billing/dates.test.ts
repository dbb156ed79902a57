import { expect, test } from "vitest";

import { daysOverdue, dueDateFor, offeredPaidDay } from "../../src/billing/invoice-status";
import { shownQuoteStatus, validUntilFor } from "../../src/billing/quote-status";

test("terms count calendar days, over a leap day and a year's end", () => {
  expect(dueDateFor("2028-02-20", 14)).toBe("2028-03-05");
  expect(dueDateFor("2026-03-10", 0)).toBe("2026-03-10");
  expect(validUntilFor("2026-12-15")).toBe("2027-01-14");
});

test("only an unpaid invoice is late, and only after its due date", () => {
  const dueDate = "2026-03-31";
  expect(daysOverdue({ status: "sent", dueDate }, "2026-03-20")).toBe(0);
  expect(daysOverdue({ status: "overdue", dueDate }, "2026-04-03")).toBe(3);
  expect(daysOverdue({ status: "draft", dueDate }, "2026-04-03")).toBe(0);
  expect(daysOverdue({ status: "paid", dueDate }, "2026-04-03")).toBe(0);
});

test("the day offered for a payment is never after today", () => {
  expect(offeredPaidDay({ lastPaidAt: null }, "2026-03-10")).toBe("2026-03-10");
  expect(offeredPaidDay({ lastPaidAt: "2026-03-11" }, "2026-03-10")).toBe("2026-03-10");
});

test("only a sent quote expires, the day after its date", () => {
  const validUntil = "2026-04-09";
  expect(shownQuoteStatus({ status: "sent", validUntil }, "2026-04-09")).toBe("sent");
  expect(shownQuoteStatus({ status: "sent", validUntil }, "2026-04-10")).toBe("expired");
  expect(shownQuoteStatus({ status: "accepted", validUntil }, "2026-04-10")).toBe("accepted");
});
