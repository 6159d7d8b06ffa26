import type { TFunction } from 'i18next';

import type { Database } from '../db/database';
import type { Services } from '../services/Services';

export interface ActionDependencies extends Pick<
  Services,
  'blocker' | 'clock' | 'notifier' | 'createId'
> {
  db: Database;
  t: TFunction;
}
