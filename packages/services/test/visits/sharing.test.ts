import { addDays } from "@panetally/contracts/days";
import { createBaseSettings } from "@panetally/contracts/settings/defaults";
import type { Visit } from "@panetally/contracts/visits/records";
import ICAL from "ical.js";
import { afterEach, describe, expect, test, vi } from "vitest";

import { aClient, aJob, createVisit } from "../../../persistence/test/lib/builders";
import { createVisitConfirmation } from "../../src/documents/client-messages";
import { renderCalendarFile } from "../../src/visits/calendar-file";
import { listVisitNotifications } from "../../src/visits/notifications";
import { getLocalizer } from "../lib/localizer";

const client = aClient({ phone: "07700 900123", address: "1 Mill Road\nLeeds" });
const job = aJob({ clientId: client.id });
const localizer = getLocalizer();
const NOON = { startTime: "12:00", durationMinutes: 90 };

const renderFile = (fields: Partial<Visit>, title = job.title) =>
  renderCalendarFile(
    { visit: createVisit({ jobId: job.id, ...fields }), job: { ...job, title }, client },
    localizer,
    "2026-03-01T08:00:00.000Z",
  );

const parseEvent = (text: string) =>
  new ICAL.Event(new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent("vevent")!);

afterEach(() => vi.unstubAllEnvs());

describe("the calendar file", () => {
  test("has noon on both sides of a clock change", () => {
    vi.stubEnv("TZ", "Europe/London");
    const occurrences = parseEvent(
      renderFile({ ...NOON, firstDay: "2026-03-28", lastDay: "2026-03-29" }),
    ).iterator();
    expect([1, 2, 3].map(() => occurrences.next()?.toString())).toEqual([
      "2026-03-28T12:00:00",
      "2026-03-29T12:00:00",
      undefined,
    ]);
  });

  test.each([
    [{ lastDay: "2026-03-11" }, "2026-03-12"],
    [NOON, "2026-03-10T13:30:00"],
    [{ startTime: "23:30" }, "2026-03-11T00:30:00"],
  ])("of %j ends at %s", (fields, expected) => {
    expect(parseEvent(renderFile(fields)).endDate.toString()).toBe(expected);
  });

  test("keeps the user's text as text", () => {
    const title = `a;b,c\\n\nEND:VEVENT\n${"窓🪟".repeat(30)}`;
    expect(parseEvent(renderFile({}, title)).summary).toBe(`Survey: ${title}`);
  });

  test("has no line over 75 bytes", () => {
    const lineSizes = renderFile({}, "窓🪟".repeat(50))
      .split("\r\n")
      .map((line) => Buffer.byteLength(line));
    expect(Math.max(...lineSizes)).toBeLessThanOrEqual(75);
  });
});

describe("reminders", () => {
  const createRow = (fields: Partial<Visit>) => ({
    ...createVisit({ jobId: job.id, ...fields }),
    title: job.title,
    status: job.status,
    clientName: client.name,
    street: null,
  });
  const listDates = (...visits: Array<Partial<Visit>>) =>
    listVisitNotifications(visits.map(createRow), new Date("2026-03-01T00:00Z"), localizer).map(
      ({ date }) => date.toISOString().slice(0, 16),
    );

  test.each([
    [{ ...NOON, firstDay: "2026-03-28", reminder: "sameDay" }, "2026-03-28T11:00"],
    [{ ...NOON, firstDay: "2026-03-29", reminder: "sameDay" }, "2026-03-29T10:00"],
    [{ firstDay: "2026-03-29", reminder: "sameDay" }, "2026-03-29T06:00"],
    [{ firstDay: "2026-03-29", reminder: "dayBefore" }, "2026-03-28T18:00"],
  ] as const)("in London, %j is due at %s UTC", (fields, expected) => {
    vi.stubEnv("TZ", "Europe/London");
    expect(listDates(fields)).toEqual([expected]);
  });

  test("one whose time has passed is left out", () => {
    expect(listDates({ firstDay: "2026-02-28", reminder: "dayBefore" })).toEqual([]);
  });

  test("only the 60 soonest are pending", () => {
    const visits = Array.from({ length: 70 }, (_, index) => ({
      firstDay: addDays("2026-06-01", -index),
      reminder: "sameDay" as const,
    }));
    expect(listDates(...visits)).toEqual(listDates(...visits.slice(10)));
  });
});

test("a confirmation is in the client's language, without the installer's note", () => {
  const visit = createVisit({ jobId: job.id, ...NOON, note: "Slow payer" });
  const settings = createBaseSettings("en");
  const { text } = createVisitConfirmation({
    visit,
    job,
    client: { ...client, documentLanguage: "fr" },
    settings,
    region: "FR",
  });
  expect(
    text
      .replace(/\u00a0/g, " ")
      .split("\n\n")
      .slice(0, 3),
  ).toEqual([
    "Bonjour Ana Test,",
    "Nous vous confirmons notre rendez-vous :",
    "Métré : Kitchen window\nmar. 10 mars 2026 · 12:00 – 13:30\n1 Mill Road\nLeeds",
  ]);
});
