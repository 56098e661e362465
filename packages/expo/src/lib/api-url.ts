import { Platform } from 'react-native';

function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL must hold the server URL in iOS and Android builds.');
}

/** The server's URL, without a trailing slash. */
export const API_URL = getApiUrl();
