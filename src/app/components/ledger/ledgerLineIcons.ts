import type { IconName, Tone } from '../../../common/ui';
import type { LedgerLine } from '../../lib/ledgerLine';
import { CATEGORY_ICONS } from '../general/categoryIcons';

export function getLedgerLineIcon(line: LedgerLine): { icon: IconName; tone: Tone } {
  switch (line.reason) {
    case 'mission':
      return { icon: CATEGORY_ICONS[line.run.category], tone: line.run.category };
    case 'challenge_bonus':
      return { icon: 'trophy', tone: 'success' };
    case 'cap_trim':
      return { icon: 'arrow-collapse-up', tone: 'warning' };
    case 'spend':
      return { icon: 'timer-sand', tone: 'brand' };
  }
}
