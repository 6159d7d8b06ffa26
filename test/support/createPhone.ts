import { randomUUID } from 'node:crypto';

import { createConnection, openSqlite } from './sqlite';
import { FakeDevice } from '../../dev/FakeDevice';
import { encodeSelection, PICKER_ITEMS } from '../../dev/fakeSelection';
import { completeMission } from '../../dev/loadSampleHistory';
import { createRuntime, type Runtime } from '../../src/app/actions/createRuntime';
import { saveSelection } from '../../src/app/actions/selection';
import { finishOnboarding, setDailyEarnCap } from '../../src/app/actions/settings';
import { syncAppState } from '../../src/app/actions/syncAppState';
import { findMission, insertMissions, updateMission } from '../../src/app/db/missions';
import { getSettings } from '../../src/app/db/settings';
import { loadSnapshot } from '../../src/app/db/snapshot';
import type { MissionDefinition } from '../../src/app/lib/domain';
import type { Clock } from '../../src/app/services/Clock';
import { createI18n } from '../../src/locales/i18n';

/** A Monday, in the time zone that jest.config.js sets. */
export const START_TIME = new Date(2027, 0, 11, 14, 5).getTime();

export const TWO_APPS = encodeSelection(PICKER_ITEMS.slice(0, 2));

export const TIMED_MISSION: MissionDefinition = {
  name: 'Plank',
  category: 'body',
  type: 'timed',
  targetSeconds: 60,
  targetReps: null,
  rewardMinutes: 5,
};

export const REPS_MISSION: MissionDefinition = {
  name: 'Squats',
  category: 'movement',
  type: 'reps',
  targetSeconds: null,
  targetReps: 3,
  rewardMinutes: 10,
};

const frozenClock: Clock = {
  getTime: () => START_TIME,
  getMonotonicTime: () => 0,
  scheduleAt: () => ({ remove() {} }),
};

const { t } = createI18n('en');

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A fresh installation: the fakes, a real SQLite database and the real actions, with no UI. */
export async function createPhone({ baseClock = frozenClock, sqlite = openSqlite() } = {}) {
  const device = new FakeDevice(baseClock, randomUUID);
  device.api.store.setState({ mode: 'fixed' });
  const services = device.createServices({
    baseUrl: 'http://localhost',
    getInstallationToken: async () => 'a'.repeat(64),
    openConnection: async () => createConnection(sqlite),
  });

  const launch = () => createRuntime({ services, t, onSnapshot() {} });
  let runtime = await launch();
  const run: Runtime['runAction'] = (action) => runtime.runAction(action);
  const runTask: Runtime['runTask'] = (task) => runtime.runTask(task);

  /** Inserts directly, because the free plan's limit is not the subject of most tests. */
  function addMission(changes: Partial<MissionDefinition> = {}) {
    return runTask(async ({ db, clock }) => {
      const id = randomUUID();
      await insertMissions(db, [{ ...TIMED_MISSION, ...changes, id, createdAt: clock.getTime() }]);
      return (await findMission(db, id))!;
    });
  }

  async function complete(changes: Partial<MissionDefinition> = {}) {
    const mission = await addMission(changes);
    await run((deps) => completeMission(deps, device, mission));
    await runTask(({ db }) => updateMission(db, mission.id, { deletedAt: device.clock.getTime() }));
  }

  return {
    device,
    services,
    sqlite,
    run,
    runTask,
    addMission,
    /** Completes a mission that is then deleted, so that it appears only in the history. */
    complete,
    sync: () => run(syncAppState),
    getSnapshot: () => runTask(({ db, clock }) => loadSnapshot(db, clock.getTime())),
    query: (sql: string) => sqlite.prepare(sql).all(),
    listDeltas: () => sqlite.prepare('select delta from ledger_entries order by id').pluck().all(),
    listNotifications: () => device.notifier.store.getState().notifications.map(({ body }) => body),

    async earn(minutes: number) {
      const { dailyEarnCap } = await runTask(({ db }) => getSettings(db));
      await run((deps) => setDailyEarnCap(deps, 240));
      for (let remaining = minutes; remaining > 0; remaining -= 30) {
        await complete({ name: 'Brisk walk', rewardMinutes: Math.min(30, remaining) });
      }
      await run((deps) => setDailyEarnCap(deps, dailyEarnCap));
    },

    async onboard() {
      device.blocker.grantAuthorization();
      await device.notifier.requestPermission();
      await run((deps) => saveSelection(deps, TWO_APPS));
      await run(finishOnboarding);
    },

    async restart() {
      await runtime.close();
      runtime = await launch();
      await run(syncAppState);
    },
  };
}

export async function createOnboardedPhone({ balance = 0, ...options } = {}) {
  const phone = await createPhone(options);
  await phone.onboard();
  await phone.earn(balance);
  return phone;
}
