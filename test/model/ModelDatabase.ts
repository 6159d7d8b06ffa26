import Sqlite from 'better-sqlite3';

import { encodeSelection, PICKER_ITEMS } from '../../dev/fakeSelection';
import { openDatabase } from '../../src/app/db/database';

const DAY_MS = 86_400_000;
const MAX_REWARD_MINUTES = 30;

export const MISSION_ID = 'mission';

export function createSelection(appCount: number) {
  return encodeSelection(PICKER_ITEMS.slice(0, appCount));
}

export type Rows = ReturnType<ModelDatabase['readRows']>;

/** A real SQLite database in memory, which the test reads without the app's queries. */
export class ModelDatabase {
  private static onboardedImage: Buffer | undefined;
  private readonly statements = new Map<string, Sqlite.Statement>();

  constructor(readonly sqlite = new Sqlite(':memory:')) {}

  /** Starts from one migrated image, because migrating would take longer than most scenarios. */
  static async createOnboarded(balance: number, now: number) {
    if (!this.onboardedImage) {
      const template = new ModelDatabase();
      await openDatabase(async (sql, params) => template.executeSql(sql, params));
      template.executeSql(
        'update settings set blocking_authorized = 1, selection_data = ?, app_count = 2',
        [createSelection(2).selectionData],
      );
      template.executeSql(
        `insert into missions (id, name, category, type, target_seconds, reward_minutes, created_at)
         values (?, 'Plank', 'body', 'timed', 60, 5, 0)`,
        [MISSION_ID],
      );
      this.onboardedImage = template.sqlite.serialize();
    }
    const database = new ModelDatabase(new Sqlite(this.onboardedImage));
    database.insertOpeningCredits(balance, now);
    return database;
  }

  executeSql(sql: string, params: unknown[] = []) {
    const statement = this.prepareStatement(sql);
    if (statement.reader) return statement.raw(true).all(params) as unknown[][];
    statement.run(params);
    return [];
  }

  rollBackOpenTransaction() {
    if (this.sqlite.inTransaction) this.executeSql('rollback');
  }

  isMigrated() {
    return this.executeSql('select * from pragma_user_version')[0]![0] !== 0;
  }

  readRows() {
    const select = (sql: string): any[] => this.prepareStatement(sql).all();
    return {
      ...select('select balance, daily_earn_cap, selection_data from bank, settings')[0],
      runs: select(`select id, status, category, reward_minutes, ended_at, minutes_awarded,
                      latest_device_time
                    from mission_runs order by rowid`),
      enrollments: select('select * from challenge_enrollments order by rowid'),
      sessions: select('select * from spend_sessions order by sequence'),
      credits: select(`select ref_id, reason, delta, at from ledger_entries
                       where reason <> 'spend' order by id`),
      charges: select(`select ref_id, monitor_id, count(*) as entry_count, sum(delta) as delta,
                         count(distinct minute_index) as index_count, max(minute_index) as max_index,
                         min(at) as first_at, max(at) as last_at
                       from ledger_entries where reason = 'spend' group by ref_id, monitor_id`),
    } as { balance: number; daily_earn_cap: number; selection_data: string | null } & Record<
      'runs' | 'enrollments' | 'sessions' | 'credits' | 'charges',
      any[]
    >;
  }

  private prepareStatement(sql: string) {
    if (!this.statements.has(sql)) this.statements.set(sql, this.sqlite.prepare(sql));
    return this.statements.get(sql)!;
  }

  /** One credit a day, so that the daily cap allows each of them. */
  private insertOpeningCredits(balance: number, now: number) {
    for (let index = 0; index * MAX_REWARD_MINUTES < balance; index++) {
      const values = {
        id: `opening-${index}`,
        at: now - (100 - 2 * index) * DAY_MS,
        minutes: Math.min(MAX_REWARD_MINUTES, balance - index * MAX_REWARD_MINUTES),
      };
      this.prepareStatement(
        `insert into mission_runs (id, mission_id, name, category, type, target_seconds,
           reward_minutes, started_at, ended_at, latest_device_time, status, active_seconds,
           minutes_awarded)
         values (@id, '${MISSION_ID}', 'Plank', 'body', 'timed', 60, @minutes, @at, @at, @at,
           'completed', 60, @minutes)`,
      ).run(values);
      this.prepareStatement(
        `insert into ledger_entries (at, delta, earned_minutes, reason, ref_id)
         values (@at, @minutes, @minutes, 'mission', @id)`,
      ).run(values);
    }
    this.executeSql('update bank set balance = ?', [balance]);
  }
}
