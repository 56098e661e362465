import { COLORS } from '@basswood/config/tokens';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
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
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? TONE_COLORS[tone]} />;
}
