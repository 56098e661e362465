import type { Result } from '@basswood/core/records';
import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View, type KeyboardTypeOptions } from 'react-native';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { InputWell } from './InputWell';
import { subscribeToOutsideTouches } from './outside-touch';
import { Text } from './Text';

/** The numeric keypad of iOS, and so of mobile Safari, has no minus sign and no return key. */
const SIGNED_NUMBER_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
});

export interface ValueFieldProps<Value> {
  /** The accessible name. */
  label: string;
  /** The current value, formatted. */
  text: string;
  read: (text: string) => Result<Value>;
  /** A failed Result is shown as the field's error. */
  onCommit: (value: Value) => Result<unknown> | void;
  /** Called when editing ends without an error, whether or not the value changed. */
  onClose?: () => void;
  prefix?: string;
  icon?: IconName;
  suffix?: string;
  placeholder?: string;
  align?: 'left' | 'right';
  keyboardType?: KeyboardTypeOptions;
  autoFocus?: boolean;
  isDisabled?: boolean;
  className?: string;
}

interface Draft {
  text: string;
  rejection?: { reason: string; currentText: string };
}

/** A compact field that commits on Enter, blur or a touch elsewhere. Escape discards the typed text. */
export function ValueField<Value>({
  label,
  text,
  read,
  onCommit,
  onClose,
  prefix,
  icon,
  suffix,
  align = 'right',
  keyboardType = SIGNED_NUMBER_KEYBOARD,
  isDisabled = false,
  className,
  ...inputProps
}: ValueFieldProps<Value>): ReactElement {
  const [draft, setDraft] = useState<Draft | null>(null);
  // Rejected text stays for correction until the value changes by other means, such as a drag.
  if (draft?.rejection && draft.rejection.currentText !== text) setDraft(null);

  function closeDraft(): void {
    setDraft(null);
    onClose?.();
  }

  function commitDraft(): void {
    if (!draft || draft.text === text) return closeDraft();
    const parsed = read(draft.text);
    const result = parsed.ok ? onCommit(parsed.value) : parsed;
    if (result?.ok !== false) return closeDraft();
    setDraft({ text: draft.text, rejection: { reason: result.reason, currentText: text } });
  }

  // On a phone, pressing a button does not blur the input, and an unmounted input reports no blur.
  useEffect(() => (draft && !draft.rejection ? subscribeToOutsideTouches(commitDraft) : undefined));

  return (
    <View className={clsx('gap-1', className)} onTouchStart={(event) => event.stopPropagation()}>
      <InputWell
        aria-label={label}
        aria-disabled={isDisabled}
        value={draft?.text ?? text}
        onChangeText={(typedText) => setDraft({ text: typedText })}
        // Enter blurs a single-line input on every platform, so this one handler covers both.
        onBlur={commitDraft}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && closeDraft()}
        readOnly={isDisabled}
        isInvalid={draft?.rejection !== undefined}
        keyboardType={keyboardType}
        enterKeyHint="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        leading={icon ? <Icon name={icon} size={18} tone="muted" /> : <Affix text={prefix} />}
        trailing={<Affix text={suffix} />}
        className="min-h-touch gap-1 px-2"
        style={{ textAlign: align }}
        {...inputProps}
      />
      <ErrorText message={draft?.rejection?.reason} />
    </View>
  );
}

function Affix({ text }: { text: string | undefined }): ReactElement | null {
  return text ? (
    <Text variant="caption" weight="bold">
      {text}
    </Text>
  ) : null;
}
