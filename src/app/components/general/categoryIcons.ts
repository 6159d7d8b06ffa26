import type { IconName } from '../../../common/ui';
import type { MissionCategory } from '../../lib/domain';

export const CATEGORY_ICONS: Record<MissionCategory, IconName> = {
  movement: 'run',
  reset: 'meditation',
  body: 'arm-flex',
};
