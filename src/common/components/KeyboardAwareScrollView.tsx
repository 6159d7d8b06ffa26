import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Room for the error message below a field. */
const REVEAL_MARGIN = 44;

interface KeyboardAwareScrollViewProps {
  enabled: boolean;
  children: ReactNode;
  contentClassName: string;
  contentStyle: StyleProp<ViewStyle>;
}

/** Scrolls the focused field into view once the keyboard has shortened the viewport. */
export function KeyboardAwareScrollView({
  enabled,
  children,
  contentClassName,
  contentStyle,
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewportHeight = useRef(0);

  function revealFocusedInput(): void {
    if (!enabled || !Keyboard.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) => {
        scrollView.current?.scrollTo({
          y: Math.max(0, y + height + REVEAL_MARGIN - viewportHeight.current),
        });
      },
    );
  }

  // iOS lays out before this event and Android after it, so both trigger the scroll.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  });

  return (
    <ScrollView
      ref={scrollView}
      // A hardware keyboard can scroll a page without controls only if the page takes focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={(event) => {
        viewportHeight.current = event.nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View
        ref={content}
        collapsable={false}
        className={`grow ${contentClassName}`}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}
