import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const WEIGHT_CLASSES = { regular: 'font-regular', bold: 'font-bold', heavy: 'font-heavy' };

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  inverse: 'text-card',
  danger: 'text-danger',
  gain: 'text-gain',
};

const VARIANTS = {
  title: { sizeClass: 'text-title', weight: 'heavy', tone: 'ink' },
  heading: { sizeClass: 'text-heading', weight: 'heavy', tone: 'ink' },
  body: { sizeClass: 'text-body', weight: 'regular', tone: 'ink' },
  label: { sizeClass: 'text-label', weight: 'bold', tone: 'ink' },
  caption: { sizeClass: 'text-caption', weight: 'regular', tone: 'muted' },
} as const;

/** Above this system font scale, the controls that float over the viewport would hide the model. */
export const MAX_FONT_SCALE = 1.5;

export type Tone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof WEIGHT_CLASSES;
}

export function Text({ variant = 'body', tone, weight, className, ...textProps }: TextProps): ReactElement {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        defaults.sizeClass,
        WEIGHT_CLASSES[weight ?? defaults.weight],
        TONE_CLASSES[tone ?? defaults.tone],
        className,
      )}
      {...textProps}
    />
  );
}
