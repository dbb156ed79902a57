import { readdirSync } from "node:fs";
import { join } from "node:path";

/** Each screen's route, from the files in `app`: `/jobs`, `/jobs/[id]/quote`. */
export const ROUTES = readdirSync(join(import.meta.dirname, "../../app"), { recursive: true })
  .map((file) => `/${String(file).replaceAll("\\", "/")}`)
  .filter((file) => /\/[^_+/][^/]*\.tsx$/.test(file) && file !== "/index.tsx")
  .map((file) => file.replace(/\/\(\w+\)|\/index|\.tsx$/g, ""));

export const getRoute = (url: string) => new URL(url).pathname.replace(/[\da-f-]{36}/, "[id]");
