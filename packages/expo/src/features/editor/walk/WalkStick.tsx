import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon } from '~/components/Icon';
import { RaisedFrame } from '~/components/RaisedFrame';
import { useSession } from '../session/hooks';
import { getWalkController } from './walk-controller';
import { attachWalkKeys } from './walk-keys';

/** In layout points. */
const KNOB_TRAVEL = 32;

/** The on-screen stick of Walk. The movement keys work while it is shown. */
export function WalkStick(): ReactElement {
  const { setDirection } = getWalkController(useSession());
  const knobOffset = useSharedValue({ x: 0, y: 0 });
  useEffect(() => attachWalkKeys(setDirection), [setDirection]);

  function moveKnob(x: number, y: number): void {
    const scale = 1 / Math.max(KNOB_TRAVEL, Math.hypot(x, y));
    knobOffset.set({ x: x * scale * KNOB_TRAVEL, y: y * scale * KNOB_TRAVEL });
    setDirection([x * scale, -y * scale]);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => moveKnob(translationX, translationY))
    .onFinalize(() => moveKnob(0, 0));
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobOffset.get().x }, { translateY: knobOffset.get().y }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        role="img"
        aria-label="Joystick. Drag it to move."
        className="h-28 w-28 items-center justify-center rounded-full border border-hairline bg-card/70"
      >
        <Animated.View style={animatedStyle}>
          <RaisedFrame className="h-12 w-12 items-center justify-center rounded-full">
            <Icon name="arrow-all" />
          </RaisedFrame>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
