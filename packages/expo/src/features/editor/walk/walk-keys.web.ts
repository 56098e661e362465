import type { Vec2 } from '@basswood/core/math';

/** Physical key codes, so that the four keys keep their positions on any keyboard layout. */
const KEY_DIRECTIONS: Record<string, Vec2> = {
  KeyW: [0, 1],
  KeyA: [-1, 0],
  KeyS: [0, -1],
  KeyD: [1, 0],
  ArrowUp: [0, 1],
  ArrowLeft: [-1, 0],
  ArrowDown: [0, -1],
  ArrowRight: [1, 0],
};

export function attachWalkKeys(setDirection: (direction: Vec2) => void): () => void {
  const pressedCodes = new Set<string>();

  function reportDirection(): void {
    const directions = [...pressedCodes].map((code) => KEY_DIRECTIONS[code]);
    const [x, y] = directions.reduce(
      (sum, direction) => [sum[0] + direction[0], sum[1] + direction[1]],
      [0, 0],
    );
    const length = Math.max(1, Math.hypot(x, y));
    setDirection([x / length, y / length]);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const isForControl =
      event.target instanceof Element && event.target.closest('input, textarea, [role=slider]');
    if (isForControl || event.repeat || event.metaKey || event.ctrlKey || !(event.code in KEY_DIRECTIONS))
      return;
    pressedCodes.add(event.code);
    reportDirection();
  }

  function handleKeyUp(event: KeyboardEvent): void {
    if (pressedCodes.delete(event.code)) reportDirection();
  }

  function releaseKeys(): void {
    pressedCodes.clear();
    reportDirection();
  }

  const abortController = new AbortController();
  const options = { signal: abortController.signal };
  window.addEventListener('keydown', handleKeyDown, options);
  window.addEventListener('keyup', handleKeyUp, options);
  window.addEventListener('blur', releaseKeys, options);
  return () => {
    abortController.abort();
    releaseKeys();
  };
}
