import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STATUS_GRADIENTS } from './statusGradients';
import { gradients } from '../../../common/ui';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useSnapshot } from '../../hooks/useSnapshot';

const SCROLL_THRESHOLD = 8;

/** Keeps the hero's color behind the light status bar while scrolling and during overscroll. */
export function HomeScrollView({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const status = useSnapshot((snapshot) => snapshot.status);
  const [backgroundColor] = gradients[STATUS_GRADIENTS[status]].stops;
  const scrollView = useRef<ScrollView>(null);
  const lastRunAt = useFocusedValue(
    useSnapshot((snapshot) => snapshot.quickStartMissions[0]?.lastRunAt),
  );

  // Quick start can be below the fold, and the return from a run should show the ring filling.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [lastRunAt]);

  return (
    <>
      <ScrollView
        ref={scrollView}
        contentContainerClassName="pb-4"
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_THRESHOLD)}
      >
        <View className="absolute -top-[600px] h-[600px] w-full" style={{ backgroundColor }} />
        {children}
      </ScrollView>
      {isScrolled && (
        <View className="absolute top-0 w-full" style={{ height: insets.top, backgroundColor }} />
      )}
    </>
  );
}
