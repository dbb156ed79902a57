#!/usr/bin/env node
import { parseArgs } from "node:util";

import manifest from "../package.json" with { type: "json" };
import { serveBuild } from "./server.js";

// A browser keeps its data by address, so the default never changes.
const PORT = "7263";

const HELP = `Usage: panetally [options]

Serves Panetally to a browser on this computer. The records stay in that browser.

  -p, --port <number>  Use another port than ${PORT}. Each port has its own records.
  -v, --version        Print the version.
  -h, --help           Print this text.`;

/** @param {string} port */
async function serve(port) {
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new Error(`The port must be a whole number up to 65535, not "${port}".`);
  }
  const { address } = await serveBuild(Number(port)).catch((error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(
      `Port ${port} is in use. If Panetally is already running, open http://${error.address}:${port}.\n` +
        "If not, close the program that uses the port: the browser keeps your records under it.",
    );
  });
  console.log(`Panetally is running at ${address}\nPress Ctrl+C to stop.`);
}

try {
  const { values } = parseArgs({
    options: {
      port: { type: "string", short: "p", default: PORT },
      version: { type: "boolean", short: "v" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(manifest.version);
  else await serve(values.port);
} catch (error) {
  console.error(`panetally: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
