import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyCapMeter } from './DailyCapMeter';
import { describeOlderSources, getSourceName } from './describeSources';
import { LastLedgerRow } from './LastLedgerRow';
import { ListGroup, ListRow } from '../../../common/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSnapshot } from '../../hooks/useSnapshot';
import { findUnexpectedLockReason } from '../../lib/lockReason';
import { getLedgerLineIcon } from '../ledger/ledgerLineIcons';

export function BankCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSpending = useSnapshot((snapshot) => snapshot.status === 'spending');
  const lastLine = useSnapshot((snapshot) => snapshot.lastLedgerLine);
  const sources = useSnapshot((snapshot) => snapshot.balanceSources);
  const lockReason = useSnapshot((snapshot) =>
    findUnexpectedLockReason(snapshot.latestSession, snapshot.lastLedgerLine),
  );
  const [newestSource] = sources;
  const isInterrupted = lockReason === 'interrupted';

  return (
    <ListGroup>
      {lockReason && newestSource && (
        <ListRow
          icon={isInterrupted ? 'lock-alert' : 'weather-night'}
          tone={isInterrupted ? 'warning' : 'body'}
          title={t(`home.lockReasons.${lockReason}`)}
          subtitle={
            isInterrupted
              ? `${t('home.interruptionCause')} ${t('home.minutesKept')}`
              : t('home.minutesKept')
          }
        />
      )}
      {!newestSource && (
        <ListRow
          icon="timer-sand-empty"
          title={t('home.emptyTitle')}
          subtitle={t('home.emptyMessage')}
        />
      )}
      {newestSource && newestSource.entryId !== lastLine?.entryId && (
        <ListRow
          {...getLedgerLineIcon(newestSource)}
          title={t('home.earnedWith', { source: getSourceName(t, newestSource) })}
          subtitle={describeOlderSources(t, sources)}
          chevron={false}
          onPress={() => navigation.navigate('Activity')}
        />
      )}
      {lastLine && <LastLedgerRow line={lastLine} />}
      {!isSpending && <DailyCapMeter />}
    </ListGroup>
  );
}
