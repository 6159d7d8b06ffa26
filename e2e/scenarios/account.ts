import type { Scenario } from './types';

export const settings: Scenario = async (app, visit) => {
  const { t } = app;
  await app.loadSampleHistory();
  await app.press(t('settings.title'));
  await visit('free');
  await app.press(new RegExp(`^${t('settings.dailyCap')}`));
  await visit('daily-cap');
  await app.pressInSheet(t('common.cancel'));
  await app.setSimulatorOption('Notification permission', 'denied');
  await visit('notifications-denied');
  await app.press(t('legal.privacy.title'));
  await visit('privacy');
  await app.press(t('common.back'));
  await app.press(t('legal.terms.title'));
  await visit('terms');
  await app.press(t('common.back'));
  await app.press(t('settings.reset'));
  await visit('reset-confirmation');
};

export const paywall: Scenario = async (app, visit) => {
  const { t } = app;
  async function reopenWith(group: string, option: string) {
    await app.pressInSheet(t('common.close'));
    await app.setSimulatorOption(group, option);
    await app.press(t('premium.upgrade'));
  }

  await app.onboard();
  await app.press(t('settings.title'));
  await app.setSimulatorOption('Purchase result', 'failed');
  await app.press(t('premium.upgrade'));
  await visit('loading', 350);
  await app.getControl(t('premium.buy')).waitFor();
  await visit('offer');
  await app.press(t('premium.restore'));
  await visit('nothing-to-restore');
  await app.press(t('premium.buy'));
  await visit('failed');
  await app.press(t('legal.terms.title'), 'link');
  await visit('terms');
  await app.press(t('common.back'));

  await reopenWith('Purchase result', 'unavailable');
  await visit('unavailable');
  await reopenWith('API mode', 'offline');
  await visit('offline');
  await reopenWith('Purchase result', 'success');
  await reopenWith('API mode', 'delayed');
  await app.press(t('premium.buy'));
  await visit('purchasing');
  await app.getText(t('premium.notices.unconfirmed.title')).waitFor();
  await visit('unconfirmed');

  await app.pressInSheet(t('common.close'));
  await visit('settings-unconfirmed');
  await app.setSimulatorOption('API mode', 'fixed');
  await app.press(t('premium.check'));
  await app.press(t('common.retry'));
  await app.getText(t('premium.successTitle')).waitFor();
  await visit('success', 200);
  await app.page.getByTestId('sheet-backdrop').waitFor({ state: 'hidden' });
  await visit('settings-subscriber');
};
