import { getChallenge } from '../../src/app/lib/challenges';
import { CHALLENGE_IDS } from '../../src/app/lib/domain';
import { getRequiredSeconds } from '../../src/app/lib/missionRun';
import { missionDefinitionSchema } from '../../src/app/lib/missionSchema';
import { TEMPLATE_MISSIONS, TEMPLATES } from '../../src/app/lib/templates';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';

it('offers four free and four premium packs', () => {
  expect(TEMPLATES.map((template) => template.premium)).toEqual([
    ...Array(4).fill(false),
    ...Array(4).fill(true),
  ]);
});

it('puts each template mission in exactly one pack', () => {
  const packedIds = TEMPLATES.flatMap((template) => template.missionIds);

  expect(packedIds.sort()).toEqual(Object.keys(TEMPLATE_MISSIONS).sort());
});

it.each([
  ['English', en],
  ['Spanish', es],
])('has only valid template missions in %s', (_, messages) => {
  const invalidMissions = Object.entries(TEMPLATE_MISSIONS).filter(
    ([id, rules]) =>
      !missionDefinitionSchema.safeParse({ ...rules, name: messages.templateMissions[id].name })
        .success,
  );

  expect(invalidMissions).toEqual([]);
});

it('keeps most template missions between 30 and 120 seconds', () => {
  const durations = Object.values(TEMPLATE_MISSIONS).map(getRequiredSeconds);

  const shortCount = durations.filter((seconds) => seconds >= 30 && seconds <= 120).length;

  expect(shortCount / durations.length).toBeGreaterThan(0.9);
});

it('makes half of the challenges free', () => {
  const freeIds = CHALLENGE_IDS.filter((id) => !getChallenge(id).premium);

  expect(freeIds.length * 2).toBe(CHALLENGE_IDS.length);
});

it.each(CHALLENGE_IDS)('states the count and the window of %s in its title', (id) => {
  const { requiredCount, windowDays } = getChallenge(id);

  expect(en.challenges.titles[id]).toMatch(new RegExp(`^${requiredCount} .* in ${windowDays} day`));
});

it('offers the two introductory movement challenges for free', () => {
  expect([getChallenge('movement3In2').premium, getChallenge('movement5In3').premium]).toEqual([
    false,
    false,
  ]);
});

it('offers a desk, a morning and a seated pack for free', () => {
  const freeIds = TEMPLATES.filter((template) => !template.premium).map((template) => template.id);

  expect(freeIds).toEqual(expect.arrayContaining(['deskReset', 'morningMove', 'quietSeat']));
});
