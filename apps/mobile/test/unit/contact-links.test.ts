const { Platform } = vi.hoisted(() => ({ Platform: { OS: "android" } }));
vi.mock("react-native", () => ({ Platform }));

import { expect, test, vi } from "vitest";

import {
  createDirectionsLink,
  createMailLink,
  createSmsLink,
  createWhatsAppLink,
} from "../../src/lib/contact-links";

test("an address cannot add to the message", () => {
  expect(createMailLink("ana@example.com?bcc=x")).toBe("mailto:ana@example.com%3Fbcc%3Dx");
});

test.each([
  ["android", "sms:5550100?body=a%26b"],
  ["ios", "sms:5550100&body=a%26b"],
])("on %s a text message's link is %s", (OS, expected) => {
  Platform.OS = OS;
  expect(createSmsLink("5550100", "a&b")).toBe(expected);
});

test.each([
  ["android", "geo:0,0?q=1%20Mill%20%26%20Road%2C%20Leeds"],
  ["ios", "maps://?daddr=1%20Mill%20%26%20Road%2C%20Leeds"],
])("on %s the link for directions is %s", (OS, expected) => {
  Platform.OS = OS;
  expect(createDirectionsLink("1 Mill & Road\nLeeds")).toBe(expected);
});

test("WhatsApp takes the number without its plus", () => {
  expect(createWhatsAppLink("+447700900123", "a#b")).toBe(
    "whatsapp://send?phone=447700900123&text=a%23b",
  );
});
