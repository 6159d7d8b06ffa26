import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';

import type { FakeDevice } from './FakeDevice';
import { encodeSelection, PICKER_ITEMS } from './fakeSelection';
import type { ActionDependencies } from '../src/app/actions/dependencies';
import { finishMissionRun } from '../src/app/actions/finishMissionRun';
import { joinChallenge } from '../src/app/actions/joinChallenge';
import { startMissionRun } from '../src/app/actions/missionRuns';
import { addTemplate } from '../src/app/actions/missions';
import { saveSelection } from '../src/app/actions/selection';
import { finishOnboarding, resetAllData } from '../src/app/actions/settings';
import { lockAgain, startSpendSession } from '../src/app/actions/spending';
import { syncAppState } from '../src/app/actions/syncAppState';
import { getBalance } from '../src/app/db/ledger';
import { listMissions } from '../src/app/db/missions';
import type { TimeInterval } from '../src/app/lib/calendar';
import type { ChallengeId, Mission } from '../src/app/lib/domain';
import { getRequiredSeconds } from '../src/app/lib/missionRun';
import { listRecentDays } from '../src/app/lib/stats';
import { TEMPLATES, type TemplateMissionId } from '../src/app/lib/templates';

const DAY_COUNT = 30;
const REST_DAY_INDEXES = [9, 23];
const MIDNIGHT_SESSION_DAY_INDEX = 27;
const EVENING_BALANCE = 14;
const LAST_MISSION_HOUR = 14.7;

const CHALLENGE_BY_DAY_INDEX = new Map<number, ChallengeId>([
  [22, 'reset4In2'],
  [26, 'any3In1'],
  [29, 'movement5In3'],
]);

// Five plans against a week of seven days, so that no two weeks of the chart look the same.
const DAY_PLANS: TemplateMissionId[][] = [
  ['briskWalk', 'plank', 'boxBreathing', 'squats'],
  ['squats', 'lookFarAway', 'pushUps', 'briskWalk', 'jumpingJacks', 'tidyTheDesk'],
  ['boxBreathing', 'wallSit', 'squats'],
  ['briskWalk', 'pushUps', 'squats', 'neckRolls', 'plank', 'briskWalk'],
  ['plank', 'jumpingJacks', 'pushUps', 'boxBreathing', 'squats'],
];

export async function completeMission(
  deps: ActionDependencies,
  device: FakeDevice,
  mission: Mission,
): Promise<void> {
  const started = await startMissionRun(deps, mission.id);
  if (started.outcome !== 'started')
    throw new Error(`Run outcome is ${started.outcome}; expected started`);

  const activeSeconds = getRequiredSeconds(mission);
  device.advanceTime(activeSeconds * millisecondsInSecond);
  await finishMissionRun(deps, started.run.id, {
    activeSeconds,
    repsDone: mission.targetReps,
    latestDeviceTime: device.clock.getTime(),
  });
}

async function spendMinutes(
  deps: ActionDependencies,
  device: FakeDevice,
  minuteCount: number,
): Promise<void> {
  await startSpendSession(deps);
  device.spendMinutesInBlockedApp(minuteCount);
  await lockAgain(deps);
}

async function simulateDay(
  deps: ActionDependencies,
  device: FakeDevice,
  day: TimeInterval & { index: number },
): Promise<void> {
  const isToday = day.index === DAY_COUNT - 1;
  function advanceToHour(hour: number): void {
    // Today's plan is shifted so that it ends shortly before now.
    const origin = isToday ? day.end - LAST_MISSION_HOUR * millisecondsInHour : day.start;
    const time = Math.max(day.start, origin + hour * millisecondsInHour);
    device.advanceTime(Math.max(0, Math.round(time) - device.clock.getTime()));
  }

  advanceToHour(7);
  await syncAppState(deps);
  const challengeId = CHALLENGE_BY_DAY_INDEX.get(day.index);
  if (challengeId) await joinChallenge(deps, challengeId);

  const missions = await listMissions(deps.db);
  for (const [index, templateMissionId] of (
    DAY_PLANS[day.index % DAY_PLANS.length] ?? []
  ).entries()) {
    advanceToHour(8.1 + index * 1.63);
    const mission = missions.find((candidate) => candidate.templateMissionId === templateMissionId);
    if (mission) await completeMission(deps, device, mission);
    if (index === 1) await spendMinutes(deps, device, 6 + (day.index % 4) * 3);
  }
  if (isToday) return;

  const balance = await getBalance(deps.db);
  if (day.index === MIDNIGHT_SESSION_DAY_INDEX) {
    advanceToHour(23.5);
    await startSpendSession(deps);
    device.spendMinutesInBlockedApp(9);
    return;
  }
  advanceToHour(20.2);
  await spendMinutes(
    deps,
    device,
    day.index % 3 === 1 ? balance : Math.max(5, balance - EVENING_BALANCE),
  );
}

/** Replaces all data with 30 days of use that end now, written through the real actions. */
export async function loadSampleHistory(
  deps: ActionDependencies,
  device: FakeDevice,
): Promise<void> {
  const now = device.clock.getTime();
  const days = listRecentDays(now, DAY_COUNT);
  await resetAllData(deps);
  device.clock.shiftDeviceTime((days[0]?.start ?? now) - now);

  device.blocker.grantAuthorization();
  const appsAndCategory = PICKER_ITEMS.slice(
    0,
    device.blocker.capabilities.supportsCategoriesAndDomains ? 7 : 6,
  );
  await saveSelection(deps, encodeSelection(appsAndCategory));
  await finishOnboarding(deps);
  for (const template of TEMPLATES.slice(0, 3)) await addTemplate(deps, template);

  for (const [index, day] of days.entries()) {
    if (!REST_DAY_INDEXES.includes(index))
      await simulateDay(deps, device, { ...day, index, end: Math.min(day.end, now) });
  }
  device.advanceTime(Math.max(0, now - device.clock.getTime()));
  await device.notifier.requestPermission();
  await device.notifier.removeAll();
}
