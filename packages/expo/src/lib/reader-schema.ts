import type { Result } from '@basswood/core/records';
import { z } from 'zod';

/** Adapts a reader of typed text, such as `readNumber`, to a form field. */
export function createReaderSchema<Value>(read: (text: string) => Result<Value>): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = read(text);
    if (result.ok) return result.value;
    context.addIssue(result.reason);
    return z.NEVER;
  });
}
