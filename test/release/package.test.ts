import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { beforeAll, expect, test } from "vitest";

import { version } from "../../package.json";
import { ROOT } from "../../scripts/lib/shell.js";
import { outputOf, scratchFolder } from "../lib/scratch";

const home = scratchFolder();
const tarball = join(home, `panetally-${version}.tgz`);
const installed = join(home, "node_modules/panetally");
let address: string;

const getBuildTime = () => statSync(join(ROOT, "apps/mobile/dist/index.html")).mtimeMs;
const buildTimeBeforePacking = getBuildTime();

const panetally = (options: string) => outputOf(`npx --no --offline -- panetally ${options}`, home);

beforeAll(async () => {
  await outputOf(`npm pack --ignore-scripts --pack-destination "${home}"`, ROOT);
  writeFileSync(join(home, "package.json"), "{}");
  await outputOf(`npm install --prefer-offline "${tarball}"`, home);

  const server = spawn(process.execPath, [join(installed, "bin/panetally.js"), "--port", "0"]);
  const [said] = await Promise.race([once(server.stdout, "data"), once(server.stderr, "data")]);
  expect(String(said)).toContain("Panetally is running at http://127.0.0.1:");
  address = String(said).match(/http:\S+/)![0];
  return () => server.kill();
});

test("packing with --ignore-scripts does not replace the build that the journeys read", () => {
  expect(getBuildTime()).toBe(buildTimeBeforePacking);
});

test("the package holds the command and the browser build alone", () => {
  const folders = readdirSync(installed, { withFileTypes: true }).filter((e) => e.isDirectory());
  expect(folders.map(({ name }) => name)).toEqual(["apps", "bin"]);
  expect(readdirSync(join(installed, "apps/mobile"))).toEqual(["dist"]);
  expect(statSync(tarball).size).toBeLessThan(4_000_000);
});

test("every file of the build is served, SQLite as WebAssembly", async () => {
  const build = join(ROOT, "apps/mobile/dist");
  const types = [];
  for (const path of readdirSync(build, { recursive: true, encoding: "utf8" })) {
    if (statSync(join(build, path)).isDirectory()) continue;
    const { status, headers } = await fetch(`${address}/${path}`, { method: "HEAD" });
    expect(status, path).toBe(200);
    types.push(headers.get("content-type"));
  }
  expect(types).toContain("application/wasm");
});

test("a screen's address gets the app, and a file outside the build is not found", async () => {
  const screen = await fetch(`${address}/more/invoices/7`);
  expect(await screen.text()).toContain("<title>Panetally</title>");
  expect(screen.headers.get("cache-control")).toBe("no-cache");
  expect((await fetch(`${address}/package.json`)).status).toBe(404);
});

test("--version and --help answer", async () => {
  expect((await panetally("--version")).trim()).toBe(version);
  expect(await panetally("--help")).toContain("7263");
});

test("a port in use is reported, not swapped for one without the records", async () => {
  const { port } = new URL(address);
  await expect(panetally(`--port ${port}`)).rejects.toThrow(`Port ${port} is in use`);
});

test.each([
  ["--port 70000", "The port must be a whole number"],
  ["--port eighty", "The port must be a whole number"],
  ["--colour", "Unknown option '--colour'"],
])("%s is refused with its cause", async (options, message) => {
  await expect(panetally(options)).rejects.toThrow(message);
});
