import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Range } from '../lib/limits';

// CHECK clauses cannot hold bound parameters, so these functions inline their constants.

export function isInRange(expression: SQLiteColumn | SQL, { min, max }: Range): SQL {
  return sql`${expression} between ${min} and ${max}`.inlineParams();
}

export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}
