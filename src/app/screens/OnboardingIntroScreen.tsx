import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { Button, Screen, Text } from '../../common/ui';
import { INTRO_CARD_IDS, IntroCard } from '../components/onboarding/IntroCard';
import { PageDots } from '../components/onboarding/PageDots';
import { useLeaveIntro } from '../hooks/onboarding';
import { useAndroidBack } from '../hooks/useAndroidBack';

const LAST_INDEX = INTRO_CARD_IDS.length - 1;
const CARD_IDS = [...INTRO_CARD_IDS];
const SWIPE_ACTIVATION_DISTANCE = 10;

export function OnboardingIntroScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, height: windowHeight } = useWindowDimensions();
  const leaveIntro = useLeaveIntro();
  const carousel = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [height, setHeight] = useState(windowHeight * 0.72);
  const isLastCard = currentIndex === LAST_INDEX;

  function showCard(index: number): void {
    setCurrentIndex(index);
    carousel.current?.scrollTo({ index, animated: true });
  }

  useAndroidBack(currentIndex > 0 ? () => showCard(currentIndex - 1) : null);

  const header = (
    <View className="min-h-14 flex-row items-center justify-between pl-7 pr-2">
      <Text preset="heading" color="onGradient">
        {t('common.appName')}
      </Text>
      {!isLastCard && (
        <Button
          label={t('onboarding.skip')}
          variant="whiteText"
          size="small"
          onPress={() => showCard(LAST_INDEX)}
        />
      )}
    </View>
  );
  const footer = (
    <>
      <PageDots count={CARD_IDS.length} currentIndex={currentIndex} />
      <Button
        label={t(isLastCard ? 'onboarding.continue' : 'onboarding.next')}
        variant="white"
        loading={leaveIntro.isPending}
        onPress={() => (isLastCard ? leaveIntro.run() : showCard(currentIndex + 1))}
      />
    </>
  );

  return (
    <Screen gradient="locked" scrollable={false} padded={false} header={header} footer={footer}>
      <View
        className="flex-1 overflow-hidden"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <Carousel
          ref={carousel}
          data={CARD_IDS}
          loop={false}
          style={{ width, height, position: 'absolute' }}
          onSnapToItem={setCurrentIndex}
          // A card scrolls vertically at large text sizes.
          onConfigurePanGesture={(gesture) =>
            gesture.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
          }
          renderItem={({ item, index }) => (
            <IntroCard id={item} height={height} isCurrent={index === currentIndex} />
          )}
        />
      </View>
    </Screen>
  );
}
