import {
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";
import type { Connection, SqlValue } from "@/db/connection";
import { sqliteStorage } from "@/db/open-storage";
import type { OpenStorage, Storage } from "@/libs/ports";

const OPTIONS = { useNewConnection: true };

function asConnection(database: SQLiteDatabase): Connection {
  return {
    async query(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(
            params,
          );
        return await result.getAllAsync();
      } finally {
        // After a failure this fails too, and would hide the first error.
        await statement.finalizeAsync().catch(() => {});
      }
    },
    exec: (sql) => database.execAsync(sql),
    inTransaction: () => database.isInTransactionAsync(),
    serialize: () => database.serializeAsync(),
    close: () => database.closeAsync(),
  };
}

/** Opens the file once. Android mounts the app again, in the same runtime, when it recreates the activity. */
export function storageIn(fileName: string): OpenStorage {
  const open = sqliteStorage({
    open: async () => asConnection(await openDatabaseAsync(fileName, OPTIONS)),
    openCopy: async (bytes) =>
      asConnection(await deserializeDatabaseAsync(bytes, OPTIONS)),
  });
  let opened: Promise<Storage> | null = null;

  return (seed) =>
    (opened ??= open(seed).catch((error) => {
      opened = null;
      throw error;
    }));
}
