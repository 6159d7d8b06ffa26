import type { ActionDependencies } from './dependencies';
import { hasPremium } from '../db/entitlement';
import {
  countCustomMissions,
  findMission,
  insertMissions,
  listMissions,
  updateMission,
} from '../db/missions';
import type { MissionDefinition } from '../lib/domain';
import { FREE_CUSTOM_MISSION_LIMIT } from '../lib/limits';
import { missionDefinitionSchema } from '../lib/missionSchema';
import { findMissingMissionIds, TEMPLATE_MISSIONS, type Template } from '../lib/templates';

/**
 * Creates the mission, or edits it if `id` exists. The editor chooses `id`, so that a repeated Save
 * cannot create a duplicate.
 */
export async function saveMission(
  { db, clock }: ActionDependencies,
  id: string,
  input: MissionDefinition,
): Promise<'saved' | 'premiumRequired'> {
  const definition = missionDefinitionSchema.parse(input);

  const existing = await findMission(db, id);
  if (existing) {
    const instructions = definition.name === existing.name ? existing.instructions : null;
    await updateMission(db, id, { ...definition, instructions });
    return 'saved';
  }

  const now = clock.getTime();
  const isAtFreeLimit = (await countCustomMissions(db)) >= FREE_CUSTOM_MISSION_LIMIT;
  if (isAtFreeLimit && !(await hasPremium(db, now))) return 'premiumRequired';

  await insertMissions(db, [{ ...definition, id, createdAt: now }]);
  return 'saved';
}

export async function deleteMission({ db, clock }: ActionDependencies, id: string): Promise<void> {
  await updateMission(db, id, { deletedAt: clock.getTime() });
}

export async function addTemplate(
  { db, clock, createId, t }: ActionDependencies,
  template: Template,
): Promise<{ addedMissionCount: number } | 'premiumRequired'> {
  const now = clock.getTime();
  if (template.premium && !(await hasPremium(db, now))) return 'premiumRequired';

  const missingIds = findMissingMissionIds(template, await listMissions(db));
  await insertMissions(
    db,
    missingIds.map((templateMissionId) => ({
      ...TEMPLATE_MISSIONS[templateMissionId],
      id: createId(),
      name: t(`templateMissions.${templateMissionId}.name`),
      instructions: t(`templateMissions.${templateMissionId}.instructions`),
      templateId: template.id,
      templateMissionId,
      createdAt: now,
    })),
  );
  return { addedMissionCount: missingIds.length };
}
