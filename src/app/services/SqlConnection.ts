export type SqlValue = string | number | null;

/** Runs one statement and returns its rows, each as an array of column values. */
export type ExecuteSql = (sql: string, params: SqlValue[]) => Promise<unknown[][]>;

export interface SqlConnection {
  executeSql: ExecuteSql;
  close(): Promise<void>;
}
