import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, GradientCard, Text, type IconName } from '../../../common/ui';
import { useAddTemplate } from '../../hooks/missions';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Mission } from '../../lib/domain';
import {
  findMissingMissionIds,
  sumTemplateRewards,
  type Template,
  type TemplateId,
} from '../../lib/templates';

const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  deskReset: 'desk-lamp',
  morningMove: 'weather-sunset-up',
  bodyBasics: 'arm-flex',
  quietSeat: 'seat',
  strongCore: 'dumbbell',
  cardioBurst: 'run-fast',
  windDown: 'weather-night',
  loosenUp: 'yoga',
};

export function TemplateCard({
  template,
  missions,
}: {
  template: Template;
  missions: Mission[];
}): ReactElement {
  const { t } = useTranslation();
  const add = useAddTemplate(template);
  const isLocked = useSnapshot((snapshot) => template.premium && !snapshot.isPremium);
  const title = t(`templates.titles.${template.id}`);
  const missingCount = findMissingMissionIds(template, missions).length;

  function getAction(): { label: string; icon: IconName } {
    if (missingCount === 0) return { label: t('templates.added'), icon: 'check' };
    if (isLocked) return { label: t('templates.getPremium'), icon: 'lock' };
    if (missingCount === template.missionIds.length)
      return { label: t('templates.add'), icon: 'plus' };
    return { label: t('templates.addMissing', { count: missingCount }), icon: 'plus' };
  }
  const action = getAction();

  return (
    <GradientCard gradient={template.category} icon={TEMPLATE_ICONS[template.id]}>
      <Text heading preset="heading" color="onGradient">
        {title}
      </Text>
      <Text preset="caption" color="onGradient" className="mt-0.5">
        {t('templates.summary', {
          count: template.missionIds.length,
          minutes: sumTemplateRewards(template),
        })}
      </Text>
      <View className="my-3.5 flex-row flex-wrap gap-1.5">
        {template.missionIds.map((id) => (
          <Chip key={id} variant="shaded" label={t(`templateMissions.${id}.name`)} />
        ))}
      </View>
      <Button
        {...action}
        aria-label={t('templates.buttonLabel', { action: action.label, title })}
        variant="white"
        size="small"
        disabled={missingCount === 0}
        onPress={() => add.run()}
      />
    </GradientCard>
  );
}
