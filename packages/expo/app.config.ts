// Lets Expo's config loader import the TypeScript tokens.
import 'tsx/cjs';
import { COLORS } from '@basswood/config/tokens';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.basswood.studio';

const config: ExpoConfig = {
  name: 'Basswood',
  description: 'Study models you build together.',
  slug: 'basswood',
  scheme: 'basswood',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: COLORS.paper },
    // Expo's template requests it, but the app never draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/logo.png', lang: 'en-GB', themeColor: COLORS.paper },
  plugins: [
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 140, backgroundColor: COLORS.paper }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Basswood opens the plans and photos that you choose to import into a scene.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    'expo-web-browser',
    // The Sentry plugin uploads source maps, and fails the native build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
