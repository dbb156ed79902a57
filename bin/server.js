import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";

import sirv from "sirv";

export const DEFAULT_BUILD_DIRECTORY = join(import.meta.dirname, "../apps/mobile/dist");
const LOOPBACK = "127.0.0.1";

/**
 * Serves the browser build to this machine only. Port 0 takes any free port.
 * @param {number} port
 * @param {string} [buildDirectory]
 * @returns {Promise<{ address: string, close: () => void }>}
 */
export async function serveBuild(port, buildDirectory = DEFAULT_BUILD_DIRECTORY) {
  if (!existsSync(join(buildDirectory, "index.html"))) {
    throw new Error("There is no browser build yet. Make it with `npm run build`.");
  }
  // `dev` with `etag` has the browser revalidate each file, so that an update shows at once.
  const server = createServer(sirv(buildDirectory, { single: true, dev: true, etag: true }));
  await once(server.listen(port, LOOPBACK), "listening");
  const bound = /** @type {import("node:net").AddressInfo} */ (server.address());
  return {
    address: `http://${LOOPBACK}:${bound.port}`,
    close: () => server.close().closeAllConnections(),
  };
}
