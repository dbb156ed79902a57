import { phoneTest } from "./lib/phone-test";

phoneTest("the database gives back exactly what it was given", async (_, device) => {
  device.boot();
  const database = await require("@/lib/database").connect("values.db");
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
  expect(cachedSql).toEqual(["select * from kept", read]);
});

phoneTest("a file is written in pieces, listed, replaced and removed", async (_, device) => {
  device.boot();
  const { fileStore } = require("@/lib/files");
  const run = require("effect/Effect").runPromise;
  const place = { folder: "photos", name: "窓 50% #1.jpg" };
  async function write(...pieces: number[][]) {
    const file = await run(fileStore.create(place));
    for (const piece of pieces) await run(file.append(Uint8Array.from(piece)));
    await run(file.close);
  }

  expect(await run(fileStore.folders)).toEqual([]);
  await write([1, 2], [3]);
  expect(await run(fileStore.read(place))).toEqual(Uint8Array.of(1, 2, 3));
  await write([4]);
  expect(await run(fileStore.files("photos"))).toEqual([{ name: place.name, size: 1 }]);

  await run(fileStore.remove(place));
  await run(fileStore.remove(place));
  await expect(run(fileStore.read(place))).rejects.toMatchObject({ _tag: "StorageFailed" });
  expect(await run(fileStore.folders)).toEqual(["photos"]);
  await run(fileStore.removeFolder("photos"));
  expect(await run(fileStore.folders)).toEqual([]);
});
