import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./database";

/**
 * For the busiest reads, where building the SQL costs as much as running it.
 * The query must bind exactly the values given, in their order: it is built
 * once for each number of them. No values find no rows.
 */
export function reusedQuery<Value, Row>(
  build: (db: Db, values: Value[]) => Compilable<Row>,
) {
  const built = new WeakMap<Db, CompiledQuery<Row>[]>();
  return async function run(db: Db, values: Value[]): Promise<Row[]> {
    if (values.length === 0) return [];
    if (!built.has(db)) built.set(db, []);
    const query = (built.get(db)![values.length] ??= build(
      db,
      values,
    ).compile());
    return (await db.executeQuery<Row>({ ...query, parameters: values })).rows;
  };
}
