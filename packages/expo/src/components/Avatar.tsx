import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const INITIAL_SIZE_RATIO = 0.42;

interface AvatarProps {
  displayName: string;
  /** One of PARTICIPANT_COLORS. */
  color: string;
  size?: number;
}

export function Avatar({ displayName, color, size = 30 }: AvatarProps): ReactElement {
  // Destructuring iterates by code point, so an emoji or a rare ideograph stays whole.
  const [initial = ''] = displayName;
  return (
    <View
      accessible
      role="img"
      aria-label={displayName}
      className="items-center justify-center rounded-full border-2 border-card"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <Text
        weight="heavy"
        tone="inverse"
        allowFontScaling={false}
        style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
