import type { ReactElement } from 'react';
import { Text } from './Text';

/** The error of a field or form. Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" tone="danger">
      {message}
    </Text>
  );
}
