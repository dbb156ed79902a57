import type { TestProject } from "vitest/node";

import { serveBuild } from "../../../../bin/server.js";

declare module "vitest" {
  interface ProvidedContext {
    address: string;
  }
}

/** Gives all journeys the app's address: `PANETALLY_URL`, or the build on a free port. */
export default async function serve(project: TestProject) {
  const running = process.env.PANETALLY_URL;
  if (running) return project.provide("address", running);
  const { address, close } = await serveBuild(0);
  project.provide("address", address);
  return close;
}
