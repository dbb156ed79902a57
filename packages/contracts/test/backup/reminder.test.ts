import { expect, test } from "vitest";

import { isBackupDue } from "../../src/backup/reminder";

test.each([
  ["2026-12-19", false],
  ["2027-01-02", false],
  ["2027-01-03", true],
])("after a change on 20 December, a backup is due on %s: %s", (today, due) => {
  expect(isBackupDue("2026-12-20", today)).toBe(due);
});
