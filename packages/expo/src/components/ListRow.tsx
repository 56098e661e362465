import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createToggleProps } from './toggle-props';

const CONTENT_CLASSES = 'min-h-[52px] flex-1 flex-row items-center gap-3 py-1.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Right-aligned text inside the pressable area. */
  value?: string;
  /** Controls beside the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDanger?: boolean;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = false,
  isSelected,
  isDanger = false,
  className,
}: ListRowProps): ReactElement {
  const tone = isDanger ? 'danger' : 'ink';
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      {leading}
      <View className="flex-1">
        <Text weight={isSelected ? 'heavy' : 'bold'} tone={tone} numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text tone="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  return (
    <View className={clsx('flex-row items-center gap-2', className)}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          {...createToggleProps(isSelected)}
          onPress={() => onPress()}
          className={clsx(
            CONTENT_CLASSES,
            '-mx-2 rounded-field px-2 active:bg-well',
            isSelected ? 'bg-well' : 'web:hover:bg-paper',
          )}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
