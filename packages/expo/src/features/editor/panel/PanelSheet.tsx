import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { SHORT_SPRING } from '~/components/motion';
import { useLayout } from '~/lib/use-layout';
import { useEditorLayout } from '../use-editor-layout';

/** A drag of the grabber past this many points expands or closes the sheet. */
const DETENT_DISTANCE = 80;

/** A half-height sheet that leaves the model live. Its grabber drags it to full height, or away. */
export function PanelSheet({ onClose, children }: { onClose(): void; children: ReactNode }): ReactElement {
  const { sheetHeight, titleBottom } = useEditorLayout();
  const fullHeight = useLayout().height - titleBottom - 12;
  const safeArea = useSafeAreaInsets();
  const visibleHeight = useSharedValue(0);

  useEffect(() => {
    visibleHeight.set(withSpring(sheetHeight, { ...SHORT_SPRING, overshootClamping: true }));
  }, [visibleHeight, sheetHeight]);

  // Runs on the UI thread. On the JavaScript thread, `get` would not see a `set` made just before it.
  const gesture = Gesture.Pan()
    .onChange(({ changeY }) => visibleHeight.set(clamp(visibleHeight.get() - changeY, 0, fullHeight)))
    .onEnd(({ translationY }) => {
      if (visibleHeight.get() < sheetHeight - DETENT_DISTANCE) return scheduleOnRN(onClose);
      const isExpanded =
        translationY < DETENT_DISTANCE && visibleHeight.get() > sheetHeight + DETENT_DISTANCE;
      visibleHeight.set(withSpring(isExpanded ? fullHeight : sheetHeight, SHORT_SPRING));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    flexShrink: 1,
    height: Math.max(sheetHeight, visibleHeight.get()),
    transform: [{ translateY: Math.max(0, sheetHeight - visibleHeight.get()) }],
  }));

  return (
    <Animated.View style={animatedStyle}>
      <View
        className="flex-1 overflow-hidden rounded-t-sheet border border-b-0 border-hairline bg-card pt-3"
        style={{ paddingBottom: safeArea.bottom }}
      >
        {children}
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="absolute top-0 h-touch w-20 items-center self-center pt-2">
            <View className="h-1 w-10 rounded-full bg-hairline" />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}
