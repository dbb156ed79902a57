import { phoneTest } from "./lib/phone-test";

phoneTest("the database gives back exactly what it was given", async (_, device) => {
  device.boot();
  const database = await require("@/lib/database-files").databaseFiles.connect("values.db");
  const rows = [
    [Number.MIN_SAFE_INTEGER, "ガラス 🪟 काँच"],
    [0, null],
    [2 ** 31, ""],
    [Number.MAX_SAFE_INTEGER, "007"],
  ];
  await database.exec("create table kept (amount integer primary key, words text) strict");
  expect(await database.rows("select * from kept", [])).toEqual([]);
  for (const row of rows) await database.run("insert into kept values (?, ?)", row);

  const read = "select amount as twin, words as twin from kept order by 1 limit ?";
  expect(await database.rows(read, [10])).toEqual(rows);
  const repeat = database.rows("insert into kept values (0, '') returning *", []);
  await expect(repeat).rejects.toMatchObject({ code: "SQLITE_CONSTRAINT_PRIMARYKEY" });
  const cachedSql = [...device.sqlite.unfinalized].map(({ statement }) => statement!.source);
  expect(cachedSql).toEqual(["select * from kept", "insert into kept values (?, ?)", read]);
});

phoneTest("a file is written in pieces, listed, replaced and removed", async (_, device) => {
  device.boot();
  const { fileStore } = require("@/lib/files");
  const run = require("effect/Effect").runPromise;
  const location = { directory: "photos", name: "窓 50% #1.jpg" };
  async function write(...pieces: number[][]) {
    const file = await run(fileStore.create(location));
    for (const piece of pieces) await run(file.append(Uint8Array.from(piece)));
    await run(file.close);
  }

  expect(await run(fileStore.directories)).toEqual([]);
  await write([1, 2], [3]);
  expect(await run(fileStore.read(location))).toEqual(Uint8Array.of(1, 2, 3));
  await write([4]);
  expect(await run(fileStore.files("photos"))).toEqual([{ name: location.name, size: 1 }]);

  await run(fileStore.remove(location));
  await run(fileStore.remove(location));
  await expect(run(fileStore.read(location))).rejects.toMatchObject({ _tag: "StorageFailed" });
  expect(await run(fileStore.directories)).toEqual(["photos"]);
  await run(fileStore.removeDirectory("photos"));
  expect(await run(fileStore.directories)).toEqual([]);
});
