import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type IconName } from '../../../common/ui';
import { useFormatter } from '../../hooks/useLocalization';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { SessionEndReason, SpendSession } from '../../lib/domain';
import { formatSessionInterval } from '../ledger/formatSessionInterval';

const END_REASON_ICONS: Record<SessionEndReason | 'open', IconName> = {
  open: 'lock-open-variant',
  manual: 'lock',
  zero: 'timer-sand',
  expired_day: 'weather-night',
  interrupted: 'lock-alert',
};

export const SessionRow = memo(function SessionRow({
  session,
}: {
  session: SpendSession;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const todayStart = useSnapshot((snapshot) => snapshot.todayStart);
  const endReason = session.endReason ?? 'open';

  return (
    <ListRow
      compact
      icon={END_REASON_ICONS[endReason]}
      tone={endReason === 'open' ? 'success' : 'brand'}
      title={formatSessionInterval(t, formatter, session)}
      subtitle={`${formatter.formatRelativeDay(session.startedAt, todayStart)} · ${t(`stats.endReasons.${endReason}`)}`}
      value={t('common.minutes', { minutes: session.minutesUsed })}
      valueColor="foreground"
    />
  );
});
