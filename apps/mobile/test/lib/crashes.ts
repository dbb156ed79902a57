import type { App } from "./app";

export const BROKEN = "This formatter is broken";

/** Runs in the page. Every later use of the `Intl` formatter `name` throws `message`. */
export function breakFormatter([name, message]: readonly [
  "DateTimeFormat" | "NumberFormat",
  string,
]) {
  for (const method of ["format", "formatToParts"]) {
    Object.defineProperty(Intl[name].prototype, method, {
      get() {
        throw new Error(message);
      },
    });
  }
}

/** Empties `app.problems`, and returns those that do not contain `BROKEN`. */
export const takeOtherProblems = (app: App) =>
  app.problems.splice(0).filter((problem) => !problem.includes(BROKEN));
