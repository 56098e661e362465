import { COLORS, SIZES } from '@basswood/config/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const SHADOW_STYLE = { boxShadow: `${SIZES.shadowOffset}px ${SIZES.shadowOffset}px 0 ${COLORS.ink}` };

/** The look of RaisedSurface for a group of controls, such as a dock. `className` sets the corner radius. */
export function RaisedFrame({ className, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={clsx('border-2 border-ink bg-card', className)}
      style={[SHADOW_STYLE, style]}
      {...viewProps}
    />
  );
}
