import { SIZES } from '@basswood/config/tokens';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SHORT_SPRING } from './motion';

const SHAPE_CLASSES = { pill: 'rounded-full', card: 'rounded-card' };

const FILL_CLASSES = {
  card: { face: 'bg-card web:hover:bg-paper', shadow: 'bg-ink' },
  ink: { face: 'bg-ink web:hover:bg-ink/85', shadow: 'bg-plasterEdge' },
  amber: { face: 'bg-amber web:hover:brightness-105', shadow: 'bg-ink' },
};

const SHADOW_STYLE = { transform: [{ translateX: SIZES.shadowOffset }, { translateY: SIZES.shadowOffset }] };

export interface RaisedSurfaceProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | 'onPressIn' | 'onPressOut'
> {
  shape?: keyof typeof SHAPE_CLASSES;
  fill?: keyof typeof FILL_CLASSES;
  isDisabled?: boolean;
  /** Lays out the children. `className` positions the surface in its parent. */
  contentClassName?: string;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The outlined surface that sinks into its hard shadow while it is pressed. */
export function RaisedSurface({
  shape = 'pill',
  fill = 'card',
  isDisabled = false,
  className,
  contentClassName,
  children,
  ...pressableProps
}: RaisedSurfaceProps): ReactElement {
  const offset = useSharedValue(0);
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { translateY: offset.get() }],
  }));

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      needsOffscreenAlphaCompositing={isDisabled}
      className={clsx('web:select-none', SHAPE_CLASSES[shape], isDisabled && 'opacity-40', className)}
      onPressIn={() => offset.set(withSpring(SIZES.shadowOffset, SHORT_SPRING))}
      onPressOut={() => offset.set(withSpring(0, SHORT_SPRING))}
      {...pressableProps}
    >
      <View
        className={clsx('absolute inset-0', SHAPE_CLASSES[shape], FILL_CLASSES[fill].shadow)}
        style={SHADOW_STYLE}
      />
      <Animated.View style={faceStyle}>
        <View
          className={clsx(
            'border-2 border-ink',
            SHAPE_CLASSES[shape],
            FILL_CLASSES[fill].face,
            contentClassName,
          )}
        >
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
