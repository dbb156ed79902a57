import { basename } from "node:path";
import { stripVTControlCharacters } from "node:util";

/**
 * The JSON report that Jest and Vitest write.
 * @typedef {{ fullName: string, status: string, failureMessages: string[] }} TestResult
 * @typedef {{ testResults: Array<{ name: string, assertionResults: TestResult[] }> }} TestReport
 */

const MAX_MESSAGE_LENGTH = 200;

/**
 * Returns the name of `filePath`, with the line of its innermost stack frame if it has one.
 * @param {string} filePath
 * @param {string[]} frames
 * @returns {string}
 */
function formatLocation(filePath, frames) {
  const lineNumber = frames.find((frame) => frame.includes(filePath))?.match(/:(\d+):\d+/)?.[1];
  return lineNumber ? `${basename(filePath)}:${lineNumber}` : basename(filePath);
}

/**
 * Returns one entry for each failed test: its location, its name and the first line of its error.
 * @param {TestReport} report
 * @returns {string[]}
 */
export function listFailedTests({ testResults }) {
  return testResults.flatMap(({ name: filePath, assertionResults }) =>
    assertionResults
      .filter(({ status }) => status === "failed")
      .map(({ fullName, failureMessages: [message = ""] }) => {
        const [firstLine = "", ...frames] = stripVTControlCharacters(message).split("\n");
        return `${formatLocation(filePath, frames)}: ${fullName}\n  ${firstLine.slice(0, MAX_MESSAGE_LENGTH)}`;
      }),
  );
}
