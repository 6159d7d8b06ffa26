import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../common/ui';
import type { Plan } from '../../services/BillingService';

interface PlanOptionsProps {
  plans: Plan[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanOptions({
  plans,
  selectedId,
  disabled,
  onSelect,
}: PlanOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('premium.plans')} className="gap-2.5">
      {plans.map(({ id, title, price, billingPeriod }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(id)}
            className={`min-h-14 flex-row flex-wrap content-center items-center gap-x-3 rounded-card border-2 bg-surface px-3.5 py-2 ${isSelected ? 'border-brand-fill' : 'border-surface'}`}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'brand' : 'muted'}
            />
            <Text weight="medium" className="grow">
              {title}
            </Text>
            <Text preset="button">{t(`premium.price.${billingPeriod}`, { price })}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
