import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection, SqlParams, SqlValue } from '../../app/src/types/database';

/** Puts Node's SQLite behind the methods of expo-sqlite, with the phone's defaults. */
export function openNodeSqlite(path = ':memory:'): SqlConnection {
  const sqlite = new DatabaseSync(path, { enableForeignKeyConstraints: false });

  function run(sql: string, params: SqlParams): { changes: number } {
    return { changes: Number(sqlite.prepare(sql).run(...toArguments(params)).changes) };
  }

  function all<Row>(sql: string, params: SqlParams): Row[] {
    // eslint-disable-next-line @typescript-eslint/consistent-type-assertions -- expo-sqlite also takes the caller's word for the shape of a row.
    return sqlite.prepare(sql).all(...toArguments(params)) as Row[];
  }

  return {
    execAsync: (sql) => Promise.try(() => sqlite.exec(sql)),
    runAsync: (sql, params) => Promise.try(() => run(sql, params)),
    getAllAsync: <Row>(sql: string, params: SqlParams) => Promise.try(() => all<Row>(sql, params)),
    getFirstAsync: <Row>(sql: string, params: SqlParams) =>
      Promise.try(() => all<Row>(sql, params)[0] ?? null),
    isInTransactionAsync: () => Promise.resolve(sqlite.isTransaction),
    closeAsync: () => Promise.try(() => sqlite.close()),
  };
}

function toArguments(params: SqlParams): [Record<string, SqlValue>, ...SqlValue[]] {
  return Array.isArray(params) ? [{}, ...params] : [params];
}
