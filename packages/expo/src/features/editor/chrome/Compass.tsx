import { COLORS, FONT_FAMILIES, SIZES } from '@basswood/config/tokens';
import { dragOrbitPose } from '@basswood/core/camera';
import { toDegrees } from '@basswood/core/math';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useDocument, useSession } from '../session/hooks';

/** Points north. Dragging it orbits, which one finger cannot otherwise do while a tool draws. */
export function Compass(): ReactElement {
  const { camera } = useSession();
  const northAngle = useDocument((document) => document.scene.northAngle);
  const rotation = useSharedValue(0);

  useEffect(() => {
    const updateRotation = (): void => rotation.set(toDegrees(camera.getPose().azimuth) + 90 + northAngle);
    updateRotation();
    return camera.subscribe(updateRotation);
  }, [camera, northAngle, rotation]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      camera.setPose(dragOrbitPose(camera.getFinalPose(), changeX, changeY)),
    );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        role="img"
        aria-label="North mark. Drag it to orbit."
        className="h-12 w-12 items-center justify-center rounded-full border border-hairline bg-card web:cursor-grab"
      >
        <Animated.View style={animatedStyle}>
          <Svg width={SIZES.touchTarget} height={SIZES.touchTarget} viewBox="0 0 44 44">
            <SvgText
              x={22}
              y={11}
              textAnchor="middle"
              fontSize={11}
              fontFamily={FONT_FAMILIES.heavy}
              fill={COLORS.ink}
            >
              N
            </SvgText>
            <Path
              d="M22 14 29 38 22 33 15 38Z"
              fill={COLORS.card}
              stroke={COLORS.ink}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            <Path d="M22 14V33L15 38Z" fill={COLORS.ink} />
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
