import { COLORS } from '@basswood/config/tokens';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const TONE_COLORS: Record<Tone, string> = {
  ink: COLORS.ink,
  muted: COLORS.muted,
  inverse: COLORS.card,
  danger: COLORS.void,
  gain: COLORS.gain,
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative glyph. The control around it supplies the accessible name. */
export function Icon({ name, size = 20, tone = 'ink', color }: IconProps): ReactElement {
  // The glyph has no size until its font loads, so the wrapper reserves the space.
  return (
    <View aria-hidden className="items-center justify-center" style={{ minWidth: size, minHeight: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? TONE_COLORS[tone]} />
    </View>
  );
}
