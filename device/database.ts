import {
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from "expo-sqlite";
import type { Connection, SqlValue } from "@/db/connection";
import { sqliteStorage } from "@/db/open-storage";
import type { OpenStorage } from "@/libs/ports";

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
        await statement.finalizeAsync();
      }
    },
    inTransaction: () => database.isInTransactionAsync(),
    serialize: () => database.serializeAsync(),
    close: () => database.closeAsync(),
  };
}

export function storageIn(fileName: string): OpenStorage {
  return sqliteStorage({
    open: async () => asConnection(await openDatabaseAsync(fileName, OPTIONS)),
    openCopy: async (bytes) =>
      asConnection(await deserializeDatabaseAsync(bytes, OPTIONS)),
  });
}
