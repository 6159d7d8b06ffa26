import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SessionRow } from './SessionRow';
import { ListGroup, ListGroupItem, ListRow, SectionLabel } from '../../../common/ui';
import { useSessions } from '../../hooks/queries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { QueryStatus } from '../general/QueryStatus';

/** `header` scrolls with the sessions. */
export function SessionList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSessions();
  const sessions = query.data;

  return (
    <FlatList
      testID="session-list"
      data={sessions}
      contentContainerClassName="px-4 pb-4"
      onEndReached={query.loadNextPage}
      ListHeaderComponent={
        <>
          {header}
          <SectionLabel
            label={t('stats.sessions')}
            link={{ label: t('stats.allActivity'), onPress: () => navigation.navigate('Activity') }}
          />
        </>
      }
      ListEmptyComponent={
        sessions && (
          <ListGroup>
            <ListRow
              compact
              icon="timer-sand"
              title={t('stats.noSessionsTitle')}
              subtitle={t('stats.noSessionsMessage')}
            />
          </ListGroup>
        )
      }
      ListFooterComponent={<QueryStatus query={query} />}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index + 1 === sessions?.length}>
          <SessionRow session={item} />
        </ListGroupItem>
      )}
    />
  );
}
