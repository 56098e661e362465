import { expect, it, vi } from 'vitest';
import { createTouchTracker } from '~/features/editor/input/touch-tracker';

const FIRST_TOUCH = { id: 1, x: 100, y: 100 };
const SECOND_TOUCH = { id: 2, x: 200, y: 100 };

function startTouches(...touches) {
  const pointer = { press: vi.fn(), move: vi.fn(), release: vi.fn(), cancel: vi.fn() };
  const camera = { orbit: vi.fn(), pan: vi.fn(), zoom: vi.fn(), twist: vi.fn() };
  const tracker = createTouchTracker(pointer, camera);
  for (const touch of touches) tracker.addTouches([touch]);
  return { tracker, pointer, camera };
}

it('gives one finger to the primary pointer', () => {
  const { tracker, pointer } = startTouches(FIRST_TOUCH);
  tracker.removeTouches([{ ...FIRST_TOUCH, x: 150 }]);
  expect(pointer.release).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ x: 150, isTouch: true }));
});

it('cancels the drag when a second finger lands', () => {
  expect(startTouches(FIRST_TOUCH, SECOND_TOUCH).pointer.cancel).toHaveBeenCalledOnce();
});

it('halves the distance when two fingers double their span', () => {
  const { tracker, camera } = startTouches(FIRST_TOUCH, SECOND_TOUCH);
  tracker.moveTouches([{ ...SECOND_TOUCH, x: 300 }]);
  expect(camera.zoom).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ x: 200, y: 100 }), 0.5);
});

it('does not draw with the finger that remains after a pinch', () => {
  const { tracker, pointer } = startTouches(FIRST_TOUCH, SECOND_TOUCH);
  tracker.removeTouches([SECOND_TOUCH]);
  tracker.moveTouches([{ ...FIRST_TOUCH, x: 150 }]);
  expect(pointer.move).not.toHaveBeenCalled();
});
