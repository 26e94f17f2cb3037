import Sqlite from "better-sqlite3";
import { SqliteDialect, type Dialect } from "kysely";

const KEPT_STATEMENTS = 300;
const BUSY_TIMEOUT_MS = 10_000;

export function sqliteDialect(file: string): Dialect {
  const connection = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");

  const statements = new Map<string, Sqlite.Statement>();
  function prepare(sql: string): Sqlite.Statement {
    let statement = statements.get(sql);
    if (!statement) {
      // A transaction that reads first cannot wait for another process's write
      // lock later on, so each takes it at the start.
      statement = connection.prepare(sql === "begin" ? "begin immediate" : sql);
      if (statements.size >= KEPT_STATEMENTS) statements.clear();
      statements.set(sql, statement);
    }
    return statement;
  }

  const database = {
    prepare,
    close: () => void connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  return new SqliteDialect({ database });
}
