import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** The area outside a menu or dialog. Render it last, so that the content receives the initial focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      className="absolute inset-0 web:cursor-default"
    />
  );
}
