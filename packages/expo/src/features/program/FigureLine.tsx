import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/Text';

interface FigureLineProps {
  label: string;
  value: string;
  leading?: ReactNode;
  /** Quieter text before `value`. */
  detail?: string;
  isTotal?: boolean;
}

/** A label and its figure, under a rule. */
export function FigureLine({
  label,
  value,
  leading,
  detail,
  isTotal = false,
}: FigureLineProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, detail, value].filter(Boolean).join(', ')}
      className={clsx(
        'min-h-[30px] flex-row items-center gap-2 border-t',
        isTotal ? 'border-ink' : 'border-hairline',
      )}
    >
      {leading}
      <Text weight={isTotal ? 'heavy' : 'regular'} numberOfLines={1} className="flex-1">
        {label}
      </Text>
      {detail !== undefined && <Text tone="muted">{detail}</Text>}
      <Text weight="heavy">{value}</Text>
    </View>
  );
}
