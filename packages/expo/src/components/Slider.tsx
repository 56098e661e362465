import { clampValue } from '@basswood/core/math';
import type { Range } from '@basswood/core/records';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createKeyProps } from './key-props';
import { RaisedFrame } from './RaisedFrame';

const THUMB_SIZE = 26;
/** Horizontal travel, in px, that starts a drag. Vertical travel scrolls the panel instead. */
const DRAG_THRESHOLD = 3;
const KEY_STEPS_PER_PAGE = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends Range {
  /** The accessible name. */
  label: string;
  value: number;
  /** Values are multiples of `step`. */
  step: number;
  /** The change for an arrow key or a screen reader's swipe. Defaults to `step`. */
  keyStep?: number;
  /** What a screen reader announces, such as `13:30`. */
  valueText?: string;
  /** The amber part of the track. Defaults to the range from `min` to `value`; null hides it. */
  highlightedRange?: Range | null;
  onChange: (value: number) => void;
  /** Called once at the end of a drag, tap or key press. */
  onRelease?: (value: number) => void;
  isDisabled?: boolean;
  className?: string;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  keyStep = step,
  valueText,
  highlightedRange = { min, max: value },
  onChange,
  onRelease,
  isDisabled = false,
  className,
}: SliderProps): ReactElement {
  const [width, setWidth] = useState(0);

  const getPercent = (target: number): number =>
    max > min ? clampValue((target - min) / (max - min), 0, 1) * 100 : 0;
  const snapValue = (target: number): number =>
    clampValue(Number((Math.round(target / step) * step).toFixed(9)), min, max);
  const getValueAt = (x: number): number =>
    snapValue(min + ((x - THUMB_SIZE / 2) / Math.max(width - THUMB_SIZE, 1)) * (max - min));

  function commitValue(nextValue: number): void {
    if (isDisabled) return;
    onChange(nextValue);
    onRelease?.(nextValue);
  }
  const moveBySteps = (stepCount: number): void => commitValue(snapValue(value + stepCount * keyStep));

  const drag = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onChange(getValueAt(x)))
    .onEnd(({ x }, isCompleted) => commitValue(isCompleted ? getValueAt(x) : value));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => commitValue(getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={isDisabled ? -1 : 0}
        aria-label={label}
        aria-disabled={isDisabled}
        // The native accessibility value holds integers only; `aria-valuetext` carries the exact value.
        aria-valuemin={Math.floor(min)}
        aria-valuemax={Math.ceil(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText ?? String(value)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBySteps(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...createKeyProps({
          ArrowLeft: () => moveBySteps(-1),
          ArrowDown: () => moveBySteps(-1),
          ArrowRight: () => moveBySteps(1),
          ArrowUp: () => moveBySteps(1),
          PageDown: () => moveBySteps(-KEY_STEPS_PER_PAGE),
          PageUp: () => moveBySteps(KEY_STEPS_PER_PAGE),
          Home: () => commitValue(min),
          End: () => commitValue(max),
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className={clsx(
          'h-touch justify-center rounded-full web:outline-offset-[-6px]',
          isDisabled ? 'opacity-50' : 'web:cursor-pointer',
          className,
        )}
        style={{ paddingHorizontal: THUMB_SIZE / 2 }}
      >
        <View className="pointer-events-none h-2 justify-center rounded-full bg-well">
          {highlightedRange && (
            <View
              className="absolute h-2 rounded-full bg-amber"
              style={{
                left: `${getPercent(highlightedRange.min)}%`,
                right: `${100 - getPercent(highlightedRange.max)}%`,
              }}
            />
          )}
          <RaisedFrame
            className="absolute rounded-full"
            style={{
              left: `${getPercent(value)}%`,
              width: THUMB_SIZE,
              height: THUMB_SIZE,
              marginLeft: -THUMB_SIZE / 2,
            }}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
