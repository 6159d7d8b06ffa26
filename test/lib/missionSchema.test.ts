import { createMissionDraft, missionDraftSchema } from '../../src/app/lib/missionSchema';

const VALID_DRAFT = { ...createMissionDraft(null), name: 'Plank' };

it.each([
  ['name', { name: '' }],
  ['name', { name: '   ' }],
  ['name', { name: '\u0000' }],
  ['name', { name: '\u200B' }],
  ['name', { name: 'x'.repeat(41) }],
  ['targetSeconds', { targetSeconds: '29' }],
  ['targetSeconds', { targetSeconds: '1801' }],
  ['targetSeconds', { targetSeconds: '1e2' }],
  ['targetReps', { type: 'reps', targetReps: '0' }],
  ['targetReps', { type: 'reps', targetReps: '201' }],
  ['rewardMinutes', { rewardMinutes: '' }],
  ['rewardMinutes', { rewardMinutes: '1.5' }],
  ['rewardMinutes', { rewardMinutes: '-1' }],
  ['rewardMinutes', { rewardMinutes: '31' }],
])('rejects the field %s in %j', (field, changes) => {
  const { error } = missionDraftSchema.safeParse({ ...VALID_DRAFT, ...changes });

  expect(error?.issues.map((issue) => issue.path[0])).toEqual([field]);
});

it('trims the name', () => {
  expect(missionDraftSchema.parse({ ...VALID_DRAFT, name: '  Plank ' }).name).toBe('Plank');
});

it('measures the name in code points', () => {
  expect(missionDraftSchema.safeParse({ ...VALID_DRAFT, name: '💪'.repeat(40) }).success).toBe(
    true,
  );
});

it('ignores the target of the other type', () => {
  const mission = missionDraftSchema.parse({ ...VALID_DRAFT, type: 'timed', targetReps: 'many' });

  expect(mission.targetReps).toBeNull();
});
