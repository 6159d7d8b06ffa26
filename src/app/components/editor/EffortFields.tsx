import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup, SectionLabel, SegmentedControl, Text } from '../../../common/ui';
import { useFormatter } from '../../hooks/useLocalization';
import type { MissionFormControl } from '../../hooks/useMissionEditor';
import { MISSION_TYPES } from '../../lib/domain';
import { REWARD_MINUTES_RANGE, TARGET_REPS_RANGE, TARGET_SECONDS_RANGE } from '../../lib/limits';
import { getRequiredSeconds } from '../../lib/missionRun';
import { missionDraftSchema } from '../../lib/missionSchema';
import { NumberStepper } from '../general/NumberStepper';
import { RewardText } from '../general/RewardText';

const NUMBER_FIELDS = {
  targetSeconds: { titleKey: 'target', range: TARGET_SECONDS_RANGE, unit: 'seconds', step: 15 },
  targetReps: { titleKey: 'target', range: TARGET_REPS_RANGE, unit: 'reps', step: 1 },
  rewardMinutes: { titleKey: 'reward', range: REWARD_MINUTES_RANGE, unit: 'minutes', step: 1 },
} as const;

interface FieldProps {
  control: MissionFormControl;
}

function NumberField({
  control,
  name,
}: FieldProps & { name: keyof typeof NUMBER_FIELDS }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { titleKey, ...stepperProps } = NUMBER_FIELDS[name];
  return (
    <NumberStepper
      {...stepperProps}
      ref={ref}
      title={t(`missions.editor.${titleKey}`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      isInvalid={fieldState.invalid}
    />
  );
}

function EffortSummary({ control }: FieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatter();
  // The summary does not depend on the name, so any valid one serves.
  const { data: mission } = missionDraftSchema.safeParse({
    ...useWatch({ control }),
    name: 'name',
  });
  if (!mission) return null;

  return (
    <Text preset="caption" color="muted" className="mt-3 text-center">
      {t(`missions.editor.summary.${mission.type}`, {
        duration: formatSeconds(getRequiredSeconds(mission)),
      })}{' '}
      <RewardText minutes={mission.rewardMinutes} />
    </Text>
  );
}

export function EffortFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'type' });
  const targetName = field.value === 'timed' ? 'targetSeconds' : 'targetReps';

  return (
    <>
      <SectionLabel label={t('missions.editor.type')} />
      <SegmentedControl
        label={t('missions.editor.type')}
        options={MISSION_TYPES.map((type) => ({
          value: type,
          label: t(`missions.editor.types.${type}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <ListGroup className="mt-3.5">
        <NumberField key={targetName} control={control} name={targetName} />
        <NumberField control={control} name="rewardMinutes" />
      </ListGroup>
      <EffortSummary control={control} />
    </>
  );
}
