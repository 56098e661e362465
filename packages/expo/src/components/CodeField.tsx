import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

const CODE_STYLE = { fontSize: 26, letterSpacing: 8, minHeight: 64, textAlign: 'center' } as const;

/** A large field for a short code. It has no maxLength, which would truncate a code pasted with spaces. */
export function CodeField(props: TextFieldProps): ReactElement {
  return <TextField autoCorrect={false} spellCheck={false} enterKeyHint="go" style={CODE_STYLE} {...props} />;
}
