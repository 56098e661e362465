import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Basswood',
  slug: 'basswood',
  scheme: 'basswood',
  version: '1.0.0',
  web: { output: 'single' },
};

export default config;
