import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { InputWell, type InputWellProps } from './InputWell';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputWellProps, 'leading' | 'isInvalid'> {
  label: string;
  /** Keeps `label` only as the accessible name. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string | null;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <InputWell
        aria-label={label}
        isInvalid={Boolean(error)}
        leading={icon && <Icon name={icon} tone="muted" />}
        className="min-h-12 gap-2.5 px-3"
        {...inputProps}
      />
      <ErrorText message={error} />
    </View>
  );
}
