import { Platform } from 'react-native';

/** ARIA marks an active toggle button as pressed; iOS and Android mark it as selected. */
export function createToggleProps(isActive: boolean | undefined): object {
  return Platform.OS === 'web' ? { 'aria-pressed': isActive } : { 'aria-selected': isActive };
}
