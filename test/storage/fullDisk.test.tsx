import { screen } from '@testing-library/react-native';

import { fillDisk, freeDisk, getDatabasePath, readAllRows } from './databaseFiles';
import { finishMissionRun } from '../../src/app/actions/finishMissionRun';
import { saveRunCheckpoint, startMissionRun } from '../../src/app/actions/missionRuns';
import { startSpendSession } from '../../src/app/actions/spending';
import { errors } from '../../src/locales/en/errors';
import { createOnboardedPhone } from '../support/createPhone';
import { getBalanceDisplay, press, renderApp, simulate } from '../support/renderApp';
import { openSqlite } from '../support/sqlite';

const CHECKPOINT = { activeSeconds: 60, repsDone: null, latestDeviceTime: 0 };
const MAX_RUN_COUNT = 90;

function createPhoneOnFile(balance: number) {
  return createOnboardedPhone({ balance, sqlite: openSqlite(getDatabasePath()) });
}

describe('while finishing a run', () => {
  /** Completes one-minute runs until one needs a new page, and leaves that one ready to finish. */
  async function renderRunOnFullDisk() {
    const phone = await createPhoneOnFile(0);
    const mission = await phone.addMission({ rewardMinutes: 1 });
    for (let balance = 0; balance < MAX_RUN_COUNT; balance++) {
      freeDisk(phone.sqlite);
      await phone.run((deps) => startMissionRun(deps, mission.id));
      const runId = (await phone.getSnapshot()).activeRun!.id;
      await phone.run((deps) => saveRunCheckpoint(deps, runId, CHECKPOINT));
      fillDisk(phone.sqlite);
      try {
        await phone.run((deps) => finishMissionRun(deps, runId, CHECKPOINT));
      } catch {
        await renderApp(phone);
        return { phone, balance };
      }
    }
    throw new Error(`${MAX_RUN_COUNT} runs did not fill a page`);
  }

  it('shows the error and changes no row', async () => {
    const { phone } = await renderRunOnFullDisk();
    const rows = readAllRows(phone.sqlite);

    await press('Finish');

    expect(screen.getByText(errors.actionTitle)).toBeOnTheScreen();
    expect(readAllRows(phone.sqlite)).toEqual(rows);
  });

  it('credits the run once on Retry, when there is space again', async () => {
    const { phone, balance } = await renderRunOnFullDisk();
    await press('Finish');
    freeDisk(phone.sqlite);

    await press('Retry');

    expect(getBalanceDisplay(balance + 1)).toBeOnTheScreen();
    expect(phone.listDeltas()).toHaveLength(balance + 1);
  });
});

describe('while spending', () => {
  async function spendOnFullDisk(minuteCount: number) {
    const phone = await createPhoneOnFile(120);
    await phone.run(startSpendSession);
    await renderApp(phone);
    fillDisk(phone.sqlite);
    const rows = readAllRows(phone.sqlite);
    await simulate(() => phone.device.spendMinutesInBlockedApp(minuteCount));
    return { phone, rows };
  }

  it('shows the error and changes no row of the bank', async () => {
    const { phone, rows } = await spendOnFullDisk(100);

    expect(screen.getByText(errors.actionTitle)).toBeOnTheScreen();
    // The return to the foreground refreshes the entitlement, which needs no new page.
    expect(readAllRows(phone.sqlite)).toEqual({ ...rows, entitlement: expect.anything() });
  });

  it('charges every minute on Retry, when there is space again', async () => {
    const { phone } = await spendOnFullDisk(100);
    freeDisk(phone.sqlite);

    await press('Retry');

    expect(phone.query('select balance from bank')).toEqual([{ balance: 20 }]);
  });

  it('returns the shield on Lock again', async () => {
    const { phone } = await spendOnFullDisk(100);

    await press('Lock again');

    expect(phone.device.blocker.state.isShieldApplied).toBe(true);
  });

  it('keeps the shield after the last minute, although the stored balance is still 120', async () => {
    const { phone } = await spendOnFullDisk(120);

    await press('Retry');

    expect(phone.query('select balance from bank')).toEqual([{ balance: 120 }]);
    expect(phone.device.blocker.state.isShieldApplied).toBe(true);
  });
});
