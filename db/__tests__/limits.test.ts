import { deletionOf } from "@/libs/changes/expenses";
import { MAX_RECORDS } from "@/libs/limits";
import {
  aCategory,
  anExpense,
  EVENT_ID,
  NOW,
  someRecords,
} from "@/test/builders";
import { exportJson } from "@/test/phones";
import { installWith } from "@/test/sqlite";

const insertMany = (file, count, table, values) =>
  file.query(`
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})
    INSERT INTO ${table} SELECT ${values} FROM n`);

it("opens, edits and deletes past a limit, but neither adds nor exports", async () => {
  const music = aCategory();
  const { file, repository, databaseFile } = await installWith({
    categories: [music],
  });
  await insertMany(
    file,
    2_005,
    "categories (id, name, colour, createdAt)",
    "i, i, '#000', ''",
  );

  await repository.write({
    put: { categories: [{ ...music, name: "Sound" }] },
  });
  await repository.write({ remove: { categories: ["1"] } });
  for (const attempt of [
    () => repository.write({ put: { categories: [aCategory()] } }),
    () => databaseFile.exportCopy(),
    () => exportJson({ repository }),
  ]) {
    await expect(attempt()).rejects.toThrow(
      "Bunting holds up to 2,000 categories",
    );
  }
});

it("deletes an expense at the limit of deletions, and forgets the oldest", async () => {
  const cake = anExpense();
  const { file, repository } = await installWith(
    someRecords({ expenses: [cake] }),
  );
  await insertMany(
    file,
    MAX_RECORDS.deletions,
    "deletions",
    `printf('%06d', i), '${EVENT_ID}', printf('1%06d', i)`,
  );

  await repository.write(deletionOf(cake, NOW));
  expect(
    await file.query(
      "SELECT count(*), min(deletedAt), max(deletedAt) FROM deletions",
    ),
  ).toEqual([[MAX_RECORDS.deletions, "1000002", NOW.toISOString()]]);
});
