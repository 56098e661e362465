import type { KeyHandler } from './types';

function isForControl({ target, key }: KeyboardEvent): boolean {
  if (document.querySelector('[role=dialog], [role=alertdialog], [role=menu]')) return true;
  const selector = key === 'Enter' ? 'input, textarea, button, a, [tabindex="0"]' : 'input, textarea';
  return target instanceof Element && target.closest(selector) !== null;
}

export function attachKeyboard(handleKey: KeyHandler): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    const hasCommandKey = event.ctrlKey || event.metaKey;
    const isCopyingText = hasCommandKey && event.key === 'c' && Boolean(window.getSelection()?.toString());
    if (event.altKey || isCopyingText || isForControl(event)) return;
    if (handleKey({ key: event.key.toLowerCase(), hasCommandKey, hasShiftKey: event.shiftKey }))
      event.preventDefault();
  }

  // Releasing Alt, which suspends snapping, would otherwise move the focus to the browser's menu on Windows.
  function handleKeyUp(event: KeyboardEvent): void {
    if (event.key === 'Alt') event.preventDefault();
  }

  const abortController = new AbortController();
  window.addEventListener('keydown', handleKeyDown, { signal: abortController.signal });
  window.addEventListener('keyup', handleKeyUp, { signal: abortController.signal });
  return () => abortController.abort();
}
