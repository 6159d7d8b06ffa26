import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepperRow } from '../../../common/ui';
import type { Range } from '../../lib/limits';

type StepperRowProps = ComponentProps<typeof StepperRow>;

interface NumberStepperProps extends Pick<
  StepperRowProps,
  'title' | 'value' | 'onChangeText' | 'onBlur' | 'step' | 'ref'
> {
  range: Range;
  unit: 'seconds' | 'reps' | 'minutes';
  isInvalid: boolean;
}

export function NumberStepper({
  range,
  unit,
  isInvalid,
  ...rowProps
}: NumberStepperProps): ReactElement {
  const { t } = useTranslation();
  const { min, max } = range;
  return (
    <StepperRow
      {...rowProps}
      min={min}
      max={max}
      hint={t(`missions.editor.${unit}Range`, { min, max })}
      decrementLabel={t('common.decrease', { field: rowProps.title })}
      incrementLabel={t('common.increase', { field: rowProps.title })}
      error={isInvalid ? t('common.rangeError', { min, max }) : undefined}
    />
  );
}
