import { getCauseChain } from "@panetally/contracts/error-causes";
import { isObject } from "effect/Predicate";

const MAX_STACK_FRAMES = 6;
const MAX_VALUE_LENGTH = 300;

/** Properties that hold ids, codes or SQL with placeholders, and never a user's values. */
const SAFE_PROPERTIES = ["entity", "id", "reason", "fault", "code", "query", "diskFull", "damaged"];

/** A message may quote any value, so only the parts that match one of these are kept. */
const SAFE_MESSAGE_PATTERNS = [
  /database (?:disk image is malformed|or disk is full|is locked)|disk I\/O error/,
  /file is not a database|unable to open database(?: file)?|malformed (?:database schema|JSON column)/,
  /[A-Z ]+ constraint failed(?:: [a-z_.]+)?|no such (?:table|column|function): [\w.]+|syntax error/,
  /\bE(?:ACCES|EXIST|IO|MFILE|NOENT|NOSPC|PERM|ROFS)\b|[Oo]ut of memory|Permission denied/,
  /Cannot read property '[a-z]\w*' of \w+|Cannot read properties of \w+ \(reading '[a-z]\w*'\)/,
  /is not (?:a function|defined|iterable|valid JSON)|JSON Parse error|Invalid time value/,
  /Maximum (?:call stack size|update depth) exceeded|Minified React error #\d+/,
];

function listStackFrames({ stack = "", message }: Error): ReadonlyArray<string> {
  // The stack repeats the message, in which a line of the user's text could resemble a frame.
  const lines = stack.replace(message, "").split("\n").slice(1);
  return lines.filter((line) => /^\s+at |@.+:\d+/.test(line)).slice(0, MAX_STACK_FRAMES);
}

function formatCause(cause: unknown): string {
  if (!isObject(cause)) return typeof cause;
  const properties =
    cause._tag === "BackupValueError" ? [...SAFE_PROPERTIES, "path"] : SAFE_PROPERTIES;
  const details = properties
    .filter((name) => Boolean(cause[name]))
    .map((name) => `${name}=${String(cause[name]).slice(0, MAX_VALUE_LENGTH)}`);
  if (!(cause instanceof Error)) return ["object", ...details].join(" ");
  const phrases = SAFE_MESSAGE_PATTERNS.flatMap(
    (pattern) => pattern.exec(cause.message)?.[0] ?? [],
  );
  const frames = listStackFrames(cause).map(
    (frame) => `    ${frame.trim().slice(0, MAX_VALUE_LENGTH)}`,
  );
  return [[cause.name, ...phrases, ...details].join(" "), ...frames].join("\n");
}

/** Describes `error` and its causes with ids, codes and stack frames, but no names or amounts. */
export const formatError = (error: unknown): string =>
  getCauseChain(error).map(formatCause).join("\n  caused by ");
