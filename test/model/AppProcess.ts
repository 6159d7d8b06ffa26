import type { ModelDatabase } from './ModelDatabase';
import type { FakeDevice } from '../../dev/FakeDevice';
import { createRuntime, type Runtime, type Task } from '../../src/app/actions/createRuntime';
import { syncAppState } from '../../src/app/actions/syncAppState';
import type { Snapshot } from '../../src/app/db/snapshot';
import { BlockerError, type MonitorReport } from '../../src/app/services/Blocker';
import { createI18n } from '../../src/locales/i18n';

const { t } = createI18n('en');

const WRITE_OR_COMMIT = /^(insert|update|delete|commit)\b/;

export type Fault = 'crash' | 'failCall' | 'failCallAfterEffect';

interface ProcessHooks {
  /** Runs before each call, and returns the fault that the call must suffer. */
  beforeCall(name: string): Fault | undefined;
  afterCommit(): void;
  transformReports(reports: MonitorReport[]): MonitorReport[];
}

/** One process of the app: the real runtime, with a hook in each call that leaves JavaScript. */
export class AppProcess {
  hasCrashed = false;
  runtime: Runtime | undefined;
  snapshot: Snapshot | undefined;

  constructor(
    private readonly database: ModelDatabase,
    private readonly device: FakeDevice,
    private readonly hooks: ProcessHooks,
  ) {}

  async launch() {
    const services = this.device.createServices({
      baseUrl: null,
      getInstallationToken: async () => '',
      openConnection: async () => ({
        executeSql: async (sql, params) => this.executeSql(sql, params),
        close: async () => this.database.rollBackOpenTransaction(),
      }),
    });
    const blocker = this.interceptCalls(
      services.blocker,
      (message) => new BlockerError('failed', message),
    );
    const notifier = this.interceptCalls(services.notifier, (message) => new Error(message));
    this.runtime = await createRuntime({
      services: { ...services, blocker, notifier },
      t,
      onSnapshot: (snapshot) => (this.snapshot = snapshot),
    });
    await this.runAction(syncAppState);
  }

  runAction<Result>(action: Task<Result>) {
    return this.runtime!.runAction(action);
  }

  private beginCall(name: string) {
    const fault = this.hasCrashed ? 'crash' : this.hooks.beforeCall(name);
    if (fault !== 'crash') return fault;

    this.hasCrashed = true;
    this.database.rollBackOpenTransaction();
    throw new Error(`The process crashed at or before ${name}`);
  }

  private executeSql(sql: string, params: unknown[]) {
    const [verb] = /\w+/.exec(sql)!;
    const fault = this.beginCall(verb.toLowerCase());
    // SQLite's rollback fails only when no transaction is open, which the real statement reports.
    if (fault && verb !== 'rollback') {
      // A full disk or an I/O error can make SQLite roll back the whole transaction by itself.
      if (fault === 'failCallAfterEffect') this.database.rollBackOpenTransaction();
      throw new Error(`Injected failure of ${verb}`);
    }

    const rows = this.database.executeSql(sql, params);
    if (WRITE_OR_COMMIT.test(sql) && !this.database.sqlite.inTransaction) this.hooks.afterCommit();
    return rows;
  }

  private interceptCalls<Service extends object>(
    service: Service,
    createError: (message: string) => Error,
  ) {
    return new Proxy(service, {
      get: (_, name: string) => {
        const member = Reflect.get(service, name);
        if (typeof member !== 'function') return member;

        return async (...args: unknown[]) => {
          const fault = this.beginCall(name);
          if (fault === 'failCall') throw createError(`Injected failure of ${name}`);
          const result = await member.apply(service, args);
          if (fault) throw createError(`Injected failure after ${name}`);
          return name === 'drainSpendEntries' ? this.hooks.transformReports(result) : result;
        };
      },
    });
  }
}
