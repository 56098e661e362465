import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import './global.css';
import { App } from './src/App';
import { startCrashReports } from './src/lib/crash-reports';
import { watchDeviceStatus } from './src/lib/device-status';

// The pop-up window of a social login only passes its result to the window that opened it.
if (maybeCompleteAuthSession().type !== 'success') {
  void startCrashReports();
  void preventAutoHideAsync();
  watchDeviceStatus();
  registerRootComponent(App);
}
