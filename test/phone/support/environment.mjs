import { execFileSync } from 'node:child_process';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';
import { WebSocket } from 'ws';

let serverModule;
let stylesheet;

/** Compiles the app's classes with NativeWind's native preset, which is the same for iOS and Android. */
function compileStylesheet() {
  return execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: new URL('../../../packages/expo', import.meta.url),
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Gives each test file the real server, which runs outside Jest's React Native sandbox. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    serverModule ??= await tsImport('../../support/server.ts', import.meta.url);
    stylesheet ??= compileStylesheet();
    this.server = await serverModule.startTestServer();
    this.global.process.env.EXPO_PUBLIC_API_URL = this.server.url;
    this.global.testHost = { server: this.server, stylesheet, fetch, WebSocket };
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
