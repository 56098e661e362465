import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** Returns a ref that shows `text` as the browser's tooltip. react-native-web does not forward `title`. */
export function useTooltip(text: string): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web' && ref.current instanceof HTMLElement) ref.current.title = text;
  }, [text]);
  return ref;
}
