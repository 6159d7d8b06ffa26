import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gradient, Icon, SectionLabel, Text, Touchable, useIsLargeText } from '../../../common/ui';
import type { MissionFormControl } from '../../hooks/useMissionEditor';
import { MISSION_CATEGORIES } from '../../lib/domain';
import { CATEGORY_ICONS } from '../general/categoryIcons';

export function CategoryField({ control }: { control: MissionFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  const isStacked = useIsLargeText();
  const label = t('missions.editor.category');

  return (
    <>
      <SectionLabel label={label} />
      <View
        role="radiogroup"
        aria-label={label}
        className={`gap-2.5 ${isStacked ? '' : 'flex-row'}`}
      >
        {MISSION_CATEGORIES.map((category) => {
          const isSelected = category === field.value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(category)}
              className={`min-h-[88px] items-center justify-center gap-1.5 overflow-hidden rounded-card bg-surface py-3 ${isStacked ? '' : 'flex-1'}`}
            >
              {isSelected && <Gradient name={category} className="absolute inset-0" />}
              <Icon
                name={CATEGORY_ICONS[category]}
                size={28}
                color={isSelected ? 'onGradient' : category}
              />
              <Text preset="chip" weight="medium" color={isSelected ? 'onGradient' : 'foreground'}>
                {t(`common.categories.${category}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
