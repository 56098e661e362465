import type { EditorSession } from './types';

/** Returns a getter for a value that is created on first use, once per open scene. */
export function defineSessionValue<Value extends object>(
  createValue: (session: EditorSession) => Value,
): (session: EditorSession) => Value {
  const values = new WeakMap<EditorSession, Value>();
  return function getValue(session) {
    const value = values.get(session) ?? createValue(session);
    values.set(session, value);
    return value;
  };
}
