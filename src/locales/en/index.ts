import { activity } from './activity';
import { blocker } from './blocker';
import { blocking } from './blocking';
import { challenges } from './challenges';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { legal } from './legal';
import { missions } from './missions';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { run } from './run';
import { settings } from './settings';
import { stats } from './stats';
import { templateMissions } from './templateMissions';
import { templates } from './templates';

export const en = {
  activity,
  blocker,
  blocking,
  challenges,
  common,
  errors,
  home,
  legal,
  missions,
  onboarding,
  premium,
  run,
  settings,
  stats,
  templateMissions,
  templates,
};
