import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { setUpTests } from 'react-native-reanimated';
import { queryClient } from '~/lib/query-client';
import { clearCredentials } from '~/store/auth-store';

const { stylesheet, fetch, WebSocket } = globalThis.testHost;
const consoleError = jest.spyOn(console, 'error');

setUpTests();
setupAllComponents();
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Responses from a real server arrive at any time, so they cannot be wrapped in act().
  Object.assign(globalThis, { fetch, WebSocket, IS_REACT_ACT_ENVIRONMENT: false });
  registerCSS(stylesheet, { inlineRem: 16 });
  consoleError.mockClear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

afterEach(async () => {
  cleanup();
  clearCredentials('signedOut');
  queryClient.clear();
  await AsyncStorage.clear();

  expect(consoleError).not.toHaveBeenCalled();
  // NativeWind lists each rendered class that has no effect on a phone.
  expect(Object.fromEntries(getWarnings())).toEqual({});
});
