import { basename } from "node:path";
import { stripVTControlCharacters } from "node:util";

/**
 * The JSON report that Jest and Vitest write.
 * @typedef {{ fullName: string, status: string, failureMessages: string[] }} TestResult
 * @typedef {{ testResults: Array<{ name: string, assertionResults: TestResult[] }> }} TestReport
 */

const MAX_MESSAGE_LENGTH = 200;

/**
 * Returns one entry for each failed test: its file, its name and the first line of its error.
 * @param {TestReport} report
 * @returns {string[]}
 */
export function listFailedTests({ testResults }) {
  return testResults.flatMap(({ name: filePath, assertionResults }) =>
    assertionResults
      .filter(({ status }) => status === "failed")
      .map(({ fullName, failureMessages: [message = ""] }) => {
        const [firstLine = ""] = stripVTControlCharacters(message).split("\n");
        return `${basename(filePath)}: ${fullName}\n  ${firstLine.slice(0, MAX_MESSAGE_LENGTH)}`;
      }),
  );
}
