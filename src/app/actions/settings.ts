import type { ActionDependencies } from './dependencies';
import { syncBlocker } from './syncBlocker';
import { restoreDefaultRows } from '../db/defaultRows';
import { updateSettings } from '../db/settings';
import type { OnboardingStep } from '../lib/domain';

export async function setOnboardingStep(
  deps: ActionDependencies,
  onboardingStep: OnboardingStep,
): Promise<void> {
  await updateSettings(deps.db, { onboardingStep });
  await syncBlocker(deps);
}

export async function finishOnboarding({ db }: ActionDependencies): Promise<void> {
  await updateSettings(db, { onboardingDone: true });
}

export async function setDailyEarnCap(
  { db }: ActionDependencies,
  dailyEarnCap: number,
): Promise<void> {
  await updateSettings(db, { dailyEarnCap });
}

export async function setNotificationsOn(
  deps: ActionDependencies,
  notificationsOn: boolean,
): Promise<void> {
  await updateSettings(deps.db, { notificationsOn });
  await syncBlocker(deps);
}

/** If this stops after the commit, the next sync finds no selection and removes the shield. */
export async function resetAllData(deps: ActionDependencies): Promise<void> {
  await restoreDefaultRows(deps.db);
  await syncBlocker(deps);
  await deps.notifier.removeAll();
}
