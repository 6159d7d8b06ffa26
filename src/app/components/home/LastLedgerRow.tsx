import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeOlderSources, getSourceName } from './describeSources';
import { ListRow } from '../../../common/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useLocalization';
import { useSnapshot } from '../../hooks/useSnapshot';
import { isCreditLine, type LedgerLine } from '../../lib/ledgerLine';
import { RewardText } from '../general/RewardText';
import { getLedgerLineIcon } from '../ledger/ledgerLineIcons';

export function LastLedgerRow({ line }: { line: LedgerLine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDelta, formatTime, formatShortDate } = useFormatter();
  const todayStart = useSnapshot((snapshot) => snapshot.todayStart);
  const sources = useSnapshot((snapshot) => snapshot.balanceSources);
  const bankCap = useSnapshot((snapshot) => snapshot.bank.bankCap);
  const time = line.at >= todayStart ? formatTime(line.at) : formatShortDate(line.at);
  const rowProps = { ...getLedgerLineIcon(line), onPress: () => navigation.navigate('Activity') };

  if (isCreditLine(line)) {
    const title = (
      <>
        <RewardText minutes={line.delta} />{' '}
        {t('home.creditLine', { source: getSourceName(t, line), time })}
      </>
    );
    return <ListRow {...rowProps} title={title} subtitle={describeOlderSources(t, sources)} />;
  }

  const isSpend = line.reason === 'spend';
  return (
    <ListRow
      {...rowProps}
      title={`${formatDelta(line.delta)} ${t(isSpend ? 'home.spendLine' : 'home.trimLine', { time })}`}
      subtitle={isSpend ? t('home.spendHint') : t('activity.bankLimit', { minutes: bankCap })}
    />
  );
}
