import type { MissionCategory, MissionDefinition } from './domain';

type TemplateMissionRules = Omit<MissionDefinition, 'name'>;

function defineTimed(
  category: MissionCategory,
  targetSeconds: number,
  rewardMinutes: number,
): TemplateMissionRules {
  return { category, type: 'timed', targetSeconds, targetReps: null, rewardMinutes };
}

function defineReps(
  category: MissionCategory,
  targetReps: number,
  rewardMinutes: number,
): TemplateMissionRules {
  return { category, type: 'reps', targetSeconds: null, targetReps, rewardMinutes };
}

/** The name and the instructions are the translations under `templateMissions.<id>`. */
export const TEMPLATE_MISSIONS = {
  boxBreathing: defineTimed('reset', 120, 5),
  lookFarAway: defineTimed('reset', 30, 2),
  neckRolls: defineTimed('body', 45, 3),
  tidyTheDesk: defineTimed('reset', 120, 5),
  squats: defineReps('movement', 20, 10),
  briskWalk: defineTimed('movement', 600, 20),
  jumpingJacks: defineReps('movement', 25, 6),
  pushUps: defineReps('body', 15, 6),
  plank: defineTimed('body', 60, 6),
  wallSit: defineTimed('body', 45, 5),
  calfRaises: defineReps('body', 20, 4),
  slowBreaths: defineTimed('reset', 60, 3),
  fiveSenses: defineTimed('reset', 90, 4),
  ankleCircles: defineReps('movement', 20, 3),
  handStretch: defineTimed('body', 45, 3),
  hollowHold: defineTimed('body', 30, 6),
  deadBugs: defineReps('body', 16, 7),
  gluteBridges: defineReps('body', 20, 7),
  sidePlank: defineTimed('body', 60, 8),
  highKnees: defineTimed('movement', 45, 6),
  lunges: defineReps('movement', 20, 8),
  shadowBoxing: defineTimed('movement', 90, 8),
  stairClimb: defineTimed('movement', 120, 10),
  longExhales: defineTimed('reset', 120, 5),
  threeGoodMoments: defineTimed('reset', 90, 4),
  planTomorrow: defineTimed('reset', 120, 6),
  forwardFold: defineTimed('body', 45, 3),
  catCow: defineReps('body', 15, 4),
  hipOpeners: defineTimed('body', 90, 6),
  armCircles: defineReps('movement', 20, 3),
  oneLegBalance: defineTimed('body', 60, 4),
};

export type TemplateMissionId = keyof typeof TEMPLATE_MISSIONS;

export type TemplateId =
  | 'deskReset'
  | 'morningMove'
  | 'bodyBasics'
  | 'quietSeat'
  | 'strongCore'
  | 'cardioBurst'
  | 'windDown'
  | 'loosenUp';

/** The title is the translation `templates.titles.<id>`. */
export interface Template {
  id: TemplateId;
  /** The dominant category, which colors the pack's card. */
  category: MissionCategory;
  premium: boolean;
  missionIds: TemplateMissionId[];
}

export const TEMPLATES: Template[] = [
  {
    id: 'deskReset',
    category: 'reset',
    premium: false,
    missionIds: ['boxBreathing', 'lookFarAway', 'neckRolls', 'tidyTheDesk'],
  },
  {
    id: 'morningMove',
    category: 'movement',
    premium: false,
    missionIds: ['squats', 'briskWalk', 'jumpingJacks'],
  },
  {
    id: 'bodyBasics',
    category: 'body',
    premium: false,
    missionIds: ['pushUps', 'plank', 'wallSit', 'calfRaises'],
  },
  {
    id: 'quietSeat',
    category: 'reset',
    premium: false,
    missionIds: ['slowBreaths', 'fiveSenses', 'ankleCircles', 'handStretch'],
  },
  {
    id: 'strongCore',
    category: 'body',
    premium: true,
    missionIds: ['hollowHold', 'deadBugs', 'gluteBridges', 'sidePlank'],
  },
  {
    id: 'cardioBurst',
    category: 'movement',
    premium: true,
    missionIds: ['highKnees', 'lunges', 'shadowBoxing', 'stairClimb'],
  },
  {
    id: 'windDown',
    category: 'reset',
    premium: true,
    missionIds: ['longExhales', 'threeGoodMoments', 'planTomorrow', 'forwardFold'],
  },
  {
    id: 'loosenUp',
    category: 'body',
    premium: true,
    missionIds: ['catCow', 'hipOpeners', 'armCircles', 'oneLegBalance'],
  },
];

export function findMissingMissionIds(
  template: Template,
  existingMissions: { templateMissionId: string | null }[],
): TemplateMissionId[] {
  const existingIds = new Set(existingMissions.map((mission) => mission.templateMissionId));
  return template.missionIds.filter((id) => !existingIds.has(id));
}

export function sumTemplateRewards(template: Template): number {
  return template.missionIds.reduce((sum, id) => sum + TEMPLATE_MISSIONS[id].rewardMinutes, 0);
}
