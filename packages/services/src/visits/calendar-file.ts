import type { Client } from "@panetally/contracts/clients/records";
import { addDays, daysBetween, type Timestamp } from "@panetally/contracts/days";
import type { Job } from "@panetally/contracts/jobs/records";
import { getSiteAddress } from "@panetally/contracts/jobs/site";
import { createTime, getMinuteOfDay, MINUTES_PER_DAY } from "@panetally/contracts/times";
import type { Visit } from "@panetally/contracts/visits/records";
import { DEFAULT_DURATION_MINUTES } from "@panetally/contracts/visits/schedule";
import type { Localizer } from "@panetally/i18n/localizer";
import { formatVisitTitle } from "@panetally/i18n/visit-text";
import type { FileLocation } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { now, today } from "../environment";
import { getExportDirectory } from "../export/export-files";
import { writeTextFile } from "../files";

export type VisitSources = { readonly visit: Visit; readonly job: Job; readonly client: Client };

// RFC 5545 allows 75 bytes, and a continuation line starts with a space.
const MAX_LINE_BYTES = 74;

const escapeText = (text: string): string =>
  text
    .replace(/[\\;,]/g, "\\$&")
    .replace(/\r\n?|\n/g, "\\n")
    .replace(/\p{Cc}/gu, " ");

function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let folded = "";
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    const isFull = byteCount + characterBytes > MAX_LINE_BYTES;
    folded += isFull ? `\r\n ${character}` : character;
    byteCount = (isFull ? 0 : byteCount) + characterBytes;
  }
  return folded;
}

const removeSeparators = (isoText: string): string => isoText.replace(/[-:]|\.\d+/g, "");

/** A time has no zone, so a calendar shows the same clock time on both sides of a clock change. */
function listTimingLines({
  firstDay,
  lastDay,
  startTime,
  durationMinutes,
}: Visit): ReadonlyArray<string> {
  if (startTime === null)
    return [
      `DTSTART;VALUE=DATE:${removeSeparators(firstDay)}`,
      `DTEND;VALUE=DATE:${removeSeparators(addDays(lastDay, 1))}`,
    ];
  const endMinute = getMinuteOfDay(startTime) + (durationMinutes ?? DEFAULT_DURATION_MINUTES);
  const endDay = addDays(firstDay, Math.floor(endMinute / MINUTES_PER_DAY));
  const dayCount = daysBetween(firstDay, lastDay) + 1;
  return [
    `DTSTART:${removeSeparators(`${firstDay}T${startTime}:00`)}`,
    `DTEND:${removeSeparators(`${endDay}T${createTime(endMinute)}:00`)}`,
    ...(dayCount > 1 ? [`RRULE:FREQ=DAILY;COUNT=${dayCount}`] : []),
  ];
}

/** The visit's id is the event's, so that a calendar can update the event that it already has. */
export function renderCalendarFile(
  { visit, job, client }: VisitSources,
  localizer: Localizer,
  createdAt: Timestamp,
): string {
  const address = getSiteAddress(job, client);
  const description = [client.name, client.phone, visit.note].filter(Boolean).join("\n");
  const lines = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Panetally//Visits//EN",
    "BEGIN:VEVENT",
    `UID:${visit.id}`,
    `DTSTAMP:${removeSeparators(createdAt)}`,
    ...listTimingLines(visit),
    `SUMMARY:${escapeText(formatVisitTitle(visit, job, localizer))}`,
    ...(address === null ? [] : [`LOCATION:${escapeText(address)}`]),
    `DESCRIPTION:${escapeText(description)}`,
    "END:VEVENT",
    "END:VCALENDAR",
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join("");
}

/** Writes the file beside the day's exports, which are removed later. */
export const writeCalendarFile = (
  sources: VisitSources,
  localizer: Localizer,
): Action<FileLocation> =>
  Effect.gen(function* () {
    const { id, firstDay } = sources.visit;
    const location = {
      directory: getExportDirectory(yield* today),
      name: `panetally-${firstDay}-${id.slice(0, 8)}.ics`,
    };
    yield* writeTextFile(location, renderCalendarFile(sources, localizer, yield* now));
    return location;
  });
