import type { Page } from '@playwright/test';

export interface PagePoint {
  x: number;
  y: number;
}

/** A finger on a touch device, otherwise the mouse. */
export interface Pointer {
  isTouch: boolean;
  press(point: PagePoint): Promise<void>;
  move(point: PagePoint): Promise<void>;
  release(): Promise<void>;
  /** Sends raw touches, for gestures with several fingers. */
  dispatchTouches(type: 'touchStart' | 'touchMove' | 'touchEnd', points: PagePoint[]): Promise<void>;
}

const DRAG_STEP_COUNT = 3;

export async function createPointer(page: Page): Promise<Pointer> {
  const devTools = await page.context().newCDPSession(page);
  const isTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);

  async function dispatchTouches(type, points): Promise<void> {
    await devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  async function pressMouse({ x, y }: PagePoint): Promise<void> {
    await page.mouse.move(x, y);
    await page.mouse.down();
  }

  return {
    isTouch,
    dispatchTouches,
    press: (point) => (isTouch ? dispatchTouches('touchStart', [point]) : pressMouse(point)),
    move: (point) => (isTouch ? dispatchTouches('touchMove', [point]) : page.mouse.move(point.x, point.y)),
    release: () => (isTouch ? dispatchTouches('touchEnd', []) : page.mouse.up()),
  };
}

/** Drags from `start` to `end`, and awaits `beforeRelease` while the pointer is still down. */
export async function dragPointer(
  pointer: Pointer,
  start: PagePoint,
  end: PagePoint,
  beforeRelease?: () => Promise<unknown>,
): Promise<void> {
  await pointer.press(start);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    await pointer.move({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    });
  }
  await beforeRelease?.();
  await pointer.release();
}
