import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../../common/ui';
import { useFormatter } from '../../hooks/useLocalization';
import type { Mission } from '../../lib/domain';
import { getRequiredSeconds } from '../../lib/missionRun';
import { CATEGORY_ICONS } from '../general/categoryIcons';
import { RewardText } from '../general/RewardText';

interface MissionRowProps {
  mission: Mission;
  onStart: (missionId: string) => void;
  /** Without it, pressing the row starts the mission. */
  onEdit?: (mission: Mission) => void;
}

export const MissionRow = memo(function MissionRow({
  mission,
  onStart,
  onEdit,
}: MissionRowProps): ReactElement {
  const { t } = useTranslation();
  const duration = useFormatter().formatSeconds(getRequiredSeconds(mission));
  const target =
    mission.targetReps === null
      ? duration
      : `${t('common.reps', { count: mission.targetReps })} · ${duration}`;

  return (
    <ListRow
      icon={CATEGORY_ICONS[mission.category]}
      tone={mission.category}
      title={mission.name}
      subtitle={
        <>
          {target} · <RewardText minutes={mission.rewardMinutes} />
        </>
      }
      onPress={() => (onEdit ? onEdit(mission) : onStart(mission.id))}
      trailing={
        <IconButton
          icon="play"
          variant="tinted"
          label={t('missions.start', { name: mission.name })}
          onPress={() => onStart(mission.id)}
        />
      }
    />
  );
});
