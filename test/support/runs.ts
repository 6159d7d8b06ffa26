import type { Phone } from './createPhone';
import { finishMissionRun } from '../../src/app/actions/finishMissionRun';
import { startMissionRun } from '../../src/app/actions/missionRuns';
import type { MissionDefinition, RunProgress } from '../../src/app/lib/domain';

export async function startRun(phone: Phone, changes: Partial<MissionDefinition> = {}) {
  const mission = await phone.addMission(changes);
  const result = await phone.run((deps) => startMissionRun(deps, mission.id));
  if (result.outcome !== 'started')
    throw new Error(`Outcome is ${result.outcome}; expected started`);
  return result.run;
}

export function createCheckpoint(progress: Partial<RunProgress> = {}) {
  return { activeSeconds: 60, repsDone: null, latestDeviceTime: 0, ...progress };
}

export function finishRun(phone: Phone, runId: string, progress: Partial<RunProgress> = {}) {
  return phone.run((deps) => finishMissionRun(deps, runId, createCheckpoint(progress)));
}
