import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

/** Keeps a field's error and the button below it clear of the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface FormScreenProps {
  /** Spans the window above the form. */
  header?: ReactNode;
  children: ReactNode;
}

/** A centered, scrolling column that stays usable while the keyboard is open. */
export function FormScreen({ header, children }: FormScreenProps): ReactElement {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="main" className="grow items-center p-gutter">
          <View className="w-full max-w-form grow justify-center gap-6">{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}
