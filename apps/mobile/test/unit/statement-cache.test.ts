import { expect, test } from "vitest";

import { createStatementCache, STATEMENT_CACHE_CAPACITY } from "@/lib/statement-cache";

function createFixture() {
  const prepared: string[] = [];
  const finalized: string[] = [];
  const withStatement = createStatementCache({
    prepareAsync: async (sql) => {
      prepared.push(sql);
      return { finalizeAsync: async () => void finalized.push(sql) };
    },
  });
  const runSql = (sql: string) => withStatement(sql, async (statement) => statement);
  return { prepared, finalized, withStatement, runSql };
}

test("repeated SQL is prepared once", async () => {
  const { prepared, runSql } = createFixture();
  await runSql("select 1");
  await runSql("select 1");
  expect(prepared).toEqual(["select 1"]);
});

test("the least recently used statement is finalized past the capacity", async () => {
  const { finalized, runSql } = createFixture();
  for (let index = 0; index < STATEMENT_CACHE_CAPACITY; index++) await runSql(`select ${index}`);
  await runSql("select 0");
  await runSql("select null");
  expect(finalized).toEqual(["select 1"]);
});

test("a statement that fails is finalized", async () => {
  const { finalized, withStatement } = createFixture();
  const failing = withStatement("select 1", () => Promise.reject(new Error("disk I/O error")));
  await expect(failing).rejects.toThrow("disk I/O error");
  expect(finalized).toEqual(["select 1"]);
});

test("concurrent calls with the same SQL get separate statements", async () => {
  const { runSql } = createFixture();
  await runSql("select 1");
  const [first, second] = await Promise.all([runSql("select 1"), runSql("select 1")]);
  expect(first).not.toBe(second);
});
