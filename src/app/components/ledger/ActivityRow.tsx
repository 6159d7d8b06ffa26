import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSessionInterval } from './formatSessionInterval';
import { getLedgerLineIcon } from './ledgerLineIcons';
import { ListGroupItem, ListRow, SectionLabel } from '../../../common/ui';
import { useFormatter } from '../../hooks/useLocalization';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Formatter } from '../../lib/createFormatter';
import { formatRunName, type LedgerLine } from '../../lib/ledgerLine';
import { BANK_CAP_MINUTES } from '../../lib/limits';

interface ActivityRowProps {
  line: LedgerLine;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function describeLine(
  t: TFunction,
  formatter: Formatter,
  line: LedgerLine,
): { title: string; subtitle: string } {
  const time = formatter.formatTime(line.at);
  switch (line.reason) {
    case 'mission': {
      const duration = formatter.formatSeconds(line.run.activeSeconds);
      return {
        title: formatRunName(line.run),
        subtitle: `${time} · ${t('activity.took', { duration })}`,
      };
    }
    case 'challenge_bonus':
      return {
        title: t('activity.bonus'),
        subtitle: `${time} · ${t(`challenges.titles.${line.challengeId}`)}`,
      };
    case 'cap_trim':
      return {
        title: t('activity.bankFull'),
        subtitle: `${time} · ${t('activity.bankLimitInline', { minutes: BANK_CAP_MINUTES })}`,
      };
    case 'spend':
      return {
        title: t('activity.blockedApps'),
        subtitle: formatSessionInterval(t, formatter, line.session),
      };
  }
}

export const ActivityRow = memo(function ActivityRow({
  line,
  isFirstOfDay,
  isLastOfDay,
}: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const todayStart = useSnapshot((snapshot) => snapshot.todayStart);

  return (
    <>
      {isFirstOfDay && <SectionLabel label={formatter.formatRelativeDay(line.at, todayStart)} />}
      <ListGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ListRow
          {...getLedgerLineIcon(line)}
          {...describeLine(t, formatter, line)}
          value={formatter.formatDelta(line.delta)}
          valueColor={line.delta > 0 ? 'success' : 'muted'}
        />
      </ListGroupItem>
    </>
  );
});
