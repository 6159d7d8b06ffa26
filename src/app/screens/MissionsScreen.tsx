import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Screen } from '../../common/ui';
import { MissionCardsArt } from '../components/art/MissionCardsArt';
import { TabHeader } from '../components/general/headers';
import { QueryStatus } from '../components/general/QueryStatus';
import { MissionList } from '../components/missions/MissionList';
import { useMissions } from '../hooks/queries';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function MissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useMissions();
  const header = <TabHeader title={t('common.tabs.Missions')} />;
  const addProps = {
    label: t('missions.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('MissionEditor', { mission: null }),
  } as const;

  if (query.data?.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          className="grow"
          art={<MissionCardsArt size={240} />}
          title={t('missions.emptyTitle')}
          message={t('missions.emptyMessage')}
        >
          <Button
            label={t('missions.browseTemplates')}
            onPress={() => navigation.navigate('Templates')}
          />
          <Button {...addProps} variant="text" />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      scrollable={false}
      padded={false}
      floatingAction={query.data && <Button {...addProps} floating />}
    >
      <View className="px-4">
        <QueryStatus query={query} />
      </View>
      {query.data && <MissionList missions={query.data} />}
    </Screen>
  );
}
