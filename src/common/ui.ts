export { Banner } from './components/Banner';
export { Button, type ButtonProps, type ButtonVariant } from './components/Button';
export { Card } from './components/Card';
export { Chip } from './components/Chip';
export { ConfirmationSheet } from './components/ConfirmationSheet';
export { CountUpText } from './components/CountUpText';
export { Divider } from './components/Divider';
export { EmptyState } from './components/EmptyState';
export { ErrorBoundary } from './components/ErrorBoundary';
export { CrossFadeGradient, Gradient } from './components/Gradient';
export { GradientCard } from './components/GradientCard';
export { Icon, type IconName } from './components/Icon';
export { IconButton } from './components/IconButton';
export { IconTile } from './components/IconTile';
export { InlineError } from './components/InlineError';
export { ListGroup, ListGroupItem } from './components/ListGroup';
export { ListRow } from './components/ListRow';
export { MiniRing } from './components/MiniRing';
export { ProgressBar } from './components/ProgressBar';
export { Ring } from './components/Ring';
export { FLOATING_ACTION_CLEARANCE, Screen } from './components/Screen';
export { ScreenHeader } from './components/ScreenHeader';
export { SectionLabel } from './components/SectionLabel';
export { SegmentedControl } from './components/SegmentedControl';
export { Sheet, type SheetProps } from './components/Sheet';
export { Spinner } from './components/Spinner';
export { StepperRow } from './components/StepperRow';
export { SwitchRow } from './components/SwitchRow';
export { Text, type TextProps } from './components/Text';
export { TextField } from './components/TextField';
export { hideToast, showToast, ToastHost, type ToastOptions } from './components/Toast';
export { Touchable, type TouchableProps } from './components/Touchable';
export { useAnimatedNumber } from './hooks/useAnimatedNumber';
export { useAnnouncement } from './hooks/useAnnouncement';
export { useIsLargeText } from './hooks/useIsLargeText';
export { useScreenSize } from './hooks/useScreenSize';
export { durationsMs } from './theme/motion';
export {
  gradients,
  radii,
  shadows,
  tones,
  type ColorName,
  type Colors,
  type GradientName,
  type Tone,
} from './theme/tokens';
export { fontFamilies, textPresets, type FontWeight, type TextPreset } from './theme/typography';
export { useAppFonts } from './theme/useAppFonts';
export { useTheme, type Theme } from './theme/useTheme';
export type { LabeledAction } from './types';
