import {
  cancelMissionRun,
  saveRunCheckpoint,
  startMissionRun,
} from '../../src/app/actions/missionRuns';
import { deleteMission, saveMission } from '../../src/app/actions/missions';
import { setDailyEarnCap } from '../../src/app/actions/settings';
import { createOnboardedPhone, REPS_MISSION, TIMED_MISSION } from '../support/createPhone';
import { createCheckpoint, finishRun, startRun } from '../support/runs';

const MINUTE_MS = 60_000;

describe('validity', () => {
  it.each([
    ['a timed run 1 s short', TIMED_MISSION, { activeSeconds: 59 }],
    ['a reps run 1 rep short', REPS_MISSION, { activeSeconds: 60, repsDone: 2 }],
    ['a reps run faster than 2 s per rep', REPS_MISSION, { activeSeconds: 5, repsDone: 3 }],
  ])('refuses %s', async (_, mission, progress) => {
    const phone = await createOnboardedPhone();
    const run = await startRun(phone, mission);

    const result = await finishRun(phone, run.id, progress);

    expect(result.outcome).toBe('targetNotReached');
    expect(phone.listDeltas()).toEqual([]);
  });

  it('accepts a reps run at exactly 2 s per rep', async () => {
    const phone = await createOnboardedPhone();
    const run = await startRun(phone, REPS_MISSION);

    await finishRun(phone, run.id, { activeSeconds: 6, repsDone: 3 });

    expect(phone.listDeltas()).toEqual([10]);
  });

  it('credits once when Finish is tapped twice', async () => {
    const phone = await createOnboardedPhone();
    const run = await startRun(phone);

    await Promise.all([finishRun(phone, run.id), finishRun(phone, run.id)]);

    expect(phone.listDeltas()).toEqual([5]);
  });

  it('keeps the run in progress when another is started', async () => {
    const phone = await createOnboardedPhone();
    const run = await startRun(phone);
    const otherMission = await phone.addMission(REPS_MISSION);

    const result = await phone.run((deps) => startMissionRun(deps, otherMission.id));

    expect(result).toMatchObject({ outcome: 'alreadyRunning', run: { id: run.id } });
  });

  it('records a cancelled run as abandoned, with no credit', async () => {
    const phone = await createOnboardedPhone();
    const run = await startRun(phone);

    await phone.run((deps) => cancelMissionRun(deps, run.id, createCheckpoint()));

    expect(phone.query('select status, minutes_awarded from mission_runs')).toEqual([
      { status: 'abandoned', minutes_awarded: 0 },
    ]);
  });

  it('keeps newer progress when an older checkpoint is retried', async () => {
    const phone = await createOnboardedPhone();
    const run = await startRun(phone);
    await phone.run((deps) =>
      saveRunCheckpoint(deps, run.id, createCheckpoint({ activeSeconds: 20 })),
    );

    await phone.run((deps) =>
      saveRunCheckpoint(deps, run.id, createCheckpoint({ activeSeconds: 5 })),
    );

    expect((await phone.getSnapshot()).activeRun?.activeSeconds).toBe(20);
  });
});

describe('clock tampering', () => {
  it.each([
    [5 * MINUTE_MS, 'completed'],
    [5 * MINUTE_MS + 1, 'clockMovedBack'],
  ])('after a rollback of %i ms, the outcome is %s', async (rollbackMs, outcome) => {
    const phone = await createOnboardedPhone();
    const run = await startRun(phone);

    phone.device.shiftDeviceTime(-rollbackMs);

    expect((await finishRun(phone, run.id)).outcome).toBe(outcome);
  });

  it('compares with the latest time seen before a restart', async () => {
    const phone = await createOnboardedPhone();
    const run = await startRun(phone);
    phone.device.shiftDeviceTime(60 * MINUTE_MS);
    await phone.run((deps) => saveRunCheckpoint(deps, run.id, createCheckpoint()));
    await phone.restart();

    phone.device.shiftDeviceTime(-30 * MINUTE_MS);

    expect((await finishRun(phone, run.id)).outcome).toBe('clockMovedBack');
  });

  it('accepts a run across the end of daylight saving', async () => {
    const phone = await createOnboardedPhone();
    phone.device.advanceTime(
      Date.parse('2027-11-07T01:59:30-04:00') - phone.device.clock.getTime(),
    );
    const run = await startRun(phone);

    phone.device.advanceTime(MINUTE_MS);

    expect((await finishRun(phone, run.id)).outcome).toBe('completed');
  });
});

describe('the daily cap', () => {
  it('completes a run with no ledger entry when the cap is exhausted', async () => {
    const phone = await createOnboardedPhone({ balance: 90 });
    const run = await startRun(phone);

    await finishRun(phone, run.id);

    expect(phone.listDeltas()).toEqual([30, 30, 30]);
    expect(
      phone.query(`select status, minutes_awarded from mission_runs where id = '${run.id}'`),
    ).toEqual([{ status: 'completed', minutes_awarded: 0 }]);
  });

  it('renews at local midnight', async () => {
    const phone = await createOnboardedPhone({ balance: 90 });
    phone.device.advanceToMidnight();

    await phone.complete({ rewardMinutes: 5 });

    expect((await phone.getSnapshot()).bank).toMatchObject({ balance: 95, earnedTodayMinutes: 5 });
  });

  it('does not count trimmed minutes', async () => {
    const phone = await createOnboardedPhone({ balance: 118 });
    phone.device.advanceToMidnight();

    await phone.complete({ rewardMinutes: 5 });

    expect((await phone.getSnapshot()).bank.earnedTodayMinutes).toBe(2);
  });

  it('takes nothing back when lowered', async () => {
    const phone = await createOnboardedPhone({ balance: 60 });

    await phone.run((deps) => setDailyEarnCap(deps, 10));

    expect((await phone.getSnapshot()).bank.balance).toBe(60);
  });
});

it('keeps the history of a mission that is edited and then deleted', async () => {
  const phone = await createOnboardedPhone();
  const run = await startRun(phone, { name: 'Plank' });
  await finishRun(phone, run.id);

  await phone.run((deps) => saveMission(deps, run.missionId, REPS_MISSION));
  await phone.run((deps) => deleteMission(deps, run.missionId));

  expect((await phone.getSnapshot()).lastLedgerLine).toMatchObject({
    delta: 5,
    run: { name: 'Plank' },
  });
});
