import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../common/ui';
import { BlockingOffBanner } from '../components/blocking/BlockingOffBanner';
import { BankCard } from '../components/home/BankCard';
import { HomeHero } from '../components/home/HomeHero';
import { HomeScrollView } from '../components/home/HomeScrollView';
import { QuickStart } from '../components/home/QuickStart';
import { TemplatesOffer } from '../components/onboarding/TemplatesOffer';
import { useSnapshot } from '../hooks/useSnapshot';

export function HomeScreen(): ReactElement {
  const isOnboardingDone = useSnapshot((snapshot) => snapshot.settings.onboardingDone);

  return (
    <Screen scrollable={false} padded={false} topInset={false} statusBarStyle="light">
      <HomeScrollView>
        <HomeHero />
        <View className="px-4 pt-3.5">
          <BlockingOffBanner />
          <BankCard />
          <QuickStart />
        </View>
      </HomeScrollView>
      {!isOnboardingDone && <TemplatesOffer />}
    </Screen>
  );
}
