// Plain JavaScript, so that a thread can load it with no compiler.
import Sqlite from "better-sqlite3";
import { workerData } from "piscina";

const connection = new Sqlite(workerData.file, { readonly: true });

export default function read({ sql, parameters }) {
  return connection.prepare(sql).all(parameters);
}
