import { expect, type Page } from '@playwright/test';

import { createI18n, type Language } from '../src/locales/i18n';

const START_TIME = new Date('2027-01-11T14:05:00Z');
const SAMPLE_HISTORY_TIMEOUT_MS = 90_000;

type Role = Parameters<Page['getByRole']>[0];

/** Operates the app and the device simulator by accessible name. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  async launch() {
    await this.page.clock.setSystemTime(START_TIME);
    await this.page.goto('/');
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  press(name: string | RegExp, role: Role = 'button') {
    return this.getControl(name, role).click();
  }

  /** Presses a button that closes a sheet, and waits for what follows the sheet. */
  async pressInSheet(name: string) {
    await this.press(name);
    await expect(this.page.getByTestId('sheet-backdrop')).toBeHidden();
  }

  openTab(name: 'Home' | 'Missions' | 'Stats' | 'Challenges') {
    return this.press(this.t(`common.tabs.${name}`), 'tab');
  }

  fill(label: string, text: string) {
    return this.getControl(label, 'textbox').fill(text);
  }

  async simulate(control: string, repeatCount = 1) {
    await this.press('Device simulator');
    for (let index = 0; index < repeatCount; index++) await this.press(control);
    if (control !== 'Open a blocked app') await this.press('Close simulator');
  }

  async setSimulatorOption(group: string, option: string) {
    await this.press('Device simulator');
    await this.getControl(group, 'radiogroup')
      .getByRole('radio', { name: option, exact: true })
      .click();
    await this.press('Close simulator');
  }

  async loadSampleHistory() {
    await this.getControl(this.t('onboarding.next')).waitFor();
    await this.press('Device simulator');
    await this.press('Load sample history');
    await this.getControl(this.t('home.unlock')).waitFor({ timeout: SAMPLE_HISTORY_TIMEOUT_MS });
    await this.press('Close simulator');
  }

  async passIntro() {
    await this.press(this.t('onboarding.skip'));
    await this.press(this.t('onboarding.continue'));
  }

  async pickApps(names: string[]) {
    for (const name of names) await this.press(name, 'checkbox');
    await this.press('Done');
  }

  async onboard() {
    await this.passIntro();
    await this.press('Allow');
    await this.press(this.t('blocking.chooseApps'));
    await this.pickApps(['Clips', 'Chatter']);
    await this.press(this.t('common.save'));
    await this.pressInSheet(this.t('common.notNow'));
  }

  /** Starts on the Missions tab. */
  async submitMission(name: string, rewardMinutes = 5) {
    await this.press(this.t('missions.add'));
    await this.fill(this.t('missions.editor.name'), name);
    await this.fill(this.t('missions.editor.reward'), String(rewardMinutes));
    await this.press(this.t('common.save'));
  }

  async startMission(name: string) {
    await this.press(this.t('missions.start', { name }));
    await this.getControl(this.t('common.cancel')).waitFor();
  }

  async completeMinuteMission(name: string) {
    await this.startMission(name);
    await this.simulate('Advance clock 1 minute');
    await this.press(this.t('run.finish'));
    await this.getControl(this.t('settings.title')).waitFor();
  }

  async waitForToastToHide() {
    await expect(this.page.getByRole('alert')).toHaveCount(0);
  }
}
