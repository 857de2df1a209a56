// Gathers drizzle-kit's SQL files into one JSON file, which a phone bundle can import.
import { readMigrationFiles } from "drizzle-orm/migrator";
import { writeFileSync } from "node:fs";

const migrationsFolder = "db/migrations";
const statements = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${migrationsFolder}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
