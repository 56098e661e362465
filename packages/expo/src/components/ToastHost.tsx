import { COLORS } from '@basswood/config/tokens';
import { createContext, use, useLayoutEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { subscribeToToasts, type Toast } from '~/lib/toast';
import { useLayout } from '~/lib/use-layout';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_VISIBLE_TOASTS = 3;
/** Distances that clear the editor's top bar, which has two rows in portrait. */
const TOP_OFFSETS = { landscape: 76, portrait: 120 };
const KIND_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  error: 'alert-outline',
} as const;

type VisibleToast = Toast & { expiresAt: number };

const VisibleToastsContext = createContext<VisibleToast[]>([]);

/** Displays `showToast` messages. They stack, because a replaced conflict notice would go unread. */
export function ToastHost(): ReactElement {
  const [toasts, setToasts] = useState<VisibleToast[]>([]);

  useLayoutEffect(
    () =>
      subscribeToToasts((toast) => {
        const now = Date.now();
        setToasts((earlierToasts) =>
          earlierToasts
            .filter(({ message, expiresAt }) => expiresAt > now && message !== toast.message)
            .concat({ ...toast, expiresAt: now + toast.durationMs })
            .slice(-MAX_VISIBLE_TOASTS),
        );
        showMessage({ message: toast.message, duration: toast.durationMs });
        AccessibilityInfo.announceForAccessibility(toast.message);
      }),
    [],
  );

  // The library's animation requires the native driver, which browsers lack.
  return (
    <VisibleToastsContext value={toasts}>
      <FlashMessage position="top" animated={Platform.OS !== 'web'} MessageComponent={ToastStack} />
    </VisibleToastsContext>
  );
}

function ToastStack(): ReactElement {
  const toasts = use(VisibleToastsContext);
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const paddingTop = insets.top + TOP_OFFSETS[isLandscape ? 'landscape' : 'portrait'];

  return (
    <View pointerEvents="none" className="items-center gap-2 px-gutter" style={{ paddingTop }}>
      {toasts.map(({ message, kind }) => (
        <View
          key={message}
          role="alert"
          className="max-w-full flex-row items-center gap-2.5 rounded-card bg-ink px-4 py-3 sm:max-w-md"
        >
          <Icon name={KIND_ICONS[kind]} color={kind === 'error' ? COLORS.amber : COLORS.card} />
          <Text weight="bold" tone="inverse" className="shrink">
            {message}
          </Text>
        </View>
      ))}
    </View>
  );
}
