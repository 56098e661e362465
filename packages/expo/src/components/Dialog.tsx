import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** True while the dialog holds input that a stray tap outside it must not discard. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** A modal card. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  onClose,
  hasUnsavedInput = false,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-ink/40">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className="flex-1 items-center justify-center px-7"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <View
              onAccessibilityEscape={onClose}
              className="z-10 my-3 w-full max-w-form shrink overflow-hidden rounded-sheet bg-card"
            >
              <ScrollView
                contentContainerClassName="gap-5 p-6"
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
              >
                <View className="gap-1.5">
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {message !== undefined && <Text tone="muted">{message}</Text>}
                </View>
                {children}
              </ScrollView>
            </View>
            <Backdrop onPress={hasUnsavedInput ? Keyboard.dismiss : onClose} />
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
