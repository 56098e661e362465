import { join } from 'node:path';
import { EXPO_DIRECTORY, ROOT_DIRECTORY } from './directories';
import { buildDistribution } from './distribution';
import { exportWebApp } from './expo-cli';

const webDirectory = join(EXPO_DIRECTORY, 'dist');
// Metro's cache would keep the inlined values of earlier EXPO_PUBLIC_ variables.
await exportWebApp(webDirectory, ['--clear']);
await buildDistribution(join(ROOT_DIRECTORY, 'dist'), webDirectory);
console.log('Built dist/. Run it with `npm start`.');
