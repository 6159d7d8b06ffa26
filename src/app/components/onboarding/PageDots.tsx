import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function PageDots({
  count,
  currentIndex,
}: {
  count: number;
  currentIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.position', { current: currentIndex + 1, total: count })}
      className="mb-3.5 flex-row gap-1.5 px-2"
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`h-[7px] rounded-full ${index === currentIndex ? 'w-7 bg-white' : 'w-[7px] bg-white/40'}`}
        />
      ))}
    </View>
  );
}
