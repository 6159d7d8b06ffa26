import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionLabel } from '../../../common/ui';
import { useStartMission } from '../../hooks/missions';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useSnapshot } from '../../hooks/useSnapshot';
import { MissionRow } from '../missions/MissionRow';

export function QuickStart(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const startMission = useStartMission();
  const missions = useSnapshot((snapshot) => snapshot.quickStartMissions);
  const allMissionsLink = { label: t('home.allMissions'), onPress: () => openTab('Missions') };

  return (
    <>
      <SectionLabel
        label={t('home.quickStart')}
        link={missions.length > 0 ? allMissionsLink : undefined}
      />
      <ListGroup>
        {missions.map((mission) => (
          <MissionRow key={mission.id} mission={mission} onStart={startMission.run} />
        ))}
        {missions.length === 0 && (
          <ListRow
            icon="view-grid-plus"
            title={t('home.pickTemplate')}
            subtitle={t('home.templatesHint')}
            onPress={() => navigation.navigate('Templates')}
          />
        )}
      </ListGroup>
    </>
  );
}
