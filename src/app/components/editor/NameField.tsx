import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../common/ui';
import type { MissionFormControl } from '../../hooks/useMissionEditor';
import { NAME_LENGTH_RANGE } from '../../lib/limits';
import { countCodePoints } from '../../lib/missionSchema';

export function NameField({ control }: { control: MissionFormControl }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'name' });
  const { max } = NAME_LENGTH_RANGE;
  const length = countCodePoints(value.trim());
  const errorMessage =
    length > max ? t('missions.editor.nameTooLong', { max }) : t('missions.editor.nameEmpty');

  return (
    <TextField
      ref={ref}
      label={t('missions.editor.name')}
      placeholder={t('missions.editor.namePlaceholder')}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCapitalize="sentences"
      returnKeyType="done"
      counter={`${length}/${max}`}
      error={fieldState.invalid ? errorMessage : undefined}
    />
  );
}
