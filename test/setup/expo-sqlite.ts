import { connect } from "../sqlite";

// The part of expo-sqlite that the app uses, on sql.js.

export const openStatements = new Set();

async function open(bytes?) {
  const connection = await connect(bytes);
  return {
    async prepareAsync(sql) {
      const statement = {
        async executeForRawResultAsync(params) {
          const rows = await connection.query(sql, params);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => openStatements.delete(statement),
      };
      openStatements.add(statement);
      return statement;
    },
    execAsync: (sql) => connection.exec(sql),
    isInTransactionAsync: connection.inTransaction,
    serializeAsync: connection.serialize,
    closeAsync: connection.close,
  };
}

export const openDatabaseAsync = jest.fn(() => open());
export const deserializeDatabaseAsync = open;
