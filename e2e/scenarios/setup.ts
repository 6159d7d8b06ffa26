import type { Scenario } from './types';

export const onboarding: Scenario = async (app, visit) => {
  const { t } = app;
  await app.getControl(t('onboarding.next')).waitFor();
  await visit('card-1');
  await app.press(t('onboarding.next'));
  await visit('card-2');
  await app.press(t('onboarding.next'));
  await visit('card-3');
  await app.press(t('onboarding.continue'));
  await app.press("Don't Allow");
  await visit('denied');
  await app.press(t('common.retry'));
  await app.press('Allow');
  await visit('picker-empty');
  await app.press(t('blocking.chooseApps'));
  await app.press('Pick 51 apps');
  await visit('picker-over-limit');
  await app.press(t('blocking.picker.change'));
  await app.pickApps(['Clips', 'Chatter', 'Headlines', 'Games']);
  await visit('picker');
  await app.press(t('common.save'));
  await visit('templates-offer');
};

export const emptyStates: Scenario = async (app, visit) => {
  const { t } = app;
  await app.onboard();
  await visit('home');
  await app.openTab('Missions');
  await visit('missions');
  await app.openTab('Stats');
  await visit('stats');
  await app.openTab('Challenges');
  await visit('challenges');
  await app.openTab('Home');
  await app.press(t('settings.title'));
  await app.press(t('activity.title'));
  await visit('activity');
  await app.simulate('Open a blocked app');
  await visit('shield');
};

export const android: Scenario = async (app, visit) => {
  const { t } = app;
  await app.setSimulatorOption('Platform', 'android');
  await app.passIntro();
  await visit('disclosure');
  await app.press(t('blocking.disclosure.usageAccess.action'));
  await app.press('Allow');
  await visit('disclosure-step-2');
  await app.press(t('blocking.disclosure.overlay.action'));
  await app.press('Allow');
  await app.press(t('blocking.chooseApps'));
  await app.pickApps(['Clips', 'Chatter']);
  await visit('picker');
  await app.press(t('common.save'));
  await app.pressInSheet(t('common.notNow'));
  await app.press(t('settings.title'));
  await visit('settings');
  await app.press(t('settings.turnOff'));
  await visit('turn-off');
  await app.pressInSheet(t('settings.turnOffConfirm'));
  await app.press(t('common.back'));
  await visit('home-no-selection');
};

export const failures: Scenario = async (app, visit) => {
  const { t, page } = app;
  await app.onboard();
  await app.setSimulatorOption('Storage', 'full');
  await app.openTab('Missions');
  await app.submitMission('Stretch');
  await visit('write-failed');
  await app.setSimulatorOption('Storage', 'unreadable');
  await app.simulate('Restart app');
  await visit('storage-error');
  await app.setSimulatorOption('Storage', 'newer version');
  await app.press(t('common.retry'));
  await visit('newer-database');

  await app.setSimulatorOption('Storage', 'slow');
  await app.press(t('common.retry'));
  await visit('launch');
  await app.setSimulatorOption('Storage', 'working');

  await app.openTab('Challenges');
  // A challenge's deadline cannot be rendered without this constructor.
  await page.evaluate('Intl.DateTimeFormat = undefined');
  await app.press(new RegExp(t('challenges.titles.any3In1')));
  await app.getText(t('errors.crashTitle')).waitFor();
  await visit('error-boundary');
};
