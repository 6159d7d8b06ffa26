import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon, Text, Touchable, useIsSettling, type IconName } from '../../../common/ui';
import type { TabParams } from '../../routes';

const MIN_BOTTOM_PADDING = 6;
// iOS has no trait for `tab`, so VoiceOver would announce no role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: 'Home', icon: 'home-variant' },
  { name: 'Missions', icon: 'lightning-bolt' },
  { name: 'Stats', icon: 'chart-bar' },
  { name: 'Challenges', icon: 'trophy' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  // Finish and Save are where the tab bar appears.
  const pointerEvents = useIsSettling(useIsFocused()) ? 'none' : 'auto';
  const selectedName = state.routeNames[state.index];

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ pointerEvents, paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {TABS.map(({ name, icon }) => {
        const color = name === selectedName ? 'brand' : 'muted';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={name === selectedName}
            onPress={() => navigation.navigate(name)}
            className="min-h-[54px] flex-1 items-center gap-0.5 pt-2"
          >
            <Icon name={icon} size={27} color={color} />
            <Text preset="footnote" weight="medium" color={color} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
