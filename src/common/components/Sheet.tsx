import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';
import { durationsMs } from '../theme/motion';
import type { GradientName } from '../theme/tokens';

const MARGIN = 16;
const SWIPE_THRESHOLD = 100;
// react-native-animatable replaces a duration of 0 with its default.
const INSTANT_MS = 1;

export interface SheetProps {
  visible: boolean;
  /** The dialog's accessible name. */
  label: string;
  onClose: () => void;
  /** Runs after the exit animation. iOS cannot present another modal before then. */
  onHidden?: () => void;
  /** Replaces `onClose` for the Android back button. */
  onBack?: () => void;
  /** Pass false to ignore the swipe, the backdrop and the Android back button. */
  dismissible?: boolean;
  /** Drawn on `headerGradient`, above the children. */
  header?: ReactNode;
  headerGradient?: GradientName;
  /** A change scrolls the sheet back to its top, for content that replaces other content. */
  contentKey?: string;
  children: ReactNode;
}

function SheetBody({
  header,
  headerGradient = 'locked',
  children,
}: Pick<SheetProps, 'header' | 'headerGradient' | 'children'>): ReactElement {
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, MARGIN);
  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = Math.round(contentHeight) > Math.round(viewportHeight) + 1;

  return (
    <ScrollView
      ref={scrollView}
      className="grow-0"
      bounces={false}
      scrollEnabled={overflows}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => {
        setViewportHeight(event.nativeEvent.layout.height);
        // A sheet's field and buttons are at its end.
        if (Keyboard.isVisible()) scrollView.current?.scrollToEnd();
      }}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      {/* Claiming the touch keeps the modal's swipe gesture from blocking the scroll. */}
      <View onStartShouldSetResponder={overflows ? () => true : undefined}>
        {Boolean(header) && (
          <Gradient name={headerGradient} className="px-5 pb-5 pt-4">
            {header}
          </Gradient>
        )}
        <View
          className={`px-4 ${header ? 'pt-4' : 'pt-9'}`}
          style={{ paddingBottom: bottomPadding }}
        >
          {children}
        </View>
        <View className="absolute top-0 h-8 w-40 items-center self-center pt-3">
          <View
            className={`h-[5px] w-10 rounded-full ${header ? 'bg-white/40' : 'bg-control-track'}`}
          />
        </View>
      </View>
    </ScrollView>
  );
}

export function Sheet({
  visible,
  label,
  onClose,
  onHidden,
  onBack,
  dismissible = true,
  contentKey,
  ...bodyProps
}: SheetProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? INSTANT_MS : durationsMs.sheet;

  // The second half of a double tap must do nothing while the sheet slides in or out.
  const [isShown, setIsShown] = useState(false);

  function handleDismiss(): void {
    if (visible && dismissible) onClose();
  }

  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      deviceWidth={width}
      deviceHeight={height}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={isShown ? handleDismiss : undefined}
          className="flex-1 bg-backdrop"
        />
      }
      swipeDirection="down"
      swipeThreshold={dismissible ? SWIPE_THRESHOLD : Infinity}
      propagateSwipe
      onSwipeComplete={handleDismiss}
      onBackButtonPress={onBack ?? handleDismiss}
      onModalShow={() => setIsShown(true)}
      onModalHide={() => {
        setIsShown(false);
        onHidden?.();
      }}
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={Math.min(MARGIN - insets.bottom, 0)}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + MARGIN }}
      >
        <View
          onAccessibilityEscape={handleDismiss}
          pointerEvents={visible && isShown ? 'auto' : 'box-only'}
          className="shrink overflow-hidden rounded-t-sheet bg-sheet"
        >
          <SheetBody key={contentKey} {...bodyProps} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
