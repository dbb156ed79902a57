import { expect, test } from "vitest";

import { callLink, mailLink } from "../../src/lib/contact-links";

test.each([
  ["+1 (555) 010-0100", "tel:+15550100100"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["０３ー５５５５ー０１００", "tel:0355550100"],
  ["555 0100 / 555 0101", "tel:5550100"],
  ["Office: 555.0100 ext. 12", "tel:5550100"],
])("%s is dialled as %s", (phone, link) => {
  expect(callLink(phone)).toBe(link);
});

test("an address cannot add to the message", () => {
  expect(mailLink("ana@example.com?bcc=x")).toBe("mailto:ana@example.com%3Fbcc%3Dx");
});
