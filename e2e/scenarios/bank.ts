import type { Scenario } from './types';

export const home: Scenario = async (app, visit) => {
  const { t } = app;
  await app.loadSampleHistory();
  await visit('locked');
  await app.simulate('Open a blocked app');
  await visit('shield-with-minutes');
  await app.press(t('blocker.shieldCloseButton'));
  await app.simulate('Fail the next monitor');
  await app.press(t('home.unlock'));
  await visit('unlock-failed');
  await app.press(t('common.retry'));
  await app.simulate('Use a blocked app for 1 minute', 3);
  await visit('spending');
  await app.simulate('Advance to midnight');
  await visit('locked-at-midnight');
  await app.simulate('Revoke authorization');
  await visit('blocking-off');
};

export const caps: Scenario = async (app, visit) => {
  const { t } = app;
  await app.onboard();
  await app.openTab('Missions');
  await app.submitMission('Stretch', 1);
  await app.completeMinuteMission('Stretch');
  await app.press(t('home.unlock'));
  await app.simulate('Use a blocked app for 1 minute');
  await app.waitForToastToHide();
  await visit('empty-with-ledger-line');

  await app.openTab('Missions');
  await app.submitMission('Long walk', 30);
  await app.completeMinuteMission('Long walk');
  await app.completeMinuteMission('Long walk');
  await app.startMission('Long walk');
  await visit('reduced-reward');
  await app.simulate('Advance clock 1 minute');
  await app.press(t('run.finish'));
  await visit('daily-cap-reached');

  await app.simulate('Advance to midnight');
  await app.completeMinuteMission('Long walk');
  await app.completeMinuteMission('Long walk');
  await visit('bank-full');
};

export const runs: Scenario = async (app, visit) => {
  const { t } = app;
  await app.loadSampleHistory();
  await app.openTab('Missions');
  await app.startMission(t('templateMissions.boxBreathing.name'));
  await app.simulate('Advance clock 10 seconds', 7);
  await visit('timed');
  await app.simulate('Restart app');
  await visit('paused');
  await app.press(t('common.cancel'));
  await visit('cancel-confirmation');
  await app.pressInSheet(t('run.cancelDismiss'));
  await app.press(t('run.resume'));
  await app.simulate('Advance clock 1 minute');
  await visit('ready');
  await app.simulate('Set clock back 10 minutes');
  await visit('abandoned');
  await app.press(t('run.clockDismiss'));

  await app.simulate('Set clock forward 1 hour');
  await app.openTab('Missions');
  await app.startMission(t('templateMissions.squats.name'));
  const countRep = (done: number) => app.press(t('run.countRep', { done, target: 20 }));
  for (let done = 0; done < 14; done++) await countRep(done);
  await app.simulate('Advance clock 10 seconds', 2);
  await visit('reps');
  for (let done = 14; done < 20; done++) await countRep(done);
  await app.simulate('Advance clock 10 seconds', 2);
  await app.press(t('run.finish'));
  await visit('toast');
};

export const missions: Scenario = async (app, visit) => {
  const { t } = app;
  await app.loadSampleHistory();
  await app.openTab('Missions');
  await visit('list');
  await app.press(new RegExp(`^${t('templates.title')}`));
  await visit('templates');
  await app.getText(t('templates.titles.cardioBurst')).scrollIntoViewIfNeeded();
  await visit('templates-premium');
  await app.press(t('common.back'));
  await app.press(new RegExp(`^${t('templateMissions.squats.name')}`));
  await visit('editor');
  await app.press(t('missions.editor.delete'));
  await visit('delete-confirmation');
  await app.pressInSheet(t('missions.editor.deleteCancel'));
  await app.fill(t('missions.editor.name'), '');
  await app.fill(t('missions.editor.target'), '500');
  await app.press(t('common.save'));
  await visit('editor-errors');
  await app.press(t('common.back'));
  await visit('discard-confirmation');
};

export const progress: Scenario = async (app, visit) => {
  const { t } = app;
  await app.loadSampleHistory();
  await app.openTab('Stats');
  await visit('stats');
  await app.press(t('stats.range', { count: 30 }), 'radio');
  await visit('stats-30-days');
  await app.press(t('stats.previousDay'));
  await app.press(t('stats.previousDay'));
  await visit('stats-day');
  await app.press(t('stats.allActivity'));
  await visit('activity');
  await app.press(t('common.back'));
  await app.openTab('Challenges');
  await visit('challenges');
  await app.getText(t('challenges.failed')).scrollIntoViewIfNeeded();
  await visit('challenges-finished');
};
