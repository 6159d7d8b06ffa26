import { z } from 'zod';

import { MISSION_CATEGORIES, MISSION_TYPES, type MissionDefinition } from './domain';
import {
  NAME_LENGTH_RANGE,
  REWARD_MINUTES_RANGE,
  TARGET_REPS_RANGE,
  TARGET_SECONDS_RANGE,
  type Range,
} from './limits';

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Returns NaN unless `text` is a whole number, so that "1.5" and "1e2" fail validation. */
export function parseWholeNumber(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function createIntegerSchema(range: Range): z.ZodNumber {
  return z.number().int().min(range.min).max(range.max);
}

const commonFields = {
  name: z
    .string()
    .overwrite((name) => name.replace(/\p{Cc}/gu, ' '))
    .trim()
    // A zero-width character survives trimming, so at least one character must be visible.
    .regex(/[^\s\p{Cf}]/u)
    .refine((name) => countCodePoints(name) <= NAME_LENGTH_RANGE.max),
  category: z.enum(MISSION_CATEGORIES),
  rewardMinutes: createIntegerSchema(REWARD_MINUTES_RANGE),
};

export const missionDefinitionSchema: z.ZodType<MissionDefinition, MissionDefinition> =
  z.discriminatedUnion('type', [
    z.object({
      ...commonFields,
      type: z.literal('timed'),
      targetSeconds: createIntegerSchema(TARGET_SECONDS_RANGE),
      targetReps: z.null(),
    }),
    z.object({
      ...commonFields,
      type: z.literal('reps'),
      targetSeconds: z.null(),
      targetReps: createIntegerSchema(TARGET_REPS_RANGE),
    }),
  ]);

// A draft keeps both targets as typed, so that switching the type loses neither.
const draftFieldsSchema = z.object({
  name: z.string(),
  category: z.enum(MISSION_CATEGORIES),
  type: z.enum(MISSION_TYPES),
  targetSeconds: z.string(),
  targetReps: z.string(),
  rewardMinutes: z.string(),
});

export type MissionDraft = z.infer<typeof draftFieldsSchema>;

export const missionDraftSchema = draftFieldsSchema
  .transform((draft): MissionDefinition => ({
    ...draft,
    targetSeconds: draft.type === 'timed' ? parseWholeNumber(draft.targetSeconds) : null,
    targetReps: draft.type === 'reps' ? parseWholeNumber(draft.targetReps) : null,
    rewardMinutes: parseWholeNumber(draft.rewardMinutes),
  }))
  .pipe(missionDefinitionSchema);

export function createMissionDraft(mission: MissionDefinition | null): MissionDraft {
  return {
    name: mission?.name ?? '',
    category: mission?.category ?? 'movement',
    type: mission?.type ?? 'timed',
    targetSeconds: String(mission?.targetSeconds ?? 60),
    targetReps: String(mission?.targetReps ?? 10),
    rewardMinutes: String(mission?.rewardMinutes ?? 5),
  };
}
