import { completeMission } from '../../dev/loadSampleHistory';
import { cacheEntitlement } from '../../src/app/actions/entitlement';
import { joinChallenge } from '../../src/app/actions/joinChallenge';
import { addTemplate, deleteMission, saveMission } from '../../src/app/actions/missions';
import { listMissions } from '../../src/app/db/missions';
import { TEMPLATES } from '../../src/app/lib/templates';
import { createI18n } from '../../src/locales/i18n';
import { createOnboardedPhone, TIMED_MISSION, type Phone } from '../support/createPhone';

const DESK_RESET = TEMPLATES[0];
const PREMIUM_PACK = TEMPLATES.find((template) => template.premium)!;

const getMissions = (phone: Phone) => phone.runTask(({ db }) => listMissions(db));
const saveCustomMission = (phone: Phone, id: string) =>
  phone.run((deps) => saveMission(deps, id, TIMED_MISSION));
const setPremium = (phone: Phone, premium: boolean) =>
  phone.run((deps) => cacheEntitlement(deps, { premium, productId: null, expiresAt: null }));

async function createPhoneWithTemplate() {
  const phone = await createOnboardedPhone();
  await phone.run((deps) => addTemplate(deps, DESK_RESET));
  return { phone, missions: await getMissions(phone) };
}

async function createPhoneAtFreeLimit() {
  const phone = await createOnboardedPhone();
  for (const id of ['first', 'second', 'third']) await saveCustomMission(phone, id);
  return phone;
}

describe('templates', () => {
  it('adds only the missing missions of a pack that is added again', async () => {
    const { phone, missions } = await createPhoneWithTemplate();
    await phone.run((deps) => deleteMission(deps, missions[0].id));

    const result = await phone.run((deps) => addTemplate(deps, DESK_RESET));

    expect(result).toEqual({ addedMissionCount: 1 });
  });

  it('copies the name in the current language', async () => {
    const phone = await createOnboardedPhone();

    await phone.run((deps) => addTemplate({ ...deps, t: createI18n('es').t }, DESK_RESET));

    expect((await getMissions(phone))[0].name).toBe('Respiración cuadrada');
  });

  it('drops the instructions of a renamed copy', async () => {
    const { phone, missions } = await createPhoneWithTemplate();

    await phone.run((deps) => saveMission(deps, missions[0].id, { ...missions[0], name: 'Nap' }));

    expect((await getMissions(phone))[0].instructions).toBeNull();
  });

  it('keeps the instructions when only the reward changes', async () => {
    const { phone, missions } = await createPhoneWithTemplate();

    await phone.run((deps) =>
      saveMission(deps, missions[0].id, { ...missions[0], rewardMinutes: 9 }),
    );

    expect((await getMissions(phone))[0].instructions).toMatch(/^In for four/);
  });
});

it('fills Quick start with unused missions after the most recently run', async () => {
  const { phone, missions } = await createPhoneWithTemplate();

  await phone.run((deps) => completeMission(deps, phone.device, missions[2]));
  await phone.run((deps) => completeMission(deps, phone.device, missions[3]));

  const { quickStartMissions } = await phone.getSnapshot();
  expect(quickStartMissions.map(({ name }) => name)).toEqual([
    'Tidy the desk',
    'Neck rolls',
    'Box breathing',
  ]);
});

it('rejects an out-of-range mission in the action', async () => {
  const phone = await createOnboardedPhone();

  const saving = phone.run((deps) =>
    saveMission(deps, 'id', { ...TIMED_MISSION, rewardMinutes: 31 }),
  );

  await expect(saving).rejects.toThrow(/rewardMinutes/);
});

describe('the free plan', () => {
  it('refuses a 4th custom mission', async () => {
    const phone = await createPhoneAtFreeLimit();

    expect(await saveCustomMission(phone, 'fourth')).toBe('premiumRequired');
  });

  it('does not count a deleted mission', async () => {
    const phone = await createPhoneAtFreeLimit();
    await phone.run((deps) => deleteMission(deps, 'first'));

    expect(await saveCustomMission(phone, 'fourth')).toBe('saved');
  });

  it('does not count edited template copies', async () => {
    const { phone, missions } = await createPhoneWithTemplate();
    for (const { id } of missions) await saveCustomMission(phone, id);

    expect(await saveCustomMission(phone, 'custom')).toBe('saved');
  });

  it('refuses a premium pack', async () => {
    const phone = await createOnboardedPhone();

    expect(await phone.run((deps) => addTemplate(deps, PREMIUM_PACK))).toBe('premiumRequired');
  });

  it('refuses a premium challenge', async () => {
    const phone = await createOnboardedPhone();

    expect(await phone.run((deps) => joinChallenge(deps, 'body10In7'))).toBe('premiumRequired');
  });
});

describe('when premium ends', () => {
  it('keeps a 4th custom mission editable', async () => {
    const phone = await createPhoneAtFreeLimit();
    await setPremium(phone, true);
    await saveCustomMission(phone, 'fourth');

    await setPremium(phone, false);

    expect(await saveCustomMission(phone, 'fourth')).toBe('saved');
  });

  it('lets an active premium challenge be finished', async () => {
    const phone = await createOnboardedPhone();
    await setPremium(phone, true);
    await phone.run((deps) => joinChallenge(deps, 'body10In7'));
    await setPremium(phone, false);

    for (let index = 0; index < 10; index++)
      await phone.complete({ category: 'body', rewardMinutes: 1 });

    expect(phone.listDeltas().at(-1)).toBe(30);
  });
});
