import { Platform } from 'react-native';

/** Returns View props that run `handlers[event.key]` in a browser, and no props on a phone. */
export function createKeyProps(handlers: Partial<Record<string, () => void>>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      event.stopPropagation();
      handler();
    },
  };
}
