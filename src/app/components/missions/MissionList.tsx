import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { MissionRow } from './MissionRow';
import {
  FLOATING_ACTION_CLEARANCE,
  ListGroup,
  ListGroupItem,
  ListRow,
  SectionLabel,
} from '../../../common/ui';
import { useStartMission } from '../../hooks/missions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MISSION_CATEGORIES, type Mission } from '../../lib/domain';
import { TEMPLATES } from '../../lib/templates';

const INITIAL_ROW_COUNT = 16;

export function MissionList({ missions }: { missions: Mission[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startMission = useStartMission();
  const editMission = useCallback(
    (mission: Mission) => navigation.navigate('MissionEditor', { mission }),
    [navigation],
  );
  const sections = useMemo(
    () =>
      MISSION_CATEGORIES.map((category) => ({
        key: category,
        data: missions.filter((mission) => mission.category === category),
      })).filter((section) => section.data.length > 0),
    [missions],
  );

  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_ROW_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_ACTION_CLEARANCE }}
      ListHeaderComponent={
        <ListGroup>
          <ListRow
            compact
            icon="view-grid-plus"
            title={t('templates.title')}
            value={t('templates.packCount', { count: TEMPLATES.length })}
            onPress={() => navigation.navigate('Templates')}
          />
        </ListGroup>
      }
      renderSectionHeader={({ section }) => (
        <SectionLabel label={t(`common.categories.${section.key}`)} />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <MissionRow mission={item} onStart={startMission.run} onEdit={editMission} />
        </ListGroupItem>
      )}
    />
  );
}
