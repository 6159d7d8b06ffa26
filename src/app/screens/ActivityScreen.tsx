import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, Screen } from '../../common/ui';
import { EarnMinutesButton } from '../components/general/EarnMinutesButton';
import { StackHeader } from '../components/general/headers';
import { QueryStatus } from '../components/general/QueryStatus';
import { ActivityRow } from '../components/ledger/ActivityRow';
import { useLedgerLines } from '../hooks/queries';
import type { LedgerLine } from '../lib/ledgerLine';

function isOnAnotherDay(line: LedgerLine, neighbor: LedgerLine | undefined): boolean {
  return !neighbor || !isSameDay(line.at, neighbor.at);
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useLedgerLines();
  const lines = query.data;

  return (
    <Screen header={<StackHeader title={t('activity.title')} />} scrollable={false} padded={false}>
      <FlatList
        testID="activity-list"
        tabIndex={0}
        data={lines}
        keyExtractor={(line) => String(line.entryId)}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: 16,
          paddingBottom: insets.bottom + 16,
        }}
        initialNumToRender={12}
        onEndReached={query.loadNextPage}
        renderItem={({ item, index }) => (
          <ActivityRow
            line={item}
            isFirstOfDay={isOnAnotherDay(item, lines?.[index - 1])}
            isLastOfDay={isOnAnotherDay(item, lines?.[index + 1])}
          />
        )}
        ListFooterComponent={<QueryStatus query={query} />}
        ListEmptyComponent={
          lines && (
            <EmptyState
              className="grow"
              icon="history"
              tone="body"
              title={t('activity.emptyTitle')}
              message={t('activity.emptyMessage')}
            >
              <EarnMinutesButton />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
