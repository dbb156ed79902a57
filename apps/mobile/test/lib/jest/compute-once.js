const {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} = require("node:fs");
const { dirname } = require("node:path");

// A process that is killed leaves its lock behind.
const DEFAULT_LOCK_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

function tryLock(lockPath) {
  try {
    writeFileSync(lockPath, "", { flag: "wx" });
    return true;
  } catch (error) {
    if (error.code === "EEXIST") return false;
    throw error;
  }
}

/** Blocks until `resultPath` exists, this process holds the lock, or `timeoutMs` has passed. */
function waitForResultOrLock(resultPath, lockPath, timeoutMs) {
  const deadline = Date.now() + timeoutMs;
  while (!existsSync(resultPath) && !tryLock(lockPath) && Date.now() < deadline) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, POLL_INTERVAL_MS);
  }
}

/** Returns the JSON value at `resultPath`. The first process to ask computes it, and others wait. */
function computeOnce(resultPath, compute, lockTimeoutMs = DEFAULT_LOCK_TIMEOUT_MS) {
  const lockPath = `${resultPath}.lock`;
  mkdirSync(dirname(resultPath), { recursive: true });
  waitForResultOrLock(resultPath, lockPath, lockTimeoutMs);
  try {
    if (!existsSync(resultPath)) {
      const temporaryPath = `${resultPath}.${process.pid}`;
      writeFileSync(temporaryPath, JSON.stringify(compute()));
      renameSync(temporaryPath, resultPath);
    }
  } finally {
    rmSync(lockPath, { force: true });
  }
  return JSON.parse(readFileSync(resultPath, "utf8"));
}

module.exports = { computeOnce };
