export type SqlValue = string | number | null;
export type SqlParams = SqlValue[] | Record<string, SqlValue>;

/** The few methods of expo-sqlite that the app uses. */
export interface SqlDriver {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlParams): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlParams): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, params: SqlParams): Promise<Row | null>;
  isInTransactionAsync(): Promise<boolean>;
}

export type SqlReader = Pick<SqlDriver, 'getAllAsync' | 'getFirstAsync'>;

export interface Database extends SqlReader {
  /** Runs the work in a transaction of its own, after the writes that were asked for before it. */
  write<Result>(work: (transaction: SqlDriver) => Promise<Result>): Promise<Result>;
}
