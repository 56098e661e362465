import { COLORS } from '@basswood/config/tokens';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from './Text';

export interface InputWellProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

/** The filled box, focus ring and text input that TextField and ValueField share. */
export function InputWell({
  leading,
  trailing,
  isInvalid = false,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: InputWellProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-ink' : 'border-well web:hover:border-hairline';

  return (
    <View
      className={clsx(
        'flex-row items-center rounded-field border-2 bg-well',
        isInvalid ? 'border-danger' : validBorderClass,
        className,
      )}
    >
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.muted}
        cursorColor={COLORS.ink}
        disableFullscreenUI
        className={clsx(
          '-my-0.5 w-0 grow self-stretch p-0 font-bold text-[15px] text-ink web:placeholder:font-regular',
          inputClassName,
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
