import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { ColorName, Tone } from '../theme/tokens';

export interface ListRowContentProps {
  /** A string, or strings mixed with nested `Text`. The same goes for `subtitle`. */
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Uses the small icon tile. */
  compact?: boolean;
  value?: string;
  /** Makes `value` bold, in this color. */
  valueColor?: ColorName;
}

interface ListRowProps extends ListRowContentProps {
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  chevron?: boolean;
  /** A control beside the row's press target. It wraps below the text when space runs out. */
  trailing?: ReactNode;
}

export const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

export function ListRowContent({
  title,
  subtitle,
  icon,
  tone,
  compact = false,
  value,
  valueColor,
}: ListRowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text
      tabular
      preset={valueColor ? 'body' : 'subhead'}
      weight={valueColor ? 'bold' : 'regular'}
      color={valueColor ?? 'muted'}
      className={isLargeText ? '' : 'max-w-[45%] text-right'}
    >
      {value}
    </Text>
  );

  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={compact ? 'small' : 'medium'} />}
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {Boolean(subtitle) && (
          <Text preset="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
    </>
  );
}

export function ListRow({
  onPress,
  trailing,
  chevron = Boolean(onPress) && !trailing,
  ...contentProps
}: ListRowProps): ReactElement {
  const className = `${ROW_CLASS_NAME} max-w-full grow ${contentProps.icon ? 'basis-40' : 'basis-28'}`;
  const content = (
    <>
      <ListRowContent {...contentProps} />
      {chevron && (
        <View className="-ml-2">
          <Icon name="chevron-right" size={20} color="muted" />
        </View>
      )}
    </>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4">
      {onPress ? (
        <Touchable onPress={onPress} className={className}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" className={className}>
          {content}
        </View>
      )}
      {Boolean(trailing) && <View className="max-w-full py-3">{trailing}</View>}
    </View>
  );
}
